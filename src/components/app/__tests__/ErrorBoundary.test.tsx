import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing/renderScreen';
import { AppText } from '../../ui';

const RENDER_ERROR = new Error('Rendering failed.');

let shouldThrow: boolean;

function UnstableScreen() {
  if (shouldThrow) {
    throw RENDER_ERROR;
  }
  return <AppText>Recovered</AppText>;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.mocked(console.error).mockRestore());

it('reports an error thrown during rendering', async () => {
  const { services } = await renderScreen(<UnstableScreen />);

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('mounts the screens again on Try again', async () => {
  await renderScreen(<UnstableScreen />);
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
