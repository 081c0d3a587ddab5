import {act, renderHook} from '@testing-library/react-native';
import {NavigationContext} from '@react-navigation/native';
import {Provider} from 'react-redux';
import {createConnectedStore} from '../../../test/helpers/store';
import {useRulePolling} from './useRulePolling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderPolling(settings) {
  const {store, services, requests} = await createConnectedStore(settings);
  const navigation = {isFocused: () => true, addListener: () => () => {}};
  const wrapper = ({children}) => (
    <Provider store={store}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Provider>
  );
  requests.length = 0;
  const {unmount} = renderHook(useRulePolling, {wrapper});
  const countReads = () =>
    requests.filter(({path}) => path === '/api/rules').length;
  return {services, unmount, countReads};
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

test('reads the list at once and then every 2 s', async () => {
  const {countReads} = await renderPolling();

  await advanceTime(5000);

  expect(countReads()).toBe(3);
});

test('reads nothing in the background', async () => {
  const {services, countReads} = await renderPolling();
  await advanceTime(100);

  act(() => services.setAppActivity('background'));
  await advanceTime(10_000);

  expect(countReads()).toBe(1);
});

test('leaves at most one read queued on a kit that takes 2.4 s a reply', async () => {
  const {unmount, countReads} = await renderPolling({delayMs: 2400});
  await advanceTime(60_000);
  const readCount = countReads();

  unmount();
  await advanceTime(60_000);

  expect(countReads() - readCount).toBeLessThanOrEqual(1);
});
