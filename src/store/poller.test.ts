import {createConnectedStore} from '../../test/helpers/store';
import {advanceTime, installFakeTimers} from '../../test/helpers/timers';
import {selectConnectionPhase, selectIsConnectionLost} from './connectionSlice';
import {disconnectFromKit} from './connectionThunks';
import {liveScreenHidden, liveScreenShown} from './environmentSlice';
import {sendCommand} from './outputThunks';
import {selectSamples} from './readingsSlice';

installFakeTimers();

const getPaths = requests => requests.map(({path}) => path);
const getPhase = store => selectConnectionPhase(store.getState());

async function countPolls(requests, durationMs) {
  requests.length = 0;
  await advanceTime(durationMs);
  return getPaths(requests).filter(path => path === '/api/sensors').length;
}

test('the first reading is the second request, and mapping and rules follow', async () => {
  const {requests} = await createConnectedStore();

  expect(getPaths(requests)).toEqual([
    '/api/info',
    '/api/sensors',
    '/api/pot-map',
    '/api/rules',
  ]);
});

test('polls each second on a live screen', async () => {
  const {requests} = await createConnectedStore({delayMs: 200});

  expect(await countPolls(requests, 10_000)).toBe(10);
});

test('polls every 5 s on other screens', async () => {
  const {store, requests} = await createConnectedStore();
  store.dispatch(liveScreenHidden());
  await advanceTime(1000);

  expect(await countPolls(requests, 20_000)).toBe(4);
});

test('polls at once when a live screen appears', async () => {
  const {store, requests} = await createConnectedStore();
  requests.length = 0;

  store.dispatch(liveScreenShown());

  expect(getPaths(requests)).toEqual(['/api/sensors']);
});

test('has no timer in the background', async () => {
  const {services} = await createConnectedStore();

  services.setAppActivity('background');
  await advanceTime(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('polls at once on return to the foreground', async () => {
  const {services, requests} = await createConnectedStore();
  services.setAppActivity('background');
  await advanceTime(60_000);
  requests.length = 0;

  services.setAppActivity('active');

  expect(getPaths(requests)).toEqual(['/api/sensors']);
});

test('stops after a disconnection', async () => {
  const {store, requests} = await createConnectedStore();

  store.dispatch(disconnectFromKit());

  expect(await countPolls(requests, 10_000)).toBe(0);
});

test('keeps the latest 60 samples', async () => {
  const {store} = await createConnectedStore();

  await advanceTime(70_000);

  expect(selectSamples(store.getState(), 'temp')).toHaveLength(60);
});

test('two failures leave the connection up', async () => {
  const {store, kit} = await createConnectedStore();

  kit.isStopped = true;
  await advanceTime(2500);

  expect(getPhase(store)).toBe('connected');
});

test('the third failure makes the connection lost', async () => {
  const {store, kit} = await createConnectedStore();

  kit.isStopped = true;
  await advanceTime(3100);

  expect(selectIsConnectionLost(store.getState())).toBe(true);
});

test('a lost connection is retried every 5 s', async () => {
  const {kit, requests} = await createConnectedStore();
  kit.isStopped = true;
  await advanceTime(3100);

  expect(await countPolls(requests, 20_000)).toBe(4);
});

test('a kit that takes 2 s a reply stays connected while commands delay its polls', async () => {
  const {store} = await createConnectedStore({delayMs: 2000});
  const phases = new Set();
  store.subscribe(() => phases.add(getPhase(store)));

  store.dispatch(sendCommand({target: 'led', payload: {on: true}}));
  store.dispatch(sendCommand({target: 'relay', payload: {on: true}}));
  await advanceTime(20_000);

  expect([...phases]).toEqual(['connected']);
});

test('recovery reads info, mapping and rules again', async () => {
  const {kit, requests} = await createConnectedStore();
  kit.isStopped = true;
  await advanceTime(3100);
  kit.isStopped = false;
  requests.length = 0;

  await advanceTime(5100);

  expect(getPaths(requests)).toEqual([
    '/api/sensors',
    '/api/info',
    '/api/pot-map',
    '/api/rules',
  ]);
});
