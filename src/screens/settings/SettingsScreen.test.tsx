import {screen, waitFor} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {
  launchApp,
  launchConnectedApp,
  pressWhenEnabled,
} from '../../../test/helpers/app';
import {startKit} from '../../../test/helpers/kit';
import {waitForTextContent} from '../../../test/helpers/settings';

async function openSettingsWithoutKit() {
  await launchApp();
  await pressWhenEnabled('connect-settings-row');
}

test('shows the version of package.json', async () => {
  await openSettingsWithoutKit();

  expect(screen.getByText(version)).toBeVisible();
});

test.each(['device', 'calibration', 'pot-mapping'])(
  'the %s row and its screen ask for a kit when there is none',
  async rowName => {
    await openSettingsWithoutKit();
    expect(screen.getByTestId(`settings-${rowName}-row`)).toHaveTextContent(
      /Connect to a kit first/,
    );

    await pressWhenEnabled(`settings-${rowName}-row`);

    expect(screen.getByTestId('no-kit-state')).toBeVisible();
  },
);

test('shows the values of the connected kit as subtitles', async () => {
  const kit = await startKit({name: 'Bench 7', firmware: '2.4.0'});
  kit.device.potMapping = {enabled: true, target: 'led'};
  await launchConnectedApp(kit);

  await pressWhenEnabled('tab-settings');

  await waitForTextContent('settings-pot-mapping-row', /LED brightness/);
  expect(screen.getByTestId('settings-device-row')).toHaveTextContent(
    /Bench 7/,
  );
  expect(screen.getByTestId('settings-firmware-row')).toHaveTextContent(
    /2\.4\.0/,
  );
});

test('Forget leaves the address field empty after a restart', async () => {
  const kit = await startKit();
  const services = await launchConnectedApp(kit);
  await pressWhenEnabled('tab-settings');

  await pressWhenEnabled('forget-address-button');
  await waitFor(() =>
    expect(services.storage.items.get('appSettings')).not.toContain(
      kit.address,
    ),
  );
  screen.unmount();
  await launchApp(services);

  expect(screen.getByTestId('address-input')).toHaveDisplayValue('');
});
