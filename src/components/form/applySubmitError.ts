import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../locales';

const submitErrorSchema = z.object({
  message: z.string().min(1),
  fieldErrors: z.record(z.string(), z.union([z.string(), z.array(z.string())])).nullish(),
});

/**
 * Shows a failed submission on `form`. Each of `error.fieldErrors` goes beside its field;
 * one that names no field, or else `error.message`, becomes the form's `root` error.
 */
export function applySubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const { data } = submitErrorSchema.safeParse(error);
  const fieldErrors = Object.entries(data?.fieldErrors ?? {});

  if (fieldErrors.length === 0) {
    form.setError('root', { message: data?.message ?? i18n.t('common.form.submit_failed') });
  }
  for (const [name, messages] of fieldErrors) {
    const value: unknown = get(form.getValues(), name);
    const hasField = value === null || (value !== undefined && typeof value !== 'object');
    form.setError(hasField ? (name as FieldPath<Values>) : 'root', {
      message: [messages].flat().join(' '),
    });
  }
}
