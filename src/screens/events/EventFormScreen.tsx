import { useTranslation } from 'react-i18next';

import { useCreateEvent, useEvent, useUpdateEvent } from '../../api/events';
import QueryScreen from '../../components/app/QueryScreen';
import EventForm from '../../components/events/EventForm';
import { toEventFormValues, type EventFormOutput } from '../../components/events/eventFormValues';
import { ScreenHeader, useToast } from '../../components/ui';
import { useWorkspace } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';

export default function EventFormScreen({ navigation, route }: RootScreenProps<'EventForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timezone } = useWorkspace();
  const { eventId = '', clientId = '' } = route.params ?? {};
  const eventQuery = useEvent(eventId);
  const createEvent = useCreateEvent();
  const updateEvent = useUpdateEvent(eventId);

  async function saveNewEvent(values: EventFormOutput) {
    const event = await createEvent.mutateAsync(values);
    showToast(t('events.form.created'));
    navigation.replace('EventHome', { eventId: event.id });
  }

  async function saveChanges(values: EventFormOutput) {
    await updateEvent.mutateAsync(values);
    showToast(t('events.form.saved'));
    navigation.goBack();
  }

  if (!eventId) {
    return (
      <EventForm
        title={t('events.form.new_title')}
        submitLabel={t('events.form.create')}
        defaultValues={{
          name: '',
          type: 'conference',
          venue: '',
          startAt: '',
          endAt: '',
          timezone,
          capacity: '',
          clientId,
          isInvitationOnly: false,
          isDailyCheckIn: false,
        }}
        onSubmit={saveNewEvent}
      />
    );
  }
  return (
    <QueryScreen
      query={eventQuery}
      header={<ScreenHeader title={t('events.form.edit_title')} />}
      errorTitle={t('app.event_home.error')}
    >
      {(event) => (
        <EventForm
          title={t('events.form.edit_title')}
          submitLabel={t('common.actions.save')}
          defaultValues={toEventFormValues(event)}
          onSubmit={saveChanges}
        />
      )}
    </QueryScreen>
  );
}
