import uuid from 'react-native-uuid';
import * as v from 'valibot';
import {truncateText} from 'tools';
import {actionSchema, createIntegerSchema} from './outputs';
import type {ReadingValue} from './readings';
import {SENSOR_KEYS, SENSORS} from './sensors';

export const MAX_RULE_COUNT = 16;
export const MAX_RULE_NAME_LENGTH = 32;
export const MAX_CONDITION_COUNT = 4;
export const MAX_ACTION_COUNT = 4;
const DELAY_RANGE_SECONDS = {min: 1, max: 86400} as const;
const INTERVAL_RANGE_SECONDS = {min: 5, max: 3600} as const;
export const OPERATORS = ['>', '<', '>=', '<=', '==', '!='] as const;
export const BOOLEAN_OPERATORS = ['==', '!='] as const;

const conditionSchema = v.pipe(
  v.object({
    sensor: v.picklist(SENSOR_KEYS),
    op: v.picklist(OPERATORS),
    value: v.union([v.pipe(v.number(), v.finite()), v.boolean()]),
  }),
  v.check(
    ({sensor, op, value}) =>
      SENSORS[sensor].kind === 'boolean'
        ? typeof value === 'boolean' &&
          BOOLEAN_OPERATORS.some(allowed => allowed === op)
        : typeof value === 'number',
    'condition op and value do not match the type of the sensor',
  ),
);

const timerSchema = v.variant('type', [
  v.object({
    type: v.literal('delay'),
    seconds: createIntegerSchema(
      DELAY_RANGE_SECONDS.min,
      DELAY_RANGE_SECONDS.max,
    ),
  }),
  v.object({
    type: v.literal('daily'),
    time: v.pipe(v.string(), v.isoTime()),
  }),
]);

const repeatSchema = v.union([
  v.picklist(['once', 'edge']),
  v.object({
    interval: createIntegerSchema(
      INTERVAL_RANGE_SECONDS.min,
      INTERVAL_RANGE_SECONDS.max,
    ),
  }),
]);

const ruleIdSchema = v.pipe(v.string(), v.nonEmpty());

export const ruleSchema = v.pipe(
  v.object({
    id: ruleIdSchema,
    name: v.pipe(
      v.string(),
      v.check(
        name => name.trim() !== '' && [...name].length <= MAX_RULE_NAME_LENGTH,
        `name must have 1 to ${MAX_RULE_NAME_LENGTH} characters`,
      ),
    ),
    enabled: v.boolean(),
    state: v.picklist(['idle', 'running', 'stopped']),
    join: v.picklist(['all', 'any']),
    conditions: v.pipe(
      v.array(conditionSchema),
      v.maxLength(MAX_CONDITION_COUNT),
    ),
    timer: v.optional(v.nullable(timerSchema), null),
    actions: v.pipe(
      v.array(actionSchema),
      v.nonEmpty(),
      v.maxLength(MAX_ACTION_COUNT),
    ),
    repeat: repeatSchema,
    lastFiredAt: v.optional(v.nullable(v.number()), null),
  }),
  v.check(
    rule => rule.conditions.length > 0 || rule.timer !== null,
    'rule must have a condition or a timer',
  ),
);

export type Rule = v.InferOutput<typeof ruleSchema>;
export type Condition = v.InferOutput<typeof conditionSchema>;
export type Operator = Condition['op'];

/** What a rule does, without its identity and state. */
export type RuleLogic = Pick<
  Rule,
  'join' | 'conditions' | 'timer' | 'actions' | 'repeat'
>;

export function createRuleId(): string {
  return uuid.v4();
}

/** Returns an enabled, idle rule with a new id. */
export function createNewRule(name: string, logic: RuleLogic): Rule {
  const {join, conditions, timer, actions, repeat} = logic;
  return {
    id: createRuleId(),
    name,
    enabled: true,
    state: 'idle',
    join,
    conditions,
    timer,
    actions,
    repeat,
    lastFiredAt: null,
  };
}

/** Compares two rules without the fields that the kit decides: `id`, `state` and `lastFiredAt`. */
export function isSameRuleContent(first: Rule, second: Rule): boolean {
  // Parsing puts the keys in the order of the schema.
  const serializeContent = (rule: Rule) =>
    JSON.stringify(
      v.safeParse(ruleSchema, {
        ...rule,
        id: first.id,
        state: 'idle',
        lastFiredAt: null,
      }).output,
    );
  return serializeContent(first) === serializeContent(second);
}

/** One element of the kit's rule list. `rule` is null when the app cannot parse it; `id` is null when it has none. */
export type RuleEntry = {id: string | null; name: string; rule: Rule | null};

const ruleIdentitySchema = v.fallback(
  v.object({
    id: v.fallback(
      v.nullable(
        v.union([ruleIdSchema, v.pipe(v.number(), v.transform(String))]),
      ),
      null,
    ),
    name: v.fallback(v.string(), ''),
  }),
  {id: null, name: ''},
);

export function parseRuleEntry(input: unknown): RuleEntry {
  const {id, name} = v.parse(ruleIdentitySchema, input);
  const result = v.safeParse(ruleSchema, input);
  return {
    id,
    name: truncateText(name, 2 * MAX_RULE_NAME_LENGTH),
    rule: result.success ? result.output : null,
  };
}

export function findRule(
  entries: readonly RuleEntry[],
  id: string,
): Rule | null {
  return entries.find(entry => entry.id === id)?.rule ?? null;
}

/** Rule names are unique ignoring case and surrounding spaces. */
export function isSameRuleName(first: string, second: string): boolean {
  const normalizeName = (name: string) => name.trim().normalize().toLowerCase();
  return normalizeName(first) === normalizeName(second);
}

/** A condition on a missing reading is false. */
export function evaluateCondition(
  {op, value}: Condition,
  reading: ReadingValue,
): boolean {
  if (reading === null) {
    return false;
  }
  switch (op) {
    case '>':
      return reading > value;
    case '<':
      return reading < value;
    case '>=':
      return reading >= value;
    case '<=':
      return reading <= value;
    case '==':
      return reading === value;
    case '!=':
      return reading !== value;
  }
}
