import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermissions } from '../../hooks/usePermissions';
import { joinDetails } from '../../utils/bidi';
import { ListRow, RowGroup, SectionHeader } from '../ui';

type Props = { event: Event };

export default function EventDetailsSection({ event }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTimeRange } = useFormatters();
  const { canManageEvents } = usePermissions();
  const { client } = event;
  const editAction = {
    label: t('common.actions.edit'),
    accessibilityLabel: t('events.form.edit_title'),
    onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
  };

  return (
    <>
      <SectionHeader
        title={t('events.overview.details')}
        action={canManageEvents ? editAction : undefined}
      />
      <RowGroup>
        {client && (
          <ListRow
            icon={client.company ? 'domain' : 'account-outline'}
            title={client.company ?? client.name}
            subtitle={joinDetails([t('events.form.client'), client.company && client.name])}
            onPress={() => navigation.navigate('ContactDetail', { contactId: client.id })}
          />
        )}
        <ListRow
          icon="map-marker-outline"
          title={event.venue}
          subtitle={formatDateTimeRange(event.startAt, event.endAt, event.timezone)}
          subtitleLines={0}
        />
      </RowGroup>
    </>
  );
}
