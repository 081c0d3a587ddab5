import {useState} from 'react';
import {filterRecentSamples} from 'domain/chartAxes';
import type {Sample} from 'domain/history';
import type {SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectSamples} from 'store/readingsSlice';
import {clamp} from 'tools';

/** The samples as they were when the user paused or touched the chart. */
type Snapshot = {
  samples: Sample[];
  selectedIndex: number | null;
  /** False while only a touch holds the chart. */
  isPaused: boolean;
};

export type SampleCursor = ReturnType<typeof useSampleCursor>;

/** Returns the samples to draw and the selection among them. Polling continues during a pause. */
export function useSampleCursor(sensorKey: SensorKey) {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const samples = filterRecentSamples(
    useAppSelector(
      state => snapshot?.samples ?? selectSamples(state, sensorKey),
    ),
  );
  const selectedIndex = snapshot?.selectedIndex ?? null;
  const isPaused = snapshot?.isPaused ?? false;
  const lastIndex = samples.length - 1;

  return {
    samples,
    selectedIndex,
    selectedSample: selectedIndex === null ? undefined : samples[selectedIndex],
    isPaused,
    isHeld: snapshot !== null,
    togglePause: () =>
      setSnapshot(
        isPaused ? null : {samples, selectedIndex: null, isPaused: true},
      ),
    selectSample: (index: number) =>
      setSnapshot(current =>
        current?.selectedIndex === index
          ? current
          : {samples, isPaused: false, ...current, selectedIndex: index},
      ),
    /** Returns to live values, unless the chart is paused. */
    releaseSample: () =>
      setSnapshot(current => (current?.isPaused ? current : null)),
    /** Pauses as well, because a screen reader has no touch that holds the chart. */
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
