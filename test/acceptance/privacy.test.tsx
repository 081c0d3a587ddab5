import {screen, waitFor} from '@testing-library/react-native';
import {Socket} from 'node:net';
import {createFirmwareFeed} from 'services/firmwareFeed';
import {sendHttpRequest} from 'services/http';
import {RELEASE} from '../fakes/firmwareFeed';
import {createFakeServices} from '../fakes/services';
import {launchConnectedApp, pressWhenEnabled} from '../helpers/app';
import {startKit} from '../helpers/kit';
import {createRule} from '../helpers/rules';

const BACK = 'back-button';
const TOUR_WITHOUT_FIRMWARE = [
  ['card-temp', BACK],
  ['dashboard-menu-button', 'menu-layout-row', 'layout-gas-switch', BACK],
  ['tab-rules', 'rule-hot-fan-edit-button', BACK],
  ['tab-guides', 'guide-row-dht11', 'expand-diagram-button', BACK, BACK],
  ['tab-settings', 'theme-dark-option'],
  ['settings-device-row', 'device-copy-setup-row', BACK, BACK],
  ['settings-calibration-row', BACK],
  ['settings-pot-mapping-row', BACK],
  ['settings-about-row', BACK],
].flat();
const FIRMWARE_TOUR = ['settings-firmware-row', 'firmware-release-button'];

afterEach(() => jest.restoreAllMocks());

/** Presses `testIDs` in order, and records every socket that the process opens. */
async function takeTour(testIDs) {
  const kit = await startKit();
  kit.device.rules = [createRule()];
  const feed = await startKit();
  feed.intercept((_request, response) =>
    Boolean(response.end(JSON.stringify(RELEASE))),
  );
  const firmwareFeed = createFirmwareFeed(
    `http://${feed.address}/feed.json`,
    sendHttpRequest,
  );
  const connectSocket = jest.spyOn(Socket.prototype, 'connect');

  const services = await launchConnectedApp(
    kit,
    createFakeServices({firmwareFeed}),
  );
  for (const testID of testIDs) {
    await pressWhenEnabled(testID);
  }

  const socketAddresses = connectSocket.mock.calls.map(([options]) => {
    const {host, port} = [options].flat()[0];
    return `${host}:${port}`;
  });
  // The fake transport refuses other hosts before a socket opens, so its calls count too.
  const requestAddresses = services.httpTransport.mock.calls.map(
    ([{url}]) => new URL(url).host,
  );
  return {
    kit,
    feed,
    services,
    addresses: new Set([...socketAddresses, ...requestAddresses]),
  };
}

test('a tour of every screen but Firmware contacts only the kit', async () => {
  const {kit, addresses} = await takeTour(TOUR_WITHOUT_FIRMWARE);

  expect(addresses).toEqual(new Set([kit.address]));
});

test('Firmware adds one GET to the feed, with no query and no body', async () => {
  const {kit, feed, addresses} = await takeTour([
    'tab-settings',
    ...FIRMWARE_TOUR,
  ]);
  await screen.findByTestId('web-page-view');

  expect(addresses).toEqual(new Set([kit.address, feed.address]));
  expect(feed.requests).toEqual([
    {method: 'GET', path: '/feed.json', body: undefined},
  ]);
});

test('after a tour of every screen, storage holds only the three records', async () => {
  const {services} = await takeTour([
    ...TOUR_WITHOUT_FIRMWARE,
    ...FIRMWARE_TOUR,
  ]);

  await waitFor(() =>
    expect([...services.storage.items.keys()].sort()).toEqual([
      'appSettings',
      'cardPrefs',
      'firmwareCheck',
    ]),
  );
});
