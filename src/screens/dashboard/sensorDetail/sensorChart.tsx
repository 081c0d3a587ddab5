import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {BodyText} from 'components';
import {
  computeTimeAxis,
  findNearestSampleIndex,
  type ValueAxis,
} from 'domain/chartAxes';
import {getThresholdPosition, type Threshold} from 'domain/chartThresholds';
import {isMeasuredSample} from 'domain/history';
import {formatReading, getSensorUnit} from 'domain/readings';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectAreReadingsFresh} from 'store/readingsSlice';
import {strings} from 'strings';
import {clamp} from 'tools';
import {createChartGeometry} from './chartGeometry';
import {ThresholdLabels, TimeLabels, ValueLabels} from './chartLabels';
import {ChartPlot} from './chartPlot';
import {describeSample} from './sampleText';
import type {SampleCursor} from './useSampleCursor';

const text = strings.sensorDetail;

/** A touch that first moves this far horizontally reads samples; vertically, it scrolls the page. */
const DRAG_SLOP = 6;
const MIN_VALUE_LABEL_LENGTH = 3;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type Props = {
  sensorKey: SensorKey;
  cursor: SampleCursor;
  valueAxis: ValueAxis;
  thresholds: Threshold[];
  color: string;
};

export function SensorChart({
  sensorKey,
  cursor,
  valueAxis,
  thresholds,
  color,
}: Props) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const isFresh = useAppSelector(selectAreReadingsFresh);
  const {samples, selectedSample, selectedIndex} = cursor;
  const isBoolean = SENSORS[sensorKey].kind === 'boolean';
  const hasValues = samples.some(isMeasuredSample);
  const height = clamp(windowHeight * (isBoolean ? 0.22 : 0.33), 180, 440);

  const valueTicks = isBoolean ? [0, 1] : valueAxis.ticks;
  const labeledTicks = valueTicks.map(value => ({
    value,
    label: isBoolean ? formatReading(sensorKey, value) : String(value),
  }));
  const valueLabelLength = Math.max(
    MIN_VALUE_LABEL_LENGTH,
    ...labeledTicks.map(({label}) => label.length),
  );
  const timeAxis = computeTimeAxis(samples);
  const geometry = createChartGeometry(
    {width, height, fontScale, valueLabelLength},
    valueAxis,
    timeAxis,
  );
  const drawnThresholds = isBoolean ? [] : thresholds;

  const selectSampleAt = ({x}: {x: number}) =>
    cursor.selectSample(findNearestSampleIndex(samples, geometry.getTs(x)));
  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .enabled(hasValues)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(selectSampleAt)
    .onUpdate(selectSampleAt)
    .onFinalize(cursor.releaseSample);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        testID="sensor-chart"
        accessible
        // iOS gives the adjustable trait to this value only, not to role="slider".
        accessibilityRole="adjustable"
        aria-label={text.chart(strings.cardNames[sensorKey])}
        accessibilityHint={text.chartHint}
        aria-disabled={!hasValues}
        aria-valuemin={0}
        aria-valuemax={samples.length}
        aria-valuenow={
          selectedIndex === null ? samples.length : selectedIndex + 1
        }
        // Constant without a selection, so that screen readers do not announce each poll.
        aria-valuetext={
          selectedSample
            ? describeSample(sensorKey, selectedSample)
            : text.latestSample
        }
        accessibilityActions={hasValues ? ADJUST_ACTIONS : []}
        onAccessibilityAction={({nativeEvent}) =>
          cursor.moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={{height}}>
        {width > 0 && (
          <View style={[StyleSheet.absoluteFill, styles.drawing]}>
            <ChartPlot
              geometry={geometry}
              samples={samples}
              selectedSample={selectedSample}
              valueTicks={hasValues ? valueTicks : [valueAxis.min]}
              timeTicks={timeAxis.tickAgesMs.map(age => timeAxis.endTs - age)}
              thresholdValues={drawnThresholds
                .filter(
                  threshold =>
                    getThresholdPosition(threshold, valueAxis) === 'inside',
                )
                .map(({value}) => Number(value))}
              isStepped={isBoolean}
              color={color}
            />
            <ValueLabels
              geometry={geometry}
              ticks={labeledTicks}
              unit={getSensorUnit(sensorKey)}
            />
            <TimeLabels
              geometry={geometry}
              axis={timeAxis}
              isLive={isFresh && !cursor.isPaused}
            />
            <ThresholdLabels
              sensorKey={sensorKey}
              geometry={geometry}
              axis={valueAxis}
              thresholds={drawnThresholds}
            />
          </View>
        )}
        {!hasValues && (
          <BodyText tone="mutedText" style={styles.emptyText}>
            {text.emptyChart}
          </BodyText>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: {pointerEvents: 'none'},
  emptyText: {margin: 'auto', textAlign: 'center'},
});
