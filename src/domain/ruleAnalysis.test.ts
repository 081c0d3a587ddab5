import {createRule} from '../../test/helpers/rules';
import {
  createOppositeLogic,
  findContradiction,
  isThresholdOutOfRange,
} from './ruleAnalysis';

const onTemp = (op, value) => ({sensor: 'temp', op, value});
const onMotion = (op, value) => ({sensor: 'motion', op, value});
const setRelay = on => ({target: 'relay', payload: {on}});

describe('findContradiction', () => {
  test.each([
    [[onTemp('>', 30), onTemp('<', 20)], 'temp'],
    [[onTemp('>', 20), onTemp('<=', 20)], 'temp'],
    [[onTemp('==', 20), onTemp('==', 21)], 'temp'],
    [[onTemp('>=', 20), onTemp('<=', 20), onTemp('!=', 20)], 'temp'],
    [[onMotion('==', true), onMotion('!=', true)], 'motion'],
    [[onTemp('>', 20), onTemp('<', 20.1)], undefined],
    [[onTemp('>=', 20), onTemp('<=', 20)], undefined],
    [[onMotion('==', true), onMotion('!=', false)], undefined],
    [[onTemp('>', 30), {sensor: 'probeTemp', op: '<', value: 20}], undefined],
    [[onTemp('>', 30), onTemp('<', NaN)], undefined],
  ])('for ALL of %j returns %s', (conditions, expectedSensor) => {
    expect(findContradiction(createRule({conditions}))).toBe(expectedSensor);
  });

  test('finds none in ANY conditions', () => {
    const conditions = [onTemp('>', 30), onTemp('<', 20)];

    expect(
      findContradiction(createRule({join: 'any', conditions})),
    ).toBeUndefined();
  });
});

test.each([
  [-0.1, true],
  [0, false],
  [50, false],
  [50.1, true],
])('isThresholdOutOfRange for temp %d is %s', (value, expected) => {
  expect(isThresholdOutOfRange(onTemp('>', value))).toBe(expected);
});

describe('createOppositeLogic', () => {
  test.each([
    [onTemp('>', 28), onTemp('<=', 28)],
    [onTemp('<', 28), onTemp('>=', 28)],
    [onMotion('==', true), onMotion('==', false)],
  ])('negates %j', (condition, expected) => {
    const opposite = createOppositeLogic(
      createRule({conditions: [condition]}),
      [],
    );

    expect(opposite.conditions).toEqual([expected]);
  });

  test('switches off only the outputs that stay on', () => {
    const actions = [
      {target: 'rgb', payload: {r: 0, g: 9, b: 0}},
      {target: 'buzzer', payload: {durationMs: 200}},
    ];

    expect(createOppositeLogic(createRule({actions}), []).actions).toEqual([
      {target: 'rgb', payload: {r: 0, g: 0, b: 0}},
    ]);
  });

  test.each([
    [
      'has two conditions',
      {conditions: [onTemp('>', 28), onMotion('==', true)]},
    ],
    [
      'ends by switching the output off',
      {actions: [setRelay(true), setRelay(false)]},
    ],
  ])('returns null for a rule that %s', (_case, overrides) => {
    expect(createOppositeLogic(createRule(overrides), [])).toBeNull();
  });

  test('returns null when another rule switches the output off', () => {
    const otherRule = createRule({actions: [setRelay(false)]});

    expect(createOppositeLogic(createRule(), [otherRule])).toBeNull();
  });
});
