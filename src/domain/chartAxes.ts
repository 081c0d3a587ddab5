import {computeChartRange, type Sample, type ValueRange} from './history';
import type {SensorKey} from './sensors';

export type ValueAxis = ValueRange & {ticks: number[]};

/** The axis ends at the latest sample. `tickAgesMs` count back from there. */
export type TimeAxis = {endTs: number; spanMs: number; tickAgesMs: number[]};

const MAX_VALUE_INTERVAL_COUNT = 5;
/** Keeps a floating-point error from adding a tick. */
const TICK_TOLERANCE = 1e-9;

const MIN_TIME_SPAN_MS = 60_000;
const MAX_TIME_SPAN_MS = 600_000;
const MAX_TIME_TICK_COUNT = 4;
const TIME_STEPS_MS = [20_000, 30_000, 60_000, 120_000, 300_000];

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minStep`. */
function computeRoundStep(minStep: number): number {
  const power = 10 ** Math.floor(Math.log10(minStep));
  return power * ([1, 2, 5].find(factor => factor * power >= minStep) ?? 10);
}

/**
 * Returns an axis with round ticks that holds every sample. It also holds each of `thresholdValues`
 * within one span of the samples' range; a more distant one would flatten the trace.
 */
export function computeValueAxis(
  key: SensorKey,
  samples: readonly Sample[],
  thresholdValues: readonly number[],
): ValueAxis {
  const range = computeChartRange(key, samples);
  const span = range.max - range.min;
  const nearValues = thresholdValues.filter(
    value => value >= range.min - span && value <= range.max + span,
  );
  const lowest = Math.min(range.min, ...nearValues);
  const highest = Math.max(range.max, ...nearValues);
  const step = computeRoundStep((highest - lowest) / MAX_VALUE_INTERVAL_COUNT);
  const firstIndex = Math.floor(lowest / step + TICK_TOLERANCE);
  const lastIndex = Math.ceil(highest / step - TICK_TOLERANCE);
  const getTick = (index: number) => Number((index * step).toPrecision(12));
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({length: lastIndex - firstIndex + 1}, (_, offset) =>
      getTick(firstIndex + offset),
    ),
  };
}

/** Drops the samples from before a long interruption or a clock change, which would compress the rest into a line. */
export function filterRecentSamples(samples: readonly Sample[]): Sample[] {
  const endTs = samples.at(-1)?.ts ?? 0;
  return samples.filter(
    ({ts}) => ts <= endTs && endTs - ts <= MAX_TIME_SPAN_MS,
  );
}

export function computeTimeAxis(samples: readonly Sample[]): TimeAxis {
  const endTs = samples.at(-1)?.ts ?? 0;
  const spanMs = Math.max(endTs - (samples[0]?.ts ?? 0), MIN_TIME_SPAN_MS);
  const stepMs =
    TIME_STEPS_MS.find(step => spanMs / step < MAX_TIME_TICK_COUNT) ?? spanMs;
  const tickAgesMs = Array.from(
    {length: Math.floor(spanMs / stepMs) + 1},
    (_, index) => index * stepMs,
  );
  return {endTs, spanMs, tickAgesMs};
}

/** Returns the index of the sample that is closest in time to `ts`, or -1 without samples. */
export function findNearestSampleIndex(
  samples: readonly Sample[],
  ts: number,
): number {
  const distances = samples.map(sample => Math.abs(sample.ts - ts));
  return distances.indexOf(Math.min(...distances));
}
