import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Approval } from '../../../api/approvals';
import { FakeApi } from '../../../testing/FakeApi';
import { renderScreen } from '../../../testing/renderScreen';
import TasksHomeScreen from '../TasksHomeScreen';

function createApi(kind: Approval['kind']): FakeApi {
  const approval: Approval = {
    kind,
    id: 'item-1',
    title: 'Stage flowers',
    amount: '3200.00',
    eventId: 'event-1',
    eventName: 'Riyadh Fintech Summit',
    authorId: 'member-2',
    authorName: 'Omar Saleh',
    canApprove: true,
  };
  return new FakeApi()
    .setBody('get', '/me/tasks', { items: [], nextCursor: null })
    .setBody('get', '/approvals', { items: [approval], nextCursor: null, actionableCount: 1 });
}

describe('TasksHomeScreen', () => {
  it.each(['quotation', 'expense', 'task'] as const)('approves a pending %s', async (kind) => {
    const url = `/${kind}s/item-1/approve`;
    const api = createApi(kind).setBody('post', url, {});
    await renderScreen(<TasksHomeScreen />, { api, role: 'manager' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Approvals · 1' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Approve Stage flowers' }));

    await waitFor(() => expect(api.getRequests('post', url)).toHaveLength(1));
  });

  it('gives staff My expenses in place of Approvals', async () => {
    const api = createApi('expense');

    await renderScreen(<TasksHomeScreen />, { api, role: 'staff' });

    expect(await screen.findByRole('radio', { name: 'My expenses' })).toBeOnTheScreen();
    expect(api.getRequests('get', '/approvals')).toEqual([]);
  });
});
