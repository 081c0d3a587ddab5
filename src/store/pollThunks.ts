import {isUnanswered, type RequestResult} from 'domain/requestResult';
import {
  resourceRefreshed,
  selectIsKitReachable,
  selectStaleResources,
  type MirroredResource,
} from './connectionSlice';
import {refreshDeviceInfo} from './connectionThunks';
import {pollFailed, pollSucceeded} from './events';
import {readFromKit} from './kitRequests';
import {refreshPotMapping} from './potMappingThunks';
import {selectKitTimestamp, selectReadingsReceivedAt} from './readingsSlice';
import type {AppThunk, RootState} from './rootReducer';
import {refreshRules} from './ruleThunks';

/** Latency makes the two clocks disagree by up to one request timeout. */
const MAX_CLOCK_DIFFERENCE_MS = 10_000;

const RESOURCE_READERS: Record<
  MirroredResource,
  () => AppThunk<Promise<RequestResult<unknown>>>
> = {
  device: refreshDeviceInfo,
  potMapping: refreshPotMapping,
  rules: refreshRules,
};

/** Detects a reboot or another kit even if no poll failed, as after time in the background. */
function hasKitClockJumped(
  state: RootState,
  kitTimestamp: number | undefined,
  receivedAt: number,
): boolean {
  const previousKitTimestamp = selectKitTimestamp(state);
  const previousReceivedAt = selectReadingsReceivedAt(state);
  if (
    kitTimestamp === undefined ||
    previousKitTimestamp === null ||
    previousReceivedAt === null
  ) {
    return false;
  }
  const kitElapsedMs = kitTimestamp - previousKitTimestamp;
  const phoneElapsedMs = receivedAt - previousReceivedAt;
  return (
    kitElapsedMs < 0 ||
    Math.abs(kitElapsedMs - phoneElapsedMs) > MAX_CLOCK_DIFFERENCE_MS
  );
}

/** Reads the sensors once. Resolves to whether it succeeded. */
export function pollSensors(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {kitClient}) => {
    const result = await dispatch(readFromKit(client => client.readSensors()));
    if (result.ok && kitClient) {
      const report = result.value;
      const {receivedAt, responseTimeMs} = kitClient.getLastReply();
      const isAfterInterruption =
        !selectIsKitReachable(getState()) ||
        hasKitClockJumped(getState(), report.ts, receivedAt);
      dispatch(
        pollSucceeded({
          report,
          receivedAt,
          responseTimeMs,
          isAfterInterruption,
        }),
      );
    } else if (!result.ok && result.failure.kind !== 'cancelled') {
      dispatch(pollFailed());
    }
    return result.ok;
  };
}

/** Reads each stale resource in turn. If the kit does not answer, the rest wait for the next successful poll. */
export function refreshStaleResources(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [resource] = selectStaleResources(getState());
    if (!resource) {
      return;
    }
    const result = await dispatch(RESOURCE_READERS[resource]());
    if (result.ok || !isUnanswered(result.failure)) {
      dispatch(resourceRefreshed(resource));
      await dispatch(refreshStaleResources());
    }
  };
}
