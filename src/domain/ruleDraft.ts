import * as v from 'valibot';
import {parseNumberInput, type NumberInputError} from './numberInput';
import type {Action} from './outputs';
import {
  isSameRuleName,
  ruleSchema,
  type Condition,
  type Rule,
  type RuleLogic,
} from './rules';
import type {SensorKey} from './sensors';

/** A number until the user types in its field, and then the typed text. An untouched number is therefore saved exactly. */
export type NumberDraft = number | string;

/** The length of a unit in seconds. */
export type DurationUnit = 1 | 60 | 3600;
export type DurationDraft = {amount: NumberDraft; unit: DurationUnit};
export type ConditionDraft = Omit<Condition, 'value'> & {
  value: NumberDraft | boolean;
};

/** The editor's fields. Those of an unselected timer type or repeat mode keep their values. */
export type RuleDraft = {
  name: string;
  join: Rule['join'];
  conditions: ConditionDraft[];
  timerType: 'delay' | 'daily' | null;
  delay: DurationDraft;
  dailyTime: string;
  actions: Action[];
  repeatMode: 'once' | 'edge' | 'interval';
  interval: DurationDraft;
};

const DEFAULT_DELAY_SECONDS = 10;
const DEFAULT_INTERVAL_SECONDS = 10;
const DEFAULT_DAILY_TIME = '08:00';

function createDurationDraft(
  seconds: number,
  units: readonly DurationUnit[],
): DurationDraft {
  const unit = units.filter(size => seconds % size === 0).pop() ?? 1;
  return {amount: seconds / unit, unit};
}

export const DURATION_UNITS = {
  delay: [1, 60, 3600],
  interval: [1, 60],
} as const;

export function createRuleDraft(rule: Rule): RuleDraft {
  const {name, join, conditions, timer, actions, repeat} = rule;
  const hasInterval = typeof repeat === 'object';
  return {
    name,
    join,
    conditions,
    timerType: timer?.type ?? null,
    delay: createDurationDraft(
      timer?.type === 'delay' ? timer.seconds : DEFAULT_DELAY_SECONDS,
      DURATION_UNITS.delay,
    ),
    dailyTime: timer?.type === 'daily' ? timer.time : DEFAULT_DAILY_TIME,
    actions,
    repeatMode: hasInterval ? 'interval' : repeat,
    interval: createDurationDraft(
      hasInterval ? repeat.interval : DEFAULT_INTERVAL_SECONDS,
      DURATION_UNITS.interval,
    ),
  };
}

/** Returns NaN for text that is not a number. */
function parseNumberDraft(draft: NumberDraft): number {
  if (typeof draft === 'number') {
    return draft;
  }
  const result = parseNumberInput(draft);
  return result.ok ? result.value : NaN;
}

function computeSeconds({amount, unit}: DurationDraft): number {
  // In binary floating point, 1.1 * 3600 is not an integer.
  return Number((parseNumberDraft(amount) * unit).toFixed(6));
}

export function buildCondition({sensor, op, value}: ConditionDraft): Condition {
  return {
    sensor,
    op,
    value: typeof value === 'boolean' ? value : parseNumberDraft(value),
  };
}

/** The result is unvalidated: a field that is not a number becomes NaN. */
export function buildRuleLogic(draft: RuleDraft): RuleLogic {
  const {timerType, repeatMode} = draft;
  const timers = {
    delay: {type: 'delay', seconds: computeSeconds(draft.delay)},
    daily: {type: 'daily', time: draft.dailyTime},
  } as const;
  return {
    join: draft.join,
    conditions: draft.conditions.map(buildCondition),
    timer: timerType && timers[timerType],
    actions: draft.actions,
    repeat:
      repeatMode === 'interval'
        ? {interval: computeSeconds(draft.interval)}
        : repeatMode,
  };
}

export function buildRule(original: Rule, draft: RuleDraft): Rule {
  const name = draft.name === original.name ? draft.name : draft.name.trim();
  return {...original, ...buildRuleLogic(draft), name};
}

export type DraftField =
  | 'name'
  | 'trigger'
  | `sensor-${number}`
  | `threshold-${number}`
  | 'delay'
  | 'interval'
  | 'rule';

export type DraftError =
  | NumberInputError
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'noTrigger'
  | 'sensorMissing'
  | 'delayRange'
  | 'intervalRange'
  | 'invalid';

export type DraftIssue = {field: DraftField; error: DraftError};

/** What the kit requires of a rule beyond its schema. */
export type KitConstraints = {
  otherNames: readonly string[];
  sensors: readonly SensorKey[];
};

function findNumberError(draft: NumberDraft | boolean | undefined) {
  const result = typeof draft === 'string' ? parseNumberInput(draft) : null;
  return result?.ok === false ? result.error : undefined;
}

function locateSchemaIssue(
  issue: v.BaseIssue<unknown>,
  draft: RuleDraft,
): DraftIssue {
  const [property, key] = issue.path?.map(item => item.key) ?? [];
  if (property === undefined) {
    return {field: 'trigger', error: 'noTrigger'};
  }
  if (property === 'name') {
    const error = draft.name.trim() === '' ? 'nameEmpty' : 'nameTooLong';
    return {field: 'name', error};
  }
  if (property === 'conditions' && typeof key === 'number') {
    const error = findNumberError(draft.conditions[key]?.value) ?? 'invalid';
    return {field: `threshold-${key}`, error};
  }
  if (property === 'timer' && key === 'seconds') {
    const error = findNumberError(draft.delay.amount) ?? 'delayRange';
    return {field: 'delay', error};
  }
  if (property === 'repeat') {
    const error = findNumberError(draft.interval.amount) ?? 'intervalRange';
    return {field: 'interval', error};
  }
  return {field: 'rule', error: 'invalid'};
}

/** A name issue comes first, because the editor scrolls to the first issue and the name is its top field. */
export function validateRuleDraft(
  original: Rule,
  draft: RuleDraft,
  {otherNames, sensors}: KitConstraints,
): DraftIssue[] {
  const result = v.safeParse(ruleSchema, buildRule(original, draft));
  const issues = (result.issues ?? []).map(issue =>
    locateSchemaIssue(issue, draft),
  );
  if (otherNames.some(name => isSameRuleName(name, draft.name))) {
    issues.unshift({field: 'name', error: 'nameTaken'});
  }
  draft.conditions.forEach(({sensor}, index) => {
    if (!sensors.includes(sensor)) {
      issues.push({field: `sensor-${index}`, error: 'sensorMissing'});
    }
  });
  return issues;
}
