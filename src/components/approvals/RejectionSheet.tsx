import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRejectItem, type ApprovalTarget } from '../../api/approvals';
import { FormSheet, FormTextField, requiredText } from '../form';
import { useToast } from '../ui';

const rejectionSchema = z.object({ reason: requiredText(500) });

type Props = { item: ApprovalTarget; title: string; onClose: () => void };

export default function RejectionSheet({ item, title, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const rejectItem = useRejectItem();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });

  async function saveRejection({ reason }: z.output<typeof rejectionSchema>) {
    await rejectItem.mutateAsync({ kind: item.kind, id: item.id, reason });
    showToast(t(`approvals.rejected.${item.kind}`));
    onClose();
  }

  return (
    <FormSheet
      destructive
      form={form}
      title={t(`approvals.reject_title.${item.kind}`)}
      subtitle={title}
      submitLabel={t('approvals.reject')}
      onSubmit={saveRejection}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        kind="multiline"
        label={t('approvals.reason')}
        hint={t('approvals.reason_hint')}
      />
    </FormSheet>
  );
}
