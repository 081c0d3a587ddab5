import type {RequestResult} from 'domain/requestResult';
import type {RuleEntry} from 'domain/rules';
import {readFromKit} from './kitRequests';
import type {AppThunk} from './rootReducer';
import {rulesReceived} from './rulesSlice';

export function refreshRules(): AppThunk<Promise<RequestResult<RuleEntry[]>>> {
  return async dispatch => {
    const result = await dispatch(readFromKit(client => client.readRules()));
    if (result.ok) {
      dispatch(rulesReceived(result.value));
    }
    return result;
  };
}
