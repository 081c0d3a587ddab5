import type {Action} from 'domain/outputs';
import type {ReadingValue} from 'domain/readings';
import {evaluateCondition, type Rule} from 'domain/rules';
import type {SensorKey} from 'domain/sensors';

type RuleRun = {startedAt: number; wasTrue: boolean; firedAt: number | null};

type EngineInput = {
  /** Epoch time in ms. Daily timers use the host's time zone. */
  now: number;
  /** The value for `lastFiredAt`, on the clock that the kit reports. */
  kitTimestamp: number;
  getReading(key: SensorKey): ReadingValue;
  runAction(action: Action): void;
};

/** With `interval`, a daily timer stays open from its minute until midnight. */
function isTimerOpen({timer, repeat}: Rule, run: RuleRun, now: number) {
  if (timer === null) {
    return true;
  }
  if (timer.type === 'delay') {
    return now - run.startedAt >= timer.seconds * 1000;
  }
  const time = new Date(now).toTimeString().slice(0, 5);
  return typeof repeat === 'object' ? time >= timer.time : time === timer.time;
}

function areConditionsTrue(rule: Rule, {getReading}: EngineInput): boolean {
  const results = rule.conditions.map(condition =>
    evaluateCondition(condition, getReading(condition.sensor)),
  );
  return rule.join === 'any' && results.length > 0
    ? results.some(Boolean)
    : results.every(Boolean);
}

function isRepeatDue({repeat}: Rule, run: RuleRun, now: number): boolean {
  if (typeof repeat === 'object') {
    return run.firedAt === null || now - run.firedAt >= repeat.interval * 1000;
  }
  return !run.wasTrue;
}

export function createRuleEngine() {
  const runs = new Map<string, RuleRun>();

  function restartRule(id: string, now: number): RuleRun {
    const run = {startedAt: now, wasTrue: false, firedAt: null};
    runs.set(id, run);
    return run;
  }

  /** Evaluates the running rules and updates `state` and `lastFiredAt` of each that fires. */
  function evaluateRules(rules: Rule[], input: EngineInput) {
    const {now} = input;
    for (const rule of rules.filter(({state}) => state === 'running')) {
      const run = runs.get(rule.id) ?? restartRule(rule.id, now);
      const isTrue =
        isTimerOpen(rule, run, now) && areConditionsTrue(rule, input);
      if (isTrue && isRepeatDue(rule, run, now)) {
        rule.actions.forEach(input.runAction);
        rule.lastFiredAt = input.kitTimestamp;
        run.firedAt = now;
        if (rule.repeat === 'once') {
          rule.state = 'idle';
        }
      }
      run.wasTrue = isTrue;
    }
  }

  return {restartRule, evaluateRules};
}
