import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useApiBaseUrl } from '../../hooks/useServices';
import type { Sensory } from '../../services/api/generated';
import { getNoiseReference } from '../../utils/carCondition';
import { Column, Notice, Row, Text, Touchable } from '../ui';
import { MeasurementHeading } from './MeasurementHeading';
import { useAudioClip } from './useAudioClip';

// A decorative pattern, not the clip's waveform.
const BAR_HEIGHTS = Array.from(
  { length: 28 },
  (_, index) => 8 + 24 * Math.abs(Math.sin(index * 1.7) * Math.cos(index / 3)),
);

function formatClockTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function EngineSound({
  sensory: { engineAudioUrl, engineNoiseDb },
  hasEngine,
}: {
  sensory: Sensory;
  hasEngine: boolean;
}) {
  const { t } = useTranslation();
  const { status, positionSeconds, durationSeconds, togglePlayback } =
    useAudioClip(useApiBaseUrl() + engineAudioUrl);
  const progress = durationSeconds > 0 ? positionSeconds / durationSeconds : 0;
  const isActive = status === 'playing' || status === 'loading';
  const ControlIcon = isActive ? Pause : Play;
  return (
    <Column>
      <MeasurementHeading
        title={t(`carDetail.sound.${hasEngine ? 'engine' : 'motor'}`)}
        detail={t(`carDetail.sound.${getNoiseReference(engineNoiseDb)}`)}
        value={`${engineNoiseDb.toFixed(1)} dB`}
      />
      <Row gap="md">
        <Touchable
          aria-label={t(`carDetail.sound.${isActive ? 'pause' : 'play'}`)}
          aria-busy={status === 'loading'}
          onPress={togglePlayback}
          style={styles.control}
        >
          {status === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <ControlIcon
              size={20}
              color={colors.onAccent}
              fill={colors.onAccent}
            />
          )}
        </Touchable>
        <Row
          accessible
          role="progressbar"
          aria-label={t('carDetail.sound.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          isFlexible
          gap="none"
          justify="space-between"
        >
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height },
                index / BAR_HEIGHTS.length < progress && styles.playedBar,
              ]}
            />
          ))}
        </Row>
        <Text variant="label" color="textSecondary" hasFigures>
          {formatClockTime(positionSeconds)}
        </Text>
      </Row>
      {status === 'failed' && (
        <Notice
          tone="negative"
          message={t('carDetail.sound.failed')}
          action={{ label: t('common.retry'), onPress: togglePlayback }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  control: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.chartBar },
  playedBar: { backgroundColor: colors.text },
});
