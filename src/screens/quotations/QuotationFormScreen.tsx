import { useTranslation } from 'react-i18next';

import { useQuotation } from '../../api/quotations';
import QueryScreen from '../../components/app/QueryScreen';
import QuotationForm from '../../components/quotations/QuotationForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function QuotationFormScreen({
  route,
  navigation,
}: RootScreenProps<'QuotationForm'>) {
  const { t } = useTranslation();
  const { quotationId, eventId, clientId } = route.params ?? {};
  const quotationQuery = useQuotation(quotationId);

  if (!quotationId) {
    return (
      <QuotationForm
        eventId={eventId}
        clientId={clientId}
        onSaved={({ id }) => navigation.replace('QuotationDetail', { quotationId: id })}
      />
    );
  }
  return (
    <QueryScreen
      query={quotationQuery}
      header={<ScreenHeader />}
      errorTitle={t('quotations.detail.error')}
    >
      {(quotation) => <QuotationForm quotation={quotation} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
