import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useSubmitBusinessMutation } from '../../services/api/generated';
import {
  FailureNotice,
  Sheet,
  SubmitButton,
  Text,
  type SheetProps,
} from '../ui';
import {
  BusinessFields,
  getBusinessValues,
  type Registration,
} from './BusinessFields';

/** Keeps its input while closed. */
export function BusinessSheet({
  registration,
  isVisible,
  onClose,
}: { registration: Registration } & Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [submitBusiness] = useSubmitBusinessMutation();
  const form = useForm({ values: getBusinessValues(registration) });

  const { submitForm, submitError } = useFormSubmit(form, async body => {
    await submitBusiness({ body }).unwrap();
    onClose();
    showToast(t('corporate.registration.submitted'));
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('corporate.registration.verify')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={submitError} />
          <SubmitButton
            label={t('corporate.registration.submit')}
            isBusy={form.formState.isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {t('corporate.registration.verifyDetail')}
      </Text>
      <BusinessFields control={form.control} />
    </Sheet>
  );
}
