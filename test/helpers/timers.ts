import {act, cleanup} from '@testing-library/react-native';

/** Runs every test of the enclosing file or `describe` block on fake timers. */
export function installFakeTimers() {
  beforeEach(() => {
    // React's scheduler and Node's streams keep references to these, and stop for good on a fake one.
    jest.useFakeTimers({
      doNotFake: [
        'setImmediate',
        'clearImmediate',
        'nextTick',
        'queueMicrotask',
        'performance',
        'hrtime',
      ],
    });
  });
  afterEach(() => {
    cleanup();
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
