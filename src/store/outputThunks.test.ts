import fc from 'fast-check';
import {createConnectedStore} from '../../test/helpers/store';
import {advanceTime, installFakeTimers} from '../../test/helpers/timers';
import {disconnectFromKit} from './connectionThunks';
import {selectOutputPayload} from './outputsSlice';
import {
  flushDebouncedCommand,
  sendCommand,
  sendDebouncedCommand,
  turnEverythingOff,
} from './outputThunks';
import {refreshPotMapping} from './potMappingThunks';
import {selectLatestToast} from './toastSlice';

installFakeTimers();

const moveServo = angle => ({target: 'servo', payload: {angle}});
const getShownAngle = store =>
  selectOutputPayload(store.getState(), 'servo')?.angle;
const getSentAngles = kit => kit.device.commands.map(({angle}) => angle);

test('a command reaches a free kit with no timer in between', async () => {
  const {store, kit} = await createConnectedStore();

  store.dispatch(sendCommand(moveServo(90)));

  expect(getSentAngles(kit)).toEqual([90]);
});

test('a command is shown before the kit replies', async () => {
  const {store} = await createConnectedStore({delayMs: 400});

  store.dispatch(sendCommand(moveServo(90)));

  expect(getShownAngle(store)).toBe(90);
});

test('a slider command waits 150 ms for a newer one', async () => {
  const {store, kit} = await createConnectedStore();

  store.dispatch(sendDebouncedCommand(moveServo(10)));
  await advanceTime(149);
  store.dispatch(sendDebouncedCommand(moveServo(20)));
  await advanceTime(150);

  expect(getSentAngles(kit)).toEqual([20]);
});

test('releasing a slider sends its command at once', async () => {
  const {store, kit} = await createConnectedStore();
  store.dispatch(sendDebouncedCommand(moveServo(10)));

  store.dispatch(flushDebouncedCommand('servo'));

  expect(getSentAngles(kit)).toEqual([10]);
});

test('a newer command replaces a queued one', async () => {
  const {store, kit} = await createConnectedStore({delayMs: 100});

  [10, 20, 30].forEach(angle => store.dispatch(sendCommand(moveServo(angle))));
  await advanceTime(1000);

  expect(getSentAngles(kit)).toEqual([10, 30]);
});

describe.each([sendCommand, sendDebouncedCommand])(
  '100 calls of %p in 1 s on a 400 ms kit',
  createThunk => {
    async function sendBurst() {
      const {store, kit} = await createConnectedStore({delayMs: 400});
      for (let angle = 1; angle <= 100; angle++) {
        store.dispatch(createThunk(moveServo(angle)));
        await advanceTime(10);
      }
      await advanceTime(3000);
      return kit;
    }

    test('send one request at a time', async () => {
      expect((await sendBurst()).maxInFlightCount).toBe(1);
    });

    test('deliver the last value last', async () => {
      expect(getSentAngles(await sendBurst()).at(-1)).toBe(100);
    });
  },
);

describe('two commands in a row that both fail', () => {
  async function failTwoCommands() {
    const {store, kit} = await createConnectedStore({reportsOutputs: false});
    store.dispatch(sendCommand(moveServo(45)));
    await advanceTime(10);
    const toasts = new Set();
    store.subscribe(() => toasts.add(selectLatestToast(store.getState())));
    kit.device.configure({refusesWrites: true});
    store.dispatch(sendCommand(moveServo(90)));
    store.dispatch(sendCommand(moveServo(180)));
    await advanceTime(10);
    return {store, toasts: [...toasts].filter(Boolean)};
  }

  test('revert to the last confirmed value', async () => {
    expect(getShownAngle((await failTwoCommands()).store)).toBe(45);
  });

  test('show one toast', async () => {
    expect((await failTwoCommands()).toasts).toHaveLength(1);
  });
});

test('a poll that started before a command does not undo it', async () => {
  const {store, kit} = await createConnectedStore();
  kit.device.configure({delayMs: 400});
  await advanceTime(1100);
  store.dispatch(sendCommand(moveServo(90)));
  const shownAngles = new Set();
  store.subscribe(() => shownAngles.add(getShownAngle(store)));

  await advanceTime(3000);

  expect([...shownAngles]).toEqual([90]);
});

test('without reported outputs, a control is unset again after a reconnection', async () => {
  const {store, kit} = await createConnectedStore({reportsOutputs: false});
  store.dispatch(sendCommand(moveServo(45)));

  kit.isStopped = true;
  await advanceTime(4000);
  kit.isStopped = false;
  await advanceTime(5000);

  expect(getShownAngle(store)).toBeUndefined();
});

test('turning everything off skips the output that the potentiometer drives', async () => {
  const {store, kit} = await createConnectedStore();
  kit.device.potMapping = {enabled: true, target: 'rgb_g'};
  store.dispatch(refreshPotMapping());
  await advanceTime(10);

  store.dispatch(turnEverythingOff());
  await advanceTime(10);

  expect(kit.device.commands).toEqual([
    {target: 'led', on: false},
    {target: 'relay', on: false},
  ]);
});

describe('random sequences of commands, failures and polls', () => {
  const angle = fc.integer({min: 0, max: 180});
  const step = fc.oneof(
    {arbitrary: fc.record({tap: angle}), weight: 2},
    {arbitrary: fc.record({slide: angle}), weight: 2},
    {
      arbitrary: fc.record({waitMs: fc.integer({min: 1, max: 4000})}),
      weight: 3,
    },
    fc.record({activity: fc.constantFrom('background', 'active')}),
    fc.record({
      settings: fc.constantFrom(
        {refusesWrites: true},
        {hangs: true},
        {delayMs: 700},
        {delayMs: 3500},
        {refusesWrites: false, hangs: false, delayMs: 20},
      ),
    }),
  );

  /** Runs `steps`, lets the kit recover, and returns what was shown and what the kit confirmed last. */
  async function runSteps(steps, reportsOutputs) {
    const {store, kit, services} = await createConnectedStore({reportsOutputs});
    let acknowledgedAngle;
    kit.onReply = (request, result) => {
      if (
        request.path === '/api/output' &&
        result.value?.text === '{"ok":true}'
      ) {
        acknowledgedAngle = request.body.angle;
      }
    };
    for (const {tap, slide, waitMs, activity, settings} of steps) {
      if (tap !== undefined) {
        store.dispatch(sendCommand(moveServo(tap)));
      } else if (slide !== undefined) {
        store.dispatch(sendDebouncedCommand(moveServo(slide)));
      } else if (activity) {
        services.setAppActivity(activity);
      } else if (settings) {
        kit.device.configure(settings);
      }
      await advanceTime(waitMs ?? 0);
    }
    kit.device.configure({refusesWrites: false, hangs: false, delayMs: 0});
    services.setAppActivity('active');
    await advanceTime(10_000);
    const shownAngle = getShownAngle(store);
    store.dispatch(disconnectFromKit());
    return {kit, shownAngle, acknowledgedAngle};
  }

  const assertForRandomSteps = assertion =>
    fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 25, size: 'max'}), assertion),
      {seed: 1},
    );

  test('settle on the value that the kit reports', () =>
    assertForRandomSteps(async steps => {
      const {kit, shownAngle} = await runSteps(steps, true);
      expect(shownAngle).toBe(kit.device.outputs.servo);
    }));

  test('settle on the last acknowledged value or "Not set" without reported outputs', () =>
    assertForRandomSteps(async steps => {
      const {shownAngle, acknowledgedAngle} = await runSteps(steps, false);
      expect([acknowledgedAngle, undefined]).toContain(shownAngle);
    }));

  test('never have two requests in flight', () =>
    assertForRandomSteps(async steps => {
      expect((await runSteps(steps, true)).kit.maxInFlightCount).toBe(1);
    }));
});
