import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {RuleEntry} from 'domain/rules';
import {kitConnected, kitDisconnected, kitReplaced} from './events';

type RulesState = {
  /** Null until the kit's list has been read. */
  entries: RuleEntry[] | null;
};

const initialState: RulesState = {entries: null};

export const rulesSlice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    rulesReceived(state, action: PayloadAction<RuleEntry[]>) {
      state.entries = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(kitConnected, kitDisconnected, kitReplaced),
      () => initialState,
    );
  },
  selectors: {selectRuleEntries: state => state.entries},
});

export const {rulesReceived} = rulesSlice.actions;
export const {selectRuleEntries} = rulesSlice.selectors;
