import {screen, waitFor} from '@testing-library/react-native';
import {pressByTestId} from '../helpers/app';
import {createRule} from '../helpers/rules';
import {
  openRulesTab,
  pressInOrder,
  saveDraft,
  typeByTestId,
} from '../helpers/ruleScreens';

test('check 6, create a rule: "Hot fan" appears as idle and enabled, and the stand-in stores it', async () => {
  const {kit} = await openRulesTab();

  await pressByTestId('rule-create-button');
  typeByTestId('rule-name-input', 'Hot fan');
  typeByTestId('condition-0-value-input', '28');
  await pressInOrder(
    'condition-0-op->',
    'action-0-output-button',
    'part-relay-option',
    'action-0-on-option',
    'repeat-edge-option',
  );
  await saveDraft();

  expect(kit.device.rules).toEqual([createRule({id: expect.any(String)})]);
  expect(screen.getByText('Idle')).toBeVisible();
  expect(screen.getByRole('switch', {name: 'Hot fan enabled'})).toBeChecked();
});

test('check 7, start on a disabled rule: Start is unavailable, with the hint "Enable first"', async () => {
  const {kit} = await openRulesTab([createRule({enabled: false})]);

  await pressByTestId('rule-hot-fan-start-button');

  expect(screen.getByTestId('rule-hot-fan-start-button')).toBeDisabled();
  expect(screen.getByText('Enable first')).toBeVisible();
  expect(kit.requests.filter(({method}) => method !== 'GET')).toEqual([]);
});

test('Rules tab, project, Save and Start make a running rule in four taps', async () => {
  const {kit} = await openRulesTab();

  await pressByTestId('rule-template-night-light');
  await saveDraft();
  await pressByTestId(`rule-${kit.device.rules[0].id}-start-button`);

  await waitFor(() => expect(screen.getByText('Running')).toBeVisible());
  expect(kit.device.rules).toMatchObject([
    {name: 'Night light', state: 'running'},
  ]);
});
