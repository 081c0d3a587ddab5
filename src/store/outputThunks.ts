import {nanoid} from '@reduxjs/toolkit';
import {SLIDER_DEBOUNCE_MS} from 'config';
import {OFF_ACTIONS, type Action, type OutputKey} from 'domain/outputs';
import type {RequestFailure} from 'domain/requestResult';
import {strings} from 'strings';
import {writeToKit} from './kitRequests';
import {
  commandConfirmed,
  commandFailed,
  commandIssued,
  selectPendingCommand,
  type Command,
} from './outputsSlice';
import {selectIsOutputLocked} from './potMappingSlice';
import type {AppThunk} from './rootReducer';
import {toastRequested} from './toastSlice';

/** Stops the output's debounce timer and returns the command that it was holding. */
function takeDebouncedCommand(key: OutputKey): AppThunk<Command | undefined> {
  return (_dispatch, getState, {debounceTimers}) => {
    clearTimeout(debounceTimers.get(key));
    return debounceTimers.delete(key)
      ? selectPendingCommand(getState(), key)
      : undefined;
  };
}

/** Only the newest command for an output reverts its control and shows a toast. */
function revertCommand(command: Command, failure: RequestFailure): AppThunk {
  return (dispatch, getState) => {
    const {target} = command.action;
    if (selectPendingCommand(getState(), target)?.id === command.id) {
      dispatch(commandFailed(command));
      const text = strings.controls.describeCommandFailure(
        strings.cardNames[target],
        strings.describeFailure(failure),
      );
      dispatch(toastRequested({text, tone: 'error'}));
    }
  };
}

function transmitCommand(command: Command): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const result = await dispatch(
      writeToKit(client => client.sendCommand(command.action)),
    );
    if (result.ok) {
      dispatch(commandConfirmed(command));
    } else {
      dispatch(revertCommand(command, result.failure));
    }
    return result.ok;
  };
}

function issueCommand(action: Action): AppThunk<Command> {
  return dispatch => {
    dispatch(takeDebouncedCommand(action.target));
    const command = {id: nanoid(), action};
    dispatch(commandIssued(command));
    return command;
  };
}

/** Shows `action` and sends it at once. Resolves to whether the kit confirmed it. */
export function sendCommand(action: Action): AppThunk<Promise<boolean>> {
  return dispatch => dispatch(transmitCommand(dispatch(issueCommand(action))));
}

/** Sends the output's debounced command, if there is one, without further delay. */
export function flushDebouncedCommand(key: OutputKey): AppThunk {
  return dispatch => {
    const command = dispatch(takeDebouncedCommand(key));
    if (command) {
      dispatch(transmitCommand(command));
    }
  };
}

/** Shows `action` at once and sends it when no newer one follows within `SLIDER_DEBOUNCE_MS`. */
export function sendDebouncedCommand(action: Action): AppThunk {
  return (dispatch, _getState, {debounceTimers}) => {
    dispatch(issueCommand(action));
    const flushCommand = () => dispatch(flushDebouncedCommand(action.target));
    debounceTimers.set(
      action.target,
      setTimeout(flushCommand, SLIDER_DEBOUNCE_MS),
    );
  };
}

export function cancelDebouncedCommands(): AppThunk {
  return (dispatch, _getState, {debounceTimers}) => {
    for (const key of [...debounceTimers.keys()]) {
      const command = dispatch(takeDebouncedCommand(key));
      if (command) {
        dispatch(revertCommand(command, {kind: 'cancelled'}));
      }
    }
  };
}

/** Switches off the LED, the RGB LED and the relay, except an output that the potentiometer drives. */
export function turnEverythingOff(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isLocked = ({target}: Action) =>
      selectIsOutputLocked(getState(), target);
    const lockedAction = OFF_ACTIONS.find(isLocked);
    const confirmations = await Promise.all(
      OFF_ACTIONS.filter(action => !isLocked(action)).map(action =>
        dispatch(sendCommand(action)),
      ),
    );
    if (confirmations.every(Boolean)) {
      const text = lockedAction
        ? strings.controls.describeAllOffExcept(
            strings.cardNames[lockedAction.target],
          )
        : strings.controls.allOff;
      dispatch(toastRequested({text, tone: 'info'}));
    }
  };
}
