import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import { useConvertQuotation, type Quotation } from '../../api/quotations';
import { isolateLtr } from '../../utils/bidi';
import { useLegalDetailsPrompt } from '../documents/useLegalDetailsPrompt';
import { Button, useToast } from '../ui';

type Props = { quotation: Quotation };

export default function ConvertButton({ quotation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const conversion = useConvertQuotation(quotation.id);
  const { issueWithLegalDetails, legalDetailsSheet } = useLegalDetailsPrompt();

  function showError({ code, message }: ApiError) {
    // `issueWithLegalDetails` has already shown this one in a dialog.
    if (code !== 'buyer_details_missing') showToast(message, 'danger');
  }

  function convertQuotation() {
    issueWithLegalDetails(conversion.mutateAsync, quotation.clientId).then((invoice) => {
      showToast(t('invoices.issued', { number: isolateLtr(invoice.number) }));
      navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
    }, showError);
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
