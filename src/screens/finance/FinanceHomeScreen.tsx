import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import InvoiceList from '../../components/invoices/InvoiceList';
import QuotationList from '../../components/quotations/QuotationList';
import ReportExportButton from '../../components/reports/ReportExportButton';
import ReportList from '../../components/reports/ReportList';
import { useReportPeriod } from '../../components/reports/useReportPeriod';
import { FloatingActionButton, ListToolbar, Screen, SegmentedControl } from '../../components/ui';

const FORM_ROUTES = { quotations: 'QuotationForm', invoices: 'InvoiceForm' } as const;

type Segment = keyof typeof FORM_ROUTES | 'reports';

export default function FinanceHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportPeriod = useReportPeriod();
  const [segment, setSegment] = useState<Segment>('quotations');

  return (
    <Screen
      header={
        <WorkspaceTabHeader
          title={t('app.tabs.finance')}
          actions={segment === 'reports' && <ReportExportButton period={reportPeriod.period} />}
        />
      }
      floatingAction={
        segment !== 'reports' && (
          <FloatingActionButton
            icon="plus"
            label={t(`${segment}.new`)}
            onPress={() => navigation.navigate(FORM_ROUTES[segment])}
          />
        )
      }
    >
      <ListToolbar>
        <SegmentedControl<Segment>
          label={t('app.tabs.finance')}
          options={[
            { value: 'quotations', label: t('finance.home.quotations') },
            { value: 'invoices', label: t('finance.home.invoices') },
            { value: 'reports', label: t('reports.title') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </ListToolbar>
      {segment === 'quotations' && <QuotationList />}
      {segment === 'invoices' && <InvoiceList />}
      {segment === 'reports' && <ReportList {...reportPeriod} />}
    </Screen>
  );
}
