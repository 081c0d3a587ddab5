import {useAppTheme} from 'contexts';
import type {TimePickerProps} from 'services/appServices';
import {layout} from 'theme';

export function PreviewTimePicker({
  value,
  label,
  onChange,
  testID,
}: TimePickerProps) {
  const {colors} = useAppTheme();
  const style = {
    height: layout.minTouchSize,
    padding: '0 12px',
    border: 'none',
    borderRadius: layout.controlRadius,
    font: '600 16px Roboto, system-ui, sans-serif',
    color: colors.text,
    background: colors.fill,
  };
  return (
    <input
      type="time"
      data-testid={testID}
      aria-label={label}
      value={value}
      style={style}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}
