import { useTranslation } from 'react-i18next';

import type { Event, EventOverview } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { Card, Row, Stat } from '../ui';
import { getProfitColor } from './getProfitColor';

type Props = { event: Event; overview: EventOverview };

export default function OverviewFigures({ event, overview }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormatters();
  const { currency } = useWorkspace();
  const profit = overview.management?.profit;

  return (
    <Card>
      <Row wrap gap="md">
        <Stat label={t('events.registered')} value={formatNumber(event.registeredCount)} />
        <Stat
          label={t('events.overview.open_tasks')}
          value={formatNumber(overview.openTaskCount)}
        />
        {profit !== undefined && (
          <Stat
            label={t('events.profit')}
            value={formatMoney(profit, currency, { compact: true })}
            valueColor={getProfitColor(profit)}
          />
        )}
      </Row>
    </Card>
  );
}
