import { useTranslation } from 'react-i18next';

import type { ActivityReport } from '../../api/reports';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { joinDetails } from '../../utils/bidi';
import { ExpandableSection } from '../ui';
import BarList from './BarList';

type Attendance = { arrivedCount: number; registeredCount: number };

type Props = { report: ActivityReport };

export default function ActivitySections({ report: { revenue, attendance, team } }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatPercent } = useFormatters();
  const { currency } = useWorkspace();
  const completedCount = team.reduce((sum, member) => sum + member.completedCount, 0);

  function formatRate({ arrivedCount, registeredCount }: Attendance) {
    return formatPercent((arrivedCount / registeredCount).toFixed(2));
  }

  function getOverflowNote({ events, eventCount }: { events: unknown[]; eventCount: number }) {
    return eventCount > events.length ? t('reports.overflow', { total: eventCount }) : undefined;
  }

  return (
    <>
      <ExpandableSection title={t('reports.names.revenue')} initiallyExpanded>
        <BarList
          bars={revenue.events.map((row) => ({
            key: row.eventId ?? 'none',
            label: row.name ?? t('reports.revenue.no_event'),
            value: Number(row.revenue),
            valueText: formatAmount(row.revenue, currency),
          }))}
          emptyText={t('reports.revenue.empty')}
          note={getOverflowNote(revenue)}
        />
      </ExpandableSection>
      <ExpandableSection
        title={t('reports.names.attendance')}
        summary={attendance.registeredCount > 0 ? formatRate(attendance) : undefined}
      >
        <BarList
          max={1}
          bars={attendance.events.map((row) => ({
            key: row.eventId,
            label: row.name,
            value: row.arrivedCount / row.registeredCount,
            valueText: joinDetails([t('reports.attendance.counts', row), formatRate(row)]),
          }))}
          emptyText={t('reports.attendance.empty')}
          note={getOverflowNote(attendance)}
        />
      </ExpandableSection>
      <ExpandableSection
        title={t('reports.names.team')}
        summary={t('reports.team.completed', { count: completedCount })}
      >
        <BarList
          bars={(completedCount > 0 ? team : []).map((row) => ({
            key: row.memberId,
            label: row.name,
            value: row.completedCount,
            valueText: formatNumber(row.completedCount),
          }))}
          emptyText={t('reports.team.empty')}
        />
      </ExpandableSection>
    </>
  );
}
