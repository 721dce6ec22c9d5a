import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import type { TicketType } from '../../api/registration';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useSession';
import { Banner, RowGroup, SectionHeader } from '../ui';
import TicketTypeRow from './TicketTypeRow';
import TicketTypeSheet from './TicketTypeSheet';

type Props = { event: Event; ticketTypes: TicketType[] };

export default function TicketTypeSection({ event, ticketTypes }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentInstructions } = useWorkspace();
  const { canManageWorkspace } = usePermissions();
  const [editedType, setEditedType] = useState<TicketType | 'new' | null>(null);
  const needsInstructions = !paymentInstructions && ticketTypes.some(({ isPaid }) => isPaid);
  const addInstructionsAction = {
    label: t('common.actions.add'),
    onPress: () => navigation.navigate('WorkspaceDetails'),
  };

  return (
    <>
      <SectionHeader
        title={t('registration.tickets.title')}
        action={{
          icon: 'plus',
          label: t('common.actions.add'),
          accessibilityLabel: t('registration.tickets.add'),
          onPress: () => setEditedType('new'),
        }}
      />
      <RowGroup>
        {ticketTypes.map((ticketType) => (
          <TicketTypeRow
            key={ticketType.id}
            ticketType={ticketType}
            timeZone={event.timezone}
            onPress={() => setEditedType(ticketType)}
          />
        ))}
      </RowGroup>
      {needsInstructions && (
        <Banner
          tone="warning"
          message={t(
            `registration.tickets.no_instructions.${canManageWorkspace ? 'owner' : 'manager'}`,
          )}
          action={canManageWorkspace ? addInstructionsAction : undefined}
        />
      )}
      {editedType && (
        <TicketTypeSheet
          event={event}
          ticketType={editedType === 'new' ? undefined : editedType}
          onClose={() => setEditedType(null)}
        />
      )}
    </>
  );
}
