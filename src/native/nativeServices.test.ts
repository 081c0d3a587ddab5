import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {Appearance, Linking} from 'react-native';
import {createNativeServices} from './nativeServices';

const mockOnEvaluation = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => {
  mockOnEvaluation('TimePicker');
  return {};
});
jest.mock('react-native-webview', () => {
  mockOnEvaluation('WebPageView');
  return {};
});

beforeEach(() => jest.clearAllMocks());

test("disables NetInfo's reachability probe and omits shouldFetchWiFiSSID", () => {
  createNativeServices();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(Object.keys(configuration)).toEqual(['reachabilityShouldRun']);
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('opens the database that released versions write to', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('kitbench');
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies theme %s as color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeServices().applySystemTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test("opens the system's settings", () => {
  createNativeServices().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each(['WebPageView', 'TimePicker'])(
  'evaluates the library behind %s only on first access',
  serviceName => {
    const services = createNativeServices();
    expect(mockOnEvaluation).not.toHaveBeenCalled();

    expect(services[serviceName]).toBeInstanceOf(Function);

    expect(mockOnEvaluation.mock.calls).toEqual([[serviceName]]);
  },
);
