import { useRef } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui/overlay/OverlayContext';
import { applySubmitError } from './applySubmitError';

export type FormSubmissionProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the validated values. The form is busy until it settles, and shows a rejection. */
  onSubmit: (values: Output) => unknown;
};

/** The submit, error and discard behavior that FormScreen and FormSheet share. */
export function useFormSubmission<Values extends FieldValues, Output>({
  form,
  onSubmit,
}: FormSubmissionProps<Values, Output>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  // `isSubmitting` changes only on the next render, which is too late to stop a double tap.
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      applySubmitError(form, error);
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** Resolves to whether the form may close: it is being saved, or the user discards the edits. */
  async function confirmDiscard(): Promise<boolean> {
    if (isSubmittingRef.current) return true;
    return confirm({
      title: t('common.form.discard_title'),
      message: t('common.form.discard_message'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keep_editing'),
      destructive: true,
    });
  }

  return {
    isDirty,
    isSubmitting,
    isSubmitSuccessful,
    rootError: errors.root?.message,
    submitForm,
    confirmDiscard,
    focusField: (name: string) => form.setFocus(name as FieldPath<Values>),
  };
}
