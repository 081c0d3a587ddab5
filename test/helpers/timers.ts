import {act, cleanup} from '@testing-library/react-native';

/** Runs every test of the enclosing file or `describe` block on fake timers. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(async () => {
    cleanup();
    // React's scheduler stops for good if its pending task is discarded.
    await jest.runOnlyPendingTimersAsync();
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
