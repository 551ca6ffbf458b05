import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyFieldErrors } from '../services/api/applyFieldErrors';

/** Validates `form` and calls `sendValues`. A rejection goes to the fields that it names, or else to `submitError`. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
) {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const clearSubmitError = () => setSubmitError(null);
  const submitForm = form.handleSubmit(async values => {
    clearSubmitError();
    try {
      await sendValues(values);
    } catch (error) {
      if (!applyFieldErrors(form, error)) {
        setSubmitError(error);
      }
    }
  });
  return { submitForm, submitError, clearSubmitError };
}
