import {startKitServer} from '../../dev/kit/kitServer';

const runningKits = [];

afterEach(() => Promise.all(runningKits.splice(0).map(kit => kit.stop())));

/** Starts a stand-in kit on a free loopback port. It stops after the test. */
export async function startKit(settings = {}, serverOptions = {}) {
  const kit = await startKitServer(serverOptions);
  kit.device.configure(settings);
  runningKits.push(kit);
  return kit;
}
