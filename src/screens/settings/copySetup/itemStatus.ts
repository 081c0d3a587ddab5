import type {Rule, RuleEntry} from 'domain/rules';
import {
  findEntryByName,
  type CopyAction,
  type KitSetup,
} from 'domain/setupCopy';
import {strings} from 'strings';
import type {ItemStatus} from './setupList';
import type {CopyRun} from './useSetupCopy';

const {skipReasons, statuses} = strings.copySetup;

export function createSkippedStatus(text: string): ItemStatus {
  return {icon: 'minus-circle-outline', tone: 'warning', text};
}

/** `copy` is the destination's rule, whose state is appended to `text`. */
function createPresentStatus(text: string, copy?: Rule | null): ItemStatus {
  const status = {icon: 'check-circle', tone: 'success', text} as const;
  if (!copy) {
    return status;
  }
  const stateText = copy.enabled
    ? strings.rules.states[copy.state]
    : statuses.disabled;
  return {...status, text: `${text} · ${stateText}`};
}

function getSkipStatus(
  action: Extract<CopyAction, {type: 'skip'}>,
  copy?: Rule | null,
): ItemStatus {
  switch (action.reason) {
    case 'alreadyPresent':
      return createPresentStatus(skipReasons.alreadyPresent, copy);
    case 'missingSensor':
      return createSkippedStatus(
        statuses.formatMissingSensor(strings.cardNames[action.sensor]),
      );
    default:
      return createSkippedStatus(skipReasons[action.reason]);
  }
}

/** Returns the status of each item of the run. `kitEntries` is the destination's current rule list. */
export function listItemStatuses(
  {phase, plan, results}: CopyRun,
  source: KitSetup,
  kitEntries: readonly RuleEntry[],
): ItemStatus[] {
  return plan.map((action, index) => {
    const original = source.entries[index];
    const copy = original && findEntryByName(kitEntries, original.name)?.rule;
    const result = results[index];
    if (action.type === 'skip') {
      return getSkipStatus(action, copy);
    }
    if (result?.ok) {
      return createPresentStatus(
        action.type === 'addRule' ? statuses.added : statuses.changed,
        copy,
      );
    }
    if (result) {
      const text = statuses.formatFailure(
        strings.describeFailure(result.failure),
      );
      return {icon: 'alert-circle', tone: 'danger', text};
    }
    if (phase === 'copying' || phase === 'ended') {
      const text =
        phase === 'copying' ? strings.readings.waiting : statuses.notSent;
      return {icon: 'clock-outline', tone: 'mutedText', text};
    }
    return action.type === 'addRule'
      ? {icon: 'plus-circle-outline', tone: 'primary', text: statuses.toAdd}
      : {
          icon: 'swap-horizontal-circle-outline',
          tone: 'primary',
          text: statuses.formatPlannedChange(
            strings.potMapping.formatMapping(action.previousMapping),
          ),
        };
  });
}
