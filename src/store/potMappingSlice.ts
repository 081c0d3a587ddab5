import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {OutputKey} from 'domain/outputs';
import {getMappedOutput, type PotMapping} from 'domain/potMapping';
import {kitConnected, kitDisconnected, kitReplaced} from './events';

type PotMappingState = {
  /** Null until the kit's mapping has been read. */
  confirmed: PotMapping | null;
};

const initialState: PotMappingState = {confirmed: null};

export const potMappingSlice = createSlice({
  name: 'potMapping',
  initialState,
  reducers: {
    potMappingReceived(state, action: PayloadAction<PotMapping>) {
      state.confirmed = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(kitConnected, kitDisconnected, kitReplaced),
      () => initialState,
    );
  },
  selectors: {
    selectPotMapping: state => state.confirmed,
    selectIsOutputLocked: (state, key: OutputKey) =>
      getMappedOutput(state.confirmed) === key,
  },
});

export const {potMappingReceived} = potMappingSlice.actions;
export const {selectPotMapping, selectIsOutputLocked} =
  potMappingSlice.selectors;
