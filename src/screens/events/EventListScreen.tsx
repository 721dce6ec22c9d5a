import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvents } from '../../api/events';
import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import EventCalendar from '../../components/events/EventCalendar';
import EventList from '../../components/events/EventList';
import { FloatingActionButton, IconButton, Screen } from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';

export default function EventListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageEvents } = usePermissions();
  const hasEvents = useEvents({}).items.length > 0;
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  const openEvent = (eventId: string) => navigation.navigate('EventHome', { eventId });
  const openForm = () => navigation.navigate('EventForm');

  function toggleSearch() {
    setSearchText(isSearching ? null : '');
    setIsCalendarShown(false);
  }

  function toggleCalendar() {
    setSearchText(null);
    setIsCalendarShown(!isCalendarShown);
  }

  const actions = (hasEvents || isSearching || isCalendarShown) && (
    <>
      <IconButton
        variant="outlined"
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? t('events.list.close_search') : t('events.list.search')}
        onPress={toggleSearch}
      />
      <IconButton
        variant="outlined"
        icon={isCalendarShown ? 'view-agenda-outline' : 'calendar-month-outline'}
        label={isCalendarShown ? t('events.list.show_list') : t('events.list.show_calendar')}
        onPress={toggleCalendar}
      />
    </>
  );

  return (
    <Screen
      header={<WorkspaceTabHeader title={t('app.tabs.events')} actions={actions} />}
      floatingAction={
        canManageEvents && (
          <FloatingActionButton label={t('events.form.new_title')} onPress={openForm} />
        )
      }
    >
      {isCalendarShown ? (
        <EventCalendar onOpenEvent={openEvent} />
      ) : (
        <EventList
          searchText={searchText}
          onSearchChange={setSearchText}
          onOpenEvent={openEvent}
          onCreateEvent={openForm}
        />
      )}
    </Screen>
  );
}
