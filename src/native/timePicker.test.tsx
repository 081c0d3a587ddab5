import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ThemeContext} from 'contexts';
import {themes} from 'theme';
import {NativeTimePicker} from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const PICKED_DATE = new Date(2025, 0, 15, 0, 7);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <ThemeContext value={themes.dark}>
      <NativeTimePicker value="18:05" label="Time" onChange={onChange} />
    </ThemeContext>,
  );
  return onChange;
}

describe('on iOS', () => {
  test('shows the value in local time', () => {
    renderPicker('ios');

    const {value} = screen.getByLabelText('Time').props;
    expect([value.getHours(), value.getMinutes()]).toEqual([18, 5]);
  });

  test("follows the app's theme", () => {
    renderPicker('ios');

    expect(screen.getByLabelText('Time')).toHaveProp('themeVariant', 'dark');
  });

  test('reports the picked time as HH:MM', () => {
    const onChange = renderPicker('ios');

    fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('00:07');
  });
});

describe('on Android', () => {
  function openDialog() {
    fireEvent.press(screen.getByRole('button', {name: 'Time, 18:05'}));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('opens a 24-hour dialog at the value', () => {
    renderPicker('android');

    const {mode, is24Hour, value} = openDialog();

    expect({mode, is24Hour}).toEqual({mode: 'time', is24Hour: true});
    expect([value.getHours(), value.getMinutes()]).toEqual([18, 5]);
  });

  test('reports the picked time as HH:MM', () => {
    const onChange = renderPicker('android');

    openDialog().onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('00:07');
  });
});
