import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppButton, CaptionText, FigureText} from 'components';
import {formatReading, getSensorUnit} from 'domain/readings';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {ReadingAge} from 'screens/shared/readingAge';
import {strings} from 'strings';
import type {SampleCursor} from './useSampleCursor';

const text = strings.sensorDetail;

const MIN_READING_WIDTH = 150;
const MAX_VALUE_SCALE = 1.5;

type Props = {sensorKey: SensorKey; cursor: SampleCursor; isMuted: boolean};

/** The selected or else the latest sample, when it was read, and Pause. */
export function SampleHeadline({sensorKey, cursor, isMuted}: Props) {
  const {fontScale} = useWindowDimensions();
  const {isPaused, isFrozen, togglePause} = cursor;
  const sample = cursor.selectedSample ?? cursor.samples.at(-1);
  const hasSample = sample !== undefined;
  const value = sample?.value ?? null;
  const isNumber = value !== null && SENSORS[sensorKey].kind === 'number';
  const missingText = strings.readings[hasSample ? 'noReading' : 'waiting'];
  const describeTime = isPaused
    ? text.describePausedTime
    : text.describeReadTime;

  return (
    <View style={styles.row}>
      <View
        accessible
        style={[
          styles.reading,
          {minWidth: MIN_READING_WIDTH * Math.min(fontScale, MAX_VALUE_SCALE)},
        ]}>
        <FigureText
          testID="detail-value"
          tone={isMuted || value === null ? 'mutedText' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_VALUE_SCALE}
          style={isNumber ? styles.number : styles.word}>
          {value === null ? missingText : formatReading(sensorKey, value)}
          {isNumber && (
            <FigureText tone="mutedText" style={styles.unit}>
              {` ${getSensorUnit(sensorKey)}`}
            </FigureText>
          )}
        </FigureText>
        <CaptionText testID="detail-age" style={styles.age}>
          {sample && isFrozen && describeTime(text.formatTime(sample.ts))}
          {sample && !isFrozen && (
            <>
              {text.updated}
              <ReadingAge freshText={strings.describeAge(0)} />
            </>
          )}
        </CaptionText>
      </View>
      <AppButton
        testID="chart-pause-button"
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause'}
        title={isPaused ? text.resume : text.pause}
        disabled={!hasSample}
        onPress={togglePause}
      />
    </View>
  );
}

// Both sizes of the value have one line height, so the chart stays still under a finger.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
  reading: {flex: 1},
  number: {fontSize: 46, lineHeight: 54},
  word: {fontSize: 28, lineHeight: 54},
  unit: {fontSize: 20, lineHeight: 20, fontWeight: '400'},
  age: {minHeight: 18},
});
