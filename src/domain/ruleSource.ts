import {strings} from 'strings';
import type {Action, OutputKey} from './outputs';
import {
  createOppositeLogic,
  findMissingSensor,
  listOtherEnabledRules,
} from './ruleAnalysis';
import {
  createNewRule,
  findRule,
  isSameRuleName,
  MAX_RULE_COUNT,
  MAX_RULE_NAME_LENGTH,
  type Condition,
  type Rule,
  type RuleEntry,
  type RuleLogic,
} from './rules';
import {SENSORS, type SensorKey} from './sensors';
import {STARTER_PROJECTS, type StarterProjectId} from './starterProjects';

/** What the Rule Editor starts from: at most one of these. With none, it starts from an unnamed rule. */
export type RuleSource = {
  ruleId?: string;
  duplicateOfId?: string;
  oppositeOfId?: string;
  projectId?: StarterProjectId;
  sensorKey?: SensorKey;
};

export type RuleSourceResult =
  | {status: 'ready'; rule: Rule}
  | {status: 'kitFull' | 'ruleNotFound'}
  | {status: 'sensorMissing'; sensor: SensorKey};

export const DEFAULT_ACTIONS: Record<OutputKey, Action> = {
  led: {target: 'led', payload: {on: true}},
  relay: {target: 'relay', payload: {on: true}},
  rgb: {target: 'rgb', payload: {r: 255, g: 0, b: 0}},
  servo: {target: 'servo', payload: {angle: 90}},
  buzzer: {target: 'buzzer', payload: {durationMs: 200}},
  lcd: {target: 'lcd', payload: {line1: 'Hello!', line2: ''}},
};

/** Returns a starter project's condition on `sensor`, or else one near the middle of its range. */
export function createDefaultCondition(sensor: SensorKey): Condition {
  const definition = SENSORS[sensor];
  const projectCondition = STARTER_PROJECTS.flatMap(
    project => project.conditions,
  ).find(condition => condition.sensor === sensor);
  if (definition.kind === 'boolean') {
    return {sensor, op: '==', value: true};
  }
  const midpoint = (definition.min + definition.max) / 2;
  const value = Number(midpoint.toPrecision(2));
  return projectCondition ?? {sensor, op: '>', value};
}

function createDefaultLogic(sensor: SensorKey | undefined): RuleLogic {
  return {
    join: 'all',
    conditions: sensor ? [createDefaultCondition(sensor)] : [],
    timer: null,
    actions: [DEFAULT_ACTIONS.led],
    repeat: 'edge',
  };
}

export function createUnnamedRule(kitSensors: readonly SensorKey[]): Rule {
  return createNewRule('', createDefaultLogic(kitSensors[0]));
}

/** Returns `base` and `suffix`, numbered if that name is taken, with `base` shortened to fit. */
function findUnusedName(
  entries: readonly RuleEntry[],
  base: string,
  suffix = '',
): string {
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const start = [...base].slice(0, MAX_RULE_NAME_LENGTH - ending.length);
    const name = start.join('').trim() + ending;
    if (!entries.some(entry => isSameRuleName(entry.name, name))) {
      return name;
    }
  }
}

/** Returns null if `source` refers to a rule that `entries` lacks. */
function createRuleFromSource(
  {duplicateOfId, oppositeOfId, projectId, sensorKey}: RuleSource,
  entries: readonly RuleEntry[],
  kitSensors: readonly SensorKey[],
): Rule | null {
  const createNamedRule = (logic: RuleLogic, base: string, suffix?: string) =>
    createNewRule(findUnusedName(entries, base, suffix), logic);

  if (duplicateOfId) {
    const original = findRule(entries, duplicateOfId);
    return original && createNamedRule(original, original.name);
  }
  if (oppositeOfId) {
    const original = findRule(entries, oppositeOfId);
    const otherRules = listOtherEnabledRules(entries, oppositeOfId);
    const logic = original && createOppositeLogic(original, otherRules);
    const {oppositeSuffix} = strings.ruleNames;
    return logic && createNamedRule(logic, original.name, oppositeSuffix);
  }
  const project = STARTER_PROJECTS.find(({id}) => id === projectId);
  if (project) {
    return createNamedRule(project, strings.starterProjects[project.id].name);
  }
  if (sensorKey) {
    const name = strings.ruleNames.formatSensorRuleName(
      strings.cardNames[sensorKey],
    );
    return createNamedRule(createDefaultLogic(sensorKey), name);
  }
  return createUnnamedRule(kitSensors);
}

/** Returns the rule with which the editor opens, or the reason why it cannot open. */
export function resolveRuleSource(
  source: RuleSource,
  entries: readonly RuleEntry[],
  kitSensors: readonly SensorKey[],
): RuleSourceResult {
  const rule = source.ruleId
    ? findRule(entries, source.ruleId)
    : createRuleFromSource(source, entries, kitSensors);
  if (!rule) {
    return {status: 'ruleNotFound'};
  }
  if (!source.ruleId && entries.length >= MAX_RULE_COUNT) {
    return {status: 'kitFull'};
  }
  // A rule from the kit opens anyway, so that the user can choose another sensor.
  const sensor = findMissingSensor(rule, kitSensors);
  return sensor && (source.projectId || source.sensorKey)
    ? {status: 'sensorMissing', sensor}
    : {status: 'ready', rule};
}
