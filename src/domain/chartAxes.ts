import {computeChartRange, type Sample, type ValueRange} from './history';
import type {SensorKey} from './sensors';

export type ValueAxis = ValueRange & {step: number};

const MAX_VALUE_INTERVAL_COUNT = 5;
/** Keeps a floating-point error from adding a tick. */
const TICK_TOLERANCE = 1e-9;

const MIN_TIME_SPAN_MS = 60_000;
const MAX_TIME_SPAN_MS = 600_000;
/** Keeps the axis still while the spacing of the polls varies. */
const TIME_SPAN_INCREMENT_MS = 10_000;
const MAX_TIME_TICK_COUNT = 4;
const TIME_STEPS_MS = [20_000, 30_000, 60_000, 120_000, 300_000];

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minStep`. */
function computeRoundStep(minStep: number): number {
  const power = 10 ** Math.floor(Math.log10(minStep));
  return power * ([1, 2, 5].find(factor => factor * power >= minStep) ?? 10);
}

function computeTick(index: number, step: number): number {
  return Number((index * step).toPrecision(12));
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
  return {
    min: computeTick(firstIndex, step),
    max: computeTick(lastIndex, step),
    step,
  };
}

export function listValueTicks({min, max, step}: ValueAxis): number[] {
  const firstIndex = Math.round(min / step);
  const tickCount = Math.round(max / step) - firstIndex + 1;
  return Array.from({length: tickCount}, (_, offset) =>
    computeTick(firstIndex + offset, step),
  );
}

/** Drops the samples from before a long interruption or a clock change, which would compress the rest into a line. */
export function filterRecentSamples(samples: readonly Sample[]): Sample[] {
  const endTs = samples.at(-1)?.ts ?? 0;
  return samples.filter(
    ({ts}) => ts <= endTs && endTs - ts <= MAX_TIME_SPAN_MS,
  );
}

/** Returns the length of the time axis, which ends at the latest sample. */
export function computeTimeSpanMs(samples: readonly Sample[]): number {
  const durationMs = (samples.at(-1)?.ts ?? 0) - (samples[0]?.ts ?? 0);
  return Math.max(
    Math.ceil(durationMs / TIME_SPAN_INCREMENT_MS) * TIME_SPAN_INCREMENT_MS,
    MIN_TIME_SPAN_MS,
  );
}

/** Returns the ticks of the time axis, as ages before the latest sample. */
export function listTickAgesMs(spanMs: number): number[] {
  const stepMs =
    TIME_STEPS_MS.find(step => spanMs / step < MAX_TIME_TICK_COUNT) ?? spanMs;
  return Array.from(
    {length: Math.floor(spanMs / stepMs) + 1},
    (_, index) => index * stepMs,
  );
}

/** Returns the index of the sample that is closest in time to `ts`, or -1 without samples. */
export function findNearestSampleIndex(
  samples: readonly Sample[],
  ts: number,
): number {
  const distances = samples.map(sample => Math.abs(sample.ts - ts));
  return distances.indexOf(Math.min(...distances));
}
