import {StyleSheet, View, type TextProps} from 'react-native';
import {CaptionText, type TextTone} from 'components';
import {useAppTheme} from 'contexts';
import {listTickAgesMs} from 'domain/chartAxes';
import {
  getThresholdPosition,
  groupThresholds,
  type Threshold,
  type ThresholdGroup,
} from 'domain/chartThresholds';
import type {ValueRange} from 'domain/history';
import {getSensorUnit} from 'domain/readings';
import {formatThreshold} from 'domain/ruleSentence';
import type {SensorKey} from 'domain/sensors';
import {strings} from 'strings';
import {truncateText} from 'tools';
import {
  createChartGeometry,
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  MAX_LABEL_SCALE,
  type ChartGeometry,
  type ChartScale,
} from './chartGeometry';
import {describeThreshold} from './sampleText';

const text = strings.sensorDetail;

const TIME_LABEL_WIDTH = 120;
/** Leaves room for the condition after the name on a 320 pt screen. */
const MAX_LABEL_NAME_LENGTH = 16;

// Labels are native text rather than SVG text, so they follow the system font and its scale.
function ChartLabel({style, ...props}: TextProps & {tone?: TextTone}) {
  return (
    <CaptionText
      {...props}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, style]}
    />
  );
}

type ValueLabelsProps = {
  geometry: ChartGeometry;
  unit: string;
};

function ValueLabels({geometry, unit}: ValueLabelsProps) {
  const {getY, labelHeight, valueTicks, valueLabelWidth: minWidth} = geometry;
  return (
    <>
      <ChartLabel style={[styles.valueLabel, styles.unit, {minWidth}]}>
        {unit}
      </ChartLabel>
      {valueTicks.map(({value, label}) => (
        <ChartLabel
          key={value}
          style={[
            styles.valueLabel,
            {minWidth, top: getY(value) - labelHeight / 2},
          ]}>
          {label}
        </ChartLabel>
      ))}
    </>
  );
}

function formatTickAge(ageMs: number): string {
  const seconds = ageMs / 1000;
  return seconds > 60 && seconds % 60 === 0
    ? `${seconds / 60} ${text.minutes}`
    : `${seconds} ${text.seconds}`;
}

type TimeLabelsProps = {
  geometry: ChartGeometry;
  spanMs: number;
  /** Whether the latest sample is the present value. */
  isLive: boolean;
};

function TimeLabels({geometry, spanMs, isLive}: TimeLabelsProps) {
  const {end, suffix} = isLive ? text.liveAxis : text.pastAxis;
  const pastAgesMs = listTickAgesMs(spanMs).slice(1);
  return (
    <>
      {pastAgesMs.map(ageMs => (
        <ChartLabel
          key={ageMs}
          style={[
            styles.timeLabel,
            {left: geometry.getX(ageMs) - TIME_LABEL_WIDTH / 2},
          ]}>
          {formatTickAge(ageMs)}
          {ageMs === pastAgesMs.at(-1) && ` ${suffix}`}
        </ChartLabel>
      ))}
      <ChartLabel style={styles.endLabel}>{end}</ChartLabel>
    </>
  );
}

function describeGroup(
  sensorKey: SensorKey,
  {thresholds}: ThresholdGroup,
  axis: ValueRange,
): string {
  const [highest] = thresholds;
  const lowest = thresholds.at(-1) ?? highest;
  const position = getThresholdPosition(highest, axis);
  const isSamePosition = position === getThresholdPosition(lowest, axis);
  const arrow = isSamePosition ? text.thresholdArrows[position] : '';
  const name = truncateText(highest.ruleName, MAX_LABEL_NAME_LENGTH);
  return thresholds.length === 1
    ? `${arrow}${name} · ${describeThreshold(sensorKey, highest)}`
    : arrow +
        text.describeThresholdGroup(
          thresholds.length,
          formatThreshold(sensorKey, Number(lowest.value)),
          formatThreshold(sensorKey, Number(highest.value)),
        );
}

type ThresholdLabelsProps = {
  sensorKey: SensorKey;
  geometry: ChartGeometry;
  axis: ValueRange;
  thresholds: Threshold[];
};

/** A label sits above its line. That of a threshold outside the axis sits at the nearer edge, with an arrow. */
function ThresholdLabels({
  sensorKey,
  geometry,
  axis,
  thresholds,
}: ThresholdLabelsProps) {
  const {colors} = useAppTheme();
  const {getY, labelHeight, left} = geometry;
  return groupThresholds(thresholds, getY, labelHeight + 2).map(
    (group, index) => (
      <View
        key={index}
        style={[styles.thresholdRow, {left, top: group.y - labelHeight - 2}]}>
        <ChartLabel
          testID="threshold-label"
          tone="onTint"
          style={[styles.threshold, {backgroundColor: colors.tint}]}>
          {describeGroup(sensorKey, group, axis)}
        </ChartLabel>
      </View>
    ),
  );
}

type Props = ChartScale & {thresholds: Threshold[]; isLive: boolean};

/** Every text on a chart. It takes no samples, so it renders only when an axis or a rule changes. */
export function ChartLabels({
  sensorKey,
  min,
  max,
  step,
  spanMs,
  width,
  height,
  fontScale,
  thresholds,
  isLive,
}: Props) {
  const geometry = createChartGeometry({
    sensorKey,
    min,
    max,
    step,
    spanMs,
    width,
    height,
    fontScale,
  });
  return (
    <>
      <ValueLabels geometry={geometry} unit={getSensorUnit(sensorKey)} />
      <TimeLabels geometry={geometry} spanMs={spanMs} isLive={isLive} />
      <ThresholdLabels
        sensorKey={sensorKey}
        geometry={geometry}
        axis={{min, max}}
        thresholds={thresholds}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
    fontVariant: ['tabular-nums'],
  },
  valueLabel: {position: 'absolute', textAlign: 'right'},
  unit: {top: 0, fontWeight: '700'},
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    textAlign: 'center',
  },
  endLabel: {position: 'absolute', right: 0, bottom: 0},
  thresholdRow: {position: 'absolute', right: 0, alignItems: 'flex-start'},
  threshold: {
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    fontWeight: '600',
  },
});
