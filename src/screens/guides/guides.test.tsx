import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  launchApp,
  launchConnectedApp,
  pressByTestId,
  submitAddress,
} from '../../../test/helpers/app';
import {startKit} from '../../../test/helpers/kit';

function typeQuery(query) {
  fireEvent.changeText(screen.getByTestId('guide-search-input'), query);
}

async function openListWithoutKit() {
  await launchApp();
  await pressByTestId('connect-guides-row');
}

async function openGuide(guideId) {
  typeQuery(guideId);
  await pressByTestId(`guide-row-${guideId}`);
}

async function openGuideWithoutKit(guideId) {
  await openListWithoutKit();
  await openGuide(guideId);
}

async function openGuideWithKit(guideId, settings) {
  const kit = await startKit(settings);
  await launchConnectedApp(kit);
  await pressByTestId('tab-guides');
  await openGuide(guideId);
  return kit;
}

async function runLightTest(restValue, responseValue) {
  const kit = await openGuideWithKit('ldr', {readings: {light: restValue}});
  await pressByTestId('start-test-button');
  await screen.findByText('Go! Do step 2 now.');
  kit.device.configure({readings: {light: responseValue}});
  await screen.findByText('Test again');
}

describe('the list', () => {
  test('a search leaves only the matching guides and their group', async () => {
    await openListWithoutKit();

    typeQuery('hc sr04');

    expect(await screen.findAllByTestId(/^guide-row-/)).toHaveLength(1);
    expect(screen.getByText('Sensors')).toBeOnTheScreen();
    expect(screen.queryByText('Start here')).toBeNull();
  });

  test('a search without a match offers to show all guides', async () => {
    await openListWithoutKit();
    typeQuery('laser');

    await pressByTestId('show-all-guides-button');

    expect(await screen.findByTestId('guide-row-esp32')).toBeOnTheScreen();
  });
});

test('the safety notes come before the wiring', async () => {
  await openGuideWithoutKit('relay');

  const [firstCard] = screen.getAllByTestId(/^(safety|wiring)-card$/);

  expect(firstCard).toHaveTextContent(
    /Never connect mains.+high-level trigger/,
  );
});

describe('the wiring steps', () => {
  test('a step’s sentence is shown, announced and describes the diagram', async () => {
    await openGuideWithoutKit('soil');
    const sentence = 'Join the probe’s GND pin to GND on the board.';

    await pressByTestId('next-step-button');

    expect(screen.getByTestId('step-sentence')).toHaveTextContent(sentence);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      sentence,
    );
    expect(screen.getByTestId('wiring-diagram')).toHaveAccessibleName(
      `Wiring diagram. ${sentence}`,
    );
  });

  test('the overview follows the last step', async () => {
    await openGuideWithoutKit('led');
    await pressByTestId('next-step-button');
    await pressByTestId('next-step-button');

    fireEvent.press(screen.getByLabelText('Finish and show all the wires'));

    expect(screen.getByTestId('step-title')).toHaveTextContent(
      'Go wire by wire',
    );
  });

  test('the full-screen diagram opens at the current step', async () => {
    await openGuideWithoutKit('led');
    await pressByTestId('next-step-button');

    await pressByTestId('expand-diagram-button');

    await screen.findByTestId('zoom-in-button');
    expect(screen.getByTestId('step-title')).toHaveTextContent('Short → GND');
  });
});

describe('Test it', () => {
  test('Connect returns to the guide, which then shows the live value', async () => {
    const kit = await startKit({readings: {light: 72}});
    await openGuideWithoutKit('ldr');

    await pressByTestId('open-connect-button');
    submitAddress(kit.address);

    expect(await screen.findByTestId('test-value')).toHaveTextContent('72 %');
  });

  test('a value that falls when the sensor is covered is confirmed', async () => {
    await runLightTest(72, 12);

    expect(
      screen.getByText('It responds! It went from 72 % to 12 %.'),
    ).toBeOnTheScreen();
  });

  test('a value that rises when the sensor is covered leads to the checks', async () => {
    await runLightTest(20, 90);

    await pressByTestId('test-checks-button');

    expect(screen.queryByText(/It responds/)).toBeNull();
    expect(await screen.findByText('Darker reads higher')).toBeOnTheScreen();
  });

  test('losing the kit stops a running test', async () => {
    const kit = await openGuideWithKit('ldr', {readings: {light: 72}});
    await pressByTestId('start-test-button');

    await kit.stop();

    expect(await screen.findByTestId('start-test-button')).toBeDisabled();
  });

  test('a sensor that the kit lacks cannot be tested', async () => {
    await openGuideWithKit('mq2', {sensors: ['temp']});

    expect(
      await screen.findByText(/doesn’t list this sensor/),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('start-test-button')).toBeNull();
  });

  test('an output’s guide sends its command to the kit', async () => {
    const kit = await openGuideWithKit('servo');

    fireEvent.press(
      within(screen.getByTestId('test-card')).getByTestId('servo-45-preset'),
    );

    await waitFor(() =>
      expect(kit.device.commands).toEqual([{target: 'servo', angle: 45}]),
    );
  });
});

test('a Dashboard card without a reading leads to that part’s checks', async () => {
  await launchConnectedApp(await startKit({readings: {probeTemp: -127}}));

  await pressByTestId('card-probeTemp');
  await pressByTestId('no-reading-checks-button');

  expect(await screen.findByText('The resistor is missing')).toBeOnTheScreen();
});

test('an output’s related card opens the Dashboard', async () => {
  await openGuideWithKit('relay');

  await pressByTestId('related-card-row-relay');

  expect(await screen.findByTestId('card-relay')).toBeOnTheScreen();
});

test('the starter project opens in the rule editor', async () => {
  await openGuideWithKit('ldr');

  await pressByTestId('guide-project-row');

  expect(await screen.findByTestId('rule-name-input')).toHaveDisplayValue(
    'Night light',
  );
});

test('the pin map of the board opens a module’s guide', async () => {
  await openGuideWithoutKit('esp32');

  await pressByTestId('pin-map-row-rgb');

  expect(await screen.findByText('Common-anode colour LED')).toBeOnTheScreen();
});

test('further reading opens in the in-app browser', async () => {
  await openGuideWithoutKit('led');

  await pressByTestId('further-reading-row');

  expect(await screen.findByText(/microsoft\.github\.io/)).toBeOnTheScreen();
});
