import {waitFor} from '@testing-library/react-native';
import {sendHttpRequest} from 'services/http';
import {startKit} from '../../test/helpers/kit';

async function sendRequest(kit, method, path, body) {
  const url = `http://${kit.address}${path}`;
  const result = await sendHttpRequest({method, url, body});
  return result.ok ? JSON.parse(result.value.text) : result.failure.kind;
}

const configureKit = (kit, settings) =>
  sendRequest(kit, 'POST', '/dev/settings', settings);
const readSensors = kit => sendRequest(kit, 'GET', '/api/sensors');

test.each([
  ['/api/output', {target: 'servo', angle: 181}],
  ['/api/output', {target: 'lcd', line1: 'é', line2: ''}],
  ['/api/output', {target: 'laser'}],
  ['/api/output', undefined],
  ['/api/rules', {name: 'No actions'}],
  ['/api/calibration/soil', {dryRaw: 2000, wetRaw: 1900}],
  ['/api/pot-map', {enabled: true, target: 'relay'}],
  ['/dev/settings', {hang: true}],
])('POST %s with %j answers {ok:false,error}', async (path, body) => {
  const reply = await sendRequest(await startKit(), 'POST', path, body);

  expect(reply).toEqual({ok: false, error: expect.any(String)});
});

test('logs a command', async () => {
  const log = jest.fn();
  const kit = await startKit({}, {log});

  await sendRequest(kit, 'POST', '/api/output', {target: 'led', on: true});

  expect(log).toHaveBeenCalledWith(
    'POST /api/output {"target":"led","on":true} -> {"ok":true}',
  );
});

test('/dev/settings fixes a reading', async () => {
  const kit = await startKit();

  await configureKit(kit, {readings: {temp: 30}});

  expect((await readSensors(kit)).readings.temp).toBe(30);
});

test('/dev/settings turns the optional fields off', async () => {
  const kit = await startKit();

  await configureKit(kit, {reportsOutputs: false, reportsSoilRaw: false});

  expect(Object.keys(await readSensors(kit))).toEqual(['ts', 'readings']);
});

test('/dev/settings delays replies past the timeout', async () => {
  const kit = await startKit();

  await configureKit(kit, {delayMs: 60_000});

  expect(await readSensors(kit)).toBe('timeout');
});

test('/dev/stop closes the port and opens it again', async () => {
  const kit = await startKit();

  await sendRequest(kit, 'POST', '/dev/stop', {seconds: 2});

  await waitFor(async () => expect(await readSensors(kit)).toBe('unreachable'));
  await waitFor(async () =>
    expect(await readSensors(kit)).toHaveProperty('ts'),
  );
});
