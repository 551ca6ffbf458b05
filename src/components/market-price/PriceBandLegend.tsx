import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { PricePoint } from '../../services/api/generated';
import { BAND_OPACITIES } from '../charts/PriceBandChart';
import { Column, Divider, Row, Section, Text } from '../ui';

interface LegendEntryProps {
  band: 'band' | 'estimate';
  lowKrw: number;
  highKrw: number;
}

function LegendEntry({ band, lowKrw, highKrw }: LegendEntryProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Row accessible align="flex-start" gap="md">
      <View style={[styles.swatch, styles[band]]}>
        {band === 'estimate' && <View style={styles.typicalLine} />}
      </View>
      <Column isFlexible gap="xs">
        <Text variant="label">{t(`marketPrice.${band}`)}</Text>
        <Text variant="bodyStrong" hasFigures>
          {t('marketPrice.range', {
            low: formatPrice(lowKrw),
            high: formatPrice(highKrw),
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`marketPrice.${band}Detail`)}
        </Text>
      </Column>
    </Row>
  );
}

/** Sets the market band beside the narrower range that an estimate gives. */
export function PriceBandLegend({ point }: { point: PricePoint }) {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Section title={t('marketPrice.legend')} isCompact>
        <LegendEntry
          band="band"
          lowKrw={point.lowKrw}
          highKrw={point.highKrw}
        />
        <LegendEntry
          band="estimate"
          lowKrw={point.estimateLowKrw}
          highKrw={point.estimateHighKrw}
        />
        <Divider />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: spacing.md },
  swatch: { width: 28, justifyContent: 'center', borderRadius: spacing.xs },
  band: {
    height: 28,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, BAND_OPACITIES.market),
  },
  estimate: {
    height: 16,
    backgroundColor: applyOpacity(colors.accent, BAND_OPACITIES.estimate),
  },
  typicalLine: { height: 2, backgroundColor: colors.text },
});
