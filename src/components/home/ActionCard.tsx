import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { CarArtwork, type BodyType, type Paint } from '../artwork';
import { Card, Column, GradientFill, Row, Text } from '../ui';

const ACCENT_STOPS = [
  { offset: 0, color: colors.accentDeep },
  { offset: 0.62, color: colors.accentDeep, opacity: 0.42 },
  { offset: 1, color: colors.accentDeep, opacity: 0.06 },
];
const NEUTRAL_STOPS = [
  { offset: 0, color: colors.chartBar, opacity: 0.08 },
  { offset: 1, color: colors.chartBar, opacity: 0.4 },
];

interface ActionCardProps {
  title: string;
  detail: string;
  bodyType: BodyType;
  paint: Paint;
  /** Makes the card compact and neutral, so that one card on the screen leads. */
  isSecondary?: boolean;
  onPress(): void;
}

/** A card that starts one of Home's main flows. */
export function ActionCard({
  title,
  detail,
  bodyType,
  paint,
  isSecondary,
  onPress,
}: ActionCardProps) {
  const copy = (
    <Column isFlexible gap="xs">
      <Text variant="title">{title}</Text>
      {isSecondary ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : (
        <Text>{detail}</Text>
      )}
    </Column>
  );
  const artwork = <CarArtwork bodyType={bodyType} paint={paint} />;
  return isSecondary ? (
    <Card isLarge isFlush onPress={onPress}>
      <GradientFill stops={NEUTRAL_STOPS} />
      <Row gap="xs" style={styles.compactContent}>
        {copy}
        <View style={styles.compactArtwork}>{artwork}</View>
      </Row>
    </Card>
  ) : (
    <Card isLarge isFlush onPress={onPress}>
      <GradientFill stops={ACCENT_STOPS} />
      <Row align="flex-start" gap="lg" style={styles.heading}>
        {copy}
        <View aria-hidden style={styles.arrow}>
          <ArrowRight size={20} color={colors.onAccent} />
        </View>
      </Row>
      <View style={styles.artwork}>{artwork}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.page, paddingBottom: 0 },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  artwork: { padding: spacing.xs },
  compactContent: { padding: spacing.page, paddingRight: spacing.xs },
  compactArtwork: { width: '50%' },
});
