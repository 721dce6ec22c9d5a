import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useGuestCache } from '../../offline/checkin/useGuestCache';
import { ThemeProvider } from '../../theme';
import { useTicketTypeName } from '../guests/useTicketTypeName';
import { Sheet } from '../ui';
import CameraScanner from './CameraScanner';
import DeviceNameSheet from './DeviceNameSheet';
import GuestSearch from './GuestSearch';
import ManualCheckIn from './ManualCheckIn';
import ScanResultCard from './ScanResultCard';
import { useCameraAccess } from './useCameraAccess';
import { useScannerHeartbeat } from './useScannerHeartbeat';
import { useScanSession } from './useScanSession';
import WalkInSheet from './WalkInSheet';

type Props = { event: Event };

/** Check-in with the camera, or by name alone when the camera is unavailable. */
export default function Scanner({ event }: Props) {
  const { t } = useTranslation();
  const cache = useGuestCache(event.id, { isLive: true });
  const session = useScanSession(event.id);
  const camera = useCameraAccess();
  const [openSheet, setOpenSheet] = useState<'search' | 'deviceName' | 'walkIn' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Loads the ticket type names now, because a result may first be shown offline.
  useTicketTypeName(event.id);
  useScannerHeartbeat(event.id, cache.status === 'ready' && !cache.error);

  const resultCard = session.result && (
    <ScanResultCard
      key={session.result.id}
      outcome={session.result.outcome}
      event={event}
      cache={cache}
      session={session}
      onFindGuest={camera.state === 'granted' ? () => setOpenSheet('search') : undefined}
    />
  );

  return (
    <>
      {camera.state === 'granted' || camera.state === 'checking' ? (
        <ThemeProvider colorScheme="dark">
          <CameraScanner
            capacity={event.capacity}
            cache={cache}
            session={session}
            resultCard={resultCard}
            isCameraAllowed={camera.state === 'granted'}
            isPaused={openSheet !== null}
            onCameraError={camera.reportFailure}
            onFindGuest={() => setOpenSheet('search')}
            onAddWalkIn={() => setOpenSheet('walkIn')}
            onEditDeviceName={() => setOpenSheet('deviceName')}
          />
        </ThemeProvider>
      ) : (
        <ManualCheckIn
          event={event}
          cache={cache}
          resultCard={resultCard}
          problem={camera.state}
          onResolveProblem={camera.resolveProblem}
          onCheckIn={session.checkInGuest}
          onAddWalkIn={() => setOpenSheet('walkIn')}
          onEditDeviceName={() => setOpenSheet('deviceName')}
        />
      )}
      <Sheet
        visible={openSheet === 'search'}
        title={t('checkin.actions.find_guest')}
        layout="list"
        onClose={closeSheet}
      >
        <GuestSearch
          event={event}
          cache={cache}
          autoFocus
          onCheckIn={(guest) => {
            closeSheet();
            session.checkInGuest(guest);
          }}
        />
      </Sheet>
      {openSheet === 'walkIn' && (
        <WalkInSheet
          event={event}
          counts={cache.counts}
          onRegister={session.admitWalkIn}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deviceName' && <DeviceNameSheet onClose={closeSheet} />}
    </>
  );
}
