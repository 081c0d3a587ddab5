import {SENSORS, type SensorKey} from './sensors';

/** `ts` is the phone's receive time. Booleans are 0 or 1; null is a missing reading. */
export type Sample = {ts: number; value: number | null};
export type MeasuredSample = {ts: number; value: number};
export type ValueRange = {min: number; max: number};

const MAX_SAMPLE_COUNT = 60;

/** The slowest poll interval plus the request timeout. A longer pause means missed readings. */
const MAX_SAMPLE_SPACING_MS = 8000;

export function appendSample(
  samples: readonly Sample[],
  sample: Sample,
): Sample[] {
  return [...samples.slice(1 - MAX_SAMPLE_COUNT), sample];
}

export function isMeasuredSample(sample: Sample): sample is MeasuredSample {
  return sample.value !== null;
}

/** Whether readings are missing between two consecutive samples. */
export function hasGapBetween(previous: Sample, next: Sample): boolean {
  return (
    previous.value === null || next.ts - previous.ts > MAX_SAMPLE_SPACING_MS
  );
}

/** Returns a vertical range that holds every sample and spans at least the sensor's `minChartSpan`. */
export function computeChartRange(
  key: SensorKey,
  samples: readonly Sample[],
): ValueRange {
  const sensor = SENSORS[key];
  if (sensor.kind === 'boolean') {
    return {min: 0, max: 1};
  }
  const values = samples.filter(isMeasuredSample).map(sample => sample.value);
  if (values.length === 0) {
    return {min: sensor.min, max: sensor.max};
  }
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const span = Math.max(highest - lowest, sensor.minChartSpan);
  // The padding stays inside the sensor's range: a percentage has no axis below 0 or above 100.
  const centeredMin = (lowest + highest - span) / 2;
  const min = Math.max(
    Math.min(centeredMin, Math.max(highest, sensor.max) - span),
    Math.min(lowest, sensor.min),
  );
  return {min, max: min + span};
}
