import * as v from 'valibot';
import {strings} from 'strings';
import {SENSORS, type SensorKey} from './sensors';

/** A measurement, or null when the sensor gave none. */
export type ReadingValue = number | boolean | null;

/** No part measures anything near this magnitude. */
const MAX_READING_MAGNITUDE = 1e6;

/** A number, which firmware may also print as a string such as "23.40". */
export const kitNumberSchema = v.union([
  v.pipe(v.number(), v.finite()),
  v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number), v.finite()),
]);

/** A boolean, which firmware may also print as 0, 1 or a string. */
export const kitBooleanSchema = v.union([
  v.boolean(),
  v.pipe(
    v.picklist([0, 1, '0', '1', 'false', 'true']),
    v.transform(value => value === 'true' || Number(value) === 1),
  ),
]);

export function parseReading(key: SensorKey, input: unknown): ReadingValue {
  const sensor = SENSORS[key];
  if (sensor.kind === 'boolean') {
    const result = v.safeParse(kitBooleanSchema, input);
    return result.success ? result.output : null;
  }
  const result = v.safeParse(kitNumberSchema, input);
  const isMeasurement =
    result.success &&
    Math.abs(result.output) <= MAX_READING_MAGNITUDE &&
    !sensor.isFaultValue?.(result.output);
  return isMeasurement ? result.output : null;
}

export function getSensorUnit(key: SensorKey): string {
  const sensor = SENSORS[key];
  return sensor.kind === 'number' ? sensor.unit : '';
}

/** Formats a value without its unit: "23.4", or a word such as "Pressed". */
export function formatReading(key: SensorKey, value: number | boolean): string {
  const sensor = SENSORS[key];
  if (sensor.kind === 'boolean') {
    const words = strings.booleanReadings[key] ?? strings.common;
    return value ? words.on : words.off;
  }
  // The second conversion turns "-0.0" into "0.0".
  const rounded = Number(Number(value).toFixed(sensor.decimalCount));
  return rounded.toFixed(sensor.decimalCount);
}

export function formatReadingWithUnit(
  key: SensorKey,
  value: number | boolean,
): string {
  return `${formatReading(key, value)} ${getSensorUnit(key)}`.trim();
}
