import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useResubmitInvoice, useShareInvoiceXml, type EInvoice } from '../../api/einvoicing';
import type { Schemas } from '../../api/sendRequest';
import { usePermissions } from '../../hooks/usePermissions';
import { Banner, Button, ButtonRow, useToast } from '../ui';

type Props = { invoice: Schemas['Invoice']; einvoice: EInvoice };

export default function EInvoiceActions({ invoice, einvoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { canManageWorkspace } = usePermissions();
  const resubmitInvoice = useResubmitInvoice(invoice.id);
  const shareXml = useShareInvoiceXml(invoice.id);
  const { clientId } = invoice;
  const { submissionStatus, delayReason, xmlFileName } = einvoice;
  const isRejected = submissionStatus === 'rejected';
  const canResubmit = isRejected || delayReason !== null;

  return (
    <>
      {canResubmit && resubmitInvoice.error && (
        <Banner tone="danger" message={resubmitInvoice.error.message} />
      )}
      {isRejected && (clientId !== null || canManageWorkspace) && (
        <ButtonRow>
          {clientId !== null && (
            <Button
              compact
              variant="secondary"
              label={t('einvoicing.card.edit_client')}
              onPress={() => navigation.navigate('ContactForm', { contactId: clientId })}
            />
          )}
          {canManageWorkspace && (
            <Button
              compact
              variant="secondary"
              label={t('settings.legal.title')}
              onPress={() => navigation.navigate('LegalDetails')}
            />
          )}
        </ButtonRow>
      )}
      {delayReason === 'unauthorized' && canManageWorkspace && (
        <Button
          compact
          label={t('einvoicing.actions.renew')}
          onPress={() => navigation.navigate('EInvoicing')}
        />
      )}
      {canResubmit && (
        <Button
          compact
          variant={isRejected ? 'primary' : 'secondary'}
          icon="refresh"
          label={isRejected ? t('einvoicing.card.retry') : t('einvoicing.card.send_now')}
          busy={resubmitInvoice.isPending}
          onPress={() =>
            resubmitInvoice.mutate(undefined, {
              onSuccess: () => showToast(t('einvoicing.card.resubmitted'), 'info'),
            })
          }
        />
      )}
      {xmlFileName !== null && invoice.isShareable && !isRejected && (
        <Button
          compact
          variant="secondary"
          icon="file-code-outline"
          label={t('einvoicing.card.share_xml')}
          busy={shareXml.isPending}
          onPress={() =>
            shareXml.mutate(xmlFileName, { onError: (error) => showToast(error.message, 'danger') })
          }
        />
      )}
    </>
  );
}
