import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketType } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { spacing, type Tone } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { AppText, ProgressBar, Row, StatusBadge, Touchable } from '../ui';

const STATUS_TONES: Record<TicketType['salesStatus'] | 'team_only', Tone> = {
  on_sale: 'success',
  scheduled: 'info',
  sold_out: 'danger',
  ended: 'neutral',
  team_only: 'neutral',
};

type Props = { ticketType: TicketType; timeZone: string; onPress: () => void };

export default function TicketTypeRow({ ticketType, timeZone, onPress }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime, formatShortDate } = useFormatters();
  const { currency } = useWorkspace();
  const { name, price, isPaid, sold, quantity, salesStart, salesEnd, salesStatus } = ticketType;
  const status = salesStatus !== 'sold_out' && !ticketType.isPublic ? 'team_only' : salesStatus;
  const soldLabel = t('registration.tickets.sold', { sold, quantity });

  function describeSalesWindow(): string | null {
    if (status === 'scheduled' && salesStart) {
      return t('registration.tickets.from', { time: formatDateTime(salesStart, timeZone) });
    }
    if (status === 'on_sale' && salesEnd) {
      return t('registration.tickets.until', { date: formatShortDate(salesEnd, timeZone) });
    }
    return null;
  }

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row>
        <AppText variant="bodyStrong" style={styles.fill}>
          {name}
        </AppText>
        <AppText variant="bodyStrong">
          {isPaid && price ? formatMoney(price, currency) : t('registration.tickets.free')}
        </AppText>
      </Row>
      <ProgressBar value={sold} max={quantity} label={soldLabel} />
      <Row>
        <AppText variant="small" color="textSecondary" style={styles.fill}>
          {joinDetails([soldLabel, describeSalesWindow()])}
        </AppText>
        <StatusBadge
          label={t(`registration.tickets.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
