import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OFFER_VALIDITY_HOURS } from '../../../server/src/input-rules/inspection';
import { colors, radii } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useAppSelector } from '../../hooks/useStore';
import { Column, Row, Text } from '../ui';

const WARNING_HOURS = 12;

interface OfferCountdownProps {
  expiresAt: string;
  /** Called when the countdown reaches zero. The server decides whether the offer has expired. */
  onDeadline(): unknown;
}

export function OfferCountdown({ expiresAt, onDeadline }: OfferCountdownProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const offsetMs = useAppSelector(state => state.serverClock.offsetMs);
  const totalSeconds = useSecondsUntil(Date.parse(expiresAt) - offsetMs);
  const hasElapsed = totalSeconds === 0;
  useEffect(() => {
    if (hasElapsed) {
      onDeadline();
    }
  }, [hasElapsed, onDeadline]);

  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const color = hours < WARNING_HOURS ? 'warning' : 'accent';
  const deadlineText = hasElapsed
    ? t('offers.deadlinePassed')
    : t('offers.decideBy', { time: formatDate(expiresAt, 'dayTime') });
  const barStyle = {
    flex: totalSeconds / (OFFER_VALIDITY_HOURS * 3600),
    backgroundColor: colors[color],
  };
  return (
    // The label omits the seconds, which a screen reader would announce continually.
    <Column
      accessible
      role="timer"
      aria-label={`${t('offers.timeLeftLabel', { hours, minutes })}, ${deadlineText}`}
      gap="sm"
    >
      <Row justify="space-between" canWrap>
        <Row gap="xs">
          <Timer size={16} color={colors[color]} />
          <Text variant="label">{t('offers.timeLeft')}</Text>
        </Row>
        <Text variant="subtitle" color={color} hasFigures>
          {[hours, minutes, totalSeconds % 60]
            .map(value => String(value).padStart(2, '0'))
            .join(':')}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={barStyle} />
      </View>
      <Text variant="caption" color="textSecondary">
        {deadlineText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
});
