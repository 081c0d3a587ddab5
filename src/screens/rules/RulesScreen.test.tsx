import {act, screen, waitFor} from '@testing-library/react-native';
import {
  launchApp,
  launchConnectedApp,
  pressByTestId,
} from '../../../test/helpers/app';
import {startKit} from '../../../test/helpers/kit';
import {failRoute} from '../../../test/helpers/routeFaults';
import {createRule} from '../../../test/helpers/rules';
import {
  openRulesTab,
  pressInOrder,
  recordTextRenders,
  saveDraft,
} from '../../../test/helpers/ruleScreens';
import {createRules} from '../../../test/helpers/sampleRules';

const countListReads = kit =>
  kit.requests.filter(({path}) => path === '/api/rules').length;

test('without a kit, offers Connect and does not claim that there are no rules', async () => {
  await launchApp();

  await pressInOrder('connect-guides-row', 'tab-rules');

  expect(await screen.findByTestId('open-connect-button')).toBeVisible();
  expect(screen.queryByText('No rules yet')).toBeNull();
});

test('shows the sentence of a rule and when it last ran, on an uptime clock', async () => {
  const {kit} = await openRulesTab([createRule()], {clock: 'uptime'});

  kit.device.rules[0].lastFiredAt = kit.device.getSensorReport().ts - 270_000;

  expect(await screen.findByText('ran 4 min ago')).toBeVisible();
  expect(
    screen.getByText(
      'Every time temperature goes above 28 °C, turn the relay on.',
    ),
  ).toBeVisible();
});

test('a running rule that has not fired says so', async () => {
  await openRulesTab([createRule({state: 'running'})], {readings: {temp: 20}});

  expect(screen.getByTestId('rule-hot-fan-status')).toHaveTextContent(
    /Running.*nothing to do yet/,
  );
});

test('a rule that was just saved points to Start', async () => {
  await openRulesTab();
  await pressByTestId('rule-template-doorbell');

  await saveDraft();

  expect(screen.getByText('tap Start to run it')).toBeVisible();
});

test('a rule that was just saved links to the guide of its output', async () => {
  await openRulesTab();
  await pressByTestId('rule-template-night-light');
  await saveDraft();

  await pressByTestId('wiring-led-button');

  expect(await screen.findByTestId('wiring-diagram')).toHaveAccessibleName(
    /LED/,
  );
});

test('Stop stops a running rule', async () => {
  await openRulesTab([createRule({state: 'running'})]);

  await pressByTestId('rule-hot-fan-stop-button');

  expect(await screen.findByText('Stopped')).toBeVisible();
});

test('a refused change of the enabled switch reverts with a toast', async () => {
  await openRulesTab([createRule()], {refusesWrites: true});

  await pressByTestId('rule-hot-fan-enabled-switch');
  expect(screen.getByTestId('rule-hot-fan-enabled-switch')).not.toBeChecked();

  expect(
    await screen.findByText(/Couldn’t disable “Hot fan”/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('rule-hot-fan-enabled-switch')).toBeChecked();
});

test('Delete removes a rule only after the confirmation', async () => {
  const {kit} = await openRulesTab([createRule()]);

  await pressInOrder('rule-hot-fan-menu-button', 'rule-menu-delete-row');
  await screen.findByText('Delete “Hot fan”?');
  expect(kit.device.rules).toHaveLength(1);
  await pressByTestId('rule-delete-confirm-button');

  expect(await screen.findByText('No rules yet')).toBeVisible();
});

test('an unsupported rule is listed by name and offers only Delete', async () => {
  const {kit} = await openRulesTab([
    {id: 'disco', name: 'Disco', script: 'x'},
    createRule(),
  ]);
  expect(screen.getByText('Unsupported')).toBeVisible();

  await pressByTestId('rule-disco-menu-button');
  expect(screen.queryByTestId('rule-menu-edit-row')).toBeNull();
  await pressInOrder('rule-menu-delete-row', 'rule-delete-confirm-button');

  await screen.findByText('1 of 16 rules');
  expect(kit.device.rules).toEqual([createRule()]);
});

test('with 16 rules, New is disabled and the list gives the reason', async () => {
  await openRulesTab(createRules(16));

  expect(screen.getByTestId('rule-new-button')).toBeDisabled();
  expect(screen.getByText(/holds 16 rules at most/)).toBeVisible();
});

test('while the kit is unreachable, the list is read-only with a note', async () => {
  const {kit} = await openRulesTab([createRule()]);

  await kit.stop();

  expect(await screen.findByText(/read-only/)).toBeVisible();
  for (const control of [
    'start-button',
    'edit-button',
    'menu-button',
    'enabled-switch',
  ]) {
    expect(screen.getByTestId(`rule-hot-fan-${control}`)).toBeDisabled();
  }
});

test('a list that cannot be read says why, and Retry loads it', async () => {
  const kit = await startKit();
  failRoute(kit, 'GET /api/rules');
  await launchConnectedApp(kit);
  await pressByTestId('tab-rules');
  await screen.findByText('The kit ran into a problem.');

  kit.intercept(null);
  await pressByTestId('rules-retry-button');

  expect(await screen.findByText('No rules yet')).toBeVisible();
});

test('a later failed read keeps the list and marks it out of date', async () => {
  const {kit} = await openRulesTab([createRule()]);

  failRoute(kit, 'GET /api/rules');

  expect(await screen.findByText(/may be out of date/)).toBeVisible();
  expect(screen.getByTestId('rule-hot-fan')).toBeVisible();
});

test('offers only the projects whose sensors the kit has', async () => {
  await openRulesTab([], {sensors: ['light']});

  expect(
    screen.getAllByTestId(/^rule-template-/).map(card => card.props.testID),
  ).toEqual(['rule-template-night-light', 'rule-template-wake-up-light']);
});

test('Duplicate saves a copy under a free name', async () => {
  const {kit} = await openRulesTab([createRule()]);

  await pressInOrder('rule-hot-fan-menu-button', 'rule-menu-duplicate-row');
  await saveDraft();

  expect(kit.device.rules).toEqual([
    createRule(),
    createRule({id: expect.any(String), name: 'Hot fan 2'}),
  ]);
});

test('after saving a rule that switches the relay on, offers the opposite rule once', async () => {
  const {kit} = await openRulesTab();
  await pressByTestId('rule-template-hot-fan');
  await saveDraft();

  await pressByTestId('opposite-offer-add-button');
  await saveDraft();

  expect(kit.device.rules[1]).toMatchObject({
    name: 'Hot fan off',
    conditions: [{sensor: 'temp', op: '<=', value: 28}],
    actions: [{target: 'relay', payload: {on: false}}],
  });
  expect(screen.queryByTestId('opposite-offer')).toBeNull();
});

test('reading an unchanged list renders no text', async () => {
  const {kit} = await openRulesTab(createRules(3));
  const waitForNextRead = readCount =>
    waitFor(() => expect(countListReads(kit)).toBeGreaterThan(readCount));
  await waitForNextRead(countListReads(kit));
  const getRenders = recordTextRenders();

  await waitForNextRead(countListReads(kit) + 1);

  expect(getRenders()).toEqual([]);
});

test('the list is read again on return from the background', async () => {
  const {kit, services} = await openRulesTab();
  act(() => services.setAppActivity('background'));
  kit.device.rules = [createRule()];

  act(() => services.setAppActivity('active'));

  expect(await screen.findByTestId('rule-hot-fan')).toBeVisible();
});
