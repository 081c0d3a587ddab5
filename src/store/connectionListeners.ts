import {createAction, isAnyOf} from '@reduxjs/toolkit';
import {selectHasKit, selectIsKitReachable} from './connectionSlice';
import {liveScreenShown, selectIsInBackground} from './environmentSlice';
import {cancelDebouncedCommands} from './outputThunks';
import {startPoller, type Poller} from './poller';
import type {RootState, StartListening} from './rootReducer';

/** The user asked for a poll without waiting for the interval. */
export const pollRequested = createAction('kit/pollRequested');

function selectShouldPoll(state: RootState): boolean {
  return selectHasKit(state) && !selectIsInBackground(state);
}

export function addConnectionListeners(startListening: StartListening) {
  let poller: Poller | null = null;

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldPoll(state) !== selectShouldPoll(previousState),
    effect: (_action, {dispatch, getState, extra: {kitClient}}) => {
      poller?.stop();
      poller = null;
      if (kitClient && selectShouldPoll(getState())) {
        poller = startPoller(kitClient, dispatch, getState);
      } else {
        // The system may suspend the app, and a queued command would then be sent minutes late.
        kitClient?.suspend();
        dispatch(cancelDebouncedCommands());
      }
    },
  });

  startListening({
    matcher: isAnyOf(liveScreenShown, pollRequested),
    effect: () => poller?.pollNow(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsKitReachable(previousState) && !selectIsKitReachable(state),
    effect: (_action, {dispatch, extra: {kitClient}}) => {
      kitClient?.cancelQueuedWrites();
      dispatch(cancelDebouncedCommands());
    },
  });
}
