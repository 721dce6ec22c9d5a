import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import { useConvertQuotation, type Quotation } from '../../api/quotations';
import { isolateLtr } from '../../utils/bidi';
import { useLegalDetailsPrompt } from '../documents/useLegalDetailsPrompt';
import { Button, useConfirm, useToast } from '../ui';

type Props = { quotation: Quotation };

export default function ConvertButton({ quotation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const conversion = useConvertQuotation(quotation.id);
  const { issueWithLegalDetails, legalDetailsSheet } = useLegalDetailsPrompt();

  async function explainRefusal({ code, message }: ApiError) {
    if (code !== 'buyer_details_missing') {
      showToast(message, 'danger');
      return;
    }
    const isConfirmed = await confirm({
      title: t('finance.legal.client_title'),
      message,
      confirmLabel: t('finance.legal.edit_client'),
    });
    if (isConfirmed) navigation.navigate('ContactForm', { contactId: quotation.clientId });
  }

  function convertQuotation() {
    issueWithLegalDetails(conversion.mutateAsync).then((invoice) => {
      showToast(t('invoices.issued', { number: isolateLtr(invoice.number) }));
      navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
    }, explainRefusal);
  }

  return (
    <>
      <Button
        label={t('quotations.actions.convert')}
        busy={conversion.isPending}
        disabled={quotation.status === 'converted' || conversion.isSuccess}
        onPress={convertQuotation}
      />
      {legalDetailsSheet}
    </>
  );
}
