import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Column, Row, Sheet, Text, Touchable } from '../ui';

interface MonthPickerSheetProps {
  isVisible: boolean;
  month: string;
  availableMonths: string[];
  onChange(month: string): void;
  onClose(): void;
}

function listMonthsOfYear(year: string): string[] {
  return Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** A calendar of months, latest year first. It ends at the latest month with data; a gap is disabled. */
export function MonthPickerSheet({
  month: selectedMonth,
  availableMonths,
  onChange,
  ...sheetProps
}: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const years = [...new Set(availableMonths.map(month => month.slice(0, 4)))]
    .sort()
    .reverse();

  function renderMonth(month: string) {
    const isSelected = month === selectedMonth;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-label={formatDate(month, 'month')}
        aria-checked={isSelected}
        disabled={!availableMonths.includes(month)}
        onPress={() => {
          onChange(month);
          sheetProps.onClose();
        }}
        style={styles.cell}
      >
        <View style={[styles.month, isSelected && styles.selected]}>
          <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
            {formatDate(month, 'monthShort')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet {...sheetProps} title={t('trends.month.choose')}>
      {years.map(year => (
        <Column key={year} role="radiogroup" aria-label={year} gap="sm">
          <Text variant="bodyStrong" color="textSecondary">
            {t('trends.month.year', { year })}
          </Text>
          <Row canWrap gap="none" style={styles.grid}>
            {listMonthsOfYear(year)
              .filter(month => availableMonths.some(other => other >= month))
              .map(renderMonth)}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  month: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
});
