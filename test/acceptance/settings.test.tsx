import {screen, waitFor} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {themes} from 'theme';
import {launchApp, launchConnectedApp, pressWhenEnabled} from '../helpers/app';
import {startKit} from '../helpers/kit';
import {captureSoilRaw, listWrites, openSettingsRow} from '../helpers/settings';

test('check 8, close calibration readings: dry 2000 and wet 1900 are rejected with "Readings too close"', async () => {
  const kit = await startKit();
  await openSettingsRow(kit, 'calibration');
  await captureSoilRaw(kit, 'dry', 2000);
  await captureSoilRaw(kit, 'wet', 1900);

  await pressWhenEnabled('calibration-save-button');

  expect(screen.getByText(/^Readings too close; retry/)).toBeVisible();
  expect(listWrites(kit)).toEqual([]);
});

describe('check 9, potentiometer lock', () => {
  test('mapping the potentiometer to the servo locks the servo card with its label', async () => {
    const kit = await startKit();
    await openSettingsRow(kit, 'pot-mapping');

    await pressWhenEnabled('pot-target-servo-option');
    await waitFor(() =>
      expect(kit.device.potMapping).toEqual({enabled: true, target: 'servo'}),
    );
    await pressWhenEnabled('back-button');
    await pressWhenEnabled('tab-dashboard');

    expect(screen.getByTestId('card-servo')).toHaveTextContent(
      /Controlled by potentiometer/,
    );
    expect(screen.getByTestId('servo-90-preset')).toBeDisabled();
    expect(screen.getByTestId('led-switch')).toBeEnabled();
  });

  test('a mapping that is on the kit at connection locks its card', async () => {
    const kit = await startKit();
    kit.device.potMapping = {enabled: true, target: 'rgb_g'};

    await launchConnectedApp(kit);

    expect(await screen.findByTestId('rgb-lock')).toHaveTextContent(
      /Controlled by potentiometer/,
    );
  });
});

describe('check 12, dark theme', () => {
  const darkText = {color: themes.dark.colors.text};

  test('choosing Dark switches the open screen, a covered screen and the status bar', async () => {
    await launchConnectedApp(await startKit());
    await pressWhenEnabled('tab-settings');
    expect(screen.getByText('Saved address')).toHaveStyle({
      color: themes.light.colors.text,
    });

    await pressWhenEnabled('theme-dark-option');

    expect(screen.getByText('Saved address')).toHaveStyle(darkText);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
    await pressWhenEnabled('tab-dashboard');
    expect(screen.getByTestId('card-temp')).toHaveStyle({
      backgroundColor: themes.dark.colors.card,
    });
  });

  test('the app starts dark after a restart, without first applying another theme', async () => {
    const services = await launchApp();
    await pressWhenEnabled('connect-settings-row');
    await pressWhenEnabled('theme-dark-option');
    await waitFor(() => expect(services.storage.setItem).toHaveBeenCalled());

    screen.unmount();
    services.applySystemTheme.mockClear();
    await launchApp(services);

    expect(screen.getByText('Kitbench')).toHaveStyle(darkText);
    expect(services.applySystemTheme.mock.calls).toEqual([['dark']]);
  });
});
