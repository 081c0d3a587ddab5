import fc from 'fast-check';
import * as v from 'valibot';
import {createRule} from '../../test/helpers/rules';
import {buildRule, createRuleDraft, validateRuleDraft} from './ruleDraft';
import {OPERATORS, ruleSchema} from './rules';
import {SENSOR_KEYS, SENSORS} from './sensors';

const CONSTRAINTS = {otherNames: ['Night light'], sensors: SENSOR_KEYS};

const createRecord = model => fc.record(model, {noNullPrototype: true});
const createInteger = (min, max) => fc.integer({min, max});
const pickSensor = kind =>
  fc.constantFrom(...SENSOR_KEYS.filter(key => SENSORS[key].kind === kind));
const createAction = (target, payload) =>
  createRecord({target: fc.constant(target), payload: createRecord(payload)});

const condition = fc.oneof(
  createRecord({
    sensor: pickSensor('number'),
    op: fc.constantFrom(...OPERATORS),
    value: fc.double({noNaN: true, noDefaultInfinity: true}),
  }),
  createRecord({
    sensor: pickSensor('boolean'),
    op: fc.constantFrom('==', '!='),
    value: fc.boolean(),
  }),
);
const channel = createInteger(0, 255);
const lcdLine = fc.string({maxLength: 16});
const action = fc.oneof(
  createAction('led', {on: fc.boolean()}),
  createAction('relay', {on: fc.boolean()}),
  createAction('rgb', {r: channel, g: channel, b: channel}),
  createAction('servo', {angle: createInteger(0, 180)}),
  createAction('buzzer', {durationMs: createInteger(50, 2000)}),
  createAction('lcd', {line1: lcdLine, line2: lcdLine}),
);
const validRule = createRecord({
  id: fc.uuid(),
  name: fc.string({unit: 'binary', minLength: 1, maxLength: 32}),
  enabled: fc.boolean(),
  state: fc.constantFrom('idle', 'running', 'stopped'),
  join: fc.constantFrom('all', 'any'),
  conditions: fc.array(condition, {maxLength: 4}),
  timer: fc.oneof(
    fc.constant(null),
    createRecord({
      type: fc.constant('delay'),
      seconds: createInteger(1, 86400),
    }),
    createRecord({
      type: fc.constant('daily'),
      time: fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
    }),
  ),
  actions: fc.array(action, {minLength: 1, maxLength: 4}),
  repeat: fc.oneof(
    fc.constantFrom('once', 'edge'),
    createRecord({interval: createInteger(5, 3600)}),
  ),
  lastFiredAt: fc.option(fc.nat()),
}).filter(rule => v.is(ruleSchema, rule));

function editRule(changes) {
  const original = createRule();
  const draft = {...createRuleDraft(original), ...changes};
  return {
    rule: buildRule(original, draft),
    issues: validateRuleDraft(original, draft, CONSTRAINTS),
  };
}

const withThreshold = value => ({
  conditions: [{sensor: 'temp', op: '>', value}],
});
const withDelay = (amount, unit) => ({
  timerType: 'delay',
  delay: {amount, unit},
});
const withInterval = (amount, unit) => ({
  repeatMode: 'interval',
  interval: {amount, unit},
});

test('opening and saving any valid rule unchanged leaves it identical', () => {
  fc.assert(
    fc.property(validRule, rule => {
      const draft = createRuleDraft(rule);

      expect(validateRuleDraft(rule, draft, CONSTRAINTS)).toEqual([]);
      expect(buildRule(rule, draft)).toEqual(rule);
    }),
    {seed: 20250115, numRuns: 500},
  );
});

test('a name that was not edited keeps its surrounding spaces', () => {
  const rule = createRule({name: ' Hot fan '});

  expect(buildRule(rule, createRuleDraft(rule)).name).toBe(' Hot fan ');
});

test('an edited name is trimmed', () => {
  expect(editRule({name: ' Cool fan '}).rule.name).toBe('Cool fan');
});

test.each([
  ['28,5', 28.5],
  [' 28.5 ', 28.5],
  ['-5', -5],
  ['−5', -5],
])('the threshold %j becomes %d', (text, expected) => {
  expect(editRule(withThreshold(text)).rule.conditions[0].value).toBe(expected);
});

test('a delay of 1.1 h becomes exactly 3960 s', () => {
  expect(editRule(withDelay('1.1', 3600)).rule.timer.seconds).toBe(3960);
});

test.each([
  [{name: '  '}, 'name', 'nameEmpty'],
  [{name: 'x'.repeat(33)}, 'name', 'nameTooLong'],
  [{name: ' NIGHT LIGHT'}, 'name', 'nameTaken'],
  [{conditions: []}, 'trigger', 'noTrigger'],
  [withThreshold(''), 'threshold-0', 'empty'],
  [withThreshold('abc'), 'threshold-0', 'notANumber'],
  [withThreshold('1,2,3'), 'threshold-0', 'notANumber'],
  [withThreshold('1,000'), 'threshold-0', 'ambiguous'],
  [withDelay('0', 1), 'delay', 'delayRange'],
  [withDelay('1.5', 1), 'delay', 'delayRange'],
  [withDelay('25', 3600), 'delay', 'delayRange'],
  [withDelay('soon', 1), 'delay', 'notANumber'],
  [withInterval('4', 1), 'interval', 'intervalRange'],
  [withInterval('61', 60), 'interval', 'intervalRange'],
  [withInterval('', 1), 'interval', 'empty'],
])('%j gives field %s the error %s', (changes, field, error) => {
  expect(editRule(changes).issues).toEqual([{field, error}]);
});

test('a taken name is listed before an invalid threshold', () => {
  const {issues} = editRule({name: 'Night light', ...withThreshold('')});

  expect(issues.map(({field}) => field)).toEqual(['name', 'threshold-0']);
});

test('invalid text in an unselected timer does not block the rule', () => {
  expect(editRule({delay: {amount: 'soon', unit: 1}}).issues).toEqual([]);
});

test('a sensor that the kit lacks is an error', () => {
  const rule = createRule();

  const issues = validateRuleDraft(rule, createRuleDraft(rule), {
    otherNames: [],
    sensors: ['light'],
  });

  expect(issues).toEqual([{field: 'sensor-0', error: 'sensorMissing'}]);
});
