import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../api/ApiError';
import { renderScreen } from '../../../testing/renderScreen';
import { AppText } from '../../ui';
import QueryScreen from '../QueryScreen';

function renderQuery(data: string | undefined, error: ApiError) {
  return renderScreen(
    <QueryScreen query={{ data, error, refetch: jest.fn() }}>
      {(name) => <AppText>{name}</AppText>}
    </QueryScreen>,
  );
}

const OFFLINE_ERROR = new ApiError({ code: 'offline', message: 'needs connection' });

it('shows the error when nothing is saved', async () => {
  await renderQuery(undefined, OFFLINE_ERROR);

  expect(screen.getByText('needs connection')).toBeOnTheScreen();
});

it('keeps saved data on screen when a refetch fails', async () => {
  await renderQuery('Najm Capital', OFFLINE_ERROR);

  expect(screen.getByText('Najm Capital')).toBeOnTheScreen();
});

it('replaces saved data when the server no longer has the record', async () => {
  await renderQuery(
    'Najm Capital',
    new ApiError({ code: 'not_found', message: 'not found', status: 404 }),
  );

  expect(screen.getByText('not found')).toBeOnTheScreen();
  expect(screen.queryByText('Najm Capital')).toBeNull();
});
