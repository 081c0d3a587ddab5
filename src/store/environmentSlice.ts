import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NetworkState} from 'domain/connectionDiagnosis';
import type {AppActivity} from 'services/appServices';

type EnvironmentState = {
  activity: AppActivity;
  network: NetworkState;
  /** Visible screens that show live values. */
  liveScreenCount: number;
};

const initialState: EnvironmentState = {
  activity: 'active',
  network: {type: 'unknown', ipAddress: null, subnetMask: null},
  liveScreenCount: 0,
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    appActivityChanged(state, action: PayloadAction<AppActivity>) {
      state.activity = action.payload;
    },
    networkChanged(state, action: PayloadAction<NetworkState>) {
      state.network = action.payload;
    },
    liveScreenShown(state) {
      state.liveScreenCount += 1;
    },
    liveScreenHidden(state) {
      state.liveScreenCount -= 1;
    },
  },
  selectors: {
    selectAppActivity: state => state.activity,
    selectIsInBackground: state => state.activity === 'background',
    selectNetwork: state => state.network,
    selectIsLiveScreenVisible: state => state.liveScreenCount > 0,
  },
});

export const {
  appActivityChanged,
  networkChanged,
  liveScreenShown,
  liveScreenHidden,
} = environmentSlice.actions;

export const {
  selectAppActivity,
  selectIsInBackground,
  selectNetwork,
  selectIsLiveScreenVisible,
} = environmentSlice.selectors;
