// This import comes first: some libraries read the layout direction while they load.
import { environment } from './environment';

import { registerRootComponent } from 'expo';

import App from '../src/App';
import type { Services } from '../src/services/Services';
import { fakePushService } from './fakePushService';
import DevMenu from './menu/DevMenu';
import { API_URL } from './devServer';

const services: Services = {
  ...environment.services,
  crashReporter: { recordError: (error) => console.error('Crash report:', error) },
  pushService: fakePushService,
};

function DevApp() {
  return (
    <environment.DirectionView>
      <App services={services} apiUrl={API_URL} />
      {!environment.isMenuHidden && <DevMenu environment={environment} />}
    </environment.DirectionView>
  );
}

registerRootComponent(DevApp);
