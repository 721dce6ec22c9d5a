import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { AppText, Row } from '../ui';
import { getProfitColor } from './getProfitColor';

type Props = { profit: string | null; onBrand?: boolean };

/** Renders nothing for staff, whose responses hold no profit. */
export default function EventProfit({ profit, onBrand = false }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = useWorkspace();

  if (profit === null) return null;
  return (
    <Row gap="xs">
      <AppText variant="small" color={onBrand ? 'onBrandSecondary' : 'textSecondary'}>
        {t('events.profit')}
      </AppText>
      <AppText variant="labelStrong" color={onBrand ? 'onBrand' : getProfitColor(profit)}>
        {formatMoney(profit, currency, { compact: true })}
      </AppText>
    </Row>
  );
}
