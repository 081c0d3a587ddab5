import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {subscribeToNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  refresh: jest.fn(),
}));

const DETAILS = {ipAddress: '10.1.2.3', subnet: '255.255.255.0'};
const ADDRESS = {ipAddress: '10.1.2.3', subnetMask: '255.255.255.0'};
const NO_ADDRESS = {ipAddress: null, subnetMask: null};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['wifi', DETAILS, {type: 'local', ...ADDRESS}],
  ['ethernet', DETAILS, {type: 'local', ...ADDRESS}],
  ['wifi', {}, {type: 'local', ...NO_ADDRESS}],
  ['cellular', {}, {type: 'cellular', ...NO_ADDRESS}],
  ['none', null, {type: 'none', ...NO_ADDRESS}],
  ['vpn', {}, {type: 'unknown', ...NO_ADDRESS}],
])('converts type %s with details %j', (type, details, expectedState) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({type, details});

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test.each([
  ['active', 1],
  ['background', 0],
])('on app state %s, refreshes %i times', (status, expectedCount) => {
  subscribeToNetwork(jest.fn());
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(status);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
});

test('removes both listeners on unsubscribe', () => {
  const unsubscribe = subscribeToNetwork(jest.fn());
  const [{value: removeListener}] = NetInfo.addEventListener.mock.results;
  const [{value: subscription}] = AppState.addEventListener.mock.results;

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalled();
});
