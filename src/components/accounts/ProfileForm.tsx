import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import {
  useUpdateProfileMutation,
  type User,
} from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import {
  Column,
  DiscardGuard,
  FailureNotice,
  Screen,
  SubmitButton,
  TextField,
} from '../ui';
import { NameField } from './NameField';
import { PhoneField } from './PhoneField';
import { SignInMethods } from './SignInMethods';

function getFormValues({ name, phone }: User) {
  return { name, phone: formatPhone(phone) };
}

export function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  // Verifying a number changes `user` while this form is open; edited fields keep their text.
  const form = useForm({
    values: getFormValues(user),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const isPhoneOnlySignInMethod = user.email === null;

  const { submitForm, submitError } = useFormSubmit(
    form,
    async ({ name, phone }) => {
      const savedUser = await updateProfile({
        profileChanges: { name, phone: dirtyFields.phone ? phone : undefined },
      }).unwrap();
      form.reset(getFormValues(savedUser), { keepDirtyValues: false });
      showToast(t('accounts.profile.saved'));
    },
  );

  return (
    <Screen
      title={t('accounts.profile.title')}
      footer={
        <>
          <FailureNotice error={submitError} onRetry={submitForm} />
          <SubmitButton
            label={t('common.save')}
            disabled={!isDirty}
            isBusy={isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Column gap="lg">
        <NameField control={form.control} name="name" />
        {isPhoneOnlySignInMethod ? (
          <TextField
            label={t('accounts.phone.label')}
            value={formatPhone(user.phone)}
            hint={t('accounts.profile.phoneLockedHint')}
            readOnly
          />
        ) : (
          <PhoneField
            control={form.control}
            name="phone"
            hint={t(
              user.isPhoneVerified && dirtyFields.phone
                ? 'accounts.profile.phoneChangeHint'
                : 'accounts.profile.phoneHint',
            )}
          />
        )}
      </Column>
      <SignInMethods user={user} />
      <DiscardGuard hasUnsavedInput={isDirty} />
    </Screen>
  );
}
