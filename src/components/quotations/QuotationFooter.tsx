import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotationAction, type Quotation, type QuotationAction } from '../../api/quotations';
import ApprovalActions from '../approvals/ApprovalActions';
import { Button, Footer, IconButton, useToast } from '../ui';
import ConvertButton from './ConvertButton';
import DeclineQuotationSheet from './DeclineQuotationSheet';

type StatusAction = Exclude<QuotationAction, 'duplicate'>;

type Props = { quotation: Quotation; isSharing: boolean; onShare: () => void };

/** The next step of a quotation in each status. */
export default function QuotationFooter({ quotation, isSharing, onShare }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const statusAction = useQuotationAction(quotation.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const { status, canApprove, invoice } = quotation;

  function runAction(action: StatusAction) {
    statusAction.mutate(action, {
      onSuccess: (result) => showToast(t(`quotations.status_changed.${result.status}`)),
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  function renderActionButton(action: StatusAction) {
    return (
      <Button
        label={t(`quotations.actions.${action}`)}
        variant={action === 'withdraw' ? 'secondary' : 'primary'}
        busy={statusAction.isPending}
        onPress={() => runAction(action)}
      />
    );
  }

  function getNote() {
    if (status === 'converted') return t('quotations.detail.already_invoiced');
    if (status === 'approved') return t('quotations.link.after_sending');
    if (status === 'sent') return t('quotations.detail.ask_answer');
    if (status === 'pending_approval' && !canApprove) return t('approvals.own_item');
    return undefined;
  }

  const isAwaitingDecision = status === 'sent' || canApprove;

  return (
    <>
      <Footer note={getNote()}>
        {!isAwaitingDecision && !invoice && (
          <IconButton
            variant="square"
            icon="share-variant-outline"
            label={t('finance.share_pdf')}
            busy={isSharing}
            onPress={onShare}
          />
        )}
        {status === 'draft' && renderActionButton('submit')}
        {canApprove && (
          <ApprovalActions
            canApprove
            item={{ kind: 'quotation', id: quotation.id }}
            title={quotation.number}
          />
        )}
        {status === 'pending_approval' && !canApprove && renderActionButton('withdraw')}
        {status === 'approved' && renderActionButton('send')}
        {status === 'sent' && (
          <Button
            label={t('quotations.actions.decline')}
            variant="secondary"
            onPress={() => setIsDeclining(true)}
          />
        )}
        {status === 'sent' && renderActionButton('accept')}
        {(status === 'rejected' || status === 'expired') && (
          <Button
            label={t('quotations.actions.revise')}
            onPress={() => navigation.navigate('QuotationForm', { quotationId: quotation.id })}
          />
        )}
        {invoice && (
          <Button
            variant="secondary"
            label={t('quotations.actions.view_invoice')}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        )}
        {(status === 'accepted' || status === 'converted') && (
          <ConvertButton quotation={quotation} />
        )}
      </Footer>
      {isDeclining && (
        <DeclineQuotationSheet quotationId={quotation.id} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}
