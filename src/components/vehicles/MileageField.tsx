import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAXIMUM_MILEAGE_KM,
  parseMileage,
} from '../../../server/src/input-rules/mileage';
import { formatInteger } from '../../utils/formatNumbers';
import { FormNumberField, type FormNumberFieldProps } from '../ui';

export function MileageField<Values extends FieldValues>(
  props: Omit<FormNumberFieldProps<Values>, 'rules' | 'unit'>,
) {
  const { t } = useTranslation();
  const validateMileage = (text: string) =>
    parseMileage(text) !== null ||
    t('estimate.manual.mileageInvalid', {
      maximum: formatInteger(MAXIMUM_MILEAGE_KM),
    });
  return (
    <FormNumberField
      {...props}
      rules={{ validate: validateMileage }}
      unit="km"
    />
  );
}
