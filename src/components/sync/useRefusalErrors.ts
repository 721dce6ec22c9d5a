import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useRefusedEntry } from '../../offline/mutations/hooks';
import { applySubmitError } from '../form';

/** Shows on `form` why the server refused the queued write `mutationId`. */
export function useRefusalErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  mutationId: string | undefined,
): void {
  const refusal = useRefusedEntry(mutationId)?.refusal;

  useEffect(() => {
    if (refusal) applySubmitError(form, refusal);
  }, [form, refusal]);
}
