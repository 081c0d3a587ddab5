import {createFailure, type RequestResult} from 'domain/requestResult';
import type {KitClient} from 'services/kitClient';
import {selectIsKitReachable} from './connectionSlice';
import {selectIsInBackground} from './environmentSlice';
import type {AppThunk} from './rootReducer';

type KitRequest<Value> = (client: KitClient) => Promise<RequestResult<Value>>;

/** Sends a read. Without a connection or in the background, it resolves as cancelled. */
export function readFromKit<Value>(
  sendRequest: KitRequest<Value>,
): AppThunk<Promise<RequestResult<Value>>> {
  return (_dispatch, getState, {kitClient}) =>
    kitClient && !selectIsInBackground(getState())
      ? sendRequest(kitClient)
      : Promise.resolve(createFailure('cancelled'));
}

/** Sends a write. It also resolves as cancelled while reconnecting, so that it cannot reach the kit late. */
export function writeToKit<Value>(
  sendRequest: KitRequest<Value>,
): AppThunk<Promise<RequestResult<Value>>> {
  return (dispatch, getState) =>
    selectIsKitReachable(getState())
      ? dispatch(readFromKit(sendRequest))
      : Promise.resolve(createFailure('cancelled'));
}
