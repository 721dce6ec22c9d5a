import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reportPendingCount } from '../stores/pendingChangesStore';
import { SESSION_TOKEN_KEY } from '../stores/sessionStore';
import { getScopeDirectory, getScopeKeyPrefix } from '../stores/storageScope';
import { buildUser, buildWorkspace, TEST_SCOPE } from '../testing/accountFixtures';
import { createErrorResponse } from '../testing/FakeApi';
import { renderApp, restartApp } from '../testing/renderApp';

const ENTRY_KEY = `${getScopeKeyPrefix(TEST_SCOPE)}test_queue:1`;
const CACHE_PATH = `${getScopeDirectory(TEST_SCOPE)}/test_cache.json`;
const OTHER_MEMBERSHIP = {
  workspaceId: 'workspace-2',
  workspaceName: 'Layali Najd',
  role: 'staff',
} as const;

async function renderAppWithData() {
  const phone = await renderApp();
  await AsyncStorage.setItem(ENTRY_KEY, 'entry');
  await phone.services.fileStorage.writeText(CACHE_PATH, 'cache');
  const readData = () =>
    Promise.all([AsyncStorage.getItem(ENTRY_KEY), phone.services.fileStorage.readText(CACHE_PATH)]);
  return { ...phone, readData };
}

async function pressSignOut() {
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
}

it('reaches the signed-in app on a cold start in airplane mode', async () => {
  const phone = await renderApp();
  act(() => phone.services.network.setOnline(false));

  await restartApp(phone);

  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
});

it('counts the changes of all queues in the offline banner', async () => {
  await renderApp({ isOnline: false });

  act(() => {
    reportPendingCount(TEST_SCOPE, 'first_queue', 2);
    reportPendingCount(TEST_SCOPE, 'second_queue', 1);
  });

  expect(
    screen.getByText('You’re offline. 3 changes will sync when you reconnect.'),
  ).toBeOnTheScreen();
});

it('returns to sign-in and keeps the queues when the session expires', async () => {
  const phone = await renderAppWithData();
  phone.api.setResponder('get', '/me', () => createErrorResponse(401, 'unauthorized'));

  await restartApp(phone);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await phone.readData()).toEqual(['entry', 'cache']);
});

it('erases the data of the workspace when the membership is revoked', async () => {
  const phone = await renderAppWithData();
  phone.api.setResponder('get', '/me', () => createErrorResponse(401, 'membership_revoked'));

  await restartApp(phone);

  expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
  await waitFor(async () => expect(await phone.readData()).toEqual([null, null]));
});

it('erases the data of a workspace that the user left while another one was open', async () => {
  const phone = await renderAppWithData();
  phone.api.setBody('get', '/me', buildUser('staff', { memberships: [OTHER_MEMBERSHIP] }));
  phone.api.setBody('get', '/workspace', buildWorkspace({ id: OTHER_MEMBERSHIP.workspaceId }));
  await phone.services.secureStorage.setItem(SESSION_TOKEN_KEY, 'token-of-workspace-2');

  await restartApp(phone);

  await waitFor(async () => expect(await phone.readData()).toEqual([null, null]));
});

it('warns before sign-out about unsynced changes in another workspace', async () => {
  await renderApp();
  act(() => reportPendingCount({ ...TEST_SCOPE, workspaceId: 'workspace-2' }, 'test_queue', 2));

  await pressSignOut();

  expect(await screen.findByText(/2 changes haven’t synced yet/)).toBeOnTheScreen();
});

it('erases the token and the data on sign-out, also offline', async () => {
  const { services, readData } = await renderAppWithData();
  act(() => {
    services.network.setOnline(false);
    reportPendingCount(TEST_SCOPE, 'test_queue', 1);
  });

  await pressSignOut();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard and sign out' }));

  expect(await screen.findByText('Sign in or start free')).toBeOnTheScreen();
  await waitFor(async () => expect(await readData()).toEqual([null, null]));
  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
});
