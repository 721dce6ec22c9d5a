import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, FormTextField, optionalText, requiredText } from '../form';
import { AppText } from '../ui';

const MAX_REASON_LENGTH = 500;

type Props = {
  title: string;
  message: string;
  submitLabel: string;
  optional?: boolean;
  /** Receives '' for a blank optional reason. The sheet closes when it resolves. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
};

export default function ReasonSheet({ message, optional, onSubmit, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const createRule = optional ? optionalText : requiredText;
  const form = useForm({
    resolver: zodResolver(z.object({ reason: createRule(MAX_REASON_LENGTH) })),
    defaultValues: { reason: '' },
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      destructive
      onSubmit={({ reason }) => onSubmit(reason ?? '').then(sheetProps.onClose)}
    >
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('finance.form.reason')}
        kind="multiline"
        optional={optional}
      />
    </FormSheet>
  );
}
