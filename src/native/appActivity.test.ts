import {AppState} from 'react-native';
import {subscribeToAppActivity} from './appActivity';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
  [null, 'active'],
])('reports the initial app state %s as %s', (status, expectedActivity) => {
  AppState.currentState = status;
  const listener = jest.fn();

  subscribeToAppActivity(listener);

  expect(listener.mock.calls).toEqual([[expectedActivity]]);
});

test('reports a change of app state', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  subscribeToAppActivity(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(listener).toHaveBeenLastCalledWith('background');
});

test('removes its AppState listener on unsubscribe', () => {
  const unsubscribe = subscribeToAppActivity(jest.fn());
  const [{value: subscription}] = AppState.addEventListener.mock.results;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
