import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {computeChartRange, type Sample} from 'domain/history';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {buildTracePaths} from 'domain/tracePaths';

const WIDTH = 177;
const HEIGHT = 42;
const TOP_Y = 3;
const BOTTOM_Y = HEIGHT - 12;

/** Stretches its trace to any width. It is separate so that a new sample renders only the trace. */
export function SparklineCanvas({children}: {children: ReactNode}) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none">
      {children}
    </Svg>
  );
}

type TraceProps = {
  sensorKey: SensorKey;
  samples: readonly Sample[];
  color: string;
};

export function SparklineTrace({sensorKey, samples, color}: TraceProps) {
  // A first sample is drawn twice, which makes it a level line.
  const points = samples.length === 1 ? [...samples, ...samples] : samples;
  const {min, max} = computeChartRange(sensorKey, points);
  const {line, area} = buildTracePaths(points, {
    getX: (_sample, index) => (index * WIDTH) / (points.length - 1),
    getY: value =>
      BOTTOM_Y - ((value - min) / (max - min)) * (BOTTOM_Y - TOP_Y),
    baselineY: HEIGHT,
    isStepped: SENSORS[sensorKey].kind === 'boolean',
  });
  return (
    <>
      <Path d={area} fill={color} fillOpacity={0.14} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </>
  );
}
