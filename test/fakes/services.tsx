import {TextInput, View} from 'react-native';
import {sendHttpRequest} from 'services/http';
import {createFailure} from 'domain/requestResult';

export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
  };
}

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    setValue(newValue) {
      value = newValue;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** Sends real HTTP to 127.0.0.1. A request to any other host fails without being sent. */
function sendLoopbackRequest(request, signal) {
  return request.url.startsWith('http://127.0.0.1:')
    ? sendHttpRequest(request, signal)
    : Promise.resolve(createFailure('unreachable'));
}

function FakeTimePicker({value, label, onChange, testID}) {
  return (
    <TextInput
      testID={testID}
      aria-label={label}
      value={value}
      onChangeText={onChange}
    />
  );
}

function FakeWebPageView(props) {
  return <View testID="web-page-view" {...props} />;
}

/** Returns `AppServices`, plus `setNetwork` and `setAppActivity` to play the platform. */
export function createFakeServices(overrides = {}) {
  const network = createObservable({
    type: 'local',
    ipAddress: null,
    subnetMask: null,
  });
  const activity = createObservable('active');
  return {
    httpTransport: jest.fn(sendLoopbackRequest),
    storage: createMemoryStorage(),
    firmwareFeed: null,
    subscribeToNetwork: network.subscribe,
    subscribeToAppActivity: activity.subscribe,
    openSystemSettings: jest.fn(),
    applySystemTheme: jest.fn(),
    WebPageView: FakeWebPageView,
    TimePicker: FakeTimePicker,
    setNetwork: network.setValue,
    setAppActivity: activity.setValue,
    ...overrides,
  };
}
