import {CARDS} from './cardPrefs';
import {OFF_ACTIONS, type Action, type OutputKey} from './outputs';
import {
  evaluateCondition,
  type Condition,
  type Operator,
  type Rule,
  type RuleEntry,
  type RuleLogic,
} from './rules';
import {SENSORS, type SensorKey} from './sensors';

const NEGATED_OPERATORS: Record<Operator, Operator> = {
  '>': '<=',
  '<': '>=',
  '>=': '<',
  '<=': '>',
  '==': '!=',
  '!=': '==',
};

/** Returns the distinct sensors and outputs of a rule, in its order. */
export function listRuleParts({conditions, actions}: RuleLogic) {
  return {
    sensors: [...new Set(conditions.map(({sensor}) => sensor))],
    outputs: [...new Set(actions.map(({target}) => target))],
  };
}

/** Returns the accent of the rule's first sensor, or else of its first output. */
export function getRuleAccent({conditions, actions}: RuleLogic) {
  return CARDS[conditions[0]?.sensor ?? actions[0]?.target ?? 'led'].accent;
}

export function findMissingSensor(
  {conditions}: RuleLogic,
  kitSensors: readonly SensorKey[],
): SensorKey | undefined {
  return conditions.find(({sensor}) => !kitSensors.includes(sensor))?.sensor;
}

export function isThresholdOutOfRange({sensor, value}: Condition): boolean {
  const definition = SENSORS[sensor];
  return (
    definition.kind === 'number' &&
    (Number(value) < definition.min || Number(value) > definition.max)
  );
}

/** Whether one reading can satisfy all of `conditions`, which share a sensor. */
function isSatisfiable(conditions: Condition[]): boolean {
  const thresholds = conditions.flatMap(({value}) =>
    typeof value === 'number' ? [value] : [],
  );
  // A result changes only at a threshold, so the thresholds and one reading from each gap cover every case.
  const readings =
    thresholds.length === 0
      ? [true, false]
      : [
          -Infinity,
          Infinity,
          ...thresholds.flatMap(a => thresholds.map(b => (a + b) / 2)),
        ];
  return readings.some(reading =>
    conditions.every(condition => evaluateCondition(condition, reading)),
  );
}

/** Returns a sensor whose conditions can never hold together. Thresholds that are NaN are ignored. */
export function findContradiction(rule: RuleLogic): SensorKey | undefined {
  const conditions = rule.conditions.filter(({value}) => !Number.isNaN(value));
  return rule.join === 'all'
    ? listRuleParts(rule).sensors.find(
        key => !isSatisfiable(conditions.filter(({sensor}) => sensor === key)),
      )
    : undefined;
}

export function listOtherEnabledRules(
  entries: readonly RuleEntry[],
  ownId: string | null,
): Rule[] {
  return entries.flatMap(({rule}) =>
    rule?.enabled && rule.id !== ownId ? [rule] : [],
  );
}

export function drivesOutput({actions}: RuleLogic, key: OutputKey): boolean {
  return actions.some(({target}) => target === key);
}

/** Returns the state in which a rule leaves an output that has an off state, or undefined if it does not drive it. */
function getFinalState({actions}: RuleLogic, {target}: Action) {
  const last = actions.filter(action => action.target === target).pop();
  return last && (Object.values(last.payload).some(Boolean) ? 'on' : 'off');
}

/**
 * Returns the rule that switches off what a one-condition rule switches on, once the condition
 * stops holding. Null if there is nothing to switch off, or if `otherRules` already do it.
 */
export function createOppositeLogic(
  rule: RuleLogic,
  otherRules: readonly RuleLogic[],
): RuleLogic | null {
  const actions = OFF_ACTIONS.filter(
    action =>
      getFinalState(rule, action) === 'on' &&
      !otherRules.some(other => getFinalState(other, action) === 'off'),
  );
  if (rule.conditions.length !== 1 || actions.length === 0) {
    return null;
  }
  const conditions = rule.conditions.map(({sensor, op, value}) =>
    typeof value === 'boolean'
      ? {sensor, op, value: !value}
      : {sensor, op: NEGATED_OPERATORS[op], value},
  );
  return {join: 'all', conditions, timer: null, actions, repeat: 'edge'};
}
