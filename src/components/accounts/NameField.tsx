import type { FieldValues, UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAXIMUM_NAME_LENGTH } from '../../../server/src/input-rules/account';
import { FormTextField } from '../ui';

export function NameField<Values extends FieldValues>(
  props: Pick<UseControllerProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();

  function validateName(input: string) {
    const { length } = input.trim();
    if (length === 0) {
      return t('accounts.signUp.nameRequired');
    }
    return (
      length <= MAXIMUM_NAME_LENGTH ||
      t('accounts.signUp.nameTooLong', { maximum: MAXIMUM_NAME_LENGTH })
    );
  }

  return (
    <FormTextField
      {...props}
      label={t('accounts.signUp.name')}
      rules={{ validate: validateName }}
      autoComplete="name"
      textContentType="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
