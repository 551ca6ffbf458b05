import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { applyFieldErrors } from '../../services/api/applyFieldErrors';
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
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm({ values: getBusinessValues(registration) });

  const submitForm = form.handleSubmit(async body => {
    setSubmitError(null);
    try {
      await submitBusiness({ body }).unwrap();
      onClose();
      showToast(t('corporate.registration.submitted'));
    } catch (error) {
      if (!applyFieldErrors(form, error)) {
        setSubmitError(error);
      }
    }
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
