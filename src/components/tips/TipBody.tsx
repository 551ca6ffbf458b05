import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import type { TipBlock } from '../../services/api/generated';
import { Column, Row, Text } from '../ui';

const LINE_HEIGHT = 26;

function BlockMarker({ type, stepNumber }: TipBlock) {
  if (type === 'callout') {
    return <Lightbulb size={20} color={colors.accent} />;
  }
  return type === 'step' ? (
    <Text variant="bodyStrong" color="accent" hasFigures>
      {stepNumber}
    </Text>
  ) : (
    <View style={styles.bullet} />
  );
}

function Block({ block }: { block: TipBlock }) {
  if (block.type === 'heading') {
    return (
      <Text role="heading" variant="title" style={styles.heading}>
        {block.text}
      </Text>
    );
  }
  const text = <Text style={styles.text}>{block.text}</Text>;
  return block.type === 'paragraph' ? (
    text
  ) : (
    <Row
      accessible
      align="flex-start"
      style={block.type === 'callout' && styles.callout}
    >
      <View style={styles.marker}>
        <BlockMarker {...block} />
      </View>
      <Column isFlexible>{text}</Column>
    </Row>
  );
}

export function TipBody({ blocks }: { blocks: TipBlock[] }) {
  return (
    <Column>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
  text: { fontSize: 16, lineHeight: LINE_HEIGHT, opacity: 0.86 },
  marker: {
    minWidth: 20,
    minHeight: LINE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bullet: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  callout: {
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.accent.background,
  },
});
