import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  createFakeFirmwareFeed,
  RELEASE,
} from '../../../../test/fakes/firmwareFeed';
import {createFakeServices} from '../../../../test/fakes/services';
import {
  launchApp,
  launchConnectedApp,
  pressByTestId,
} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';

const CHECK_DATE_PATTERN = /Checked at \d\d:\d\d\s\d+ \w+ \d{4}/;

/** The fake feed answers within the press, so its result needs an asynchronous `act`. */
async function pressAndCheckFeed(testID) {
  await fireEventAsync.press(await screen.findByTestId(testID));
}

async function openFirmware(firmwareFeed, firmware = '1.1.0') {
  const kit = await startKit({firmware, sensors: ['temp']});
  await launchConnectedApp(kit, createFakeServices({firmwareFeed}));
  await pressByTestId('tab-settings');
  await pressAndCheckFeed('settings-firmware-row');
}

async function openSettingsWithoutKit(services) {
  await launchApp(services);
  await pressByTestId('connect-settings-row');
}

async function openFirmwareWithoutKit(services) {
  await openSettingsWithoutKit(services);
  await pressAndCheckFeed('settings-firmware-row');
}

test('a newer release shows both versions and the notes', async () => {
  await openFirmware(createFakeFirmwareFeed());

  await screen.findByText('An update is available');
  expect(screen.getByTestId('firmware-installed')).toHaveTextContent(/1\.1\.0/);
  expect(screen.getByTestId('firmware-latest')).toHaveTextContent(/1\.2\.0/);
  expect(screen.getByText('Fixes LCD')).toBeVisible();
});

test('"Open release page" opens the feed’s url in the in-app browser', async () => {
  await openFirmware(createFakeFirmwareFeed());

  await pressByTestId('firmware-release-button');

  expect(await screen.findByTestId('web-page-view')).toHaveProp(
    'url',
    RELEASE.url,
  );
});

test.each([
  ['v1.2', 'Your kit is up to date'],
  ['1.3.0-beta.1', 'No update needed'],
  ['', 'Can’t compare the versions'],
])(
  'installed version %j shows "%s" and no release button',
  async (firmware, expectedStatus) => {
    await openFirmware(createFakeFirmwareFeed(), firmware);

    expect(await screen.findByText(expectedStatus)).toBeVisible();
    expect(screen.queryByText('Open release page')).toBeNull();
  },
);

test('a url that is not https gets no button', async () => {
  await openFirmware(createFakeFirmwareFeed({url: 'http://firmware.example'}));

  expect(await screen.findByText(/has no secure link/)).toBeVisible();
  expect(screen.queryByText('Open release page')).toBeNull();
});

test('notes containing HTML are shown as text', async () => {
  const notes = '<b>Fixes</b> <img src="x">';
  const firmwareFeed = createFakeFirmwareFeed({notes});

  await openFirmwareWithoutKit(createFakeServices({firmwareFeed}));

  expect(await screen.findByText(notes)).toBeVisible();
});

test('the feed is requested once, and not before the screen opens', async () => {
  const firmwareFeed = createFakeFirmwareFeed();
  await openSettingsWithoutKit(createFakeServices({firmwareFeed}));
  expect(firmwareFeed.fetchLatestRelease).not.toHaveBeenCalled();

  await pressAndCheckFeed('settings-firmware-row');

  await screen.findByText('Fixes LCD');
  expect(firmwareFeed.fetchLatestRelease).toHaveBeenCalledTimes(1);
});

test('"Check again" is disabled while a check is in flight', async () => {
  const firmwareFeed = {fetchLatestRelease: () => new Promise(() => {})};

  await openFirmwareWithoutKit(createFakeServices({firmwareFeed}));

  expect(await screen.findByText('Checking for updates…')).toBeVisible();
  expect(screen.getByTestId('firmware-check-button')).toBeDisabled();
});

test('without a kit it shows the latest version and offers Connect', async () => {
  const firmwareFeed = createFakeFirmwareFeed();

  await openFirmwareWithoutKit(createFakeServices({firmwareFeed}));

  await screen.findByText('Connect to a kit to see if it needs an update.');
  expect(screen.getByTestId('firmware-latest')).toHaveTextContent(/1\.2\.0/);
  expect(screen.getByTestId('open-connect-button')).toBeVisible();
});

test('without a feed it shows the installed version and says so', async () => {
  await openFirmware(null);

  expect(
    await screen.findByText('This build has no update feed'),
  ).toBeVisible();
  expect(screen.getByTestId('firmware-installed')).toHaveTextContent(/1\.1\.0/);
  expect(screen.queryByText('Check again')).toBeNull();
});

test.each([
  ['timeout', 'Offline – cannot check'],
  ['invalidReply', 'Couldn’t read the update feed'],
])(
  'after a restart, %s shows "%s" above the cached check and its date',
  async (failureKind, expectedStatus) => {
    const firmwareFeed = createFakeFirmwareFeed();
    const services = createFakeServices({firmwareFeed});
    await openFirmwareWithoutKit(services);
    await screen.findByText('Fixes LCD');
    screen.unmount();
    firmwareFeed.failWith(failureKind);

    await openFirmwareWithoutKit(services);

    expect(await screen.findByText(expectedStatus)).toBeVisible();
    expect(screen.getByTestId('firmware-latest')).toHaveTextContent(/1\.2\.0/);
    expect(screen.getByText(CHECK_DATE_PATTERN)).toBeVisible();
  },
);

test('a failed "Check again" no longer claims that the kit is up to date', async () => {
  const firmwareFeed = createFakeFirmwareFeed();
  await openFirmware(firmwareFeed, '1.2.0');
  await screen.findByText('Your kit is up to date');
  firmwareFeed.failWith('unreachable');

  await pressAndCheckFeed('firmware-check-button');

  expect(await screen.findByText('Offline – cannot check')).toBeVisible();
  expect(screen.queryByText('Your kit is up to date')).toBeNull();
});
