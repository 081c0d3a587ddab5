import {createAppStore, startApp} from 'store/appStore';
import {connectToKit} from 'store/connectionThunks';
import {liveScreenShown} from 'store/environmentSlice';
import {createInMemoryKit} from '../fakes/inMemoryKit';
import {createFakeServices} from '../fakes/services';

/** Returns a store that is connected to an in-memory kit and polls each second. Needs fake timers. */
export async function createConnectedStore(settings = {}) {
  const kit = createInMemoryKit();
  const requests = [];
  kit.onRequest = request => requests.push(request);
  kit.device.configure(settings);
  const services = createFakeServices({httpTransport: kit.transport});
  const store = createAppStore(services);
  store.dispatch(startApp());
  store.dispatch(liveScreenShown());
  store.dispatch(connectToKit(kit.address));
  // Info, sensors, mapping and rules.
  await jest.advanceTimersByTimeAsync(4 * kit.device.settings.delayMs + 10);
  return {store, kit, services, requests};
}
