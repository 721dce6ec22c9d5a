import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EventOverview } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { toIsoDate } from '../../utils/dates';
import { ListRow, RowGroup, SectionHeader } from '../ui';

type Props = { eventId: string; overview: EventOverview };

export default function AttentionSection({ eventId, overview }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { currency, timezone } = useWorkspace();
  const { overdueTaskCount, overdueTaskTitles, management } = overview;
  const { receivables, acceptedQuotationId, pendingApprovalCount = 0 } = management ?? {};

  if (!overdueTaskCount && !receivables && !acceptedQuotationId && !pendingApprovalCount) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('events.attention.title')} />
      <RowGroup>
        {overdueTaskCount > 0 && (
          <ListRow
            icon="clock-alert-outline"
            tone="danger"
            title={t('events.attention.overdue_tasks', { count: overdueTaskCount })}
            subtitle={joinDetails(overdueTaskTitles)}
            subtitleLines={1}
            onPress={() => navigation.navigate('EventTasks')}
          />
        )}
        {receivables && (
          <ListRow
            icon="receipt-text-outline"
            tone={receivables.dueDate < toIsoDate(new Date(), timezone) ? 'danger' : 'warning'}
            title={t('events.attention.to_collect', {
              amount: formatMoney(receivables.amount, currency),
            })}
            subtitle={joinDetails([
              receivables.invoiceCount > 1
                ? t('events.attention.invoices', { count: receivables.invoiceCount })
                : isolateLtr(receivables.invoiceNumber),
              t('events.attention.due', { date: formatShortDate(receivables.dueDate) }),
            ])}
            onPress={() =>
              receivables.invoiceCount > 1
                ? navigation.navigate('EventFinance')
                : navigation.navigate('InvoiceDetail', { invoiceId: receivables.invoiceId })
            }
          />
        )}
        {acceptedQuotationId && (
          <ListRow
            icon="file-check-outline"
            tone="success"
            title={t('events.attention.accepted_quotation')}
            subtitle={t('events.attention.accepted_quotation_hint')}
            onPress={() =>
              navigation.navigate('QuotationDetail', { quotationId: acceptedQuotationId })
            }
          />
        )}
        {pendingApprovalCount > 0 && (
          <ListRow
            icon="shield-check-outline"
            tone="info"
            title={t('events.attention.approvals', { count: pendingApprovalCount })}
            onPress={() => navigation.navigate('Approvals', { eventId })}
          />
        )}
      </RowGroup>
    </>
  );
}
