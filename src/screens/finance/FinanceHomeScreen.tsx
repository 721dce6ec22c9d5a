import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import InvoiceList from '../../components/invoices/InvoiceList';
import QuotationList from '../../components/quotations/QuotationList';
import { FloatingActionButton, ListToolbar, Screen, SegmentedControl } from '../../components/ui';

const SEGMENTS = ['quotations', 'invoices'] as const;

export default function FinanceHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('quotations');

  return (
    <Screen
      header={<WorkspaceTabHeader title={t('app.tabs.finance')} />}
      floatingAction={
        <FloatingActionButton
          icon="plus"
          label={t(`${segment}.new`)}
          onPress={() =>
            navigation.navigate(segment === 'quotations' ? 'QuotationForm' : 'InvoiceForm')
          }
        />
      }
    >
      <ListToolbar>
        <SegmentedControl
          label={t('app.tabs.finance')}
          options={SEGMENTS.map((value) => ({ value, label: t(`finance.home.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </ListToolbar>
      {segment === 'quotations' && <QuotationList />}
      {segment === 'invoices' && <InvoiceList />}
    </Screen>
  );
}
