import { useTranslation } from 'react-i18next';
import { ChoiceGrid, Column, Text } from '../ui';

interface YearPickerProps {
  years: number[];
  value: number | undefined;
  onChange(year: number): void;
}

export function YearPicker({ years, value, onChange }: YearPickerProps) {
  const { t } = useTranslation();
  const label = t('estimate.manual.year');
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ChoiceGrid
        label={label}
        choices={years.map(year => ({ value: year, label: String(year) }))}
        value={value}
        columnCount={4}
        onChange={onChange}
      />
    </Column>
  );
}
