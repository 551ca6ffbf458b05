import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { Contact, SignUpRequest } from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';
import { formatPhone } from '../../utils/formatPhone';
import {
  Badge,
  Button,
  Column,
  FailureNotice,
  PageHeading,
  Screen,
  SubmitButton,
  TextField,
} from '../ui';
import { AccountTypePicker } from './AccountTypePicker';
import { NameField } from './NameField';
import { PhoneField } from './PhoneField';

export type SignUpValues = Omit<SignUpRequest, 'signUpToken'>;

interface SignUpStepProps {
  form: UseFormReturn<SignUpValues>;
  verifiedContact: Contact;
  /** Rejects with the request's failure. */
  onSubmit(values: SignUpValues): Promise<void>;
  onRestart(): void;
}

export function SignUpStep({
  form,
  verifiedContact,
  onSubmit,
  onRestart,
}: SignUpStepProps) {
  const { t } = useTranslation();
  const { field: accountType } = useController({
    control: form.control,
    name: 'accountType',
  });
  const verifiedPhone =
    verifiedContact.channel === 'sms' ? verifiedContact.recipient : null;

  const { submitForm, submitError } = useFormSubmit(form, async values => {
    await onSubmit({ ...values, phone: verifiedPhone ?? values.phone });
  });

  return (
    <Screen
      footer={
        <>
          <FailureNotice error={submitError} onRetry={submitForm} />
          {getRefusalCode(submitError) === 'sign_up_expired' ? (
            <Button label={t('accounts.code.requestNew')} onPress={onRestart} />
          ) : (
            <SubmitButton
              label={t('accounts.signUp.submit')}
              isBusy={form.formState.isSubmitting}
              onPress={() => submitForm()}
            />
          )}
        </>
      }
    >
      <PageHeading
        overline={t('accounts.signUp.overline')}
        title={t('accounts.signUp.title')}
        detail={t('accounts.signUp.detail')}
      />
      <Column gap="lg">
        <NameField control={form.control} name="name" />
        {verifiedPhone ? (
          <TextField
            label={t('accounts.phone.label')}
            value={formatPhone(verifiedPhone)}
            readOnly
            trailing={
              <Badge tone="positive" label={t('accounts.profile.verified')} />
            }
          />
        ) : (
          <PhoneField control={form.control} name="phone" />
        )}
        <AccountTypePicker
          value={accountType.value}
          onChange={accountType.onChange}
        />
      </Column>
    </Screen>
  );
}
