import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressWhenEnabled} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {failRoute} from '../../../../test/helpers/routeFaults';
import {
  openSettingsRow,
  waitForTextContent,
} from '../../../../test/helpers/settings';

async function startMappedKit(settings) {
  const kit = await startKit(settings);
  kit.device.potMapping = {enabled: true, target: 'servo'};
  return kit;
}

test('follows the knob and shows its effect on the target', async () => {
  const kit = await startMappedKit({readings: {pot: 10}});
  await openSettingsRow(kit, 'pot-mapping');

  kit.device.configure({readings: {pot: 50}});

  await waitForTextContent('knob-value', '50');
  expect(screen.getByTestId('knob-effect')).toHaveTextContent(
    'Servo angle: about 90°',
  );
});

test('the switch disables the mapping and keeps its target', async () => {
  const kit = await startMappedKit();
  await openSettingsRow(kit, 'pot-mapping');

  await pressWhenEnabled('pot-mapping-switch');

  await waitFor(() =>
    expect(kit.device.potMapping).toEqual({enabled: false, target: 'servo'}),
  );
});

test('a refused target is shown at once and then reverts with a toast', async () => {
  await openSettingsRow(
    await startMappedKit({refusesWrites: true}),
    'pot-mapping',
  );

  fireEvent.press(await screen.findByTestId('pot-target-led-option'));
  expect(screen.getByTestId('pot-target-led-option')).toBeChecked();

  expect(await screen.findByTestId('toast')).toHaveTextContent(/kit is busy/);
  expect(screen.getByTestId('pot-target-servo-option')).toBeChecked();
});

test('Retry shows a mapping that could not be read at first', async () => {
  const kit = await startMappedKit();
  failRoute(kit, 'GET /api/pot-map');
  await openSettingsRow(kit, 'pot-mapping');
  await screen.findByTestId('pot-mapping-error');

  kit.intercept(null);
  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByRole('radio', {checked: true})).toHaveTextContent(
    /Servo angle/,
  );
});
