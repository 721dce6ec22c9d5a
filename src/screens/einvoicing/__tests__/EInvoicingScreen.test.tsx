import { screen, userEvent } from '@testing-library/react-native';

import type { EInvoicingSetup, Onboarding } from '../../../api/einvoicing';
import { FakeApi } from '../../../testing/FakeApi';
import { renderScreen } from '../../../testing/renderScreen';
import EInvoicingScreen from '../EInvoicingScreen';

const RUNNING_ONBOARDING: Onboarding = {
  step: 'compliance_checks',
  passedCheckCount: 2,
  checkCount: 6,
  failure: null,
  errors: [],
};

function renderSetup(overrides: Partial<EInvoicingSetup> = {}) {
  const api = new FakeApi().setBody('get', '/einvoicing', {
    environment: 'production',
    requirements: [{ field: 'city', label: 'City', isMet: true }],
    certificate: null,
    onboarding: null,
    documentCounts: { cleared: 0, reported: 0, pending: 0, rejected: 0 },
    ...overrides,
  });
  return renderScreen(<EInvoicingScreen />, { api });
}

it('shows the progress and no action while onboarding runs', async () => {
  await renderSetup({ onboarding: RUNNING_ONBOARDING });

  expect(await screen.findByLabelText(/test documents, in progress/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect to ZATCA' })).toBeNull();
});

it('shows ZATCA’s errors when it refuses a step', async () => {
  await renderSetup({
    onboarding: { ...RUNNING_ONBOARDING, failure: 'refused', errors: ['Wrong VAT number'] },
  });

  expect(await screen.findByText(/Wrong VAT number/)).toBeOnTheScreen();
});

it('offers renewal for a certificate that is about to expire', async () => {
  await renderSetup({
    certificate: {
      status: 'expiring',
      vatNumber: '300000000000003',
      issuedAt: '2022-02-01T09:00:00Z',
      expiresAt: '2027-02-01T09:00:00Z',
    },
  });

  expect(await screen.findByText('Renewal due')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew certificate' })).toBeOnTheScreen();
});

it('says that a sandbox has no legal effect', async () => {
  await renderSetup({ environment: 'sandbox' });

  expect(await screen.findByText(/no legal effect/)).toBeOnTheScreen();
});

it('refuses a code that is not 6 digits', async () => {
  await renderSetup();
  await userEvent.press(await screen.findByRole('button', { name: 'Connect to ZATCA' }));

  await userEvent.type(await screen.findByLabelText('Code from Fatoora (OTP)'), '1234');
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Enter the 6 digits of the code')).toBeOnTheScreen();
});
