import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import AboutSection from '../AboutSection';

describe('AboutSection', () => {
  it('opens the privacy policy in the language of the app', async () => {
    const services = createFakeServices();
    await renderScreen(<AboutSection />, { services });

    fireEvent.press(await screen.findByRole('button', { name: 'Privacy policy' }));

    expect(services.authBrowser.openPage).toHaveBeenCalledWith(
      expect.stringMatching(/\/privacy\?lang=en$/),
    );
  });

  it('shows the font and icon licenses in the About sheet', async () => {
    await renderScreen(<AboutSection />);

    fireEvent.press(await screen.findByRole('button', { name: /About Tarhab/ }));

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});
