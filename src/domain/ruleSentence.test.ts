import {createRule} from '../../test/helpers/rules';
import {describeRule, formatRuleSummary} from './ruleSentence';

const delay = {type: 'delay', seconds: 90};
const daily = {type: 'daily', time: '07:30'};
const interval = {interval: 600};

function formatWithPlainSpaces(rule) {
  return formatRuleSummary(rule).replaceAll('\u00A0', ' ');
}

test('joins each number to its unit with a no-break space, and leaves LCD text as typed', () => {
  const actions = [
    {target: 'buzzer', payload: {durationMs: 200}},
    {target: 'lcd', payload: {line1: 'Room 2 is hot', line2: ''}},
  ];

  expect(formatRuleSummary(createRule({repeat: {interval: 90}, actions}))).toBe(
    'Every 1\u00A0min 30\u00A0s while temperature is above 28\u00A0°C, beep for 200\u00A0ms and show “Room 2 is hot” on the LCD.',
  );
});

test.each([
  [null, 'edge', 'Every time temperature goes above 28 °C'],
  [null, 'once', 'The first time temperature is above 28 °C'],
  [null, interval, 'Every 10 min while temperature is above 28 °C'],
  [
    delay,
    'edge',
    'From 1 min 30 s after Start, every time temperature goes above 28 °C',
  ],
  [
    delay,
    'once',
    'From 1 min 30 s after Start, the first time temperature is above 28 °C',
  ],
  [
    delay,
    interval,
    'From 1 min 30 s after Start, every 10 min while temperature is above 28 °C',
  ],
  [daily, 'edge', 'Every day at 07:30, if temperature is above 28 °C'],
  [daily, 'once', 'The first time temperature is above 28 °C at 07:30'],
  [
    daily,
    interval,
    'Each day from 07:30, every 10 min while temperature is above 28 °C',
  ],
])(
  'describes a condition with timer %j and repeat %j',
  (timer, repeat, expected) => {
    expect(formatWithPlainSpaces(createRule({timer, repeat}))).toBe(
      `${expected}, turn the relay on.`,
    );
  },
);

test.each([
  [delay, 'edge', '1 min 30 s after Start'],
  [{type: 'delay', seconds: 86400}, 'once', '24 h after Start'],
  [delay, interval, 'From 1 min 30 s after Start, every 10 min'],
  [daily, 'edge', 'Every day at 07:30'],
  [daily, 'once', 'The next time it is 07:30'],
  [daily, interval, 'Each day from 07:30, every 10 min'],
])(
  'describes timer %j and repeat %j without conditions',
  (timer, repeat, expected) => {
    expect(
      formatWithPlainSpaces(createRule({conditions: [], timer, repeat})),
    ).toBe(`${expected}, turn the relay on.`);
  },
);

test.each([
  ['light', '<', 20, 'light drops below 20 %'],
  ['probeTemp', '<=', -5.25, 'probe temperature drops to at most -5.25 °C'],
  ['gas', '>=', 2000, 'gas rises to at least 2000'],
  ['pot', '==', 50, 'the potentiometer becomes exactly 50 %'],
  ['distance', '!=', 10, 'distance moves away from 10 cm'],
  ['motion', '==', true, 'motion is detected'],
  ['motion', '!=', true, 'motion is not detected'],
  ['button', '!=', false, 'the button is pressed'],
  ['button', '==', false, 'the button is released'],
  ['temp', '>', NaN, 'temperature goes above … °C'],
])('describes %s %s %s', (sensor, op, value, expected) => {
  expect(
    formatWithPlainSpaces(createRule({conditions: [{sensor, op, value}]})),
  ).toBe(`Every time ${expected}, turn the relay on.`);
});

test.each([
  ['led', {on: false}, 'turn the LED off'],
  ['rgb', {r: 255, g: 0, b: 0}, 'turn the RGB LED red'],
  ['rgb', {r: 0, g: 0, b: 0}, 'turn the RGB LED off'],
  ['rgb', {r: 255, g: 96, b: 0}, 'set the RGB LED to #FF6000'],
  ['servo', {angle: 90}, 'move the servo to 90°'],
  ['buzzer', {durationMs: 200}, 'beep for 200 ms'],
  [
    'lcd',
    {line1: '<b>Hi</b>', line2: '*you*'},
    'show “<b>Hi</b> / *you*” on the LCD',
  ],
  ['lcd', {line1: '', line2: ' '}, 'clear the LCD'],
])('describes the action %s %j', (target, payload, expected) => {
  expect(
    formatWithPlainSpaces(createRule({actions: [{target, payload}]})),
  ).toBe(`Every time temperature goes above 28 °C, ${expected}.`);
});

test('joins ANY conditions with "or" and lists three actions', () => {
  const rule = createRule({
    join: 'any',
    conditions: [
      {sensor: 'soil', op: '<', value: 30},
      {sensor: 'button', op: '==', value: true},
    ],
    actions: [
      {target: 'relay', payload: {on: true}},
      {target: 'led', payload: {on: true}},
      {target: 'servo', payload: {angle: 0}},
    ],
  });

  expect(formatWithPlainSpaces(rule)).toBe(
    'Every time soil moisture is below 30 % or the button is pressed, turn the relay on, turn the LED on and move the servo to 0°.',
  );
});

test('emphasizes the sensor, the threshold and the action', () => {
  const spans = describeRule(createRule()).filter(span => span.isEmphasized);

  expect(spans.map(span => span.text)).toEqual([
    'temperature',
    '28\u00A0°C',
    'relay on',
  ]);
});
