import {
  createFailure,
  isUnanswered,
  type RequestResult,
} from 'domain/requestResult';
import {createNewRule, type RuleEntry} from 'domain/rules';
import type {CopyAction, CopyPlan, KitSetup} from 'domain/setupCopy';
import {selectIsKitReachable, selectKitAddress} from './connectionSlice';
import {refreshDeviceInfo} from './connectionThunks';
import {selectKitIdentity} from './kitIdentity';
import {refreshPotMapping, savePotMapping} from './potMappingThunks';
import type {AppThunk} from './rootReducer';
import {refreshRules, runRuleOperation, saveRule} from './ruleThunks';

/** Reads the connected kit's set-up from the kit, since the store's mirror may be out of date. */
export function readKitSetup(): AppThunk<Promise<RequestResult<KitSetup>>> {
  return async (dispatch, getState) => {
    const address = selectKitAddress(getState());
    if (address === null) {
      return createFailure('cancelled');
    }
    const device = await dispatch(refreshDeviceInfo());
    if (!device.ok) {
      return device;
    }
    const entries = await dispatch(refreshRules());
    if (!entries.ok) {
      return entries;
    }
    const mapping = await dispatch(refreshPotMapping());
    if (!mapping.ok && isUnanswered(mapping.failure)) {
      return mapping;
    }
    return {
      ok: true,
      value: {
        address,
        device: device.value,
        entries: entries.value,
        mapping: mapping.ok ? mapping.value : null,
      },
    };
  };
}

function createWriteThunk(action: CopyAction) {
  switch (action.type) {
    case 'addRule': {
      const {name, enabled} = action.rule;
      // The source's id may belong to another rule on the destination, which `saveRule` would then overwrite.
      return saveRule({...createNewRule(name, action.rule), enabled});
    }
    case 'setMapping':
      return savePotMapping(action.mapping);
    case 'skip':
      return null;
  }
}

/**
 * Writes the plan's changes in order and reports each by its index. It continues after a refusal,
 * and stops when a write is unanswered, another kit takes the address or `signal` aborts.
 */
export function applyCopyPlan(
  plan: CopyPlan,
  onResult: (index: number, result: RequestResult<unknown>) => void,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const expectedIdentity = selectKitIdentity(getState());
    for (const [index, action] of plan.entries()) {
      if (
        signal?.aborted ||
        selectKitIdentity(getState()) !== expectedIdentity
      ) {
        return;
      }
      const writeThunk = createWriteThunk(action);
      if (writeThunk) {
        const result = await dispatch(writeThunk);
        onResult(index, result);
        if (!result.ok && isUnanswered(result.failure)) {
          return;
        }
      }
    }
  };
}

/** Starts the rules one after another, while the same kit keeps answering. */
export function startRules(
  entries: readonly RuleEntry[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const expectedIdentity = selectKitIdentity(getState());
    for (const entry of entries) {
      if (
        selectIsKitReachable(getState()) &&
        selectKitIdentity(getState()) === expectedIdentity
      ) {
        await dispatch(runRuleOperation(entry, 'start'));
      }
    }
  };
}
