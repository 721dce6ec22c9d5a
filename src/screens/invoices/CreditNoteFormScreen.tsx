import { useTranslation } from 'react-i18next';

import { useInvoice } from '../../api/invoices';
import QueryScreen from '../../components/app/QueryScreen';
import CreditNoteForm from '../../components/invoices/CreditNoteForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function CreditNoteFormScreen({
  route,
  navigation,
}: RootScreenProps<'CreditNoteForm'>) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(route.params.invoiceId);

  return (
    <QueryScreen
      query={invoiceQuery}
      header={<ScreenHeader />}
      errorTitle={t('invoices.detail.error')}
    >
      {(invoice) => (
        <CreditNoteForm
          invoice={invoice}
          onIssued={({ id }) => navigation.replace('InvoiceDetail', { invoiceId: id })}
        />
      )}
    </QueryScreen>
  );
}
