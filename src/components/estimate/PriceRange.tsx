import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { Estimate } from '../../services/api/generated';
import { Column, GradientFill, Row, Text } from '../ui';

const BAND_STOPS = [
  { offset: 0, color: colors.accentDeep },
  { offset: 0.5, color: colors.accent },
  { offset: 1, color: colors.accentDeep },
];

/** The range as the largest figure, above a bar that marks its midpoint. */
export function PriceRange({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const low = formatPrice(estimate.lowKrw);
  const high = formatPrice(estimate.highKrw);
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline">
        {t('estimate.result.marketPrice')}
      </Text>
      <Row
        accessible
        role="group"
        aria-label={t('estimate.result.range', { low, high })}
        canWrap
        style={styles.figures}
      >
        <Text variant="headline" hasFigures>
          {low}
        </Text>
        <Text variant="title" color="textTertiary">
          {t('estimate.result.rangeSeparator')}
        </Text>
        <Text variant="headline" hasFigures>
          {high}
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={styles.band}>
          <GradientFill stops={BAND_STOPS} direction="right" />
        </View>
        <View style={styles.marker} />
      </View>
      <Text variant="label" color="textSecondary" hasFigures isCentered>
        {t('estimate.result.midpoint', {
          price: formatPrice(estimate.baseKrw),
        })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 0 },
  track: {
    height: 8,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  band: {
    width: '72%',
    height: '100%',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
