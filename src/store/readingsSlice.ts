import {createSlice, current, isAnyOf} from '@reduxjs/toolkit';
import {appendSample, type Sample} from 'domain/history';
import type {ReadingValue} from 'domain/readings';
import {mapSensors, type SensorKey} from 'domain/sensors';
import {appActivityChanged} from './environmentSlice';
import {
  kitConnected,
  kitDisconnected,
  kitReplaced,
  pollBecameOverdue,
  pollFailed,
  pollSucceeded,
} from './events';

type ReadingsState = {
  /** Null until the first poll succeeds. */
  values: Record<SensorKey, ReadingValue> | null;
  history: Record<SensorKey, Sample[]>;
  /** The phone's clock and the kit's clock at the latest successful poll. */
  receivedAt: number | null;
  kitTimestamp: number | null;
  soilRaw: number | null;
  /** False once a poll has failed, is overdue or was paused by the background. */
  isFresh: boolean;
};

const initialState: ReadingsState = {
  values: null,
  history: mapSensors(() => []),
  receivedAt: null,
  kitTimestamp: null,
  soilRaw: null,
  isFresh: false,
};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(pollSucceeded, (state, {payload: {report, receivedAt}}) => {
        // Reading through the draft would create a proxy for each of 600 samples.
        const {history} = current(state);
        return {
          values: report.readings,
          history: mapSensors(key => {
            const reading = report.readings[key];
            const value = reading === null ? null : Number(reading);
            return appendSample(history[key], {ts: receivedAt, value});
          }),
          receivedAt,
          kitTimestamp: report.ts ?? null,
          soilRaw: report.soilRaw ?? null,
          isFresh: true,
        };
      })
      .addCase(kitReplaced, state => {
        state.history = initialState.history;
      })
      .addCase(appActivityChanged, (state, action) => {
        if (action.payload === 'background') {
          state.isFresh = false;
        }
      })
      .addMatcher(isAnyOf(pollFailed, pollBecameOverdue), state => {
        state.isFresh = false;
      })
      .addMatcher(isAnyOf(kitConnected, kitDisconnected), () => initialState);
  },
  selectors: {
    selectHasReadings: state => state.values !== null,
    selectReading: (state, key: SensorKey) => state.values?.[key] ?? null,
    selectSamples: (state, key: SensorKey) => state.history[key],
    selectAreReadingsFresh: state => state.isFresh,
    selectReadingsReceivedAt: state => state.receivedAt,
    /** The receive time of stale readings. Null while they are fresh, so a poll does not change it. */
    selectStaleSince: state => (state.isFresh ? null : state.receivedAt),
    selectKitTimestamp: state => state.kitTimestamp,
    selectSoilRaw: state => state.soilRaw,
  },
});

export const {
  selectHasReadings,
  selectReading,
  selectSamples,
  selectAreReadingsFresh,
  selectReadingsReceivedAt,
  selectStaleSince,
  selectKitTimestamp,
  selectSoilRaw,
} = readingsSlice.selectors;
