import type {Threshold} from 'domain/chartThresholds';
import type {Sample} from 'domain/history';
import {formatReading, formatReadingWithUnit} from 'domain/readings';
import {formatThreshold} from 'domain/ruleSentence';
import type {SensorKey} from 'domain/sensors';
import {strings} from 'strings';

const text = strings.sensorDetail;

/** Returns "23.4 °C at 14:03:22". */
export function describeSample(key: SensorKey, {ts, value}: Sample): string {
  return text.describeSample(
    value === null
      ? strings.readings.noReading
      : formatReadingWithUnit(key, value),
    text.formatTime(ts),
  );
}

/** Returns "above 28 °C" or "pressed". */
export function describeThreshold(
  key: SensorKey,
  {op, value}: Threshold,
): string {
  return typeof value === 'boolean'
    ? formatReading(key, op === '==' ? value : !value).toLowerCase()
    : `${text.operators[op]} ${formatThreshold(key, value)}`;
}
