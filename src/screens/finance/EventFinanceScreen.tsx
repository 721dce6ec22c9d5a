import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventFinance } from '../../api/finance';
import EventExpenseList from '../../components/expenses/EventExpenseList';
import EventDocumentList from '../../components/finance/EventDocumentList';
import EventPaymentList from '../../components/finance/EventPaymentList';
import ProfitCard from '../../components/finance/ProfitCard';
import { Banner, Button, Footer, Screen, SegmentedControl, Skeleton } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { radius } from '../../theme';

const SEGMENTS = ['payments', 'expenses', 'documents'] as const;
const PROFIT_CARD_HEIGHT = 180;

export default function EventFinanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, clientId } = useCurrentEvent();
  const { data: finance, error, refetch } = useEventFinance(eventId);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('payments');
  const documentParams = { eventId, clientId: clientId ?? undefined };

  // Expenses work offline, so a profit that cannot load does not replace the screen.
  function renderProfit() {
    if (finance) return <ProfitCard finance={finance} />;
    if (!error) return <Skeleton height={PROFIT_CARD_HEIGHT} borderRadius={radius.summaryCard} />;
    return (
      <Banner
        title={t('finance.profit.error')}
        message={error.message}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    );
  }

  const header = (
    <>
      {renderProfit()}
      <SegmentedControl
        label={t('app.tabs.finance')}
        options={SEGMENTS.map((value) => ({ value, label: t(`finance.event.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );

  const footer = (
    <Footer>
      <Button
        variant="secondary"
        label={t('quotations.new')}
        onPress={() => navigation.navigate('QuotationForm', documentParams)}
      />
      {segment === 'documents' ? (
        <Button
          icon="plus"
          label={t('invoices.new')}
          onPress={() => navigation.navigate('InvoiceForm', documentParams)}
        />
      ) : (
        <Button
          icon="plus"
          label={t('finance.event.add_expense')}
          onPress={() => navigation.navigate('ExpenseForm', { eventId })}
        />
      )}
    </Footer>
  );

  return (
    <Screen footer={footer}>
      {segment === 'payments' && (
        <EventPaymentList eventId={eventId} header={header} onRefresh={refetch} />
      )}
      {segment === 'expenses' && <EventExpenseList eventId={eventId} header={header} />}
      {segment === 'documents' && (
        <EventDocumentList eventId={eventId} header={header} onRefresh={refetch} />
      )}
    </Screen>
  );
}
