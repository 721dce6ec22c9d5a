import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotations, type QuotationStatus } from '../../api/quotations';
import { FilterChips, ListToolbar, PagedList, SearchField } from '../ui';
import QuotationRow from './QuotationRow';

const STATUSES: QuotationStatus[] = [
  'draft',
  'pending_approval',
  'approved',
  'sent',
  'accepted',
  'converted',
  'expired',
  'rejected',
];

/** The quotations of every event, with search and a status filter. */
export default function QuotationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<QuotationStatus | 'all'>('all');
  const search = searchText.trim();
  const quotations = useQuotations({
    search: search || undefined,
    status: status === 'all' ? undefined : status,
  });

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
          value={status}
          onChange={setStatus}
          options={[
            { value: 'all', label: t('common.all') },
            ...STATUSES.map((value) => ({ value, label: t(`quotations.status.${value}`) })),
          ]}
        />
      </ListToolbar>
      <PagedList
        {...quotations}
        isFiltered={search !== '' || status !== 'all'}
        keyExtractor={(quotation) => quotation.id}
        renderItem={(quotation) => <QuotationRow quotation={quotation} />}
        errorTitle={t('quotations.list.error')}
        empty={{
          icon: 'file-document-edit-outline',
          title: t('quotations.list.empty_title'),
          message: t('quotations.list.empty_message'),
          action: {
            label: t('quotations.list.empty_action'),
            onPress: () => navigation.navigate('QuotationForm'),
          },
        }}
      />
    </>
  );
}
