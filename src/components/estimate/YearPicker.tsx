import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Column, Row, Text, Touchable } from '../ui';

interface YearPickerProps {
  years: number[];
  value: number | undefined;
  onChange(year: number): void;
}

export function YearPicker({ years, value, onChange }: YearPickerProps) {
  const { t } = useTranslation();
  const label = t('estimate.manual.year');
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Row canWrap gap="none" style={styles.grid}>
        {years.map(year => (
          <Touchable
            key={year}
            role="radio"
            aria-checked={year === value}
            onPress={() => onChange(year)}
            style={styles.cell}
          >
            <View style={[styles.tile, year === value && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={year === value ? 'onAccent' : 'text'}
                hasFigures
              >
                {year}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
