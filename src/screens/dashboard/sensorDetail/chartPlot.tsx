import Svg, {Circle, Line, Path} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import {listTickAgesMs} from 'domain/chartAxes';
import {getThresholdPosition, type Threshold} from 'domain/chartThresholds';
import {isMeasuredSample, type Sample} from 'domain/history';
import {SENSORS} from 'domain/sensors';
import {buildTracePaths} from 'domain/tracePaths';
import {createChartGeometry, type ChartScale} from './chartGeometry';

const TIME_TICK_LENGTH = 4;

type Props = {
  scale: ChartScale;
  samples: readonly Sample[];
  selectedSample: Sample | undefined;
  thresholds: Threshold[];
  color: string;
};

/** The grid, threshold lines, trace and cursor of a chart. It fills its parent. */
export function ChartPlot({
  scale,
  samples,
  selectedSample,
  thresholds,
  color,
}: Props) {
  const {colors} = useAppTheme();
  const geometry = createChartGeometry(scale);
  const {left, right, top, bottom, getY} = geometry;
  const endTs = samples.at(-1)?.ts ?? 0;
  const getSampleX = ({ts}: Sample) => geometry.getX(endTs - ts);
  // Without a value, the grid would run through the message that replaces the trace.
  const gridValues = samples.some(isMeasuredSample)
    ? geometry.valueTicks.map(({value}) => value)
    : [scale.min];
  const thresholdValues = thresholds
    .filter(threshold => getThresholdPosition(threshold, scale) === 'inside')
    .map(({value}) => Number(value));
  const buildLevelPath = (values: number[]) =>
    values.map(value => `M${left} ${getY(value)}H${right}`).join('');
  const timeTickPath = listTickAgesMs(scale.spanMs)
    .map(ageMs => `M${geometry.getX(ageMs)} ${bottom}v${TIME_TICK_LENGTH}`)
    .join('');
  const {line, area} = buildTracePaths(samples, {
    getX: getSampleX,
    getY,
    baselineY: getY(0),
    isStepped: SENSORS[scale.sensorKey].kind === 'boolean',
  });
  const markedSample = selectedSample ?? samples.at(-1);

  return (
    <Svg width="100%" height="100%">
      <Path
        d={buildLevelPath(gridValues) + timeTickPath}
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
          x1={getSampleX(selectedSample)}
          x2={getSampleX(selectedSample)}
          y1={top}
          y2={bottom}
          stroke={colors.mutedText}
          strokeWidth={1.5}
        />
      )}
      {markedSample && markedSample.value !== null && (
        <Circle
          cx={getSampleX(markedSample)}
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
