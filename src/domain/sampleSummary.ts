import {hasGapBetween, isMeasuredSample, type Sample} from './history';

export type NumericSummary = {lowest: number; average: number; highest: number};

export type BooleanSummary = {
  /** The number of periods in which the value was true. */
  activationCount: number;
  activeDurationMs: number;
  /** `activeDurationMs` as a fraction of the time that has readings. */
  activeFraction: number;
};

/** Returns null if no sample has a value. */
export function summarizeNumbers(
  samples: readonly Sample[],
): NumericSummary | null {
  const values = samples.filter(isMeasuredSample).map(({value}) => value);
  if (values.length === 0) {
    return null;
  }
  return {
    lowest: Math.min(...values),
    average: values.reduce((sum, value) => sum + value) / values.length,
    highest: Math.max(...values),
  };
}

/** A value holds until the next sample, as the chart draws it. Returns null if no sample has a value. */
export function summarizeBooleans(
  samples: readonly Sample[],
): BooleanSummary | null {
  const values = samples.filter(isMeasuredSample).map(({value}) => value);
  const latestValue = values.at(-1);
  if (latestValue === undefined) {
    return null;
  }
  let measuredDurationMs = 0;
  let activeDurationMs = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (previous && sample.value !== null && !hasGapBetween(previous, sample)) {
      const durationMs = sample.ts - previous.ts;
      measuredDurationMs += durationMs;
      activeDurationMs += previous.value ? durationMs : 0;
    }
  });
  return {
    activationCount: values.filter(
      (value, index) => value && !values[index - 1],
    ).length,
    activeDurationMs,
    activeFraction:
      measuredDurationMs > 0
        ? activeDurationMs / measuredDurationMs
        : latestValue,
  };
}
