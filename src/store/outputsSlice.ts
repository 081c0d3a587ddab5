import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  OUTPUT_KEYS,
  type Action,
  type OutputKey,
  type OutputPayloads,
} from 'domain/outputs';
import {
  kitConnected,
  kitDisconnected,
  kitReplaced,
  pollSucceeded,
} from './events';

export type Command = {id: string; action: Action};

type OutputsState = {
  /** What the kit last reported or acknowledged. An absent output is "Not set". */
  confirmed: Partial<Record<OutputKey, Action['payload']>>;
  /** The newest unanswered command for each output. It is shown in place of the confirmed value. */
  pending: Partial<Record<OutputKey, Command>>;
};

const initialState: OutputsState = {confirmed: {}, pending: {}};

function removePendingCommand(state: OutputsState, {id, action}: Command) {
  if (state.pending[action.target]?.id === id) {
    delete state.pending[action.target];
  }
}

export const outputsSlice = createSlice({
  name: 'outputs',
  initialState,
  reducers: {
    commandIssued(state, {payload: command}: PayloadAction<Command>) {
      state.pending[command.action.target] = command;
    },
    commandConfirmed(state, {payload: command}: PayloadAction<Command>) {
      state.confirmed[command.action.target] = command.action.payload;
      removePendingCommand(state, command);
    },
    commandFailed(state, {payload: command}: PayloadAction<Command>) {
      removePendingCommand(state, command);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(pollSucceeded, (state, {payload}) => {
        if (payload.isAfterInterruption) {
          state.confirmed = {};
        }
        for (const key of OUTPUT_KEYS) {
          const reported = payload.report.outputs?.[key];
          // An unchanged value keeps its identity, so its card does not render.
          if (reported && !shallowEqual(reported, state.confirmed[key])) {
            state.confirmed[key] = reported;
          }
        }
      })
      .addCase(kitReplaced, state => {
        state.confirmed = {};
      })
      .addMatcher(isAnyOf(kitConnected, kitDisconnected), () => initialState);
  },
  selectors: {
    selectPendingCommand: (state, key: OutputKey) => state.pending[key],
  },
});

export const {commandIssued, commandConfirmed, commandFailed} =
  outputsSlice.actions;

export const {selectPendingCommand} = outputsSlice.selectors;

/** Returns the value that a control shows, or undefined while it is "Not set". */
export function selectOutputPayload<Key extends OutputKey>(
  {outputs}: {outputs: OutputsState},
  key: Key,
) {
  const payload =
    outputs.pending[key]?.action.payload ?? outputs.confirmed[key];
  return payload as OutputPayloads[Key] | undefined;
}
