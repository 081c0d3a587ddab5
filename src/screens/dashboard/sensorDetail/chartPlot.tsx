import Svg, {Circle, Line, Path} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import type {Sample} from 'domain/history';
import {buildTracePaths} from 'domain/tracePaths';
import type {ChartGeometry} from './chartGeometry';

const TIME_TICK_LENGTH = 4;

type Props = {
  geometry: ChartGeometry;
  samples: readonly Sample[];
  selectedSample: Sample | undefined;
  valueTicks: number[];
  timeTicks: number[];
  thresholdValues: number[];
  isStepped: boolean;
  color: string;
};

/** The grid, threshold lines, trace and cursor of a chart. It fills its parent. */
export function ChartPlot({
  geometry,
  samples,
  selectedSample,
  valueTicks,
  timeTicks,
  thresholdValues,
  isStepped,
  color,
}: Props) {
  const {colors} = useAppTheme();
  const {left, right, top, bottom, getX, getY} = geometry;
  const buildLevelPath = (values: number[]) =>
    values.map(value => `M${left} ${getY(value)}H${right}`).join('');
  const timeTickPath = timeTicks
    .map(ts => `M${getX(ts)} ${bottom}v${TIME_TICK_LENGTH}`)
    .join('');
  const {line, area} = buildTracePaths(samples, {
    getX: ({ts}) => getX(ts),
    getY,
    baselineY: getY(0),
    isStepped,
  });
  const markedSample = selectedSample ?? samples.at(-1);

  return (
    <Svg width="100%" height="100%">
      <Path
        d={buildLevelPath(valueTicks) + timeTickPath}
        stroke={colors.border}
      />
      <Path d={area} fill={color} fillOpacity={0.14} />
      <Path
        testID="threshold-lines"
        d={buildLevelPath(thresholdValues)}
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <Path
        testID="chart-trace"
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {selectedSample && (
        <Line
          x1={getX(selectedSample.ts)}
          x2={getX(selectedSample.ts)}
          y1={top}
          y2={bottom}
          stroke={colors.mutedText}
          strokeWidth={1.5}
        />
      )}
      {markedSample && markedSample.value !== null && (
        <Circle
          cx={getX(markedSample.ts)}
          cy={getY(markedSample.value)}
          r={selectedSample ? 7 : 5}
          fill={color}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
