import {SENSORS, type SensorKey} from 'domain/sensors';

export type SensorTest = {
  sensorKey: SensorKey;
  /** What to do while the resting value is measured. */
  restPrompt: string;
  actionPrompt: string;
  direction: 'up' | 'down' | 'either';
  /** The smallest change that counts as a response. A boolean changes by 1. */
  minChange: number;
};

export type SensorTestResult =
  | {phase: 'measuringBaseline' | 'awaitingResponse'}
  | {phase: 'unsteady' | 'alreadyActive' | 'noResponse'}
  | {phase: 'responded' | 'reversed'; baseline: number; response: number};

const BASELINE_SAMPLE_COUNT = 4;

/** With the baseline, this fits in a sensor's history. */
export const MAX_RESPONSE_SAMPLE_COUNT = 45;

/** A response exceeds the spread of the baseline by at least this factor. */
const NOISE_FACTOR = 3;

export function isTestFinished({phase}: SensorTestResult): boolean {
  return phase !== 'measuringBaseline' && phase !== 'awaitingResponse';
}

/** Judges `values`, the sensor's measurements since the test started. Booleans are 0 or 1. */
export function evaluateSensorTest(
  {sensorKey, direction, minChange}: SensorTest,
  values: readonly number[],
): SensorTestResult {
  if (values.length < BASELINE_SAMPLE_COUNT) {
    return {phase: 'measuringBaseline'};
  }
  const isBoolean = SENSORS[sensorKey].kind === 'boolean';
  const restValues = values.slice(0, BASELINE_SAMPLE_COUNT);
  const [lowest, highest] = [Math.min(...restValues), Math.max(...restValues)];
  if (isBoolean && highest > 0) {
    return {phase: 'alreadyActive'};
  }
  // An unconnected analog pin drifts at random, which must not pass for a response.
  if (highest - lowest > minChange) {
    return {phase: 'unsteady'};
  }

  const baseline = (lowest + highest) / 2;
  const threshold = Math.max(minChange, NOISE_FACTOR * (highest - lowest));
  const getChangeSign = (value = baseline) =>
    Math.abs(value - baseline) >= threshold ? Math.sign(value - baseline) : 0;
  const laterValues = values.slice(BASELINE_SAMPLE_COUNT);
  // A single numeric outlier is a glitch, so two consecutive values must agree.
  const response = laterValues.find(
    (value, index) =>
      getChangeSign(value) !== 0 &&
      (isBoolean ||
        getChangeSign(value) === getChangeSign(laterValues[index - 1])),
  );
  if (response === undefined) {
    return laterValues.length < MAX_RESPONSE_SAMPLE_COUNT
      ? {phase: 'awaitingResponse'}
      : {phase: 'noResponse'};
  }
  const isReversed = direction === (response > baseline ? 'down' : 'up');
  return {phase: isReversed ? 'reversed' : 'responded', baseline, response};
}
