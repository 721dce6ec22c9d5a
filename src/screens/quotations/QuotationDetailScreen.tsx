import { useTranslation } from 'react-i18next';

import { useQuotation } from '../../api/quotations';
import QueryScreen from '../../components/app/QueryScreen';
import QuotationDetail from '../../components/quotations/QuotationDetail';
import { ListSkeleton, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

// An approver or the client can answer while the screen is open.
const REFETCH_INTERVAL_MS = 10_000;

export default function QuotationDetailScreen({ route }: RootScreenProps<'QuotationDetail'>) {
  const { t } = useTranslation();
  const quotationQuery = useQuotation(route.params.quotationId, REFETCH_INTERVAL_MS);

  return (
    <QueryScreen
      query={quotationQuery}
      header={<ScreenHeader />}
      skeleton={<ListSkeleton variant="detail" />}
      errorTitle={t('quotations.detail.error')}
    >
      {(quotation) => (
        <QuotationDetail
          key={quotation.id}
          quotation={quotation}
          onRefresh={quotationQuery.refetch}
        />
      )}
    </QueryScreen>
  );
}
