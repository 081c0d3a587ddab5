import {createRule} from '../../test/helpers/rules';
import {handleApiRequest} from './apiRoutes';
import {KitDevice} from './kitDevice';

const SECOND_MS = 1000;
const DAY_SECONDS = 86_400;

/** Starts a rule at 07:00 local time. `firingTimes` lists when it fired, in seconds since Start. */
function startRule(overrides, readings = {temp: 30}) {
  const startedAt = new Date(2025, 0, 15, 7, 0).getTime();
  let now = startedAt;
  const device = new KitDevice(() => now);
  device.configure({readings});
  device.rules = [createRule(overrides)];
  const [rule] = device.rules;
  const firingTimes = [];
  jest.spyOn(device, 'runAction').mockImplementation(() => {
    firingTimes.push((now - startedAt) / SECOND_MS);
  });
  const sendRequest = (method, suffix, body) =>
    handleApiRequest(device, {
      method,
      path: `/api/rules/${rule.id}${suffix}`,
      body,
    });
  sendRequest('POST', '/start');
  device.runLoop();

  function advanceSeconds(seconds, stepSeconds = 1) {
    for (let elapsed = 0; elapsed < seconds; elapsed += stepSeconds) {
      now += stepSeconds * SECOND_MS;
      device.runLoop();
    }
  }
  function holdTemperature(temp, seconds) {
    device.configure({readings: {temp}});
    advanceSeconds(seconds);
  }
  return {
    rule,
    startedAt,
    firingTimes,
    sendRequest,
    advanceSeconds,
    holdTemperature,
  };
}

test('once fires at the first true and returns to idle', () => {
  const {rule, firingTimes, holdTemperature} = startRule(
    {repeat: 'once'},
    {temp: 20},
  );

  holdTemperature(30, 2);
  holdTemperature(20, 2);
  holdTemperature(30, 2);

  expect(firingTimes).toEqual([1]);
  expect(rule.state).toBe('idle');
});

test('edge fires at Start if already true, and on each change from false to true', () => {
  const {firingTimes, holdTemperature} = startRule({repeat: 'edge'});

  holdTemperature(30, 3);
  holdTemperature(20, 3);
  holdTemperature(30, 3);

  expect(firingTimes).toEqual([0, 7]);
});

test('interval fires every N seconds only while true', () => {
  const {firingTimes, holdTemperature} = startRule({repeat: {interval: 5}});

  holdTemperature(30, 11);
  holdTemperature(20, 20);

  expect(firingTimes).toEqual([0, 5, 10]);
});

test('a stopped rule does not fire', () => {
  const {firingTimes, sendRequest, holdTemperature} = startRule({}, {temp: 20});

  sendRequest('POST', '/stop');
  holdTemperature(30, 3);

  expect(firingTimes).toEqual([]);
});

test('a second start request does not fire a running rule again', () => {
  const {firingTimes, sendRequest, advanceSeconds} = startRule({});

  sendRequest('POST', '/start');
  advanceSeconds(2);

  expect(firingTimes).toEqual([0]);
});

test.each([
  ['all', []],
  ['any', [0]],
])(
  'join "%s" with one true and one false condition fires at %j',
  (join, expectedTimes) => {
    const conditions = [
      {sensor: 'temp', op: '>', value: 28},
      {sensor: 'motion', op: '==', value: true},
    ];

    const {firingTimes} = startRule(
      {join, conditions},
      {temp: 30, motion: false},
    );

    expect(firingTimes).toEqual(expectedTimes);
  },
);

test('a condition on a fault value is false', () => {
  const conditions = [{sensor: 'probeTemp', op: '<', value: 0}];

  const {firingTimes} = startRule({conditions}, {probeTemp: -127});

  expect(firingTimes).toEqual([]);
});

test.each(['all', 'any'])(
  'a delay without conditions fires N seconds after Start, with join "%s"',
  join => {
    const timer = {type: 'delay', seconds: 10};
    const {firingTimes, advanceSeconds} = startRule({
      join,
      conditions: [],
      timer,
    });

    advanceSeconds(30);

    expect(firingTimes).toEqual([10]);
  },
);

test('an edit keeps the state and restarts the delay', () => {
  const timer = {type: 'delay', seconds: 10};
  const {rule, firingTimes, sendRequest, advanceSeconds} = startRule({timer});

  advanceSeconds(6);
  sendRequest('PUT', '', createRule({timer, name: 'Renamed', state: 'idle'}));
  advanceSeconds(20);

  expect(firingTimes).toEqual([16]);
  expect(rule.state).toBe('running');
});

describe('a daily timer at 07:30', () => {
  const timer = {type: 'daily', time: '07:30'};

  test('fires during that minute each day', () => {
    const {firingTimes, advanceSeconds} = startRule({timer});

    advanceSeconds(2 * DAY_SECONDS, 30);

    expect(firingTimes).toEqual([1800, 1800 + DAY_SECONDS]);
  });

  test('does not fire when the condition becomes true after that minute', () => {
    const {firingTimes, holdTemperature} = startRule({timer}, {temp: 20});

    holdTemperature(20, 1860);
    holdTemperature(30, 60);

    expect(firingTimes).toEqual([]);
  });

  test('with interval, fires from that minute until midnight', () => {
    const {firingTimes, advanceSeconds} = startRule({
      timer,
      repeat: {interval: 3600},
    });

    advanceSeconds(DAY_SECONDS, 60);

    expect(firingTimes).toEqual(
      Array.from({length: 17}, (_, hour) => 1800 + 3600 * hour),
    );
  });
});

test('lastFiredAt is the kit timestamp of the latest firing', () => {
  const {rule, startedAt, advanceSeconds} = startRule({repeat: {interval: 5}});

  advanceSeconds(7);

  expect(rule.lastFiredAt).toBe(startedAt + 5 * SECOND_MS);
});
