import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing/renderScreen';
import { Button } from '../../ui';
import { usePrintedGuestIds } from '../printedBadges';
import type { BadgeHolder } from '../useBadgeLayouts';
import { usePrintBadge } from '../usePrintBadge';

const GUEST: BadgeHolder = {
  id: 'guest-1',
  name: 'Layla Hassan',
  company: 'Najm Capital',
  ticketTypeId: 'ticket-type-1',
  qrToken: 'token',
};

function PrintButton() {
  const { isPrinting, printBadge } = usePrintBadge('event-1');
  const label = usePrintedGuestIds().has(GUEST.id) ? 'Printed' : 'Print';

  return <Button label={label} busy={isPrinting} onPress={() => printBadge(GUEST)} />;
}

async function printBadge({ isCancelled }: { isCancelled: boolean }) {
  const { services } = await renderScreen(<PrintButton />, { isOnline: false });
  jest.mocked(services.printer.printHtml).mockResolvedValue(!isCancelled);
  await userEvent.press(screen.getByRole('button', { name: 'Print' }));
  await waitFor(() => expect(services.printer.printHtml).toHaveBeenCalled());
  await screen.findByRole('button', { busy: false });
}

test('records a printed badge', async () => {
  await printBadge({ isCancelled: false });

  expect(await screen.findByText('Printed')).toBeOnTheScreen();
});

test('does not record a badge when the print dialog is cancelled', async () => {
  await printBadge({ isCancelled: true });

  expect(screen.queryByText('Printed')).toBeNull();
});
