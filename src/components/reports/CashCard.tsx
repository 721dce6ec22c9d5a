import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityReport, Period } from '../../api/reports';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { joinDetails } from '../../utils/bidi';
import { AppText, BarChart, Card, ExpandableSection } from '../ui';
import FigureTable from './FigureTable';

type Props = { cash: ActivityReport['cash']; period: Period };

export default function CashCard({ cash: { months, net }, period }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDatePattern, formatMoney, formatMonth } = useFormatters();
  const { currency } = useWorkspace();
  const series = [t('reports.cash.in'), t('reports.cash.out')];

  return (
    <>
      <Card>
        <View>
          <AppText variant="small" color="textSecondary">
            {joinDetails([
              t('reports.cash.net'),
              `${formatDate(period.from)} – ${formatDate(period.to)}`,
            ])}
          </AppText>
          <AppText variant="title">{formatMoney(net, currency)}</AppText>
        </View>
        <BarChart
          series={series}
          groups={months.map(({ month, cashIn, cashOut }) => ({
            label: formatMonth(month),
            values: [Number(cashIn), Number(cashOut)],
          }))}
          formatValue={(value) => formatMoney(String(value), currency)}
        />
      </Card>
      <ExpandableSection title={t('reports.names.cash')}>
        <FigureTable
          headers={[t('reports.cash.month'), ...series]}
          rows={months.map(({ month, cashIn, cashOut }) => [
            formatDatePattern(month, 'MMM yyyy'),
            formatAmount(cashIn, currency),
            formatAmount(cashOut, currency),
          ])}
        />
        <AppText variant="small" color="textSecondary">
          {t('reports.cash.note')}
        </AppText>
      </ExpandableSection>
    </>
  );
}
