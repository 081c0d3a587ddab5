import {screen} from '@testing-library/react-native';
import {pressWhenEnabled} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {openSettingsRow} from '../../../../test/helpers/settings';

test('shows the name, model, firmware, address and response time', async () => {
  const kit = await startKit({
    name: 'Bench 7',
    model: 'WROOM-32',
    firmware: '2.4.0',
  });

  await openSettingsRow(kit, 'device');

  for (const text of [
    'Bench 7',
    'WROOM-32',
    '2.4.0',
    kit.address,
    /^\d+ ms$/,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('marks the sensors that the kit lacks', async () => {
  await openSettingsRow(await startKit({sensors: ['temp']}), 'device');

  expect(screen.getByTestId('device-sensor-gas')).toHaveTextContent(
    /Not on this kit/,
  );
  expect(screen.getByTestId('device-sensor-temp')).not.toHaveTextContent(
    /Not on this kit/,
  );
});

test('Identify sounds the buzzer and names the kit', async () => {
  const kit = await startKit({name: 'Bench 7'});
  await openSettingsRow(kit, 'device');

  await pressWhenEnabled('identify-button');

  await screen.findByText('Bench 7 is the kit that beeped.');
  expect(kit.device.commands).toEqual([{target: 'buzzer', durationMs: 600}]);
});

test('a refused Identify shows the reason', async () => {
  await openSettingsRow(await startKit({refusesWrites: true}), 'device');

  await pressWhenEnabled('identify-button');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/kit is busy/);
});

test('Disconnect returns to Connect', async () => {
  await openSettingsRow(await startKit(), 'device');

  await pressWhenEnabled('device-disconnect-row');

  expect(await screen.findByTestId('address-input')).toBeVisible();
});
