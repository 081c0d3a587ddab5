import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import {useAppTheme} from 'contexts';
import {layout} from 'theme';
import {clamp} from 'tools';
import {CaptionText, CardTitle} from './typography';

/** How far one screen reader swipe moves the value. */
const MIN_ACCESSIBILITY_STEP = 15;

type Props = {
  /** The name for screen readers. */
  label: string;
  /** A short name shown before the track. */
  caption?: string;
  value: number;
  /** The text after the track. */
  valueText: string;
  /** The width of the longest `valueText`, so that the track does not resize during a drag. */
  valueWidth?: number;
  min: number;
  max: number;
  step?: number;
  color: string;
  disabled?: boolean;
  onChange(value: number): void;
  onRelease?(): void;
  testID?: string;
};

export function LabeledSlider({
  label,
  caption,
  value,
  valueText,
  valueWidth = 34,
  min,
  max,
  step = 1,
  color,
  disabled = false,
  onChange,
  onRelease,
  testID,
}: Props) {
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  // The native slider ignores `value` during a drag and moves only when `value` changes.
  // Following the thumb until release lets a value that reverted mid-drag move it back.
  const [dragValue, setDragValue] = useState<number | null>(null);
  const activeColor = disabled ? colors.outline : color;

  function handleValueChange(newValue: number) {
    setDragValue(previous => (previous === null ? null : newValue));
    onChange(Math.round(newValue));
  }

  function handleRelease() {
    setDragValue(null);
    onRelease?.();
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const distance = Math.max(step, MIN_ACCESSIBILITY_STEP);
    if (!disabled) {
      onChange(clamp(value + direction * distance, min, max));
    }
  }

  return (
    <View style={styles.row}>
      {caption && (
        <CaptionText aria-hidden style={{minWidth: 38 * fontScale}}>
          {caption}
        </CaptionText>
      )}
      {/* Accessibility props do not reach the native slider, so this view takes its role. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.track}>
        <Slider
          testID={testID}
          accessibilityRole="none"
          importantForAccessibility="no"
          style={styles.slider}
          value={dragValue ?? value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          disabled={disabled}
          thumbSize={24}
          thumbTintColor={activeColor}
          minimumTrackTintColor={activeColor}
          maximumTrackTintColor={colors.border}
          onSlidingStart={setDragValue}
          onValueChange={handleValueChange}
          onSlidingComplete={handleRelease}
        />
      </View>
      <CardTitle
        aria-hidden
        tone={disabled ? 'mutedText' : 'text'}
        style={[styles.value, {minWidth: valueWidth * fontScale}]}>
        {valueText}
      </CardTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  track: {flex: 1},
  slider: {height: layout.minTouchSize},
  value: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
