import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button, ListRow, PagedList } from '../../components/ui';
import { FakeApi } from '../../testing/FakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { useApiList, useApiMutation } from '../hooks';
import { sendRequest } from '../sendRequest';

function MemberList() {
  const members = useApiList('/members', {});
  const rename = useApiMutation(() => sendRequest('patch', '/me', { body: { name: 'Reem' } }));
  return (
    <>
      <Button label="Rename" onPress={rename.mutate} />
      <PagedList
        {...members}
        keyExtractor={(member) => member.id}
        renderItem={(member) => <ListRow title={member.displayName} />}
        empty={{ icon: 'account', title: 'No members' }}
      />
    </>
  );
}

function buildPage(displayName: string, nextCursor: string | null = null) {
  return { items: [{ id: displayName, displayName }], nextCursor };
}

it('loads the next page with the cursor of the previous one', async () => {
  const api = new FakeApi().setResponder('get', '/members', ({ query }) => ({
    body: query.cursor === 'page-2' ? buildPage('Omar') : buildPage('Noura', 'page-2'),
  }));

  await renderScreen(<MemberList />, { api });

  expect(await screen.findByText('Omar')).toBeOnTheScreen();
  expect(screen.getByText('Noura')).toBeOnTheScreen();
});

it('refetches a list on screen after a write', async () => {
  const api = new FakeApi().setBody('get', '/members', buildPage('Noura')).setBody('patch', '/me');
  await renderScreen(<MemberList />, { api });
  await screen.findByText('Noura');

  api.setBody('get', '/members', buildPage('Reem'));
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(await screen.findByText('Reem')).toBeOnTheScreen();
});

it('refetches a list on screen after reconnecting', async () => {
  const api = new FakeApi().setBody('get', '/members', buildPage('Noura'));
  const { services } = await renderScreen(<MemberList />, { api });
  await screen.findByText('Noura');

  api.setBody('get', '/members', buildPage('Reem'));
  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Reem')).toBeOnTheScreen();
});

it('shows the saved list after an offline cold start', async () => {
  const api = new FakeApi().setBody('get', '/members', buildPage('Noura'));
  const { services } = await renderScreen(<MemberList />, { api });
  const readFiles = () => [...services.fileStorage.files.values()].join();
  await waitFor(() => expect(readFiles()).toContain('Noura'), { timeout: 10_000 });
  screen.unmount();

  await renderScreen(<MemberList />, { api, services, isOnline: false });

  expect(await screen.findByText('Noura')).toBeOnTheScreen();
});
