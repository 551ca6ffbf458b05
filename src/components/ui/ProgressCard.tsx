import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../constants/theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ProgressCardProps {
  statusLabel: string;
  tone: Tone;
  title: string;
  subject: string;
  picture: ReactNode;
  /** The time or amount that matters at this step. */
  highlight: string;
  /** Replaces the step count. */
  note?: string;
  completedCount: number;
  stepCount: number;
  onPress(): void;
}

/** An open sale or order, on Home and in its list. */
export function ProgressCard({
  statusLabel,
  tone,
  title,
  subject,
  picture,
  highlight,
  note,
  completedCount,
  stepCount,
  onPress,
}: ProgressCardProps) {
  const { t } = useTranslation();
  const completedStyle = { backgroundColor: colors[tones[tone].color] };
  return (
    <Card isLarge onPress={onPress}>
      <Row gap="md">
        <Column isFlexible gap="xs" align="flex-start">
          <Badge label={statusLabel} tone={tone} />
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subject}
          </Text>
        </Column>
        <View style={styles.picture}>{picture}</View>
      </Row>
      <Row aria-hidden gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < completedCount && completedStyle]}
          />
        ))}
      </Row>
      <Row gap="xs">
        <Row isFlexible canWrap justify="space-between" gap="xs">
          <Text variant="bodyStrong">{highlight}</Text>
          <Text variant="caption" color="textSecondary">
            {note ??
              t('common.stepCount', {
                step: completedCount,
                total: stepCount,
              })}
          </Text>
        </Row>
        <ChevronRight size={16} color={colors.textTertiary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '36%' },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
});
