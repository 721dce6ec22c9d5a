import { render, screen, waitFor } from '@testing-library/react-native';

import App from '../App';
import { preparePhone, resetStores, type Phone, type PhoneOptions } from './preparePhone';

const API_URL = 'https://api.tarhab.example';

async function mountApp({ services }: Phone): Promise<void> {
  render(<App services={services} apiUrl={API_URL} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0), {
    timeout: 30_000,
  });
}

/** Renders the whole app, signed in unless `role` is null. */
export async function renderApp(options?: PhoneOptions): Promise<Phone> {
  const phone = await preparePhone(options);
  await mountApp(phone);
  return phone;
}

/** Simulates a cold start: memory is lost, and storage is kept. */
export async function restartApp(phone: Phone): Promise<void> {
  screen.unmount();
  await resetStores();
  await mountApp(phone);
}
