import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {dragSlider, launchApp, launchConnectedApp} from '../helpers/app';
import {startKit} from '../helpers/kit';

test('check 1, first launch: Connect shows an empty address field and no dashboard', async () => {
  await launchApp();

  expect(screen.getByTestId('address-input')).toHaveDisplayValue('');
  expect(screen.queryByTestId('tab-dashboard')).toBeNull();
});

describe('check 2, successful connection', () => {
  test('the Dashboard shows live readings', async () => {
    const kit = await startKit({readings: {temp: 23.4}});
    await launchConnectedApp(kit);
    expect(screen.getByTestId('temp-value')).toHaveTextContent('23.4');

    kit.device.configure({readings: {temp: 25}});

    await waitFor(() =>
      expect(screen.getByTestId('temp-value')).toHaveTextContent('25.0'),
    );
  });

  test('the address is pre-filled after a restart', async () => {
    const kit = await startKit();
    const services = await launchConnectedApp(kit);

    screen.unmount();
    await launchApp(services);

    expect(screen.getByTestId('address-input')).toHaveDisplayValue(kit.address);
  });
});

test('check 4, servo command: dragging the slider to 90 sends {"target":"servo","angle":90}', async () => {
  const kit = await startKit();
  await launchConnectedApp(kit);

  dragSlider('servo-slider', [20, 55, 90]);

  await waitFor(() =>
    expect(kit.device.commands).toEqual([{target: 'servo', angle: 90}]),
  );
});

test('check 5, LCD limit and characters: 20 characters with "é" become 16 with "?" and a note', async () => {
  await launchConnectedApp(await startKit());

  fireEvent.changeText(
    screen.getByTestId('lcd-line1-input'),
    'Café opens at 9 a.m.',
  );

  expect(screen.getByTestId('lcd-line1-input')).toHaveDisplayValue(
    'Caf? opens at 9 ',
    {trim: false},
  );
  expect(screen.getByText(/can’t show “é”, so it became “\?”/)).toBeVisible();
});
