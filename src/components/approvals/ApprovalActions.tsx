import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveItem, type ApprovalTarget } from '../../api/approvals';
import { Banner, Button, ButtonRow, useToast } from '../ui';
import RejectionSheet from './RejectionSheet';

type Props = {
  item: ApprovalTarget;
  /** Names the item to screen readers and in the rejection sheet. */
  title: string;
  /** False for the manager's own item, which shows why in place of the buttons. */
  canApprove: boolean;
};

/** Reject and Approve for a quotation, expense or task that awaits approval. */
export default function ApprovalActions({ item, title, canApprove }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const approveItem = useApproveItem();
  const [isRejecting, setIsRejecting] = useState(false);

  function approve() {
    approveItem.mutate(item, {
      onSuccess: () => showToast(t(`approvals.approved.${item.kind}`)),
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  if (!canApprove) return <Banner message={t('approvals.own_item')} />;
  return (
    <>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('approvals.reject')}
          accessibilityLabel={t('approvals.reject_item', { title })}
          disabled={approveItem.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          compact
          label={t('approvals.approve')}
          accessibilityLabel={t('approvals.approve_item', { title })}
          busy={approveItem.isPending}
          onPress={approve}
        />
      </ButtonRow>
      {isRejecting && (
        <RejectionSheet item={item} title={title} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
}
