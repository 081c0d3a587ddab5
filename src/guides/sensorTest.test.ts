import {GUIDES} from './catalog';
import {evaluateSensorTest, MAX_RESPONSE_SAMPLE_COUNT} from './sensorTest';

const STEADY_VALUES = [70, 71, 69, 70];

test('a sustained change in the requested direction is a response', () => {
  expect(
    evaluateSensorTest(GUIDES.ldr.sensorTest, [...STEADY_VALUES, 20, 12]),
  ).toEqual({phase: 'responded', baseline: 70, response: 12});
});

test.each([
  ['fewer than four values', [70, 70, 70], 'measuringBaseline'],
  ['a change below minChange', [...STEADY_VALUES, 56, 56], 'awaitingResponse'],
  ['a single outlier', [...STEADY_VALUES, 0, 70], 'awaitingResponse'],
  [
    'outliers in both directions',
    [...STEADY_VALUES, 0, 100, 0],
    'awaitingResponse',
  ],
  [
    'a change below three times the noise',
    [65, 75, 65, 75, 45, 45],
    'awaitingResponse',
  ],
  ['a floating pin', [12, 80, 45, 3, 0, 0], 'unsteady'],
  ['a change in the other direction', [...STEADY_VALUES, 95, 95], 'reversed'],
  [
    'a reversed change and then a fall',
    [...STEADY_VALUES, 95, 95, 9, 9],
    'reversed',
  ],
  [
    'no change up to the sample limit',
    [...STEADY_VALUES, ...Array(MAX_RESPONSE_SAMPLE_COUNT).fill(70)],
    'noResponse',
  ],
])(
  'the light test with %s (%j) is in phase %s',
  (_name, values, expectedPhase) => {
    expect(evaluateSensorTest(GUIDES.ldr.sensorTest, values).phase).toBe(
      expectedPhase,
    );
  },
);

test.each([10, 95])('the potentiometer responds with a turn to %i', value => {
  expect(
    evaluateSensorTest(GUIDES.potentiometer.sensorTest, [
      ...STEADY_VALUES,
      value,
      value,
    ]).phase,
  ).toBe('responded');
});

test.each([
  [[0, 0, 0, 0, 0, 1], 'responded'],
  [[0, 0, 0, 0, 0, 0], 'awaitingResponse'],
  [[1, 1, 1, 1, 1, 1], 'alreadyActive'],
  [[0, 1, 0, 0, 1, 1], 'alreadyActive'],
])('the button test with %j is in phase %s', (values, expectedPhase) => {
  expect(evaluateSensorTest(GUIDES.button.sensorTest, values).phase).toBe(
    expectedPhase,
  );
});
