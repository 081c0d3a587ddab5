import {formatReadingWithUnit, type ReadingValue} from 'domain/readings';
import type {SensorKey} from 'domain/sensors';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectReading} from 'store/readingsSlice';
import type {RootState} from 'store/rootReducer';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';

/** Null while reconnecting, when the latest reading says nothing about now. */
export function selectLiveReading(
  state: RootState,
  key: SensorKey,
): ReadingValue {
  return selectIsKitReachable(state) ? selectReading(state, key) : null;
}

/** The reading with its unit, or why there is none. */
export function selectLiveReadingText(
  state: RootState,
  key: SensorKey,
): string {
  const reading = selectLiveReading(state, key);
  if (reading !== null) {
    return formatReadingWithUnit(key, reading);
  }
  const status = selectSensorStatus(state, key);
  return strings.readings[status === 'measured' ? 'waiting' : status];
}
