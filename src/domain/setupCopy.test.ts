import {createRule} from '../../test/helpers/rules';
import {parseRuleEntry} from './rules';
import {SENSOR_KEYS} from './sensors';
import {
  isSetupEmpty,
  isSourceKit,
  listCopiesToStart,
  planSetupCopy,
} from './setupCopy';

const UNMAPPED = {enabled: false, target: 'none'};
const SERVO = {enabled: true, target: 'servo'};
const UNSUPPORTED_RULE = createRule({repeat: 'hourly'});

function createSetup({
  rules = [],
  mapping = UNMAPPED,
  sensors = SENSOR_KEYS,
} = {}) {
  return {
    address: 'kit.local',
    device: {name: 'Kit', sensors},
    entries: rules.map(parseRuleEntry),
    mapping,
  };
}

const createNamedRules = (prefix, length) =>
  Array.from({length}, (_value, index) =>
    createRule({name: `${prefix} ${index}`}),
  );

/** Returns the skip reason, or else the type, of each action. */
function listOutcomes(source, destination) {
  return planSetupCopy(createSetup(source), createSetup(destination)).map(
    ({type, reason}) => reason ?? type,
  );
}

describe('planSetupCopy', () => {
  test.each([
    ['no rules', {}, 'addRule'],
    [
      'the same rule under another id',
      {rules: [createRule({id: 'other', state: 'running'})]},
      'alreadyPresent',
    ],
    [
      'the same rule, disabled',
      {rules: [createRule({name: 'HOT FAN', enabled: false})]},
      'alreadyPresent',
    ],
    [
      'another rule of that name',
      {rules: [createRule({name: ' hot fan', repeat: 'once'})]},
      'nameClash',
    ],
    [
      'an unsupported rule of that name',
      {rules: [UNSUPPORTED_RULE]},
      'nameClash',
    ],
    ['no temp sensor', {sensors: ['light']}, 'missingSensor'],
  ])(
    'plans a rule for a destination with %s',
    (_title, destination, expected) => {
      expect(listOutcomes({rules: [createRule()]}, destination)[0]).toBe(
        expected,
      );
    },
  );

  test('skips an unsupported rule', () => {
    expect(listOutcomes({rules: [UNSUPPORTED_RULE]}, {})[0]).toBe(
      'unsupported',
    );
  });

  test('stops adding at 16 rules, counting unsupported ones', () => {
    const destinationRules = [...createNamedRules('Own', 14), UNSUPPORTED_RULE];

    const outcomes = listOutcomes(
      {rules: createNamedRules('Copy', 2)},
      {rules: destinationRules},
    );

    expect(outcomes.slice(0, 2)).toEqual(['addRule', 'ruleLimit']);
  });

  test.each([
    [SERVO, {}, 'setMapping'],
    [UNMAPPED, {mapping: SERVO}, 'setMapping'],
    [SERVO, {mapping: SERVO}, 'alreadyPresent'],
    [UNMAPPED, {mapping: {enabled: true, target: 'none'}}, 'alreadyPresent'],
    [SERVO, {sensors: ['temp']}, 'missingSensor'],
    [SERVO, {mapping: null}, 'destinationUnreadable'],
    [null, {}, 'sourceUnreadable'],
  ])(
    'plans mapping %j for destination %j as %s',
    (mapping, destination, expected) => {
      expect(listOutcomes({mapping}, destination)).toEqual([expected]);
    },
  );
});

test.each([
  ['nothing', {}, true],
  ['only an unsupported rule', {rules: [UNSUPPORTED_RULE]}, true],
  ['only a mapping', {mapping: SERVO}, false],
  ['only a rule', {rules: [createRule()]}, false],
])('isSetupEmpty for a set-up with %s', (_title, contents, expected) => {
  expect(isSetupEmpty(createSetup(contents))).toBe(expected);
});

test('a kit with the address and name of the source but without its rules is another kit', () => {
  expect(isSourceKit(createSetup({rules: [createRule()]}), createSetup())).toBe(
    false,
  );
});

test('listCopiesToStart leaves out a different rule that has the name of a running original', () => {
  const source = createSetup({rules: [createRule({state: 'running'})]});
  const {entries} = createSetup({rules: [createRule({repeat: 'once'})]});

  expect(listCopiesToStart(source, entries)).toEqual([]);
});
