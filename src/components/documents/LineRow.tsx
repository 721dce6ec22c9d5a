import { useTranslation } from 'react-i18next';

import type { LineInput } from '../../api/documents';
import { useFormatters } from '../../hooks/useFormatters';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { ListRow } from '../ui';
import { useWorkspaceMoney } from './useWorkspaceMoney';

const PERCENT_DECIMAL_PLACES = 2;

type Props = {
  line: LineInput;
  netAmount: string;
  exemptionText?: string | null;
  onPress?: () => void;
};

export default function LineRow({ line, netAmount, exemptionText, onPress }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { formatAmount } = useWorkspaceMoney();
  const summary = t('finance.lines.summary', {
    qty: formatNumber(line.qty),
    price: formatAmount(line.unitPrice),
    rate: isolateLtr(formatPercent(line.vatRate, PERCENT_DECIMAL_PLACES)),
  });

  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails([summary, exemptionText])}
      subtitleLines={0}
      value={formatAmount(netAmount)}
      onPress={onPress}
    />
  );
}
