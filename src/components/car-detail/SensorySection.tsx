import { useTranslation } from 'react-i18next';
import type { ListingDetail } from '../../services/api/generated';
import { AIR_QUALITY_BANDS, getAirQuality } from '../../utils/carCondition';
import { Card, Section } from '../ui';
import { BandScale } from './BandScale';
import { EngineSound } from './EngineSound';
import { MeasurementHeading } from './MeasurementHeading';
import { TireTread } from './TireTread';

const AIR_QUALITY_COLORS = {
  good: 'positive',
  moderate: 'accent',
  poor: 'warning',
  veryPoor: 'negative',
} as const;

export function SensorySection({
  listing: { sensory, fuel },
}: {
  listing: ListingDetail;
}) {
  const { t } = useTranslation();
  const airQuality = getAirQuality(sensory.airQualityIndex);
  return (
    <Section
      overline={t('carDetail.sensory.overline')}
      title={t('carDetail.sensory.title')}
    >
      <Card isLarge>
        <TireTread depthsMm={sensory.tireTreadMm} />
      </Card>
      <Card isLarge>
        <MeasurementHeading
          title={t('carDetail.air.title')}
          detail={t('carDetail.air.detail', {
            level: t(`carDetail.air.${airQuality.level}`),
          })}
          value={String(sensory.airQualityIndex)}
        />
        <BandScale
          position={airQuality.position}
          bands={AIR_QUALITY_BANDS.map(({ level }) => ({
            label: t(`carDetail.air.${level}`),
            color: AIR_QUALITY_COLORS[level],
            isActive: level === airQuality.level,
          }))}
        />
      </Card>
      <Card isLarge>
        <EngineSound
          key={sensory.engineAudioUrl}
          sensory={sensory}
          hasEngine={fuel !== 'electric' && fuel !== 'hydrogen'}
        />
      </Card>
    </Section>
  );
}
