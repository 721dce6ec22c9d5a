import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useContactTotals, type Contact } from '../../api/contacts';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { Card, Row, Stat } from '../ui';

type Props = { contact: Contact };

export default function ContactTotalsCard({ contact }: Props) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { formatMoney } = useFormatters();
  const totals = useContactTotals(contact.id).data;

  if (!totals) return null;
  const showsBilling = contact.kind === 'client' || Big(totals.invoiced).gt(0);
  const showsSpending = contact.kind === 'vendor' || Big(totals.spent).gt(0);
  const names = [
    ...(showsBilling ? (['invoiced', 'outstanding'] as const) : []),
    ...(showsSpending ? (['spent'] as const) : []),
  ];
  if (names.length === 0) return null;
  return (
    <Card>
      <Row wrap gap="md">
        {names.map((name) => (
          <Stat
            key={name}
            label={t(`contacts.totals.${name}`)}
            value={formatMoney(totals[name], currency)}
          />
        ))}
      </Row>
    </Card>
  );
}
