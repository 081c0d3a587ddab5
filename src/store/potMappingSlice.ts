import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {OutputKey} from 'domain/outputs';
import {getMappedOutput, type PotMapping} from 'domain/potMapping';
import {kitConnected, kitDisconnected, kitReplaced} from './events';

type MappingWrite = {id: string; mapping: PotMapping};

type PotMappingState = {
  /** What the kit last reported or acknowledged. Null until the kit's mapping has been read. */
  confirmed: PotMapping | null;
  /** The newest unanswered write. It is shown in place of the confirmed value. */
  pending: MappingWrite | null;
};

const initialState: PotMappingState = {confirmed: null, pending: null};

function getShownMapping(state: PotMappingState): PotMapping | null {
  return state.pending?.mapping ?? state.confirmed;
}

export const potMappingSlice = createSlice({
  name: 'potMapping',
  initialState,
  reducers: {
    potMappingReceived(state, action: PayloadAction<PotMapping>) {
      state.confirmed = action.payload;
    },
    mappingWriteIssued(state, {payload: write}: PayloadAction<MappingWrite>) {
      state.pending = write;
    },
    mappingWriteConfirmed(
      state,
      {payload: write}: PayloadAction<MappingWrite>,
    ) {
      state.confirmed = write.mapping;
      if (state.pending?.id === write.id) {
        state.pending = null;
      }
    },
    mappingWriteReverted(state) {
      state.pending = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(kitConnected, kitDisconnected, kitReplaced),
      () => initialState,
    );
  },
  selectors: {
    selectPotMapping: getShownMapping,
    selectPendingMappingWriteId: state => state.pending?.id,
    selectIsOutputLocked: (state, key: OutputKey) =>
      getMappedOutput(getShownMapping(state)) === key,
  },
});

export const {
  potMappingReceived,
  mappingWriteIssued,
  mappingWriteConfirmed,
  mappingWriteReverted,
} = potMappingSlice.actions;
export const {
  selectPotMapping,
  selectPendingMappingWriteId,
  selectIsOutputLocked,
} = potMappingSlice.selectors;
