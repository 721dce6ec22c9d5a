import { useTranslation } from 'react-i18next';

import { useActivityReport, useAgingReport, useVatReport } from '../../api/reports';
import { useWorkspace } from '../../hooks/useSession';
import { ErrorState, ListSkeleton, Screen } from '../ui';
import ActivitySections from './ActivitySections';
import AgingSection from './AgingSection';
import CashCard from './CashCard';
import PeriodChips from './PeriodChips';
import type { ReportPeriod } from './useReportPeriod';
import VatSection from './VatSection';

export default function ReportList(reportPeriod: ReportPeriod) {
  const { t } = useTranslation();
  const { period } = reportPeriod;
  const isVatRegistered = useWorkspace().vatNumber !== null;
  const activity = useActivityReport(period);
  const vat = useVatReport(isVatRegistered ? period : null);
  const aging = useAgingReport();
  const queries = isVatRegistered ? [activity, vat, aging] : [activity, aging];
  const error = queries.find((query) => !query.data && query.error)?.error;
  const refetchAll = () => Promise.all(queries.map((query) => query.refetch()));

  function renderContent() {
    if (error) {
      return <ErrorState title={t('reports.error')} message={error.message} onRetry={refetchAll} />;
    }
    if (!activity.data) {
      return <ListSkeleton variant="cards" />;
    }
    return (
      <>
        <CashCard cash={activity.data.cash} period={period} />
        <ActivitySections report={activity.data} />
        {vat.data && <VatSection report={vat.data} />}
        {aging.data && <AgingSection report={aging.data} />}
      </>
    );
  }

  return (
    <Screen scroll onRefresh={refetchAll}>
      <PeriodChips {...reportPeriod} />
      {renderContent()}
    </Screen>
  );
}
