import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {SoilCalibration} from 'domain/calibration';
import {kitConnected, kitDisconnected, kitReplaced} from './events';

type CalibrationState = {
  /** What the kit last reported or acknowledged. Null until it has been read. */
  confirmed: SoilCalibration | null;
};

const initialState: CalibrationState = {confirmed: null};

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    calibrationConfirmed(state, action: PayloadAction<SoilCalibration>) {
      state.confirmed = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(kitConnected, kitDisconnected, kitReplaced),
      () => initialState,
    );
  },
  selectors: {selectCalibration: state => state.confirmed},
});

export const {calibrationConfirmed} = calibrationSlice.actions;
export const {selectCalibration} = calibrationSlice.selectors;
