import type {SensorKey} from 'domain/sensors';
import {selectIsSensorOnKit} from './connectionSlice';
import {selectHasReadings, selectReading} from './readingsSlice';
import type {RootState} from './rootReducer';

export type SensorStatus = 'notOnKit' | 'waiting' | 'noReading' | 'measured';

export function selectSensorStatus(
  state: RootState,
  key: SensorKey,
): SensorStatus {
  if (!selectIsSensorOnKit(state, key)) {
    return 'notOnKit';
  }
  if (!selectHasReadings(state)) {
    return 'waiting';
  }
  return selectReading(state, key) === null ? 'noReading' : 'measured';
}
