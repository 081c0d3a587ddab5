import {nanoid} from '@reduxjs/toolkit';
import type {PotMapping} from 'domain/potMapping';
import {type RequestFailure, type RequestResult} from 'domain/requestResult';
import {strings} from 'strings';
import {resourceBecameStale} from './connectionSlice';
import {readFromKit, writeToKit} from './kitRequests';
import {
  mappingWriteConfirmed,
  mappingWriteReverted,
  mappingWriteIssued,
  potMappingReceived,
  selectPendingMappingWriteId,
} from './potMappingSlice';
import type {AppThunk} from './rootReducer';
import {toastRequested} from './toastSlice';

export function refreshPotMapping(): AppThunk<
  Promise<RequestResult<PotMapping>>
> {
  return async dispatch => {
    const result = await dispatch(
      readFromKit(client => client.readPotMapping()),
    );
    if (result.ok) {
      dispatch(potMappingReceived(result.value));
    }
    return result;
  };
}

/** Shows `mapping` at once and sends it. `onRevert` is called if it fails while it is still the newest write. */
export function savePotMapping(
  mapping: PotMapping,
  onRevert?: (failure: RequestFailure) => void,
): AppThunk<Promise<RequestResult<unknown>>> {
  return async (dispatch, getState) => {
    const write = {id: nanoid(), mapping};
    dispatch(mappingWriteIssued(write));
    const result = await dispatch(
      writeToKit(client => client.writePotMapping(mapping)),
    );
    if (result.ok) {
      dispatch(mappingWriteConfirmed(write));
      return result;
    }
    if (selectPendingMappingWriteId(getState()) === write.id) {
      dispatch(mappingWriteReverted());
      onRevert?.(result.failure);
    }
    const {kind} = result.failure;
    // After any other failure, the kit may have applied the write.
    if (kind !== 'refused' && kind !== 'cancelled') {
      dispatch(resourceBecameStale('potMapping'));
    }
    return result;
  };
}

/** Saves `mapping` and explains a revert in a toast. */
export function changePotMapping(mapping: PotMapping): AppThunk {
  return dispatch => {
    dispatch(
      savePotMapping(mapping, failure => {
        const text = strings.potMapping.formatWriteFailure(
          strings.describeFailure(failure),
        );
        dispatch(toastRequested({text, tone: 'error'}));
      }),
    );
  };
}
