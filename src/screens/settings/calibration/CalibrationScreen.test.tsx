import {fireEvent, screen} from '@testing-library/react-native';
import {pressWhenEnabled} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {dropRouteReply, failRoute} from '../../../../test/helpers/routeFaults';
import {
  captureSoilRaw,
  listWrites,
  openSettingsRow,
  showSoilRaw,
  waitForTextContent,
} from '../../../../test/helpers/settings';

const CAPTURED = {dryRaw: 3200, wetRaw: 1400};

async function openCalibration(settings) {
  const kit = await startKit({soilRaw: CAPTURED.dryRaw, ...settings});
  await openSettingsRow(kit, 'calibration');
  return kit;
}

async function openAndCaptureBoth() {
  const kit = await openCalibration();
  await captureSoilRaw(kit, 'dry', CAPTURED.dryRaw);
  await captureSoilRaw(kit, 'wet', CAPTURED.wetRaw);
  return kit;
}

async function typeAndSave(dryText, wetText) {
  fireEvent.changeText(screen.getByTestId('dry-raw-input'), dryText);
  fireEvent.changeText(screen.getByTestId('wet-raw-input'), wetText);
  await pressWhenEnabled('calibration-save-button');
}

test('Save replaces the calibration of the kit with the captured values', async () => {
  const kit = await openAndCaptureBoth();
  await waitForTextContent('kit-calibration-row', /Dry 3000 · Wet 1200/);

  await pressWhenEnabled('calibration-save-button');

  await waitForTextContent('kit-calibration-row', /Dry 3200 · Wet 1400/);
  expect(kit.device.calibration).toEqual(CAPTURED);
});

test('previews the percentage from the captured values', async () => {
  const kit = await openAndCaptureBoth();

  await showSoilRaw(kit, 2750);

  expect(screen.getByTestId('soil-percent-value')).toHaveTextContent('25 %');
});

test('a recapture replaces only its own value', async () => {
  const kit = await openAndCaptureBoth();

  await captureSoilRaw(kit, 'dry', 3300);

  expect(screen.getByTestId('dry-raw-value')).toHaveTextContent('3300');
  expect(screen.getByTestId('wet-raw-value')).toHaveTextContent('1400');
});

test('a stale reading cannot be captured', async () => {
  const kit = await openCalibration();

  await kit.stop();
  await screen.findByTestId('soil-stale-note');

  expect(screen.getByTestId('capture-dry-button')).toBeDisabled();
});

test('a failed save keeps both values for another attempt', async () => {
  const kit = await openAndCaptureBoth();
  failRoute(kit, 'POST /api/calibration/soil');
  await pressWhenEnabled('calibration-save-button');
  await waitForTextContent('calibration-status', /ran into a problem/);

  kit.intercept(null);
  await pressWhenEnabled('calibration-save-button');

  await waitForTextContent('calibration-status', /using these values/);
  expect(kit.device.calibration).toEqual(CAPTURED);
});

test('a save whose reply was lost is confirmed by reading the kit', async () => {
  const kit = await openAndCaptureBoth();
  dropRouteReply(kit, 'POST /api/calibration/soil');

  await pressWhenEnabled('calibration-save-button');

  await waitForTextContent('calibration-status', /using these values/);
});

test('does not save the values to another kit that took the address', async () => {
  const kit = await openAndCaptureBoth();
  kit.device.configure({name: 'Another kit'});

  await pressWhenEnabled('calibration-save-button');

  await screen.findByText(/take both readings again/);
  expect(screen.getByTestId('dry-raw-value')).toHaveTextContent('Not captured');
  expect(listWrites(kit)).toEqual([]);
});

test('says so when the kit has no soil sensor', async () => {
  await openCalibration({sensors: ['temp']});

  expect(screen.getByText('No soil sensor')).toBeVisible();
});

describe('on a kit that does not report soilRaw', () => {
  test('saves typed values', async () => {
    const kit = await openCalibration({reportsSoilRaw: false});

    await typeAndSave(' 3200 ', '1400');

    await waitForTextContent('calibration-status', /using these values/);
    expect(kit.device.calibration).toEqual(CAPTURED);
  });

  test('names the error of each field and sends nothing', async () => {
    const kit = await openCalibration({reportsSoilRaw: false});

    await typeAndSave('5000', '1,400');

    expect(screen.getByText('A raw value is from 0 to 4095.')).toBeVisible();
    expect(screen.getByText('Use digits only, like 2950.')).toBeVisible();
    expect(listWrites(kit)).toEqual([]);
  });
});

describe('going back', () => {
  async function goBackWithDryValue() {
    await captureSoilRaw(await openCalibration(), 'dry', CAPTURED.dryRaw);
    await pressWhenEnabled('back-button');
  }

  test('keeps an unsaved value after Stay', async () => {
    await goBackWithDryValue();

    await pressWhenEnabled('dialog-cancel-button');

    expect(screen.getByTestId('dry-raw-value')).toHaveTextContent('3200');
  });

  test('returns to Settings after Leave', async () => {
    await goBackWithDryValue();

    await pressWhenEnabled('dialog-confirm-button');

    expect(await screen.findByTestId('settings-device-row')).toBeVisible();
  });

  test('asks nothing once the values are saved', async () => {
    await openAndCaptureBoth();
    await pressWhenEnabled('calibration-save-button');
    await waitForTextContent('calibration-status', /using these values/);

    await pressWhenEnabled('back-button');

    expect(await screen.findByTestId('settings-device-row')).toBeVisible();
  });
});
