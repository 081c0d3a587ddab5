import type {TimeAxis, ValueAxis} from 'domain/chartAxes';
import {clamp} from 'tools';

/** Larger labels would leave no room for the plot. */
export const MAX_LABEL_SCALE = 1.4;
export const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 16;

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_MARGIN = 8;
/** Room for the marker on the latest sample. */
const RIGHT_MARGIN = 8;

type ChartLayout = {
  width: number;
  height: number;
  fontScale: number;
  /** The character count of the longest label on the value axis. */
  valueLabelLength: number;
};

export type ChartGeometry = ReturnType<typeof createChartGeometry>;

/** Returns the edges of the plot area and the conversions between data and coordinates. */
export function createChartGeometry(
  {width, height, fontScale, valueLabelLength}: ChartLayout,
  {min, max}: ValueAxis,
  {endTs, spanMs}: TimeAxis,
) {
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
    labelHeight,
    valueLabelWidth,
    getX: (ts: number) => right - (endTs - ts) * pointsPerMs,
    getTs: (x: number) => endTs - (right - x) / pointsPerMs,
    /** A value outside the axis maps to the nearer edge. */
    getY: (value: number) =>
      bottom - clamp((value - min) / (max - min), 0, 1) * (bottom - top),
  };
}
