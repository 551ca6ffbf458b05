import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getRequestFailure } from './requestFailure';

/** Shows the server's field errors beside the form's fields, and returns whether any field matched. */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): boolean {
  const failure = getRequestFailure(error);
  const fieldErrors = Object.entries(
    (failure.kind === 'refused' && failure.fieldErrors) || {},
  ).filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
  fieldErrors.forEach(([name, message]) =>
    form.setError(name as Path<Values>, { message }),
  );
  return fieldErrors.length > 0;
}
