import {useState} from 'react';
import {filterRecentSamples} from 'domain/chartAxes';
import type {Sample} from 'domain/history';
import type {SensorKey} from 'domain/sensors';
import {useAppSelector, useAppStore} from 'hooks';
import {selectSamples} from 'store/readingsSlice';
import {clamp} from 'tools';

/** The samples as they were when the user paused or touched the chart. */
type Snapshot = {
  samples: readonly Sample[];
  selectedIndex: number | null;
  /** False while only a touch freezes the chart. */
  isPaused: boolean;
};

export type SampleCursor = ReturnType<typeof useSampleCursor>;

/** Returns the samples to draw and the selection among them. Polling continues during a pause. */
export function useSampleCursor(sensorKey: SensorKey) {
  const store = useAppStore();
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const samples = filterRecentSamples(
    useAppSelector(
      state => snapshot?.samples ?? selectSamples(state, sensorKey),
    ),
  );
  const selectedIndex = snapshot?.selectedIndex ?? null;
  const isPaused = snapshot?.isPaused ?? false;
  const lastIndex = samples.length - 1;

  // Reads the store, so that a poll does not change this function and render the button again.
  function togglePause() {
    const latestSamples = selectSamples(store.getState(), sensorKey);
    setSnapshot(current =>
      current?.isPaused
        ? null
        : {
            samples: current?.samples ?? latestSamples,
            selectedIndex: null,
            isPaused: true,
          },
    );
  }

  return {
    samples,
    selectedIndex,
    selectedSample: selectedIndex === null ? undefined : samples[selectedIndex],
    isPaused,
    isFrozen: snapshot !== null,
    togglePause,
    selectSample: (index: number) =>
      setSnapshot(current =>
        current?.selectedIndex === index
          ? current
          : {samples, isPaused: false, ...current, selectedIndex: index},
      ),
    /** Returns to live values, unless the chart is paused. */
    releaseSample: () =>
      setSnapshot(current => (current?.isPaused ? current : null)),
    /** Pauses as well, because a screen reader has no touch that freezes the chart. */
    moveSelection: (offset: number) =>
      setSnapshot({
        samples,
        selectedIndex: clamp(
          (selectedIndex ?? lastIndex) + offset,
          0,
          lastIndex,
        ),
        isPaused: true,
      }),
  };
}
