import { useNavigation } from '@react-navigation/native';

import type { QuotationSummary } from '../../api/quotations';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { ListRow } from '../ui';
import QuotationStatusBadge from './QuotationStatusBadge';

type Props = { quotation: QuotationSummary; showsEvent?: boolean };

export default function QuotationRow({ quotation, showsEvent = true }: Props) {
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const { formatAmount } = useWorkspaceMoney();
  const { client, event } = quotation;

  return (
    <ListRow
      title={client.company ?? client.name}
      subtitle={joinDetails([
        quotation.number,
        showsEvent ? event.name : formatShortDate(quotation.createdAt),
      ])}
      subtitleLines={1}
      value={formatAmount(quotation.total)}
      trailing={<QuotationStatusBadge status={quotation.status} />}
      onPress={() => navigation.navigate('QuotationDetail', { quotationId: quotation.id })}
    />
  );
}
