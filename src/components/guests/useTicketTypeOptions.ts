import { useTranslation } from 'react-i18next';

import type { TicketType } from '../../api/registration';

export function findDefaultTicketType(ticketTypes: readonly TicketType[]) {
  return ticketTypes.find(({ sold, quantity }) => sold < quantity) ?? ticketTypes[0];
}

/** Select options that show the tickets left. A sold-out type is disabled, unless it is `heldId`. */
export function useTicketTypeOptions(ticketTypes: readonly TicketType[], heldId?: string) {
  const { t } = useTranslation();
  return ticketTypes.map(({ id, name, sold, quantity }) => ({
    value: id,
    label: name,
    description:
      sold < quantity
        ? t('guests.form.tickets_left', { count: quantity - sold })
        : t('guests.form.sold_out'),
    disabled: sold >= quantity && id !== heldId,
  }));
}
