import {listValueTicks, type ValueAxis} from 'domain/chartAxes';
import {formatReading} from 'domain/readings';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {clamp} from 'tools';

/** Larger labels would leave no room for the plot. */
export const MAX_LABEL_SCALE = 1.4;
export const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 16;

const LABEL_CHARACTER_WIDTH = 7.5;
const MIN_VALUE_LABEL_LENGTH = 3;
const LABEL_MARGIN = 8;
/** Room for the marker on the latest sample. */
const RIGHT_MARGIN = 8;

/** Only primitives, so that a component can skip a poll that leaves them equal. */
export type ChartScale = ValueAxis & {
  sensorKey: SensorKey;
  spanMs: number;
  width: number;
  height: number;
  fontScale: number;
};

export type ChartGeometry = ReturnType<typeof createChartGeometry>;

function listLabeledTicks(sensorKey: SensorKey, axis: ValueAxis) {
  return SENSORS[sensorKey].kind === 'boolean'
    ? [0, 1].map(value => ({value, label: formatReading(sensorKey, value)}))
    : listValueTicks(axis).map(value => ({value, label: String(value)}));
}

/** Returns the edges of the plot area and the conversions between data and coordinates. Ages count back from the latest sample. */
export function createChartGeometry(scale: ChartScale) {
  const {sensorKey, min, max, spanMs, width, height, fontScale} = scale;
  const valueTicks = listLabeledTicks(sensorKey, scale);
  const valueLabelLength = Math.max(
    MIN_VALUE_LABEL_LENGTH,
    ...valueTicks.map(({label}) => label.length),
  );
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const labelHeight = LABEL_LINE_HEIGHT * labelScale;
  const valueLabelWidth = valueLabelLength * LABEL_CHARACTER_WIDTH * labelScale;
  const left = valueLabelWidth + LABEL_MARGIN;
  const right = width - RIGHT_MARGIN;
  const top = labelHeight * 1.5 + 2;
  const bottom = height - labelHeight - LABEL_MARGIN;
  const pointsPerMs = (right - left) / spanMs;
  return {
    left,
    right,
    top,
    bottom,
    valueTicks,
    labelHeight,
    valueLabelWidth,
    getX: (ageMs: number) => right - ageMs * pointsPerMs,
    getAgeMs: (x: number) => (right - x) / pointsPerMs,
    /** A value outside the axis maps to the nearer edge. */
    getY: (value: number) =>
      bottom - clamp((value - min) / (max - min), 0, 1) * (bottom - top),
  };
}
