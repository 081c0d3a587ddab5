import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {createAppStore, startApp} from 'store/appStore';
import {pollRequested} from 'store/connectionListeners';
import {
  selectConnectionPhase,
  selectDevice,
  selectStaleResources,
} from 'store/connectionSlice';
import {connectToKit} from 'store/connectionThunks';
import {liveScreenShown} from 'store/environmentSlice';
import {selectOutputPayload} from 'store/outputsSlice';
import {sendCommand, sendDebouncedCommand} from 'store/outputThunks';
import {selectReading, selectSamples} from 'store/readingsSlice';
import {selectRuleEntries} from 'store/rulesSlice';
import {selectLatestToast} from 'store/toastSlice';
import {createFakeServices} from '../fakes/services';
import {startKit} from '../helpers/kit';
import {createRule} from '../helpers/rules';

const moveServo = angle => ({target: 'servo', payload: {angle}});
const selectShownAngle = state => selectOutputPayload(state, 'servo')?.angle;
const isCommand = ({path}) => path === '/api/output';

let stopApp;
afterEach(() => stopApp());

/** Connects a store to a stand-in over HTTP, and waits until it has read everything. */
async function connectStore(settings) {
  const kit = await startKit(settings);
  const services = createFakeServices();
  const store = createAppStore(services);
  const select = selector => selector(store.getState());
  const waitForState = (selector, expectedValue) =>
    waitFor(() => expect(select(selector)).toEqual(expectedValue));
  stopApp = store.dispatch(startApp());
  store.dispatch(liveScreenShown());
  await store.dispatch(connectToKit(kit.address));
  await waitForState(selectStaleResources, []);
  return {kit, services, dispatch: store.dispatch, select, waitForState};
}

function startReply(response) {
  response.writeHead(200, {'Content-Length': 1000}).write('{"ok":true');
}

describe.each([
  {fault: 'a hang', breakReply: () => {}},
  {
    fault: 'a connection reset mid-body',
    breakReply(response) {
      startReply(response);
      setTimeout(() => response.socket?.resetAndDestroy(), 20);
    },
  },
  {
    fault: 'a body that drips past 3 s',
    breakReply(response) {
      startReply(response);
      const timer = setInterval(() => response.write(' '), 200);
      response.once('close', () => clearInterval(timer));
    },
  },
])('$fault', ({breakReply}) => {
  const breakEveryReply = kit =>
    kit.intercept((_request, response) => {
      breakReply(response);
      return true;
    });

  test('reverts a command', async () => {
    const {kit, dispatch, select} = await connectStore();
    breakEveryReply(kit);

    await dispatch(sendCommand(moveServo(90)));

    expect(select(selectShownAngle)).toBe(0);
  });

  test('ends with recovery and no replayed command', async () => {
    const {kit, dispatch, waitForState} = await connectStore();
    breakEveryReply(kit);
    dispatch(pollRequested());
    dispatch(sendCommand(moveServo(90)));
    await waitForState(selectConnectionPhase, 'reconnecting');

    kit.intercept(null);
    await waitForState(selectConnectionPhase, 'connected');
    await waitForState(selectStaleResources, []);

    expect(kit.device.commands).toEqual([]);
  });
});

test('with 30 % of replies lost, the control settles on the value that the kit holds', async () => {
  const {kit, dispatch, waitForState} = await connectStore();
  const lossPattern = fc.sample(fc.integer({min: 0, max: 9}), {
    seed: 1,
    numRuns: 1000,
  });
  kit.intercept((_request, response, applyRequest) => {
    const isLost = lossPattern.pop() < 3;
    if (isLost) {
      applyRequest();
      response.destroy();
    }
    return isLost;
  });

  const confirmations = [];
  for (let angle = 1; angle <= 40; angle++) {
    confirmations.push(await dispatch(sendCommand(moveServo(angle))));
  }

  expect(confirmations).toContain(false);
  await waitForState(selectShownAngle, kit.device.outputs.servo);
});

describe('a command that is applied while its reply is lost', () => {
  async function loseCommandReply(settings) {
    const connection = await connectStore(settings);
    connection.kit.intercept((request, response, applyRequest) => {
      if (isCommand(request)) {
        applyRequest();
        response.destroy();
      }
      return isCommand(request);
    });
    await connection.dispatch(sendCommand(moveServo(90)));
    return connection;
  }

  test('appears with the next poll', async () => {
    const {waitForState} = await loseCommandReply();

    await waitForState(selectShownAngle, 90);
  });

  test('is not shown as confirmed when the kit does not report outputs', async () => {
    const {select} = await loseCommandReply({reportsOutputs: false});

    expect(select(selectShownAngle)).toBeUndefined();
  });
});

test.each([
  {reportsOutputs: true, expectedAngle: 0},
  {reportsOutputs: false, expectedAngle: undefined},
])(
  'after a reboot with reportsOutputs $reportsOutputs, the control shows $expectedAngle',
  async ({reportsOutputs, expectedAngle}) => {
    const {kit, dispatch, waitForState} = await connectStore({
      reportsOutputs,
      clock: 'uptime',
    });
    await dispatch(sendCommand(moveServo(90)));
    await waitForState(state => selectSamples(state, 'temp').length >= 3, true);

    kit.device.reboot();

    await waitForState(selectShownAngle, expectedAngle);
  },
);

describe('another kit at the same address', () => {
  async function replaceKit() {
    const connection = await connectStore({readings: {temp: 11}});
    const {kit, services, waitForState} = connection;
    services.setAppActivity('background');
    await kit.stop();
    const otherKit = await startKit(
      {name: 'Lab kit 4', readings: {temp: 33}},
      {port: Number(kit.address.split(':')[1])},
    );
    otherKit.device.rules = [createRule()];
    services.setAppActivity('active');
    await waitForState(state => selectDevice(state).name, 'Lab kit 4');
    return connection;
  }

  test('is reported by name', async () => {
    const {select} = await replaceKit();

    expect(select(selectLatestToast).text).toMatch(/different kit.*Lab kit 4/);
  });

  test('clears the history', async () => {
    const {select} = await replaceKit();

    const samples = select(state => selectSamples(state, 'temp'));
    expect(samples.map(({value}) => value)).not.toContain(11);
  });

  test('has its rules read', async () => {
    const {waitForState} = await replaceKit();

    await waitForState(state => selectRuleEntries(state)?.length, 1);
  });
});

describe('switching kits with requests in flight', () => {
  async function switchKits() {
    const connection = await connectStore();
    const {kit, dispatch, waitForState} = connection;
    const otherKit = await startKit({readings: {temp: 33}});
    kit.device.configure({delayMs: 300, readings: {temp: 11}});
    dispatch(pollRequested());
    dispatch(sendCommand({target: 'relay', payload: {on: true}}));
    dispatch(sendDebouncedCommand(moveServo(90)));
    await dispatch(connectToKit(otherKit.address));
    await waitForState(state => selectSamples(state, 'temp').length >= 2, true);
    return {...connection, otherKit};
  }

  test('sends the unsent commands to neither kit', async () => {
    const {kit, otherKit} = await switchKits();

    expect([...kit.device.commands, ...otherKit.device.commands]).toEqual([]);
  });

  test('drops the replies of the first kit', async () => {
    const {select} = await switchKits();

    const samples = select(state => selectSamples(state, 'temp'));
    expect(samples.map(({value}) => value)).not.toContain(11);
  });
});

describe('the background during a request', () => {
  test('drops a queued command', async () => {
    const {kit, services, dispatch, waitForState} = await connectStore();
    kit.device.configure({delayMs: 300});
    dispatch(pollRequested());
    dispatch(sendCommand(moveServo(90)));

    services.setAppActivity('background');
    kit.device.configure({delayMs: 0, readings: {temp: 33}});
    services.setAppActivity('active');
    await waitForState(state => selectReading(state, 'temp'), 33);

    expect(kit.device.commands).toEqual([]);
  });

  test('lets a command in flight be confirmed', async () => {
    const {services, dispatch} = await connectStore();
    const confirmation = dispatch(sendCommand(moveServo(90)));

    services.setAppActivity('background');

    expect(await confirmation).toBe(true);
  });

  test('does not count the cancelled poll as a failure', async () => {
    const {kit, services, dispatch, select} = await connectStore();
    kit.device.configure({hangs: true});
    dispatch(pollRequested());

    services.setAppActivity('background');
    await services.httpTransport.mock.results.at(-1).value;

    expect(select(state => state.connection.failureCount)).toBe(0);
  });
});
