import {Circle, G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import {MAX_SERVO_ANGLE, OUTPUTS, type OutputPayloads} from 'domain/outputs';
import {strings} from 'strings';
import {ChoiceChips} from '../choiceChips';
import {LabeledSlider} from '../labeledSlider';
import {IllustratedInput} from './illustratedInput';
import type {OutputInputProps} from './inputProps';

const PRESET_ANGLES = [0, 45, 90, 180];

/** The servo from above. The arm points left at 0°, as the slider does. */
function ServoDrawing({angle, color}: {angle: number; color: string}) {
  const {colors} = useAppTheme();
  return (
    <>
      <Path
        d="M4 52A48 48 0 0 1 100 52"
        fill="none"
        stroke={colors.border}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={20} y={62} width={64} height={7} rx={3} fill={colors.border} />
      <Rect x={29} y={44} width={46} height={36} rx={8} fill={colors.border} />
      <G transform={`rotate(${angle} 52 52)`}>
        <Path d="M52 44L16 47.5a4.5 4.5 0 0 0 0 9L52 60Z" fill={color} />
        <Circle cx={52} cy={52} r={10} fill={color} />
        {[18, 27, 36].map(x => (
          <Circle key={x} cx={x} cy={52} r={1.6} fill={colors.card} />
        ))}
      </G>
      <Circle cx={52} cy={52} r={3.5} fill={colors.card} />
    </>
  );
}

export function ServoInput({
  value,
  onChange,
  onSlide,
  onSlideEnd,
  disabled = false,
  testIDPrefix,
}: OutputInputProps<OutputPayloads['servo']>) {
  const {accents, colors} = useAppTheme();
  const color = accents[OUTPUTS.servo.accent];
  const angle = value?.angle ?? 0;
  return (
    <IllustratedInput
      drawing={
        <ServoDrawing
          angle={angle}
          color={disabled || !value ? colors.outline : color}
        />
      }>
      <LabeledSlider
        testID={`${testIDPrefix}-slider`}
        label={strings.controls.servoAngle}
        value={angle}
        valueText={
          value ? strings.units.formatDegrees(angle) : strings.controls.notSet
        }
        min={0}
        max={MAX_SERVO_ANGLE}
        valueWidth={50}
        color={color}
        disabled={disabled}
        onChange={newAngle => (onSlide ?? onChange)({angle: newAngle})}
        onRelease={onSlideEnd}
      />
      <ChoiceChips
        label={strings.controls.servoPresets}
        choices={PRESET_ANGLES.map(preset => ({
          value: preset,
          title: strings.units.formatDegrees(preset),
          testID: `${testIDPrefix}-${preset}-preset`,
        }))}
        value={value?.angle}
        disabled={disabled}
        onChange={preset => onChange({angle: preset})}
      />
    </IllustratedInput>
  );
}
