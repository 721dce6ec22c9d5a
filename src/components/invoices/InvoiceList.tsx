import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvoices, useReceivables, type InvoiceFilter } from '../../api/invoices';
import { FilterChips, ListToolbar, PagedList, SearchField } from '../ui';
import InvoiceRow from './InvoiceRow';
import ReceivablesCard from './ReceivablesCard';

const FILTERS: InvoiceFilter[] = ['unpaid', 'overdue', 'needs_attention', 'paid', 'credit_notes'];

/** The invoices and credit notes of every event, with search and filters. */
export default function InvoiceList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<InvoiceFilter | 'all'>('all');
  const search = searchText.trim();
  const { data: receivables, refetch: refetchReceivables } = useReceivables();
  const invoices = useInvoices({
    search: search || undefined,
    filter: filter === 'all' ? undefined : filter,
  });
  const counts: Partial<Record<InvoiceFilter, number>> = {
    unpaid: receivables?.unpaidCount,
    overdue: receivables?.overdueCount,
    needs_attention: receivables?.attentionCount,
  };
  const showsReceivables = receivables && search === '' && invoices.items.length > 0;

  return (
    <>
      <ListToolbar>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('finance.search')}
        />
        <FilterChips
          label={t('finance.filter')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('common.all') },
            ...FILTERS.map((value) => ({
              value,
              label: t(`invoices.filter.${value}`),
              count: counts[value] || undefined,
            })),
          ]}
        />
      </ListToolbar>
      <PagedList
        {...invoices}
        onRefresh={() => Promise.all([invoices.onRefresh(), refetchReceivables()])}
        isFiltered={search !== '' || filter !== 'all'}
        header={showsReceivables && <ReceivablesCard receivables={receivables} />}
        keyExtractor={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        errorTitle={t('invoices.list.error')}
        empty={{
          icon: 'receipt-text-outline',
          title: t('invoices.list.empty_title'),
          message: t('invoices.list.empty_message'),
          action: {
            label: t('invoices.list.empty_action'),
            onPress: () => navigation.navigate('InvoiceForm'),
          },
        }}
      />
    </>
  );
}
