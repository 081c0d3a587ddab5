import {LIVE_POLL_INTERVAL_MS, REQUEST_TIMEOUT_MS} from 'config';
import {createConnectedStore} from '../../test/helpers/store';
import {selectIsOutputLocked, selectPotMapping} from './potMappingSlice';
import {changePotMapping} from './potMappingThunks';
import {selectLatestToast} from './toastSlice';

const UNMAPPED = {enabled: false, target: 'none'};
const SERVO = {enabled: true, target: 'servo'};
const LED = {enabled: true, target: 'led'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('locks the output before the kit replies', async () => {
  const {store} = await createConnectedStore();

  store.dispatch(changePotMapping(SERVO));

  expect(selectIsOutputLocked(store.getState(), 'servo')).toBe(true);
});

test('two overlapping failed writes return to the mapping of the kit', async () => {
  const {store} = await createConnectedStore({refusesWrites: true});

  store.dispatch(changePotMapping(SERVO));
  store.dispatch(changePotMapping(LED));
  await jest.advanceTimersByTimeAsync(100);

  expect(selectPotMapping(store.getState())).toEqual(UNMAPPED);
});

test('a failed write returns to an earlier one that the kit accepted meanwhile', async () => {
  const {store, kit} = await createConnectedStore();

  store.dispatch(changePotMapping(SERVO));
  kit.device.configure({refusesWrites: true});
  store.dispatch(changePotMapping(LED));
  await jest.advanceTimersByTimeAsync(100);

  expect(selectPotMapping(store.getState())).toEqual(SERVO);
});

test('a queued write that a newer one replaces shows no toast', async () => {
  const {store, kit} = await createConnectedStore();

  [SERVO, UNMAPPED, LED].forEach(mapping =>
    store.dispatch(changePotMapping(mapping)),
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(kit.device.potMapping).toEqual(LED);
  expect(selectLatestToast(store.getState())).toBeNull();
});

test('shows a write that was applied although its reply timed out', async () => {
  const {store, kit} = await createConnectedStore();

  kit.device.configure({delayMs: REQUEST_TIMEOUT_MS});
  store.dispatch(changePotMapping(SERVO));
  kit.device.configure({delayMs: 0});
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 100);

  expect(selectPotMapping(store.getState())).toEqual(SERVO);
});

test('reads the mapping after the next poll if the reply and the first read were both lost', async () => {
  const {store, kit} = await createConnectedStore();
  kit.isStopped = true;
  store.dispatch(changePotMapping(SERVO));
  kit.device.potMapping = SERVO;
  await jest.advanceTimersByTimeAsync(100);
  expect(selectPotMapping(store.getState())).toEqual(UNMAPPED);

  kit.isStopped = false;
  await jest.advanceTimersByTimeAsync(LIVE_POLL_INTERVAL_MS);

  expect(selectPotMapping(store.getState())).toEqual(SERVO);
});
