import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, Section, SelectField, Sheet } from '../ui';

interface YearPickerProps {
  years: number[];
  value: number | undefined;
  onChange(year: number): void;
}

/** A question with a grid of years, which collapses to a field once `value` is set. */
export function YearPicker({ years, value, onChange }: YearPickerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('estimate.manual.year');

  function chooseYear(year: number) {
    onChange(year);
    setIsSheetOpen(false);
  }

  const grid = (
    <ChoiceGrid
      label={label}
      choices={years.map(year => ({ value: year, label: String(year) }))}
      value={value}
      columnCount={3}
      onChange={chooseYear}
    />
  );
  if (value === undefined) {
    return (
      <Section
        title={t('estimate.manual.yearQuestion')}
        detail={t('estimate.manual.yearHint')}
      >
        {grid}
      </Section>
    );
  }
  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        value={t('estimate.manual.yearValue', { year: value })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
      >
        {grid}
      </Sheet>
    </>
  );
}
