import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';
import {AppButton} from 'components';
import {useAppTheme} from 'contexts';
import type {TimePickerProps} from 'services/appServices';

// A fixed date in January, because today may skip an hour for daylight saving time.
function parseTime(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hours, minutes);
}

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function NativeTimePicker({
  value,
  label,
  onChange,
  testID,
}: TimePickerProps) {
  const {mode} = useAppTheme();
  const pickerProps = {
    mode: 'time',
    value: parseTime(value),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTime(date)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <AppButton
        testID={testID}
        variant="secondary"
        icon="clock-outline"
        title={value}
        label={`${label}, ${value}`}
        onPress={() =>
          DateTimePickerAndroid.open({...pickerProps, is24Hour: true})
        }
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      testID={testID}
      accessibilityLabel={label}
      display="compact"
      themeVariant={mode}
    />
  );
}
