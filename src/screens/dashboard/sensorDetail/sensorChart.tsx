import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {BodyText} from 'components';
import {
  computeTimeSpanMs,
  computeValueAxis,
  findNearestSampleIndex,
} from 'domain/chartAxes';
import type {Threshold} from 'domain/chartThresholds';
import {isMeasuredSample} from 'domain/history';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectAreReadingsFresh} from 'store/readingsSlice';
import {strings} from 'strings';
import {clamp} from 'tools';
import {createChartGeometry} from './chartGeometry';
import {ChartLabels} from './chartLabels';
import {ChartPlot} from './chartPlot';
import {describeSample} from './sampleText';
import type {SampleCursor} from './useSampleCursor';

const text = strings.sensorDetail;

/** A touch that first moves this far horizontally reads samples; vertically, it scrolls the page. */
const DRAG_SLOP = 6;
const NO_THRESHOLDS: Threshold[] = [];
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type Props = {
  sensorKey: SensorKey;
  cursor: SampleCursor;
  thresholds: Threshold[];
  color: string;
};

export function SensorChart({sensorKey, cursor, thresholds, color}: Props) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const isFresh = useAppSelector(selectAreReadingsFresh);
  const {samples, selectedSample, selectedIndex} = cursor;
  const isBoolean = SENSORS[sensorKey].kind === 'boolean';
  const hasValues = samples.some(isMeasuredSample);
  const height = clamp(windowHeight * (isBoolean ? 0.22 : 0.33), 180, 440);

  const drawnThresholds = isBoolean ? NO_THRESHOLDS : thresholds;
  const thresholdValues = drawnThresholds.map(({value}) => Number(value));
  const scale = {
    ...computeValueAxis(sensorKey, samples, thresholdValues),
    spanMs: computeTimeSpanMs(samples),
    sensorKey,
    width,
    height,
    fontScale,
  };

  function selectSampleAt({x}: {x: number}) {
    const ageMs = createChartGeometry(scale).getAgeMs(x);
    const endTs = samples.at(-1)?.ts ?? 0;
    cursor.selectSample(findNearestSampleIndex(samples, endTs - ageMs));
  }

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
        aria-label={text.formatChartLabel(strings.cardNames[sensorKey])}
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
              scale={scale}
              samples={samples}
              selectedSample={selectedSample}
              thresholds={drawnThresholds}
              color={color}
            />
            <ChartLabels
              {...scale}
              thresholds={drawnThresholds}
              isLive={isFresh && !cursor.isPaused}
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
