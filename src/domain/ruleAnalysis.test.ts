import {createRule} from '../../test/helpers/rules';
import {
  createOppositeLogic,
  findContradiction,
  isThresholdOutOfRange,
} from './ruleAnalysis';

const createTempCondition = (op, value) => ({sensor: 'temp', op, value});
const createMotionCondition = (op, value) => ({sensor: 'motion', op, value});
const createRelayAction = on => ({target: 'relay', payload: {on}});

describe('findContradiction', () => {
  test.each([
    [[createTempCondition('>', 30), createTempCondition('<', 20)], 'temp'],
    [[createTempCondition('>', 20), createTempCondition('<=', 20)], 'temp'],
    [[createTempCondition('==', 20), createTempCondition('==', 21)], 'temp'],
    [
      [
        createTempCondition('>=', 20),
        createTempCondition('<=', 20),
        createTempCondition('!=', 20),
      ],
      'temp',
    ],
    [
      [createMotionCondition('==', true), createMotionCondition('!=', true)],
      'motion',
    ],
    [[createTempCondition('>', 20), createTempCondition('<', 20.1)], undefined],
    [[createTempCondition('>=', 20), createTempCondition('<=', 20)], undefined],
    [
      [createMotionCondition('==', true), createMotionCondition('!=', false)],
      undefined,
    ],
    [
      [createTempCondition('>', 30), {sensor: 'probeTemp', op: '<', value: 20}],
      undefined,
    ],
    [[createTempCondition('>', 30), createTempCondition('<', NaN)], undefined],
  ])('for ALL of %j returns %s', (conditions, expectedSensor) => {
    expect(findContradiction(createRule({conditions}))).toBe(expectedSensor);
  });

  test('finds none in ANY conditions', () => {
    const conditions = [
      createTempCondition('>', 30),
      createTempCondition('<', 20),
    ];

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
  expect(isThresholdOutOfRange(createTempCondition('>', value))).toBe(expected);
});

describe('createOppositeLogic', () => {
  test.each([
    [createTempCondition('>', 28), createTempCondition('<=', 28)],
    [createTempCondition('<', 28), createTempCondition('>=', 28)],
    [createMotionCondition('==', true), createMotionCondition('==', false)],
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
      {
        conditions: [
          createTempCondition('>', 28),
          createMotionCondition('==', true),
        ],
      },
    ],
    [
      'ends by switching the output off',
      {actions: [createRelayAction(true), createRelayAction(false)]},
    ],
  ])('returns null for a rule that %s', (_case, overrides) => {
    expect(createOppositeLogic(createRule(overrides), [])).toBeNull();
  });

  test('returns null when another rule switches the output off', () => {
    const otherRule = createRule({actions: [createRelayAction(false)]});

    expect(createOppositeLogic(createRule(), [otherRule])).toBeNull();
  });
});
