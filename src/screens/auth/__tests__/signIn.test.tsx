import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, buildWorkspace, TEST_TOKEN } from '../../../testing/accountFixtures';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { renderApp } from '../../../testing/renderApp';

const EMAIL = 'noura@sadu.example';

function createApi(user = buildUser()) {
  return new FakeApi()
    .setBody('post', '/auth/email-code')
    .setBody('post', '/auth/verify', { token: TEST_TOKEN })
    .setBody('get', '/me', user)
    .setBody('get', '/workspace', buildWorkspace());
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function signIn(api: FakeApi, code = '482910') {
  await renderApp({ api, role: null });
  submitEmail(EMAIL);
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

it('opens Events after the sixth digit', async () => {
  await signIn(createApi());

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

it('reads the sign-in code ٤٨٢٩١٠ as 482910', async () => {
  const api = createApi();

  await signIn(api, '٤٨٢٩١٠');

  await screen.findByRole('tab', { name: 'Events' });
  expect(api.getRequests('post', '/auth/verify')[0]?.body).toEqual({
    email: EMAIL,
    code: '482910',
  });
});

it('shows why a code was refused and clears it', async () => {
  const api = createApi().setResponder('post', '/auth/verify', () =>
    createErrorResponse(422, 'invalid_code', 'That code is wrong'),
  );

  await signIn(api);

  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('refuses a malformed email without a request', async () => {
  const { api } = await renderApp({ role: null });

  submitEmail('noura@');

  expect(await screen.findByText('Enter an email like name@company.com')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/email-code')).toEqual([]);
});

it('says that signing in needs connection when offline', async () => {
  await renderApp({ role: null, isOnline: false });

  submitEmail(EMAIL);

  expect(await screen.findByText(/needs connection/)).toBeOnTheScreen();
});

it('asks a new user for their name', async () => {
  await signIn(createApi(buildUser('owner', { name: null, member: null, memberships: [] })));

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

it('asks a user whose token names no workspace to choose one', async () => {
  await signIn(createApi(buildUser('owner', { member: null })));

  expect(await screen.findByText('Choose a workspace')).toBeOnTheScreen();
});

it('offers a retry when the account cannot be loaded after the code is accepted', async () => {
  const api = createApi().setResponder('get', '/me', () => ({ status: 500 }));
  await signIn(api);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.setBody('get', '/me', buildUser());
  fireEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

it('switches the layout to right-to-left from the language toggle', async () => {
  const { services } = await renderApp({ role: null });

  fireEvent.press(screen.getByRole('button', { name: 'العربية' }));

  await waitFor(() => expect(services.layoutDirection.setRtl).toHaveBeenLastCalledWith(true));
});
