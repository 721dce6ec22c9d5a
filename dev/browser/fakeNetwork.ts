import type { Network } from '../../src/services/Network';
import { useDeviceState } from './deviceStores';

/** Follows the simulated airplane mode, in which every XMLHttpRequest (so all of axios) fails. */
export function createFakeNetwork(): Network {
  const sendRequest = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function (body) {
    if (useDeviceState.getState().isOffline) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    } else {
      sendRequest.call(this, body);
    }
  };

  return {
    isOnline: () => !useDeviceState.getState().isOffline,
    subscribe: (listener) =>
      useDeviceState.subscribe(({ isOffline }, previousState) => {
        if (isOffline !== previousState.isOffline) {
          listener(!isOffline);
        }
      }),
  };
}
