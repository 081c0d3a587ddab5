import type {PotMapping} from 'domain/potMapping';
import type {RequestResult} from 'domain/requestResult';
import {readFromKit} from './kitRequests';
import {potMappingReceived} from './potMappingSlice';
import type {AppThunk} from './rootReducer';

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
