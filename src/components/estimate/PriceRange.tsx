import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { Estimate } from '../../services/api/generated';
import { Column, GradientFill, HeroFigure, Row, Text } from '../ui';

const BAND_STOPS = [
  { offset: 0, color: colors.accentDeep },
  { offset: 0.5, color: colors.accent },
  { offset: 1, color: colors.accentDeep },
];

/** The range as the largest figure, above a bar with the total at its midpoint. */
export function PriceRange({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatPrice, formatPriceRange } = useFormat();
  const low = formatPrice(estimate.lowKrw);
  const high = formatPrice(estimate.highKrw);
  return (
    <Column gap="xs">
      <Text role="heading" variant="overline" isCentered>
        {t('estimate.result.marketPrice')}
      </Text>
      <Column
        accessible
        role="group"
        aria-label={t('estimate.result.range', { low, high })}
        gap="sm"
      >
        <HeroFigure isCentered>{formatPriceRange(estimate)}</HeroFigure>
        <Row>
          <Text variant="label" color="textSecondary" hasFigures>
            {t('estimate.result.lowerBound')}
          </Text>
          <View style={styles.bar}>
            <View style={styles.band}>
              <GradientFill stops={BAND_STOPS} direction="right" />
            </View>
            <View style={styles.midpoint}>
              <Text variant="label" hasFigures>
                {formatPrice(estimate.baseKrw)}
              </Text>
            </View>
          </View>
          <Text variant="label" color="textSecondary" hasFigures>
            {t('estimate.result.upperBound')}
          </Text>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    width: '100%',
    height: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  midpoint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});
