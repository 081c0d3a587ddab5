import type {ValueRange} from './history';
import type {Condition, RuleEntry} from './rules';
import type {SensorKey} from './sensors';

/** One condition of one rule. */
export type Threshold = Pick<Condition, 'op' | 'value'> & {
  ruleId: string;
  ruleName: string;
  isRuleEnabled: boolean;
};

export type ThresholdPosition = 'above' | 'inside' | 'below';

/** Thresholds that share one label, highest first. `y` is the coordinate of the highest. */
export type ThresholdGroup = {
  y: number;
  thresholds: [Threshold, ...Threshold[]];
};

/** Returns each condition on the sensor `key`, highest value first. */
export function listThresholds(
  entries: readonly RuleEntry[],
  key: SensorKey,
): Threshold[] {
  return entries
    .flatMap(({rule}) => rule ?? [])
    .flatMap(({id, name, enabled, conditions}) =>
      conditions
        .filter(({sensor}) => sensor === key)
        .map(({op, value}) => ({
          op,
          value,
          ruleId: id,
          ruleName: name,
          isRuleEnabled: enabled,
        })),
    )
    .sort((first, second) => Number(second.value) - Number(first.value));
}

export function getThresholdPosition(
  {value}: Threshold,
  {min, max}: ValueRange,
): ThresholdPosition {
  if (Number(value) > max) {
    return 'above';
  }
  return Number(value) < min ? 'below' : 'inside';
}

/** Groups `thresholds`, which are sorted highest first, so that groups are at least `labelHeight` apart. */
export function groupThresholds(
  thresholds: readonly Threshold[],
  getY: (value: number) => number,
  labelHeight: number,
): ThresholdGroup[] {
  const groups: ThresholdGroup[] = [];
  for (const threshold of thresholds) {
    const y = getY(Number(threshold.value));
    const group = groups.at(-1);
    if (group && y - group.y < labelHeight) {
      group.thresholds.push(threshold);
    } else {
      groups.push({y, thresholds: [threshold]});
    }
  }
  return groups;
}
