import {useAppTheme} from 'contexts';
import {
  MAX_BUZZER_DURATION_MS,
  MIN_BUZZER_DURATION_MS,
  OUTPUTS,
  type OutputPayloads,
} from 'domain/outputs';
import {strings} from 'strings';
import {LabeledSlider} from '../labeledSlider';
import type {OutputInputProps} from './inputProps';

export function BuzzerInput({
  value,
  onChange,
  disabled,
  testIDPrefix,
}: OutputInputProps<OutputPayloads['buzzer']>) {
  const {accents} = useAppTheme();
  const durationMs = value?.durationMs ?? MIN_BUZZER_DURATION_MS;
  return (
    <LabeledSlider
      testID={`${testIDPrefix}-slider`}
      label={strings.controls.buzzerDuration}
      value={durationMs}
      valueText={strings.units.milliseconds(durationMs)}
      valueWidth={62}
      min={MIN_BUZZER_DURATION_MS}
      max={MAX_BUZZER_DURATION_MS}
      step={50}
      color={accents[OUTPUTS.buzzer.accent]}
      disabled={disabled}
      onChange={newDurationMs => onChange({durationMs: newDurationMs})}
    />
  );
}
