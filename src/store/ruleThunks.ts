import type {RequestResult} from 'domain/requestResult';
import {
  findRule,
  isSameRuleContent,
  type Rule,
  type RuleEntry,
} from 'domain/rules';
import type {KitClient} from 'services/kitClient';
import {strings} from 'strings';
import {readFromKit, writeToKit} from './kitRequests';
import type {AppThunk} from './rootReducer';
import {
  ruleOperationEnded,
  ruleOperationStarted,
  rulePosted,
  rulesReadFailed,
  rulesReceived,
  selectIsCreationUnconfirmed,
  selectPendingOperation,
  selectRuleEntries,
  selectStoredRule,
  type RuleOperation,
} from './rulesSlice';
import {toastRequested} from './toastSlice';

type KitWrite = (client: KitClient) => Promise<RequestResult<unknown>>;
type WriteThunk = AppThunk<Promise<RequestResult<unknown>>>;

export function refreshRules(): AppThunk<Promise<RequestResult<RuleEntry[]>>> {
  return async dispatch => {
    const result = await dispatch(readFromKit(client => client.readRules()));
    if (result.ok) {
      dispatch(rulesReceived(result.value));
    } else if (result.failure.kind !== 'cancelled') {
      dispatch(rulesReadFailed(result.failure));
    }
    return result;
  };
}

/** Sends a write and reads the list again. A write that seemed to fail succeeded if the list shows `isApplied`. */
function writeAndVerify(
  sendRequest: KitWrite,
  isApplied: (entries: RuleEntry[]) => boolean,
): WriteThunk {
  return async dispatch => {
    const result = await dispatch(writeToKit(sendRequest));
    const list = await dispatch(refreshRules());
    return !result.ok && list.ok && isApplied(list.value) ? list : result;
  };
}

function writeRuleContent(sendRequest: KitWrite, rule: Rule): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      writeAndVerify(sendRequest, () => {
        const stored = selectStoredRule(getState(), rule.id);
        return stored !== null && isSameRuleContent(stored, rule);
      }),
    );
}

function createRule(rule: Rule): WriteThunk {
  return dispatch => {
    dispatch(rulePosted(rule));
    return dispatch(writeRuleContent(client => client.createRule(rule), rule));
  };
}

function updateRule(stored: Rule, rule: Rule): WriteThunk {
  const {id, lastFiredAt} = stored;
  const mustStop = stored.state === 'running' && !rule.enabled;
  const state = mustStop ? 'stopped' : stored.state;
  const sendUpdate = (client: KitClient) =>
    client.updateRule({...rule, id, state, lastFiredAt});
  return async dispatch => {
    const stopResult = mustStop ? await dispatch(stopRule(id)) : null;
    return stopResult?.ok === false
      ? stopResult
      : dispatch(writeRuleContent(sendUpdate, rule));
  };
}

/**
 * Updates the rule that has the id of `rule`, or else creates it, and then reads the list again.
 * Repeating the call with the same id after any failure leaves one rule, even on a kit that assigns its own ids.
 */
export function saveRule(rule: Rule): WriteThunk {
  return async (dispatch, getState) => {
    if (
      selectRuleEntries(getState()) === null ||
      selectIsCreationUnconfirmed(getState(), rule.id)
    ) {
      const list = await dispatch(refreshRules());
      if (!list.ok) {
        return list;
      }
    }
    const stored = selectStoredRule(getState(), rule.id);
    return dispatch(stored ? updateRule(stored, rule) : createRule(rule));
  };
}

function startRule({id, lastFiredAt}: Rule): WriteThunk {
  return writeAndVerify(
    client => client.startRule(id),
    entries => {
      const rule = findRule(entries, id);
      // A `once` rule may already have fired and returned to idle.
      const hasFired = rule !== null && rule.lastFiredAt !== lastFiredAt;
      return hasFired || rule?.state === 'running';
    },
  );
}

function stopRule(id: string): WriteThunk {
  return writeAndVerify(
    client => client.stopRule(id),
    entries => findRule(entries, id)?.state !== 'running',
  );
}

function deleteRule(id: string): WriteThunk {
  return writeAndVerify(
    client => client.deleteRule(id),
    entries => entries.every(entry => entry.id !== id),
  );
}

/** Returns null if the operation does not apply to the entry: an unsupported rule can only be deleted. */
function createOperationThunk(
  id: string,
  rule: Rule | null,
  operation: RuleOperation,
): WriteThunk | null {
  switch (operation) {
    case 'delete':
      return deleteRule(id);
    case 'start':
      return rule && startRule(rule);
    case 'stop':
      return rule && stopRule(id);
    case 'enable':
    case 'disable':
      return rule && saveRule({...rule, enabled: operation === 'enable'});
  }
}

/** Runs one operation at a time for each rule, and shows a toast if it fails. */
export function runRuleOperation(
  {id, name, rule}: RuleEntry,
  operation: RuleOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thunk = id !== null && createOperationThunk(id, rule, operation);
    if (!thunk || selectPendingOperation(getState(), id)) {
      return;
    }
    dispatch(ruleOperationStarted({id, operation}));
    const result = await dispatch(thunk);
    dispatch(ruleOperationEnded(id));
    if (!result.ok) {
      const text = strings.rules.describeOperationFailure(
        operation,
        name || strings.rules.unnamed,
        strings.describeFailure(result.failure),
      );
      dispatch(toastRequested({text, tone: 'error'}));
    }
  };
}
