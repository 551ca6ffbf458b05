import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { MarketPrice } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import { PriceBandChart } from '../charts/PriceBandChart';
import {
  Badge,
  Card,
  Column,
  HeroFigure,
  IconButton,
  Notice,
  Row,
  Text,
} from '../ui';
import { PriceBandLegend } from './PriceBandLegend';

interface PriceBandReportProps {
  marketPrice: MarketPrice;
  /** Undefined until the user chooses one. */
  mileageKm: number | undefined;
  onChangeMileage(mileageKm: number): void;
}

export function PriceBandReport({
  marketPrice,
  mileageKm = marketPrice.defaultMileageKm,
  onChangeMileage,
}: PriceBandReportProps) {
  const { t } = useTranslation();
  const { formatPrice, formatMileage, formatDate } = useFormat();
  const { points, sampleCount, dataMonth, isDataThin } = marketPrice;
  const lastIndex = points.length - 1;
  // A mileage chosen for an older car can lie beyond this car's axis.
  const selectedIndex =
    points.filter(entry => entry.mileageKm <= mileageKm).length - 1;
  const point = points[selectedIndex];
  if (!point) {
    return null;
  }

  function selectIndex(index: number) {
    const nextPoint = points[Math.max(0, Math.min(index, lastIndex))];
    if (nextPoint) {
      onChangeMileage(nextPoint.mileageKm);
    }
  }

  const texts = {
    mileage: formatMileage(point.mileageKm),
    low: formatPrice(point.lowKrw),
    typical: formatPrice(point.typicalKrw),
    high: formatPrice(point.highKrw),
  };
  return (
    <>
      <Card isLarge>
        <Column accessible gap="none">
          {isDataThin && (
            <Row style={styles.badge}>
              <Badge tone="warning" label={t('marketPrice.thinBadge')} />
            </Row>
          )}
          <Text variant="label" color="accent">
            {t('marketPrice.typical', texts)}
          </Text>
          <HeroFigure>{texts.typical}</HeroFigure>
          <Row style={styles.bounds}>
            {(['low', 'high'] as const).map(bound => (
              <Column key={bound} isFlexible gap="none">
                <Text variant="micro" color="textTertiary">
                  {t(`marketPrice.${bound}`)}
                </Text>
                <Text variant="label" hasFigures>
                  {texts[bound]}
                </Text>
              </Column>
            ))}
          </Row>
        </Column>
        <PriceBandChart
          label={t('marketPrice.chart')}
          valueText={t('marketPrice.reading', texts)}
          points={points}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
        />
        <Row>
          <IconButton
            icon={Minus}
            label={t('marketPrice.lessMileage')}
            background="surfaceRaised"
            disabled={selectedIndex === 0}
            onPress={() => selectIndex(selectedIndex - 1)}
          />
          <Column isFlexible gap="none">
            <Text variant="subtitle" hasFigures isCentered>
              {texts.mileage}
            </Text>
            <Text aria-hidden variant="micro" color="textTertiary" isCentered>
              {t('marketPrice.dragHint')}
            </Text>
          </Column>
          <IconButton
            icon={Plus}
            label={t('marketPrice.moreMileage')}
            background="surfaceRaised"
            disabled={selectedIndex === lastIndex}
            onPress={() => selectIndex(selectedIndex + 1)}
          />
        </Row>
      </Card>
      {isDataThin && (
        <Notice
          tone="warning"
          message={t(
            marketPrice.isYearInferred
              ? 'marketPrice.inferredDetail'
              : 'marketPrice.thinDetail',
          )}
        />
      )}
      <PriceBandLegend point={point} />
      <Column gap="xs">
        <Text variant="label">
          {t('marketPrice.basis', {
            count: sampleCount,
            listingCount: formatInteger(sampleCount),
            month: formatDate(dataMonth, 'month'),
          })}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('marketPrice.basisDetail')}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginBottom: spacing.xs },
  bounds: { marginTop: spacing.xs },
});
