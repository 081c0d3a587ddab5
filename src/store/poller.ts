import {
  IDLE_POLL_INTERVAL_MS,
  LIVE_POLL_INTERVAL_MS,
  POLL_OVERDUE_MS,
} from 'config';
import type {KitClient} from 'services/kitClient';
import {clamp} from 'tools';
import {selectIsConnectionLost} from './connectionSlice';
import {selectIsLiveScreenVisible} from './environmentSlice';
import {pollBecameOverdue} from './events';
import {pollSensors, refreshStaleResources} from './pollThunks';
import type {AppDispatch, RootState} from './rootReducer';

type Timer = ReturnType<typeof setTimeout> | undefined;

function selectPollIntervalMs(state: RootState): number {
  return selectIsLiveScreenVisible(state) && !selectIsConnectionLost(state)
    ? LIVE_POLL_INTERVAL_MS
    : IDLE_POLL_INTERVAL_MS;
}

export type Poller = ReturnType<typeof startPoller>;

/** Polls now and then at the interval for the visible screen, until `stop`. At most one poll is outstanding. */
export function startPoller(
  client: KitClient,
  dispatch: AppDispatch,
  getState: () => RootState,
) {
  let pollTimer: Timer;
  let overdueTimer: Timer;
  let isPolling = false;
  let isRefreshing = false;
  let isStopped = false;

  /** Reports an overdue poll unless any request succeeds within `POLL_OVERDUE_MS` of `since`. */
  function startOverdueTimer(since: number) {
    overdueTimer = setTimeout(
      () => {
        const {receivedAt} = client.getLastReply();
        if (receivedAt <= since) {
          dispatch(pollBecameOverdue());
        } else if (isPolling) {
          startOverdueTimer(receivedAt);
        } else {
          overdueTimer = undefined;
        }
      },
      since + POLL_OVERDUE_MS - Date.now(),
    );
  }

  async function refreshResources() {
    if (!isRefreshing) {
      isRefreshing = true;
      await dispatch(refreshStaleResources());
      isRefreshing = false;
    }
  }

  async function pollNow() {
    if (isPolling) {
      return;
    }
    const dueAt = Date.now();
    clearTimeout(pollTimer);
    // After a failed poll, the timer of that poll is still the one that counts.
    if (overdueTimer === undefined) {
      startOverdueTimer(dueAt);
    }

    isPolling = true;
    const didSucceed = await dispatch(pollSensors());
    isPolling = false;
    if (isStopped) {
      return;
    }

    if (didSucceed) {
      clearTimeout(overdueTimer);
      overdueTimer = undefined;
      refreshResources();
    }
    const intervalMs = selectPollIntervalMs(getState());
    // The clamp keeps polling alive if the phone's clock is set back.
    const delayMs = clamp(dueAt + intervalMs - Date.now(), 0, intervalMs);
    pollTimer = setTimeout(pollNow, delayMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(pollTimer);
    clearTimeout(overdueTimer);
  }

  pollNow();
  return {pollNow, stop};
}
