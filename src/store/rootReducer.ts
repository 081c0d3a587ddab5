import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {OutputKey} from 'domain/outputs';
import type {AppServices} from 'services/appServices';
import type {KitClient} from 'services/kitClient';
import type {PreferenceStorage} from 'services/preferenceStorage';
import {calibrationSlice} from './calibrationSlice';
import {connectionSlice} from './connectionSlice';
import {environmentSlice} from './environmentSlice';
import {outputsSlice} from './outputsSlice';
import {potMappingSlice} from './potMappingSlice';
import {preferencesSlice} from './preferencesSlice';
import {readingsSlice} from './readingsSlice';
import {rulesSlice} from './rulesSlice';
import {toastSlice} from './toastSlice';

export const rootReducer = combineSlices(
  calibrationSlice,
  connectionSlice,
  environmentSlice,
  outputsSlice,
  potMappingSlice,
  preferencesSlice,
  readingsSlice,
  rulesSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The objects that thunks and listeners share and that cannot be part of the state. */
export type StoreContext = {
  services: AppServices;
  preferenceStorage: PreferenceStorage;
  kitClient: KitClient | null;
  debounceTimers: Map<OutputKey, ReturnType<typeof setTimeout>>;
};

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreContext
>;
