import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LiveFigures } from '../../../api/checkin';
import type { RootScreenProps } from '../../../navigation/types';
import type { SyncedGuest } from '../../../offline/checkin/types';
import type { PushMessage } from '../../../services/PushService';
import type { QrCameraViewProps } from '../../../services/QrScanner';
import { buildGuest, FakeCheckInServer } from '../../../testing/checkin/FakeCheckInServer';
import { buildEvent } from '../../../testing/eventFixtures';
import { FakeApi } from '../../../testing/FakeApi';
import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import CommandCenterScreen from '../CommandCenterScreen';
import ScannerScreen from '../ScannerScreen';

const route = { params: { eventId: 'event-1' } };

function createApi(guests: SyncedGuest[]): FakeApi {
  const server = new FakeCheckInServer(guests);
  return new FakeApi()
    .setBody('get', '/events/event-1', buildEvent())
    .setResponder('get', '/events/event-1/guests/changes', async ({ query }) => ({
      body: await server.fetchChanges('event-1', query.cursor as string | null),
    }));
}

describe('the scanner', () => {
  const CameraView = jest.fn((_props: QrCameraViewProps) => null);
  const getCamera = () => CameraView.mock.lastCall?.[0];

  function renderScanner(
    guests: SyncedGuest[],
    event = buildEvent(),
    role: 'owner' | 'staff' = 'owner',
  ) {
    const services = createFakeServices();
    services.qrScanner.CameraView = CameraView;
    // The event arrives after `renderScreen`, so the scanner does not start loading as `act` ends.
    const api = createApi(guests).setResponder('get', '/events/event-1', async () => {
      await rendering;
      return { body: event };
    });
    const rendering: Promise<unknown> = renderScreen(
      <ScannerScreen {...({ route } as RootScreenProps<'Scanner'>)} />,
      {
        api,
        services,
        role,
      },
    );
    return rendering;
  }

  async function openScanner(guests: SyncedGuest[]) {
    await renderScanner(guests);
    await screen.findByText('Guest list is up to date', {}, { timeout: 30_000 });
  }

  it('admits an unpaid ticket with "Payment due"', async () => {
    await openScanner([buildGuest(0, { paymentDue: true })]);

    await act(async () => getCamera()?.onCodeRead('token-0'));

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
    expect(screen.getByText('Payment due')).toBeOnTheScreen();
  });

  it('does not show green for a scan that could not be stored', async () => {
    await openScanner([buildGuest(0)]);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

    await act(async () => getCamera()?.onCodeRead('token-0'));

    expect(await screen.findByText('Scan not saved')).toBeOnTheScreen();
  });

  it('shows the VIP mark and the table', async () => {
    await openScanner([buildGuest(0, { isVip: true, note: 'Table 4' })]);

    await act(async () => getCamera()?.onCodeRead('token-0'));

    expect(await screen.findByText('VIP')).toBeOnTheScreen();
    expect(screen.getByText('Table 4')).toBeOnTheScreen();
  });

  it('checks in the rest of the party with one tap', async () => {
    const companions = [1, 2].map((index) => buildGuest(index, { hostGuestId: 'guest-0' }));
    await openScanner([buildGuest(0), ...companions]);
    await act(async () => getCamera()?.onCodeRead('token-1'));

    const button = await screen.findByRole('button', {
      name: 'Check in the rest of the party (2)',
    });
    await act(async () => fireEvent.press(button));

    expect(await screen.findByText('Party of 3: 3 checked in')).toBeOnTheScreen();
  });

  it.each([
    ['staff', 'Register and check in', true],
    ['owner', 'Admit over capacity', false],
  ] as const)('tells %s that the event is full before a walk-in', async (role, name, disabled) => {
    await renderScanner([buildGuest(0)], buildEvent({ capacity: 1 }), role);
    await screen.findByText('Guest list is up to date', {}, { timeout: 30_000 });

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add a walk-in' })));

    expect(screen.getByText('The event is full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name, disabled })).toBeOnTheScreen();
  });

  it('keeps the walk-in form open when the walk-in could not be stored', async () => {
    await openScanner([]);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add a walk-in' })));
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Rana Haddad');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Register and check in' })),
    );

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Rana Haddad')).toBeOnTheScreen();
  });

  it('turns on the torch', async () => {
    await openScanner([]);

    fireEvent.press(screen.getByRole('button', { name: 'Turn on the torch' }));

    expect(getCamera()?.isTorchOn).toBe(true);
  });

  it('falls back to check-in by name when the camera fails', async () => {
    await openScanner([buildGuest(0)]);

    act(() => getCamera()?.onError?.(new Error('The camera is in use.')));

    expect(await screen.findByRole('button', { name: 'Check in Guest 0' })).toBeOnTheScreen();
  });

  it('does not start the camera for a cancelled event', async () => {
    await renderScanner([], buildEvent({ status: 'cancelled' }));

    expect(await screen.findByText('This event is cancelled')).toBeOnTheScreen();
    expect(CameraView).not.toHaveBeenCalled();
  });
});

describe('the command center', () => {
  const figures: LiveFigures = {
    serverTime: '2027-01-11T06:05:00+00:00',
    capacity: 100,
    registeredCount: 80,
    arrivedCount: 7,
    arrivals: [{ startAt: '2027-01-11T05:45:00+00:00', arrivedCount: 7 }],
    openTaskCount: 0,
    overdueTaskCount: 0,
    recentScans: [],
    cancelledAdmissions: [],
    overCapacityWalkIns: [],
    isTodayOnly: false,
    scanners: [],
  };
  const pushService = {
    register: jest.fn(async (_token: string) => undefined),
    onMessage: jest.fn((_handler: (message: PushMessage) => void) => () => undefined),
  };

  async function openCommandCenter() {
    const api = createApi([]).setBody('get', '/events/event-1/live', figures);
    await renderScreen(
      <CommandCenterScreen {...({ route } as RootScreenProps<'CommandCenter'>)} />,
      { api, services: createFakeServices({ pushService }) },
    );
    await screen.findByText('73 still expected', {}, { timeout: 30_000 });
    return api;
  }

  it("labels arrivals in the event's time zone", async () => {
    await openCommandCenter();

    expect(await screen.findByText('Peak 7 at 8:45')).toBeOnTheScreen();
  });

  it('refreshes on a push message', async () => {
    const api = await openCommandCenter();
    api.setBody('get', '/events/event-1/live', { ...figures, arrivedCount: 8 });

    const handleMessage = pushService.onMessage.mock.lastCall?.[0];
    await act(async () => handleMessage?.({ type: 'event_updated', eventId: 'event-1' }));

    expect(await screen.findByText('72 still expected')).toBeOnTheScreen();
  });

  it('gives the server the push token that the phone registered', async () => {
    const api = await openCommandCenter();

    await waitFor(() => expect(api.getRequests('patch', '/me')).toHaveLength(1));
    expect(api.getRequests('patch', '/me')[0]?.body).toEqual({
      pushToken: pushService.register.mock.lastCall?.[0],
    });
  });
});
