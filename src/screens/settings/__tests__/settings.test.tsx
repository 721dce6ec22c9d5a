import { fireEvent, screen } from '@testing-library/react-native';

import { buildWorkspace } from '../../../testing/accountFixtures';
import { createErrorResponse } from '../../../testing/FakeApi';
import { renderApp, restartApp } from '../../../testing/renderApp';

function openSettings() {
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
}

async function submitLegalDetails(vatNumber: string) {
  openSettings();
  fireEvent.press(await screen.findByText('Legal details'));
  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Sadu Events LLC');
  fireEvent.changeText(screen.getByLabelText(/^VAT number/), vatNumber);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves the legal details', async () => {
  const { api } = await renderApp();
  api.setBody('patch', '/workspace', buildWorkspace());

  await submitLegalDetails('310122393500003');

  expect(await screen.findByText('Legal details saved')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/workspace')[0]?.body).toMatchObject({
    legalName: 'Sadu Events LLC',
    vatNumber: '310122393500003',
  });
});

it('refuses a Saudi VAT number that does not end with 3', async () => {
  await renderApp();

  await submitLegalDetails('310122393500004');

  expect(await screen.findByText('Enter 15 digits that start and end with 3')).toBeOnTheScreen();
});

it('shows a field error from the server and keeps the input', async () => {
  const { api } = await renderApp();
  api.setResponder('patch', '/workspace', () =>
    createErrorResponse(422, 'invalid_input', 'Check the form', { legalName: 'Name is too long' }),
  );

  await submitLegalDetails('310122393500003');

  expect(await screen.findByText('Name is too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sadu Events LLC');
});

it('offers the legal details to owners only', async () => {
  await renderApp({ role: 'manager' });

  openSettings();

  await screen.findByText('Switch workspace');
  expect(screen.queryByText('Legal details')).toBeNull();
});

it('keeps the chosen theme after a restart', async () => {
  const phone = await renderApp();
  openSettings();
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await restartApp(phone);

  openSettings();
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
