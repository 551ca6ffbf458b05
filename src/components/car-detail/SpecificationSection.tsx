import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { ListingDetail } from '../../services/api/generated';
import { Column, Row, Section, Text } from '../ui';

export function SpecificationSection({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { localize, formatMileage, formatDate } = useFormat();
  const specifications = [
    ['year', t('listings.filter.yearValue', { year: listing.year })],
    ['mileage', formatMileage(listing.mileageKm)],
    ['fuel', localize(listing.fuelName)],
    ['body', t(`carDetail.bodyTypes.${listing.bodyType}`)],
    ['color', localize(listing.colorName)],
    ['listed', formatDate(listing.listedAt, 'date')],
  ] as const;
  return (
    <>
      <Section title={t('carDetail.specifications.title')}>
        <Row canWrap align="stretch" style={styles.grid}>
          {specifications.map(([key, value]) => (
            <Column
              key={key}
              accessible
              gap="none"
              style={[styles.cell, styles.ruled]}
            >
              <Text variant="caption" color="textSecondary">
                {t(`carDetail.specifications.${key}`)}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </Column>
          ))}
        </Row>
      </Section>
      {listing.options.length > 0 && (
        <Section isCompact title={t('carDetail.specifications.options')}>
          <Row canWrap style={styles.grid}>
            {listing.options.map(({ code, name }) => (
              <Row key={code} style={styles.cell}>
                <Check size={16} strokeWidth={3} color={colors.accent} />
                <Text variant="caption" style={styles.optionName}>
                  {localize(name)}
                </Text>
              </Row>
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'space-between', rowGap: spacing.md },
  cell: { width: '47%' },
  ruled: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
  optionName: { flex: 1 },
});
