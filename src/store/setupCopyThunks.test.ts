import {createRule} from '../../test/helpers/rules';
import {createConnectedStore} from '../../test/helpers/store';
import {applyCopyPlan} from './setupCopyThunks';

const PLAN = ['First', 'Second'].map(name => ({
  type: 'addRule',
  rule: createRule({name}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('continues with the next item after a refusal', async () => {
  const {store, kit} = await createConnectedStore();
  kit.device.rules = [createRule({name: 'First', repeat: 'once'})];
  const successes = [];

  store.dispatch(applyCopyPlan(PLAN, (_index, {ok}) => successes.push(ok)));
  await jest.advanceTimersByTimeAsync(100);

  expect(successes).toEqual([false, true]);
});

test('stops after the write in flight when the signal aborts', async () => {
  const {store, kit} = await createConnectedStore();
  const controller = new AbortController();

  store.dispatch(applyCopyPlan(PLAN, () => {}, controller.signal));
  controller.abort();
  await jest.advanceTimersByTimeAsync(100);

  expect(kit.device.rules.map(({name}) => name)).toEqual(['First']);
});
