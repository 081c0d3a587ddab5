import * as v from 'valibot';
import {createRule} from '../../test/helpers/rules';
import {createRules} from '../../test/helpers/sampleRules';
import {parseRuleEntry, ruleSchema} from './rules';
import {resolveRuleSource} from './ruleSource';
import {SENSOR_KEYS} from './sensors';
import {STARTER_PROJECTS} from './starterProjects';

function resolveSource(source, rules = [], sensors = SENSOR_KEYS) {
  return resolveRuleSource(source, rules.map(parseRuleEntry), sensors);
}

test.each([
  ...STARTER_PROJECTS.map(({id}) => ({projectId: id})),
  ...SENSOR_KEYS.map(sensorKey => ({sensorKey})),
])('%j gives a rule that is valid without an edit', source => {
  const {rule} = resolveSource(source);

  expect(v.parse(ruleSchema, rule)).toEqual(rule);
});

test('a project whose name is taken gets the next free number', () => {
  const rules = [
    createRule({name: 'HOT FAN'}),
    createRule({id: 'b', name: 'Hot fan 2'}),
  ];

  expect(resolveSource({projectId: 'hot-fan'}, rules).rule.name).toBe(
    'Hot fan 3',
  );
});

test('a duplicate is a new idle rule whose name still fits 32 characters', () => {
  const original = createRule({
    name: 'x'.repeat(32),
    state: 'running',
    lastFiredAt: 5,
  });

  const {rule} = resolveSource({duplicateOfId: original.id}, [original]);

  expect(rule).toEqual(createRule({id: rule.id, name: `${'x'.repeat(30)} 2`}));
  expect(rule.id).not.toBe(original.id);
});

test('a new rule starts with a sensor that the kit has', () => {
  expect(resolveSource({}, [], ['soil']).rule.conditions[0].sensor).toBe(
    'soil',
  );
});

test.each([{projectId: 'hot-fan'}, {sensorKey: 'temp'}])(
  '%j is blocked on a kit without temp',
  source => {
    expect(resolveSource(source, [], ['light'])).toEqual({
      status: 'sensorMissing',
      sensor: 'temp',
    });
  },
);

test('a full kit blocks a new rule', () => {
  expect(resolveSource({}, createRules(16)).status).toBe('kitFull');
});

test('a full kit allows an edit', () => {
  expect(resolveSource({ruleId: 'rule-3'}, createRules(16)).rule.name).toBe(
    'Rule 3',
  );
});

test('an id that the kit does not hold is reported', () => {
  expect(resolveSource({ruleId: 'deleted'}).status).toBe('ruleNotFound');
});
