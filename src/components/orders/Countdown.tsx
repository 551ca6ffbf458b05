import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { formatCountdown } from '../../utils/formatDates';
import { Row, Text } from '../ui';

const WARNING_THRESHOLD_SECONDS = 5 * 60;
// A larger badge does not fit beside the header's title on a 320-point screen.
const MAXIMUM_BADGE_FONT_SCALE = 1.3;

function useCountdown(deadlineMs: number) {
  const seconds = useSecondsUntil(deadlineMs);
  const tone =
    tones[seconds <= WARNING_THRESHOLD_SECONDS ? 'warning' : 'accent'];
  return { seconds, ...tone };
}

export function CountdownBadge({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const { seconds, color, background } = useCountdown(deadlineMs);
  const time = formatCountdown(seconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('checkout.timeLeft', { time })}
      gap="xs"
      style={[styles.badge, { backgroundColor: background }]}
    >
      <Timer size={14} strokeWidth={2.5} color={colors[color]} />
      <Text
        variant="label"
        color={color}
        hasFigures
        maxFontSizeMultiplier={MAXIMUM_BADGE_FONT_SCALE}
      >
        {time}
      </Text>
    </Row>
  );
}

export function CountdownBar({
  deadlineMs,
  durationMs,
}: {
  deadlineMs: number;
  durationMs: number;
}) {
  const { seconds, color } = useCountdown(deadlineMs);
  const percent = Math.min(100, (seconds * 1000 * 100) / durationMs);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  fill: { height: '100%', borderRadius: radii.full },
});
