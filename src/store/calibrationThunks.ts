import {isSameCalibration, type SoilCalibration} from 'domain/calibration';
import {createFailure, type RequestResult} from 'domain/requestResult';
import {calibrationConfirmed} from './calibrationSlice';
import {refreshDeviceInfo} from './connectionThunks';
import {selectKitIdentity} from './kitIdentity';
import {readFromKit, writeToKit} from './kitRequests';
import type {AppThunk} from './rootReducer';

export function refreshCalibration(): AppThunk<
  Promise<RequestResult<SoilCalibration>>
> {
  return async dispatch => {
    const result = await dispatch(
      readFromKit(client => client.readCalibration()),
    );
    if (result.ok) {
      dispatch(calibrationConfirmed(result.value));
    }
    return result;
  };
}

/** Writes `calibration`. It resolves as cancelled, unsent, if another kit turns out to hold the address. */
export function saveCalibration(
  calibration: SoilCalibration,
): AppThunk<Promise<RequestResult<unknown>>> {
  return async (dispatch, getState) => {
    const expectedIdentity = selectKitIdentity(getState());
    // Polls do not reveal a kit that was swapped between two of them.
    const info = await dispatch(refreshDeviceInfo());
    if (!info.ok) {
      return info;
    }
    if (selectKitIdentity(getState()) !== expectedIdentity) {
      return createFailure('cancelled');
    }

    const result = await dispatch(
      writeToKit(client => client.writeCalibration(calibration)),
    );
    if (result.ok) {
      dispatch(calibrationConfirmed(calibration));
      return result;
    }
    // The kit may have applied a write whose reply was lost.
    const stored = await dispatch(refreshCalibration());
    return stored.ok && isSameCalibration(stored.value, calibration)
      ? stored
      : result;
  };
}
