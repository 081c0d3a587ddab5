import type {DeviceInfo} from './kitReplies';
import {getMappedOutput, isSamePotMapping, type PotMapping} from './potMapping';
import {findMissingSensor} from './ruleAnalysis';
import {
  isSameRuleContent,
  isSameRuleName,
  MAX_RULE_COUNT,
  type Rule,
  type RuleEntry,
} from './rules';
import type {SensorKey} from './sensors';

/** What is copied between kits. Calibration is left out because it belongs to one probe. */
export type KitSetup = {
  address: string;
  device: DeviceInfo;
  entries: RuleEntry[];
  /** Null if the kit answered with an error or with a mapping that the app cannot parse. */
  mapping: PotMapping | null;
};

export type SkipReason =
  | 'alreadyPresent'
  | 'nameClash'
  | 'ruleLimit'
  | 'unsupported'
  | 'sourceUnreadable'
  | 'destinationUnreadable';

export type CopyAction =
  | {type: 'addRule'; rule: Rule}
  | {type: 'setMapping'; mapping: PotMapping; previousMapping: PotMapping}
  | {type: 'skip'; reason: SkipReason}
  | {type: 'skip'; reason: 'missingSensor'; sensor: SensorKey};

/** One action for each of the source's rules, in its order, and then one for the mapping. */
export type CopyPlan = CopyAction[];

export function isSetupEmpty({entries, mapping}: KitSetup): boolean {
  return (
    entries.every(({rule}) => rule === null) &&
    getMappedOutput(mapping) === null
  );
}

export function findEntryByName(entries: readonly RuleEntry[], name: string) {
  return entries.find(entry => isSameRuleName(entry.name, name));
}

function planRuleCopy(
  rule: Rule | null,
  entries: readonly RuleEntry[],
  kitSensors: readonly SensorKey[],
): CopyAction {
  if (!rule) {
    return {type: 'skip', reason: 'unsupported'};
  }
  const existing = findEntryByName(entries, rule.name);
  if (existing) {
    // A rule that was only disabled or capitalized differently is still the same rule.
    const isSame =
      existing.rule !== null &&
      isSameRuleContent(rule, {
        ...existing.rule,
        name: rule.name,
        enabled: rule.enabled,
      });
    return {type: 'skip', reason: isSame ? 'alreadyPresent' : 'nameClash'};
  }
  const sensor = findMissingSensor(rule, kitSensors);
  if (sensor) {
    return {type: 'skip', reason: 'missingSensor', sensor};
  }
  return entries.length < MAX_RULE_COUNT
    ? {type: 'addRule', rule}
    : {type: 'skip', reason: 'ruleLimit'};
}

function planMappingCopy(
  mapping: PotMapping | null,
  destination: KitSetup,
): CopyAction {
  const previousMapping = destination.mapping;
  if (!mapping) {
    return {type: 'skip', reason: 'sourceUnreadable'};
  }
  if (!previousMapping) {
    return {type: 'skip', reason: 'destinationUnreadable'};
  }
  if (isSamePotMapping(mapping, previousMapping)) {
    return {type: 'skip', reason: 'alreadyPresent'};
  }
  return getMappedOutput(mapping) && !destination.device.sensors.includes('pot')
    ? {type: 'skip', reason: 'missingSensor', sensor: 'pot'}
    : {type: 'setMapping', mapping, previousMapping};
}

/** Plans a copy that neither deletes nor overwrites a rule of `destination`. */
export function planSetupCopy(
  source: KitSetup,
  destination: KitSetup,
): CopyPlan {
  const plan: CopyPlan = [];
  const plannedEntries = [...destination.entries];
  for (const entry of source.entries) {
    const action = planRuleCopy(
      entry.rule,
      plannedEntries,
      destination.device.sensors,
    );
    plan.push(action);
    if (action.type === 'addRule') {
      plannedEntries.push(entry);
    }
  }
  return [...plan, planMappingCopy(source.mapping, destination)];
}

export function countChanges(plan: CopyPlan): number {
  return plan.filter(({type}) => type !== 'skip').length;
}

/** Whether `plan` would write anything that `reviewedPlan` did not show. */
export function hasUnreviewedChange(
  plan: CopyPlan,
  reviewedPlan: CopyPlan,
): boolean {
  return plan.some(
    (action, index) =>
      action.type !== 'skip' &&
      JSON.stringify(action) !== JSON.stringify(reviewedPlan[index]),
  );
}

/** Kits that serve their own Wi-Fi can share an address and a name, so their set-ups are compared too. */
export function isSourceKit(source: KitSetup, destination: KitSetup): boolean {
  return (
    source.address === destination.address &&
    source.device.name === destination.device.name &&
    countChanges(planSetupCopy(source, destination)) === 0
  );
}

/** Returns the copies in `entries` that can be started and whose original is running on `source`. */
export function listCopiesToStart(
  source: KitSetup,
  entries: readonly RuleEntry[],
): RuleEntry[] {
  return entries.filter(({name, rule}) => {
    const original = findEntryByName(source.entries, name)?.rule;
    return (
      original?.state === 'running' &&
      rule !== null &&
      rule.state !== 'running' &&
      isSameRuleContent(original, rule)
    );
  });
}
