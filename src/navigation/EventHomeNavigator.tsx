import { useTranslation } from 'react-i18next';

import { useEvent } from '../api/events';
import EventHomeHeader from '../components/app/EventHomeHeader';
import QueryScreen from '../components/app/QueryScreen';
import { ScreenHeader } from '../components/ui';
import { CurrentEventContext } from '../hooks/useCurrentEvent';
import EventTabNavigator from './EventTabNavigator';
import type { RootScreenProps } from './types';

export default function EventHomeNavigator({ route }: RootScreenProps<'EventHome'>) {
  const { t } = useTranslation();
  const eventQuery = useEvent(route.params.eventId);

  return (
    <QueryScreen
      query={eventQuery}
      header={<ScreenHeader title={t('app.event_home.title')} />}
      errorTitle={t('app.event_home.error')}
    >
      {(event) => (
        <CurrentEventContext value={event}>
          <EventHomeHeader />
          <EventTabNavigator />
        </CurrentEventContext>
      )}
    </QueryScreen>
  );
}
