import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_POLL_FAILURE_COUNT} from 'config';
import type {DeviceInfo} from 'domain/kitReplies';
import type {SensorKey} from 'domain/sensors';
import {appActivityChanged} from './environmentSlice';
import {
  kitConnected,
  kitDisconnected,
  kitReplaced,
  pollBecameOverdue,
  pollFailed,
  pollSucceeded,
} from './events';

/** What the app mirrors from the kit besides readings, in the order in which it is read. */
const MIRRORED_RESOURCES = ['device', 'potMapping', 'rules'] as const;
export type MirroredResource = (typeof MIRRORED_RESOURCES)[number];

type ConnectionState = {
  status: 'disconnected' | 'connecting' | 'connected' | 'lost';
  address: string | null;
  device: DeviceInfo | null;
  failureCount: number;
  isPollOverdue: boolean;
  responseTimeMs: number | null;
  /** Resources to read after the next successful poll. */
  staleResources: MirroredResource[];
};

const initialState: ConnectionState = {
  status: 'disconnected',
  address: null,
  device: null,
  failureCount: 0,
  isPollOverdue: false,
  responseTimeMs: null,
  staleResources: [],
};

/** The connection as the user sees it: "reconnecting" covers both `lost` and an overdue poll. */
export type ConnectionPhase =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting';

function getConnectionPhase(state: ConnectionState): ConnectionPhase {
  return state.status === 'lost' || state.isPollOverdue
    ? 'reconnecting'
    : state.status;
}

function markResourceStale(state: ConnectionState, resource: MirroredResource) {
  state.staleResources = MIRRORED_RESOURCES.filter(
    other => other === resource || state.staleResources.includes(other),
  );
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStarted(state) {
      state.status = 'connecting';
    },
    deviceInfoReceived(state, action: PayloadAction<DeviceInfo>) {
      state.device = action.payload;
    },
    resourceBecameStale(state, action: PayloadAction<MirroredResource>) {
      markResourceStale(state, action.payload);
    },
    resourceRefreshed(state, action: PayloadAction<MirroredResource>) {
      state.staleResources = state.staleResources.filter(
        resource => resource !== action.payload,
      );
    },
  },
  extraReducers: builder => {
    builder
      .addCase(kitConnected, (_state, {payload}) => ({
        ...initialState,
        ...payload,
        status: 'connected',
        staleResources: ['potMapping', 'rules'],
      }))
      .addCase(kitDisconnected, () => initialState)
      .addCase(kitReplaced, (state, action) => {
        state.device = action.payload;
        state.staleResources = ['potMapping', 'rules'];
      })
      .addCase(appActivityChanged, (state, action) => {
        // Anything can change while the app is not polling.
        if (action.payload === 'background') {
          state.staleResources = [...MIRRORED_RESOURCES];
        }
      })
      .addCase(pollSucceeded, (state, {payload}) => {
        state.status = 'connected';
        state.failureCount = 0;
        state.isPollOverdue = false;
        state.responseTimeMs = payload.responseTimeMs;
        if (payload.isAfterInterruption) {
          state.staleResources = [...MIRRORED_RESOURCES];
        }
      })
      .addCase(pollFailed, state => {
        state.failureCount += 1;
        // Even after one failure, the next reply may come from another kit.
        markResourceStale(state, 'device');
        if (state.failureCount >= MAX_POLL_FAILURE_COUNT) {
          state.status = 'lost';
        }
      })
      .addCase(pollBecameOverdue, state => {
        state.isPollOverdue = true;
      });
  },
  selectors: {
    selectConnectionPhase: getConnectionPhase,
    /** Whether the kit can take commands now. */
    selectIsKitReachable: state => getConnectionPhase(state) === 'connected',
    /** Whether there is a kit, reachable or not. */
    selectHasKit: state => state.device !== null,
    selectIsConnectionLost: state => state.status === 'lost',
    selectKitAddress: state => state.address,
    selectDevice: state => state.device,
    selectIsSensorOnKit: (state, key: SensorKey) =>
      state.device?.sensors.includes(key) ?? false,
    selectResponseTimeMs: state => state.responseTimeMs,
    selectStaleResources: state => state.staleResources,
  },
});

export const {
  connectionStarted,
  deviceInfoReceived,
  resourceBecameStale,
  resourceRefreshed,
} = connectionSlice.actions;

export const {
  selectConnectionPhase,
  selectIsKitReachable,
  selectHasKit,
  selectIsConnectionLost,
  selectKitAddress,
  selectDevice,
  selectIsSensorOnKit,
  selectResponseTimeMs,
  selectStaleResources,
} = connectionSlice.selectors;
