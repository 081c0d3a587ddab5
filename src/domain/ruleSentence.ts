import {strings} from 'strings';
import {findColorName, formatHexColor} from './colors';
import type {Action} from './outputs';
import {getSensorUnit} from './readings';
import {createPhrase, joinPhrase, type Phrase} from './rulePhrase';
import type {Condition, RuleLogic} from './rules';
import type {SensorKey} from './sensors';

const words = strings.ruleSentence;
const BLANK_PHRASE = createPhrase`${words.blank}`;

/** Replaces the space after each number with a no-break space, which keeps it on the line of its unit. */
function attachUnits(quantity: string): string {
  return quantity.replace(/(\d) /g, '$1\u00A0');
}

/** Formats a threshold with all its digits, and its unit unless it is a raw count. */
export function formatThreshold(sensor: SensorKey, value: number): string {
  const unit = getSensorUnit(sensor);
  const digits = Number.isNaN(value) ? words.blank : String(value);
  return unit === 'raw' ? digits : attachUnits(`${digits} ${unit}`);
}

/** Formats 90 as "1 min 30 s". */
function formatDuration(seconds: number): string {
  if (!Number.isInteger(seconds) || seconds <= 0) {
    return words.blank;
  }
  const parts = [
    [Math.floor(seconds / 3600), words.durationUnits[3600]],
    [Math.floor(seconds / 60) % 60, words.durationUnits[60]],
    [seconds % 60, words.durationUnits[1]],
  ];
  return attachUnits(
    parts
      .filter(([count]) => count !== 0)
      .flat()
      .join(' '),
  );
}

function describeCondition(
  {sensor, op, value}: Condition,
  form: 'state' | 'event',
): Phrase {
  const noun = words.sensorNouns[sensor];
  if (typeof value === 'boolean') {
    const states = words.booleanStates[sensor] ?? strings.common;
    return words.describeState(
      noun,
      value === (op === '==') ? states.on : states.off,
    );
  }
  const comparison = words.comparisons[op][form];
  return createPhrase`${noun} ${comparison} ${formatThreshold(sensor, value)}`;
}

function describeConditions(rule: RuleLogic): Phrase | null {
  const {conditions, join, repeat, timer} = rule;
  const isEvent =
    conditions.length === 1 && repeat === 'edge' && timer?.type !== 'daily';
  const phrases = conditions.map(condition =>
    describeCondition(condition, isEvent ? 'event' : 'state'),
  );
  return phrases.length > 0
    ? phrases.reduce(join === 'all' ? words.joinWithAnd : words.joinWithOr)
    : null;
}

function describeRepeat(
  repeat: RuleLogic['repeat'],
  conditions: Phrase | null,
): Phrase {
  if (typeof repeat === 'object') {
    const interval = formatDuration(repeat.interval);
    return conditions
      ? words.describeIntervalWhile(interval, conditions)
      : words.describeInterval(interval);
  }
  const describeTime =
    repeat === 'once' ? words.describeFirstTime : words.describeEveryTime;
  return describeTime(conditions ?? BLANK_PHRASE);
}

function describeTrigger(rule: RuleLogic): Phrase {
  const {timer, repeat} = rule;
  const conditions = describeConditions(rule);
  const hasInterval = typeof repeat === 'object';
  if (timer === null) {
    return describeRepeat(repeat, conditions);
  }
  if (timer.type === 'delay') {
    const delay = formatDuration(timer.seconds);
    return conditions || hasInterval
      ? words.describeDelayedTrigger(delay, describeRepeat(repeat, conditions))
      : words.describeDelay(delay);
  }
  const {time} = timer;
  if (hasInterval) {
    return words.describeDailyInterval(
      time,
      describeRepeat(repeat, conditions),
    );
  }
  if (repeat === 'once') {
    return conditions
      ? words.describeFirstTimeAt(time, conditions)
      : words.describeNextTimeOfDay(time);
  }
  return conditions
    ? words.describeDailyCondition(time, conditions)
    : words.describeDailyTime(time);
}

export function describeAction({target, payload}: Action): Phrase {
  const describeTurn = (state: string) =>
    words.describeSwitch(words.outputNouns[target], state.toLowerCase());
  switch (target) {
    case 'led':
    case 'relay':
      return describeTurn(payload.on ? strings.common.on : strings.common.off);
    case 'rgb': {
      const colorName = findColorName(payload);
      return colorName
        ? describeTurn(strings.colorNames[colorName])
        : words.describeColor(formatHexColor(payload));
    }
    case 'servo':
      return words.describeServoMove(
        strings.units.formatDegrees(payload.angle),
      );
    case 'buzzer':
      return words.describeBeep(
        attachUnits(strings.units.formatMilliseconds(payload.durationMs)),
      );
    case 'lcd': {
      const lines = [payload.line1.trim(), payload.line2.trim()].filter(
        Boolean,
      );
      return lines.length > 0 ? words.describeLcdText(lines) : words.clearText;
    }
  }
}

function describeActions(actions: Action[]): Phrase {
  const [first = BLANK_PHRASE, ...others] = actions.map(describeAction);
  return others.reduce(
    (list, action, index) =>
      index === others.length - 1
        ? words.joinWithAnd(list, action)
        : createPhrase`${list}, ${action}`,
    first,
  );
}

/** Returns the rule as one sentence. A number that is NaN, as in an unfinished draft, reads "…". */
export function describeRule(rule: RuleLogic): Phrase {
  const sentence = createPhrase`${describeTrigger(rule)}, ${describeActions(rule.actions)}.`;
  return sentence.map((span, index) =>
    index === 0
      ? {...span, text: span.text.charAt(0).toUpperCase() + span.text.slice(1)}
      : span,
  );
}

export function formatRuleSummary(rule: RuleLogic): string {
  return joinPhrase(describeRule(rule));
}
