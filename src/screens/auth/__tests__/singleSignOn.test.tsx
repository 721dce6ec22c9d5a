import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, buildWorkspace, TEST_TOKEN } from '../../../testing/accountFixtures';
import { FakeApi } from '../../../testing/FakeApi';
import type { Phone } from '../../../testing/preparePhone';
import { renderApp, restartApp } from '../../../testing/renderApp';

function createApi() {
  return new FakeApi()
    .setBody('get', '/auth/sso', { startUrl: 'https://api.tarhab.example/auth/sso/start' })
    .setBody('post', '/auth/sso/exchange', { token: TEST_TOKEN, email: 'noura@sadu.example' })
    .setBody('get', '/me', buildUser())
    .setBody('get', '/workspace', buildWorkspace());
}

// React Query keeps a timer running for a pending mutation, which would keep Jest from exiting.
let endAuthSession: (returnUrl: null) => void;
afterEach(() => endAuthSession(null));

/** Starts an auth session that stays open during the test, and returns its `appState`. */
async function openBrowser({ services }: Phone): Promise<string | null> {
  const openAuthSession = jest.mocked(services.authBrowser.openAuthSession);
  openAuthSession.mockReturnValue(new Promise((resolve) => (endAuthSession = resolve)));
  fireEvent.press(await screen.findByRole('button', { name: /single sign-on/i }));
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
  return new URL(openAuthSession.mock.lastCall?.[0] ?? '').searchParams.get('appState');
}

async function relaunchApp(phone: Phone, state: string | null): Promise<void> {
  const { getLaunchUrl, returnUri } = phone.services.authBrowser;
  jest.mocked(getLaunchUrl).mockReturnValue(`${returnUri}?code=abc&state=${state}`);
  await restartApp(phone);
}

it('finishes signing in when the app was killed while the browser was open', async () => {
  const phone = await renderApp({ api: createApi(), role: null });
  const appState = await openBrowser(phone);

  await relaunchApp(phone, appState);

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

it("does not exchange the code of a launch URL with another attempt's state", async () => {
  const phone = await renderApp({ api: createApi(), role: null });
  await openBrowser(phone);

  await relaunchApp(phone, 'other-state');

  expect(await screen.findByText(/Single sign-on didn’t work/)).toBeOnTheScreen();
  expect(phone.api.getRequests('post', '/auth/sso/exchange')).toEqual([]);
});
