import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isolateText } from '../../utils/bidi';
import { FormSheet, FormTextField } from '../form';
import { AppText } from '../ui';

type Props = {
  /** The title of the sheet and the label of its button. */
  actionLabel: string;
  message: string;
  /** What the user must type, in any letter case. */
  expectedText: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
};

export default function ConfirmDeletionSheet({
  actionLabel,
  message,
  expectedText,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const isExpectedText = (text: string) => text.trim().toLowerCase() === expectedText.toLowerCase();
  const schema = z.object({
    confirmation: z.string().refine(isExpectedText, t('team.deletion.mismatch')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { confirmation: '' } });

  async function submitDeletion() {
    await onConfirm();
    onClose();
  }

  return (
    <FormSheet
      onClose={onClose}
      form={form}
      title={actionLabel}
      submitLabel={actionLabel}
      destructive
      onSubmit={submitDeletion}
    >
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('team.deletion.type_to_confirm', { text: isolateText(expectedText) })}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
