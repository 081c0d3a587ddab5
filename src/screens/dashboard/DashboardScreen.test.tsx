import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  dragSlider,
  launchApp,
  launchConnectedApp,
  pressByTestId,
  submitAddress,
} from '../../../test/helpers/app';
import {startKit} from '../../../test/helpers/kit';
import {setPlatform} from '../../../test/helpers/platform';

async function launchDashboard(settings) {
  const kit = await startKit(settings);
  await launchConnectedApp(kit);
  return kit;
}

const waitForCommands = (kit, expectedCommands) =>
  waitFor(() => expect(kit.device.commands).toEqual(expectedCommands));

const typeLcdLine = text =>
  fireEvent.changeText(screen.getByTestId('lcd-line1-input'), text);

describe('a sensor card', () => {
  test('shows value, unit and age', async () => {
    await launchDashboard({readings: {distance: 34.5}});

    expect(screen.getByTestId('card-distance')).toHaveTextContent(/34\.5cmnow/);
  });

  test('waits for the first poll', async () => {
    const kit = await startKit();
    kit.intercept(({path}) => path === '/api/sensors');
    await launchApp();

    submitAddress(kit.address);

    expect(await screen.findAllByText('Waiting…')).toHaveLength(10);
  });

  test('says "No reading" for a faulty sensor', async () => {
    await launchDashboard({readings: {probeTemp: -127}});

    expect(screen.getByTestId('card-probeTemp')).toHaveTextContent(
      /No reading/,
    );
  });

  test('says when the kit lacks its sensor', async () => {
    await launchDashboard({sensors: ['temp']});

    expect(screen.getByTestId('card-gas')).toHaveTextContent(/Not on this kit/);
  });
});

describe('a control', () => {
  test.each([
    ['led-switch', {target: 'led', on: true}],
    ['relay-switch', {target: 'relay', on: true}],
    ['rgb-red-swatch', {target: 'rgb', r: 255, g: 0, b: 0}],
    ['servo-180-preset', {target: 'servo', angle: 180}],
    ['lcd-clear-button', {target: 'lcd', line1: '', line2: ''}],
  ])('%s sends %j', async (testID, expectedCommand) => {
    const kit = await launchDashboard();

    await pressByTestId(testID);

    await waitForCommands(kit, [expectedCommand]);
  });

  test('an RGB slider keeps the other two channels', async () => {
    const kit = await startKit();
    kit.device.outputs.rgb = {r: 255, g: 0, b: 30};
    await launchConnectedApp(kit);

    dragSlider('rgb-g-slider', [96]);

    await waitForCommands(kit, [{target: 'rgb', r: 255, g: 96, b: 30}]);
  });

  test('a screen reader adjusts a slider', async () => {
    const kit = await launchDashboard();

    fireEvent(screen.getByLabelText('Servo angle'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    await waitForCommands(kit, [{target: 'servo', angle: 15}]);
  });

  test('the buzzer beeps for the chosen duration', async () => {
    const kit = await launchDashboard();
    dragSlider('buzzer-slider', [750]);

    await pressByTestId('buzzer-button');

    await waitForCommands(kit, [{target: 'buzzer', durationMs: 750}]);
  });

  test('reads "Not set" when the kit does not report outputs', async () => {
    await launchDashboard({reportsOutputs: false});

    expect(screen.getByTestId('led-value')).toHaveTextContent('Not set');
  });

  test('reverts with a toast when the kit refuses', async () => {
    await launchDashboard({refusesWrites: true});

    await pressByTestId('relay-switch');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/kit is busy/);
    expect(screen.getByTestId('relay-switch')).not.toBeChecked();
  });

  test('announces its failure to screen readers', async () => {
    await launchDashboard({refusesWrites: true});

    await pressByTestId('relay-switch');
    await screen.findByTestId('toast');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Relay command failed. The kit said: “kit is busy”',
    );
  });
});

describe('the LCD card', () => {
  test('sends its lines with the return key of line 2', async () => {
    const kit = await launchDashboard();
    typeLcdLine('Hello');

    fireEvent(screen.getByTestId('lcd-line2-input'), 'submitEditing');

    await waitForCommands(kit, [{target: 'lcd', line1: 'Hello', line2: ''}]);
  });

  test('keeps the typed text after a failed send', async () => {
    await launchDashboard({refusesWrites: true});
    typeLcdLine('Hello');

    await pressByTestId('lcd-send-button');
    await screen.findByTestId('toast');

    expect(screen.getByTestId('lcd-line1-input')).toHaveDisplayValue('Hello');
  });

  test('keeps the end of a full line when a character is inserted', async () => {
    await launchDashboard();
    typeLcdLine('0123456789ABCDEF');

    typeLcdLine('x0123456789ABCDEF');

    expect(screen.getByTestId('lcd-line1-input')).toHaveDisplayValue(
      '0123456789ABCDEF',
    );
  });

  test.each([
    ['ios', 'ascii-capable'],
    ['android', 'visible-password'],
  ])('asks %s for the %s keyboard', async (platform, expectedType) => {
    setPlatform(platform);

    await launchDashboard();

    expect(screen.getByTestId('lcd-line1-input')).toHaveProp(
      'keyboardType',
      expectedType,
    );
  });
});

describe('the menu', () => {
  test('turns the LED, RGB LED and relay off', async () => {
    const kit = await launchDashboard();
    await pressByTestId('dashboard-menu-button');

    await pressByTestId('menu-all-off-row');

    await waitForCommands(kit, [
      {target: 'led', on: false},
      {target: 'rgb', r: 0, g: 0, b: 0},
      {target: 'relay', on: false},
    ]);
  });

  test('disconnects and returns to Connect', async () => {
    const kit = await launchDashboard();
    await pressByTestId('dashboard-menu-button');

    await pressByTestId('menu-disconnect-row');

    expect(await screen.findByTestId('address-input')).toHaveDisplayValue(
      kit.address,
    );
  });
});
