import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {GUIDES} from 'guides/catalog';
import {launchConnectedApp, pressByTestId} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {createRule} from '../../../../test/helpers/rules';

const getChart = () => screen.getByTestId('sensor-chart');
const getValue = () => screen.getByTestId('detail-value');
const getSummary = () => screen.getByTestId('sample-summary');

async function openSensor(sensorKey, reading, rules = []) {
  const kit = await startKit({
    sensors: [sensorKey],
    readings: {[sensorKey]: reading},
  });
  kit.device.rules = rules;
  await launchConnectedApp(kit);
  await pressByTestId(`card-${sensorKey}`);
  fireEvent(await screen.findByTestId('sensor-chart'), 'layout', {
    nativeEvent: {layout: {width: 340}},
  });
  return kit;
}

async function changeReading(kit, readings, expectedText) {
  kit.device.configure({readings});
  await waitFor(() => expect(getValue()).toHaveTextContent(expectedText));
}

async function waitForPolls(kit, pollCount) {
  const countPolls = () =>
    kit.requests.filter(({path}) => path === '/api/sensors').length;
  const expectedCount = countPolls() + pollCount;
  await waitFor(() =>
    expect(countPolls()).toBeGreaterThanOrEqual(expectedCount),
  );
}

function dragToOldestSample() {
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      {x: 330},
      {x: 330},
      {x: 0},
    ]),
  );
}

function createTempRule(name, op, value) {
  return createRule({
    id: name,
    name,
    conditions: [{sensor: 'temp', op, value}],
  });
}

test('shows the value, its age and the summary of the samples', async () => {
  const kit = await openSensor('probeTemp', -4);

  await changeReading(kit, {probeTemp: 6.5}, '6.5 °C');

  expect(screen.getByTestId('detail-age')).toHaveTextContent(
    'Updated just now',
  );
  expect(getSummary()).toHaveTextContent(
    /Lowest-4\.0 °CAverage.+Highest6\.5 °C/,
  );
});

test('a boolean sensor reads as words and counts its activations', async () => {
  const kit = await openSensor('button', false);

  await changeReading(kit, {button: true}, 'Pressed');

  expect(getSummary()).toHaveTextContent(/Presses1Time pressed/);
});

test('a missing reading says so and links to the wiring', async () => {
  const kit = await openSensor('temp', 20);

  await changeReading(kit, {temp: null}, 'No reading');

  expect(screen.getByRole('button', {name: 'Check the wiring'})).toBeVisible();
});

test('a missing reading leaves a gap in the trace', async () => {
  const kit = await openSensor('temp', 20);
  await changeReading(kit, {temp: null}, 'No reading');

  await changeReading(kit, {temp: 21}, '21.0 °C');

  const linePath = screen.getByTestId('chart-trace').props.d;
  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('Pause freezes the value while polling continues, until Resume', async () => {
  const kit = await openSensor('temp', 20);
  await pressByTestId('chart-pause-button');
  kit.device.configure({readings: {temp: 30}});

  await waitForPolls(kit, 2);
  expect(getValue()).toHaveTextContent('20.0 °C');

  await pressByTestId('chart-pause-button');
  expect(getValue()).toHaveTextContent('30.0 °C');
});

describe('reading a sample', () => {
  beforeEach(async () => {
    await changeReading(await openSensor('temp', 20), {temp: 30}, '30.0 °C');
  });

  test('the end of a drag returns a live chart to the latest value', () => {
    dragToOldestSample();

    expect(screen.getByTestId('detail-age')).toHaveTextContent(/^Updated/);
  });

  test('the end of a drag keeps the sample selected on a paused chart', async () => {
    await pressByTestId('chart-pause-button');

    dragToOldestSample();

    expect(getValue()).toHaveTextContent('20.0 °C');
  });

  test('a screen reader’s decrement pauses and reads the previous sample', () => {
    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    const {'aria-valuenow': position, 'aria-valuemax': sampleCount} =
      getChart().props;
    expect(position).toBe(sampleCount - 1);
    expect(getChart()).toHaveAccessibilityValue({
      text: /^\d0\.0 °C at \d\d:\d\d:\d\d$/,
    });
    expect(screen.getByText('Resume')).toBeVisible();
  });
});

describe('thresholds', () => {
  test('a near threshold has a labeled line', async () => {
    await openSensor('temp', 25, [createRule()]);

    expect(await screen.findByText('Hot fan · above 28 °C')).toBeVisible();
    expect(screen.getByTestId('threshold-lines').props.d).toMatch(/^M[^M]+$/);
  });

  test('a distant threshold has an arrow in place of a line', async () => {
    await openSensor('temp', 25, [createTempRule('Frost', '<', 2)]);

    expect(await screen.findByText('↓ Frost · below 2 °C')).toBeVisible();
    expect(screen.getByTestId('threshold-lines')).toHaveProp('d', '');
  });

  test('close thresholds share one label and keep their own rows', async () => {
    await openSensor('temp', 25, [
      createTempRule('Fan', '>', 26),
      createTempRule('Lamp', '>=', 25.9),
    ]);

    expect(await screen.findByTestId('threshold-label')).toHaveTextContent(
      '2 limits · 25.9 °C to 26 °C',
    );
    expect(screen.getByTestId('threshold-list')).toHaveTextContent(
      /Fan.+above 26 °C.+Lamp.+at least 25\.9 °C/,
    );
  });
});

describe('links', () => {
  test('the guide row opens the guide of the sensor’s part', async () => {
    await openSensor('light', 50);

    await pressByTestId('detail-guide-row');

    expect(await screen.findByTestId('wiring-diagram')).toBeVisible();
    expect(screen.getByRole('heading', {name: GUIDES.ldr.title})).toBeVisible();
  });

  test('the new rule row opens the editor on this sensor', async () => {
    await openSensor('light', 50);

    await pressByTestId('detail-new-rule-row');

    expect(await screen.findByTestId('rule-name-input')).toHaveDisplayValue(
      'Light rule',
    );
  });

  test('a threshold row opens its rule in the editor', async () => {
    await openSensor('temp', 25, [createRule()]);

    fireEvent.press(await screen.findByText('Hot fan'));

    expect(await screen.findByTestId('rule-name-input')).toHaveDisplayValue(
      'Hot fan',
    );
  });
});

test('a new rule is unavailable when the kit has 16', async () => {
  const rules = Array.from({length: 16}, (_, index) =>
    createTempRule(`Rule ${index}`, '>', index),
  );

  await openSensor('light', 50, rules);

  await screen.findByText(/already has 16 rules/);
  expect(screen.getByTestId('detail-new-rule-row')).toBeDisabled();
});
