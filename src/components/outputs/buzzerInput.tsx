import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import {
  MAX_BUZZER_DURATION_MS,
  MIN_BUZZER_DURATION_MS,
  OUTPUTS,
  type OutputPayloads,
} from 'domain/outputs';
import {strings} from 'strings';
import {LabeledSlider} from '../labeledSlider';
import {IllustratedInput} from './illustratedInput';
import type {OutputInputProps} from './inputProps';

const SOUND_WAVES = [
  {path: 'M68 30a30 30 0 0 1 0 24', minDurationMs: 0},
  {path: 'M79 22a44 44 0 0 1 0 40', minDurationMs: 500},
  {path: 'M90 14a58 58 0 0 1 0 56', minDurationMs: 1200},
];

/** The buzzer from above. A longer beep lights more waves. */
function BuzzerDrawing({
  durationMs,
  color,
}: {
  durationMs: number;
  color: string;
}) {
  const {colors} = useAppTheme();
  return (
    <>
      <Circle cx={32} cy={42} r={28} fill={colors.border} />
      <Circle cx={32} cy={42} r={21} fill={color} />
      <Circle cx={32} cy={42} r={4.5} fill={colors.card} />
      <Path d="M29 29h6M32 26v6" stroke={colors.card} strokeWidth={1.6} />
      {SOUND_WAVES.map(({path, minDurationMs}) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={durationMs >= minDurationMs ? color : colors.border}
          strokeWidth={5}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}

type Props = OutputInputProps<OutputPayloads['buzzer']> & {
  /** Shown under the slider. */
  children?: ReactNode;
};

export function BuzzerInput({
  value,
  onChange,
  disabled,
  testIDPrefix,
  children,
}: Props) {
  const {accents, colors} = useAppTheme();
  const color = accents[OUTPUTS.buzzer.accent];
  const durationMs = value?.durationMs ?? MIN_BUZZER_DURATION_MS;
  return (
    <IllustratedInput
      drawing={
        <BuzzerDrawing
          durationMs={durationMs}
          color={disabled ? colors.outline : color}
        />
      }>
      <LabeledSlider
        testID={`${testIDPrefix}-slider`}
        label={strings.controls.buzzerDuration}
        value={durationMs}
        valueText={strings.units.formatMilliseconds(durationMs)}
        valueWidth={62}
        min={MIN_BUZZER_DURATION_MS}
        max={MAX_BUZZER_DURATION_MS}
        step={50}
        color={color}
        disabled={disabled}
        onChange={newDurationMs => onChange({durationMs: newDurationMs})}
      />
      {children}
    </IllustratedInput>
  );
}
