import {screen, waitFor} from '@testing-library/react-native';
import {launchConnectedApp, pressWhenEnabled} from './app';

/** Launches the app, connects to `kit` and opens a row of Settings, such as 'calibration'. */
export async function openSettingsRow(kit, rowName) {
  const services = await launchConnectedApp(kit);
  await pressWhenEnabled('tab-settings');
  await pressWhenEnabled(`settings-${rowName}-row`);
  return services;
}

export function waitForTextContent(testID, expectedText) {
  return waitFor(() =>
    expect(screen.getByTestId(testID)).toHaveTextContent(expectedText),
  );
}

export function showSoilRaw(kit, soilRaw) {
  kit.device.configure({soilRaw});
  return waitForTextContent('soil-raw-value', String(soilRaw));
}

/** `step` is 'dry' or 'wet'. */
export async function captureSoilRaw(kit, step, soilRaw) {
  await showSoilRaw(kit, soilRaw);
  await pressWhenEnabled(`capture-${step}-button`);
}

export function listWrites(kit) {
  return kit.requests.filter(({method}) => method !== 'GET');
}
