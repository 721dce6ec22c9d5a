import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import { FocusFieldContext } from './FocusFieldContext';
import { useFormSubmission, type FormSubmissionProps } from './useFormSubmission';

type Props<Values extends FieldValues, Output> = FormSubmissionProps<Values, Output> & {
  /** Omit it when the sheet is mounted only while open. A hidden sheet resets its form. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** Runs when the user dismisses the sheet. After saving, `onSubmit` closes it itself. */
  onClose: () => void;
  submitLabel: string;
  destructive?: boolean;
  /** Disables the submit button and is displayed above it. */
  disabledReason?: string;
  /** A button before the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
};

export default function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  visible,
  title,
  subtitle,
  onClose,
  submitLabel,
  destructive = false,
  disabledReason,
  secondaryAction,
  children,
}: Props<Values, Output>) {
  const { isDirty, isSubmitting, rootError, submitForm, confirmDiscard, focusField } =
    useFormSubmission({ form, onSubmit });
  const notice = rootError ?? disabledReason;

  async function handleClose() {
    // Closing during a request would lose the input if the request then failed.
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      onClose={handleClose}
      onClosed={() => form.reset()}
      notice={notice && <Banner tone={rootError ? 'danger' : 'neutral'} message={notice} />}
      footer={
        <>
          {secondaryAction}
          <Button
            label={submitLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={isSubmitting}
            disabled={!!disabledReason}
            onPress={submitForm}
          />
        </>
      }
    >
      <FocusFieldContext value={focusField}>{children}</FocusFieldContext>
    </Sheet>
  );
}
