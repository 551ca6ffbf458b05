import { useTranslation } from 'react-i18next';
import type { Sensory } from '../../services/api/generated';
import {
  getTreadLevel,
  LEGAL_TREAD_MM,
  NEW_TREAD_MM,
} from '../../utils/carCondition';
import { Column, Row, Text } from '../ui';
import { CarTopView } from './CarTopView';
import { MeasurementHeading } from './MeasurementHeading';
import { RingGauge } from './RingGauge';

const WHEELS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
const LEVEL_COLORS = {
  good: 'positive',
  fair: 'accent',
  low: 'warning',
  wornOut: 'negative',
} as const;

export function TireTread({ depthsMm }: { depthsMm: Sensory['tireTreadMm'] }) {
  const { t } = useTranslation();

  function renderGauge(wheel: (typeof WHEELS)[number]) {
    const depthMm = depthsMm[wheel];
    const level = getTreadLevel(depthMm);
    const color = LEVEL_COLORS[level];
    const wheelName = t(`carDetail.tread.${wheel}`);
    const levelName = t(`carDetail.tread.${level}`);
    return (
      <Column
        accessible
        role="img"
        aria-label={`${wheelName}, ${depthMm.toFixed(1)} mm, ${levelName}`}
        gap="xs"
        align="center"
      >
        <Text variant="micro" color="textSecondary" isCentered>
          {wheelName}
        </Text>
        <RingGauge
          size={68}
          arcs={[{ fraction: depthMm / NEW_TREAD_MM, color }]}
        >
          <Text variant="bodyStrong" hasFigures>
            {depthMm.toFixed(1)}
          </Text>
          <Text variant="micro" color="textSecondary">
            mm
          </Text>
        </RingGauge>
        <Text variant="micro" color={color} isCentered>
          {levelName}
        </Text>
      </Column>
    );
  }

  return (
    <Column gap="lg">
      <MeasurementHeading
        title={t('carDetail.tread.title')}
        detail={t('carDetail.tread.detail', {
          newMm: NEW_TREAD_MM,
          legalMm: LEGAL_TREAD_MM,
        })}
      />
      <Row gap="none">
        <Column isFlexible gap="section">
          {renderGauge('frontLeft')}
          {renderGauge('rearLeft')}
        </Column>
        <CarTopView
          wheelColors={WHEELS.map(
            wheel => LEVEL_COLORS[getTreadLevel(depthsMm[wheel])],
          )}
        />
        <Column isFlexible gap="section">
          {renderGauge('frontRight')}
          {renderGauge('rearRight')}
        </Column>
      </Row>
    </Column>
  );
}
