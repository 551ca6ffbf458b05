import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatBusinessNumber,
  MAXIMUM_COMPANY_LENGTH,
  parseBusinessNumber,
} from '../../../server/src/input-rules/corporate';
import type { CorporateOverview } from '../../services/api/generated';
import { formatBusinessNumberInput } from '../../utils/formatInput';
import { FormTextField } from '../ui';

export type Registration = CorporateOverview['registration'];

export function getBusinessValues(registration: Registration) {
  return {
    businessNo: registration
      ? formatBusinessNumber(registration.businessNo)
      : '',
    company: registration?.company ?? '',
  };
}

/** The `businessNo` and `company` fields of a react-hook-form form. */
export function BusinessFields<Values extends FieldValues>({
  control,
  hint,
}: {
  control: Control<Values>;
  hint?: string;
}) {
  const { t } = useTranslation();

  function validateCompany(input: string) {
    const { length } = input.trim();
    if (length === 0) {
      return t('corporate.form.companyRequired');
    }
    return (
      length <= MAXIMUM_COMPANY_LENGTH ||
      t('corporate.form.companyTooLong', { maximum: MAXIMUM_COMPANY_LENGTH })
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name={'businessNo' as Path<Values>}
        label={t('corporate.form.businessNo')}
        hint={hint}
        placeholder="000-00-00000"
        keyboardType="number-pad"
        autoComplete="off"
        formatText={formatBusinessNumberInput}
        rules={{
          validate: value =>
            parseBusinessNumber(value) !== null ||
            t('corporate.form.businessNoInvalid'),
        }}
      />
      <FormTextField
        control={control}
        name={'company' as Path<Values>}
        label={t('corporate.form.company')}
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
        rules={{ validate: validateCompany }}
      />
    </>
  );
}
