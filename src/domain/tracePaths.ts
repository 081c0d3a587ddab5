import {hasGapBetween, type Sample} from './history';

export type TraceGeometry = {
  getX: (sample: Sample, index: number) => number;
  getY: (value: number) => number;
  /** The y coordinate at which the filled area ends. */
  baselineY: number;
  /** Holds each value until the next sample, as booleans do. */
  isStepped: boolean;
};

type Segment = {startX: number; path: string};

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Returns SVG path data for the line through `samples` and the area under it. Both have gaps where readings are missing. */
export function buildTracePaths(
  samples: readonly Sample[],
  {getX, getY, baselineY, isStepped}: TraceGeometry,
): {line: string; area: string} {
  const segments: Segment[] = [];
  samples.forEach((sample, index) => {
    if (sample.value === null) {
      return;
    }
    const x = roundCoordinate(getX(sample, index));
    const y = roundCoordinate(getY(sample.value));
    const previous = samples[index - 1];
    const segment = segments[segments.length - 1];
    if (segment && previous && !hasGapBetween(previous, sample)) {
      segment.path += isStepped ? `H${x}V${y}` : `L${x} ${y}`;
    } else {
      // With round line caps, the zero-length line draws an isolated sample as a dot.
      segments.push({startX: x, path: `M${x} ${y}h0`});
    }
  });
  return {
    line: segments.map(({path}) => path).join(''),
    area: segments
      .map(({path, startX}) => `${path}V${baselineY}H${startX}Z`)
      .join(''),
  };
}
