import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import QueryScreen from '../../components/app/QueryScreen';
import Scanner from '../../components/checkin/Scanner';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function ScannerScreen({ route }: RootScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const header = <ScreenHeader title={t('checkin.title')} />;

  return (
    <QueryScreen query={eventQuery} header={header} errorTitle={t('checkin.load_error')}>
      {(event) =>
        event.status === 'cancelled' ? (
          <Screen header={header} scroll>
            <EmptyState
              icon="calendar-remove-outline"
              title={t('checkin.scanner.event_cancelled_title')}
              message={t('checkin.scanner.event_cancelled_message')}
            />
          </Screen>
        ) : (
          <Scanner event={event} />
        )
      }
    </QueryScreen>
  );
}
