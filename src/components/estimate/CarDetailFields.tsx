import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ManualEstimateForm } from '../../hooks/useManualEstimateForm';
import type { Catalog, Trim } from '../../services/api/generated';
import { Chip, ChipGroup, Column, OptionSheet, SelectField, Text } from '../ui';
import { MileageField } from '../vehicles/MileageField';
import { PlateField } from '../vehicles/PlateField';

interface CarDetailFieldsProps {
  form: ManualEstimateForm;
  trims: Trim[];
  optionNames: Catalog['options'];
}

/** The steps of the manual form that follow the model and year. */
export function CarDetailFields({
  form,
  trims,
  optionNames,
}: CarDetailFieldsProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { trim, options, chooseTrim, toggleOption } = form.selection;
  const trimId = trim && trim.trimId;
  const hasSeveralGenerations =
    new Set(trims.map(entry => entry.generation)).size > 1;

  /** Returns the fuel unless `name` includes it, and the generation if the year has several. */
  function formatTrimDetail({ name, fuel, generation }: Trim) {
    const fuelName = t(`estimate.manual.fuel.${fuel}`);
    return [
      !localize(name).includes(fuelName) && fuelName,
      hasSeveralGenerations && generation,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const trimChoices = [
    {
      value: null,
      label: t('estimate.manual.notSure'),
      detail: t('estimate.manual.notSureDetail'),
    },
    ...trims.map(entry => ({
      value: entry.trimId,
      label: localize(entry.name),
      detail: formatTrimDetail(entry),
    })),
  ];

  return (
    <>
      <SelectField
        label={t('estimate.manual.trim')}
        placeholder={t('estimate.manual.trimPlaceholder')}
        value={trimChoices.find(({ value }) => value === trimId)?.label}
        onPress={() => form.setIsTrimSheetOpen(true)}
      />
      <OptionSheet
        isVisible={form.isTrimSheetOpen}
        title={t('estimate.manual.trimPlaceholder')}
        options={trimChoices}
        value={trimId}
        onChange={chooseTrim}
        onClose={() => form.setIsTrimSheetOpen(false)}
      />
      <MileageField
        control={form.control}
        name="mileage"
        label={t('estimate.manual.mileage')}
        hint={t('estimate.manual.mileageHint')}
      />
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('estimate.manual.options')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('estimate.manual.optionsDetail')}
        </Text>
        <ChipGroup>
          {optionNames.map(({ code, name }) => (
            <Chip
              key={code}
              role="checkbox"
              label={localize(name)}
              isSelected={options.includes(code)}
              onPress={() => toggleOption(code)}
            />
          ))}
        </ChipGroup>
      </Column>
      <PlateField
        control={form.control}
        name="plate"
        isOptional
        hint={t('estimate.manual.plateHint')}
        onSubmit={form.submitForm}
      />
    </>
  );
}
