import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  launchApp,
  pressByTestId,
  submitAddress,
} from '../../../test/helpers/app';
import {startKit} from '../../../test/helpers/kit';
import {setPlatform} from '../../../test/helpers/platform';

const CELLULAR = {type: 'cellular', ipAddress: null, subnetMask: null};
// The fake services fail a request to this documentation address without sending it.
const PUBLIC_ADDRESS = '203.0.113.7';

async function failConnection() {
  const kit = await startKit();
  await kit.stop();
  const services = await launchApp();
  submitAddress(kit.address);
  await screen.findByText(/^Nothing answered at that address/);
  return {kit, services};
}

function returnFromSystemPrompt(services) {
  act(() => services.setAppActivity('inactive'));
  act(() => services.setAppActivity('active'));
}

test('an invalid address shows its cause and sends nothing', async () => {
  const services = await launchApp();

  submitAddress('192.168.1.256');

  expect(screen.getByText(/255 or less/)).toBeVisible();
  expect(services.httpTransport).not.toHaveBeenCalled();
});

test('the return key connects', async () => {
  const kit = await startKit();
  await launchApp();

  fireEvent.changeText(screen.getByTestId('address-input'), kit.address);
  fireEvent(screen.getByTestId('address-input'), 'submitEditing');

  expect(await screen.findByText('Lab kit 3')).toBeVisible();
});

test('a public IP gets a warning before any request', async () => {
  const services = await launchApp();

  submitAddress(PUBLIC_ADDRESS);

  expect(screen.getByText('This address is on the internet')).toBeVisible();
  expect(services.httpTransport).not.toHaveBeenCalled();
});

test('Connect anyway sends the request', async () => {
  const services = await launchApp();
  submitAddress(PUBLIC_ADDRESS);

  await pressByTestId('dialog-confirm-button');
  await screen.findByText(/^Nothing answered/);

  expect(services.httpTransport.mock.calls[0][0].url).toBe(
    `http://${PUBLIC_ADDRESS}/api/info`,
  );
});

test('off Wi-Fi, a banner asks to join it', async () => {
  const services = await launchApp();

  act(() => services.setNetwork(CELLULAR));

  expect(screen.getByText('Join the same Wi-Fi as the kit')).toBeVisible();
});

test('off Wi-Fi, a reachable kit still connects', async () => {
  const kit = await startKit();
  const services = await launchApp();
  act(() => services.setNetwork(CELLULAR));

  submitAddress(kit.address);

  expect(await screen.findByText('Lab kit 3')).toBeVisible();
});

test.each([
  [200, '<html><title>Router</title></html>'],
  [500, 'Internal error'],
  [200, '{"name":"Lab ki'],
])(
  'status %d with %s is "not a kit" and is not saved',
  async (status, body) => {
    const kit = await startKit();
    kit.intercept((_request, response) =>
      Boolean(response.writeHead(status).end(body)),
    );
    const services = await launchApp();

    submitAddress(kit.address);

    expect(await screen.findByText(/it isn’t a kit/)).toBeVisible();
    expect(services.storage.items.size).toBe(0);
  },
);

test('connecting from a tab returns to that tab', async () => {
  const kit = await startKit();
  await launchApp();
  await pressByTestId('connect-settings-row');
  await pressByTestId('header-connect-button');

  submitAddress(kit.address);

  expect(await screen.findByTestId('tab-settings')).toBeSelected();
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('a failure offers the system settings', async () => {
    const {services} = await failConnection();

    fireEvent.press(screen.getByText('Open Settings'));

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a failure is retried when the app becomes active again', async () => {
    const {kit, services} = await failConnection();
    await kit.start();

    returnFromSystemPrompt(services);

    expect(await screen.findByText('Lab kit 3')).toBeVisible();
  });

  test('a failed retry is not repeated by itself', async () => {
    const {services} = await failConnection();

    returnFromSystemPrompt(services);
    await screen.findByText(/^Nothing answered/);

    expect(services.httpTransport).toHaveBeenCalledTimes(2);
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('a failure mentions mobile data in place of the permission', async () => {
    await failConnection();

    expect(
      screen.getByText(/mobile data may be taking the traffic/),
    ).toBeVisible();
    expect(screen.queryByText('Open Settings')).toBeNull();
  });

  test('the back button closes the help sheet', async () => {
    await launchApp();
    await pressByTestId('connect-help-row');

    fireEvent(screen.getByText('Ask your teacher'), 'requestClose');

    expect(screen.queryByText('Ask your teacher')).toBeNull();
  });

  test('the back button closes the public IP dialog', async () => {
    await launchApp();
    submitAddress(PUBLIC_ADDRESS);

    fireEvent(screen.getByText('Connect anyway'), 'requestClose');

    expect(screen.queryByText('Connect anyway')).toBeNull();
  });
});
