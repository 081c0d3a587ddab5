import {createRule} from '../../test/helpers/rules';
import {createRules} from '../../test/helpers/sampleRules';
import {createConnectedStore} from '../../test/helpers/store';
import {selectRuleEntries} from './rulesSlice';
import {refreshRules, runRuleOperation, saveRule} from './ruleThunks';
import {selectLatestToast} from './toastSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectWithRules(rules = []) {
  const {store, kit, requests} = await createConnectedStore();
  const getEntries = () => selectRuleEntries(store.getState());
  /** Dispatches `thunk` and waits long enough for timeouts and the recovery from them. */
  async function runThunk(thunk) {
    const promise = store.dispatch(thunk);
    await jest.advanceTimersByTimeAsync(20_000);
    return promise;
  }
  const listWrites = () =>
    requests
      .filter(({method}) => method !== 'GET')
      .map(({method, path}) => `${method} ${path}`);
  kit.device.rules = rules;
  await runThunk(refreshRules());
  return {store, kit, getEntries, runThunk, listWrites};
}

/** Makes the kit apply each write without replying in time, and optionally assign ids and fail list reads. */
function configureFaults(
  kit,
  {losesReplies = true, assignsIds = false, failsReads = false},
) {
  kit.onRequest = request => {
    const isWrite = request.method !== 'GET';
    kit.device.configure({delayMs: isWrite && losesReplies ? 4000 : 0});
    kit.isStopped = failsReads && !isWrite && request.path === '/api/rules';
    if (assignsIds && request.method === 'POST') {
      request.body = {...request.body, id: `kit-${kit.device.rules.length}`};
    }
  };
}

describe('saveRule', () => {
  test('posts a new rule and reads the list again', async () => {
    const {runThunk, getEntries, listWrites} = await connectWithRules();

    await runThunk(saveRule(createRule()));

    expect(listWrites()).toEqual(['POST /api/rules']);
    expect(getEntries()[0].rule).toEqual(createRule());
  });

  test('puts a rule that the kit holds', async () => {
    const {runThunk, listWrites} = await connectWithRules([createRule()]);

    await runThunk(saveRule(createRule({name: 'Renamed'})));

    expect(listWrites()).toEqual(['PUT /api/rules/hot-fan']);
  });

  test('resolves to the refusal of the kit', async () => {
    const {runThunk, kit} = await connectWithRules();
    kit.device.configure({refusesWrites: true});

    expect(await runThunk(saveRule(createRule()))).toEqual({
      ok: false,
      failure: {kind: 'refused', kitMessage: 'kit is busy'},
    });
  });

  test('does not take over a different rule that has the same name', async () => {
    const {runThunk, kit} = await connectWithRules();
    const otherRule = createRule({id: 'other', repeat: 'once'});
    kit.device.rules = [{...otherRule}];

    await runThunk(saveRule(createRule()));
    await runThunk(saveRule(createRule({name: 'Renamed'})));

    expect(kit.device.rules).toEqual([
      otherRule,
      createRule({name: 'Renamed'}),
    ]);
  });

  describe.each([false, true])('with assignsIds %s', assignsIds => {
    test('resolves ok when the request timed out but was applied', async () => {
      const {runThunk, kit} = await connectWithRules();
      configureFaults(kit, {assignsIds});

      const result = await runThunk(saveRule(createRule()));

      expect(result.ok).toBe(true);
    });

    test('leaves one rule when an unconfirmed save is edited and retried', async () => {
      const {runThunk, kit} = await connectWithRules();
      configureFaults(kit, {assignsIds, failsReads: true});
      const firstResult = await runThunk(saveRule(createRule()));
      configureFaults(kit, {assignsIds, losesReplies: false});

      const secondResult = await runThunk(
        saveRule(createRule({name: 'Renamed'})),
      );

      expect([firstResult.ok, secondResult.ok]).toEqual([false, true]);
      expect(kit.device.rules.map(({name}) => name)).toEqual(['Renamed']);
    });

    test('leaves one rule when it is dispatched twice at once', async () => {
      const {store, runThunk, kit} = await connectWithRules();
      configureFaults(kit, {assignsIds, losesReplies: false});

      store.dispatch(saveRule(createRule()));
      const result = await runThunk(saveRule(createRule()));

      expect(result.ok).toBe(true);
      expect(kit.device.rules).toHaveLength(1);
    });
  });
});

describe('runRuleOperation', () => {
  test('stops a running rule before it disables it', async () => {
    const {runThunk, getEntries, listWrites} = await connectWithRules([
      createRule({state: 'running'}),
    ]);

    await runThunk(runRuleOperation(getEntries()[0], 'disable'));

    expect(listWrites()).toEqual([
      'POST /api/rules/hot-fan/stop',
      'PUT /api/rules/hot-fan',
    ]);
    expect(getEntries()[0].rule).toMatchObject({
      enabled: false,
      state: 'stopped',
    });
  });

  test('shows a toast with the reason of a refusal', async () => {
    const {store, kit, runThunk, getEntries} = await connectWithRules([
      createRule(),
    ]);
    kit.device.configure({refusesWrites: true});

    await runThunk(runRuleOperation(getEntries()[0], 'start'));

    expect(selectLatestToast(store.getState()).text).toBe(
      'Couldn’t start “Hot fan”. The kit said: “kit is busy”',
    );
  });

  test.each(['start', 'stop', 'disable', 'delete'])(
    'shows no toast when %s timed out but was applied',
    async operation => {
      const {store, kit, runThunk, getEntries} = await connectWithRules([
        createRule(),
      ]);
      configureFaults(kit, {});

      await runThunk(runRuleOperation(getEntries()[0], operation));

      expect(selectLatestToast(store.getState())).toBeNull();
    },
  );
});

describe('refreshRules', () => {
  test('keeps the identity of an unchanged list', async () => {
    const {runThunk, getEntries} = await connectWithRules(createRules(2));
    const previousEntries = getEntries();

    await runThunk(refreshRules());

    expect(getEntries()).toBe(previousEntries);
  });

  test('replaces only the entry that changed', async () => {
    const {kit, runThunk, getEntries} = await connectWithRules(createRules(2));
    const [first] = getEntries();
    kit.device.rules[1].name = 'Renamed';

    await runThunk(refreshRules());

    expect(getEntries()[0]).toBe(first);
    expect(getEntries()[1].name).toBe('Renamed');
  });
});
