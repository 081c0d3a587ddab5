import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler} from 'react-native';
import {dragSlider, pressByTestId} from '../../../../test/helpers/app';
import {createRule} from '../../../../test/helpers/rules';
import {
  openRulesTab,
  pressInOrder,
  recordTextRenders,
  saveDraft,
  typeByTestId,
} from '../../../../test/helpers/ruleScreens';
import {createLargestRule} from '../../../../test/helpers/sampleRules';

async function editRule(rule = createRule(), settings = {}, otherRules = []) {
  const session = await openRulesTab([rule, ...otherRules], settings);
  await pressByTestId(`rule-${rule.id}-edit-button`);
  await screen.findByTestId('rule-name-input');
  return session;
}

const expectDraftName = name =>
  expect(screen.getByTestId('rule-name-input')).toHaveDisplayValue(name);

describe('editing', () => {
  test('saving the largest rule unchanged leaves it identical', async () => {
    const {kit} = await editRule(createLargestRule());
    expect(screen.queryByTestId(/^(condition|action)-add-button$/)).toBeNull();

    await saveDraft();

    expect(kit.requests.find(({method}) => method === 'PUT').body).toEqual(
      createLargestRule(),
    );
  });

  test('saves conditions, a timer, actions and an interval as entered', async () => {
    const {kit} = await editRule();

    await pressInOrder(
      'condition-add-button',
      'part-motion-option',
      'condition-1-false-option',
      'join-any-option',
    );
    await pressInOrder('timer-add-button', 'timer-daily-option');
    typeByTestId('timer-time-input', '18:45');
    await pressInOrder(
      'action-add-button',
      'part-servo-option',
      'action-0-remove-button',
    );
    dragSlider('action-0-slider', [90, 120]);
    await pressInOrder('repeat-interval-option', 'interval-unit-60');
    typeByTestId('interval-input', '1,5');
    await saveDraft();

    expect(kit.device.rules).toEqual([
      createRule({
        join: 'any',
        conditions: [
          {sensor: 'temp', op: '>', value: 28},
          {sensor: 'motion', op: '==', value: false},
        ],
        timer: {type: 'daily', time: '18:45'},
        actions: [{target: 'servo', payload: {angle: 120}}],
        repeat: {interval: 90},
      }),
    ]);
  });

  test('the sentence and the truth of the condition follow the threshold', async () => {
    await editRule(createRule(), {readings: {temp: 23.4}});
    expect(screen.getByTestId('condition-0-status')).toHaveTextContent(
      /Not true now.*23\.4 °C/,
    );

    typeByTestId('condition-0-value-input', '20,5');

    expect(screen.getByTestId('rule-sentence')).toHaveTextContent(
      /goes above 20\.5 °C/,
    );
    expect(screen.getByTestId('condition-0-status')).toHaveTextContent(
      /True now/,
    );
  });

  test('offers no sensor that the kit lacks', async () => {
    await editRule(createRule(), {sensors: ['temp', 'pot']});

    await pressByTestId('condition-add-button');

    expect(
      screen.getAllByTestId(/^part-/).map(row => row.props.testID),
    ).toEqual(['part-temp-option', 'part-pot-option']);
  });

  test('invalid fields show their errors, and Save sends nothing', async () => {
    const {kit} = await editRule(createRule(), {}, [
      createRule({id: 'other', name: 'Other'}),
    ]);

    typeByTestId('rule-name-input', 'other ');
    typeByTestId('condition-0-value-input', '');
    await pressByTestId('rule-save-button');

    expect(
      screen.getByText('Another rule on this kit has that name.'),
    ).toBeVisible();
    expect(screen.getByText('Type a number.')).toBeVisible();
    expect(kit.requests.filter(({method}) => method !== 'GET')).toEqual([]);
  });

  test('Save without a condition or a timer announces the error', async () => {
    await editRule();

    await pressInOrder('condition-0-remove-button', 'rule-save-button');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Add a condition or a timer, so the rule knows when to run.',
    );
  });

  test('an operator is chosen by its name', async () => {
    await editRule();

    fireEvent.press(screen.getByText('at most'));

    expect(screen.getByRole('radio', {name: 'at most'})).toBeChecked();
    expect(screen.getByTestId('rule-sentence')).toHaveTextContent(
      /at most 28 °C/,
    );
  });

  test('warns of a threshold out of range and of a contradiction', async () => {
    await editRule();

    await pressInOrder(
      'condition-add-button',
      'part-temp-option',
      'condition-1-op-<',
    );
    typeByTestId('condition-0-value-input', '80');

    expect(
      screen.getByText('This sensor only measures from 0 to 50 °C.'),
    ).toBeVisible();
    expect(screen.getByText(/can never all be true/)).toBeVisible();
  });

  test('a daily timer warns when the kit reports uptime', async () => {
    await editRule(createRule({timer: {type: 'daily', time: '07:30'}}), {
      clock: 'uptime',
    });

    expect(screen.getByText(/may not know the time of day/)).toBeVisible();
  });

  test('Try sends the action to the kit', async () => {
    const {kit} = await editRule();

    await pressByTestId('action-0-try-button');

    await screen.findByText('Sent to the kit: turn the relay on.');
    expect(kit.device.commands).toEqual([{target: 'relay', on: true}]);
  });

  test('names another enabled rule that drives the same output, and no disabled one', async () => {
    await editRule(createRule(), {}, [
      createRule({id: 'off', name: 'Disabled', enabled: false}),
      createRule({id: 'pump', name: 'Pump'}),
    ]);

    expect(screen.getByText('“Pump” also controls the relay.')).toBeVisible();
  });
});

describe('keeping the draft', () => {
  test('a refused save says why', async () => {
    await editRule(createRule(), {refusesWrites: true});

    typeByTestId('rule-name-input', 'Renamed');
    await pressByTestId('rule-save-button');

    expect(
      await screen.findByText('Not saved. The kit said: “kit is busy”'),
    ).toBeVisible();
    expectDraftName('Renamed');
  });

  test('Save pressed twice sends one write', async () => {
    const {kit} = await openRulesTab();
    await pressByTestId('rule-template-hot-fan');

    fireEvent.press(await screen.findByTestId('rule-save-button'));
    await saveDraft();

    expect(kit.requests.filter(({method}) => method !== 'GET')).toHaveLength(1);
  });

  test('a retry after a lost reply leaves one rule on a kit that assigns ids', async () => {
    const {kit} = await openRulesTab();
    await pressByTestId('rule-template-hot-fan');
    kit.intercept(({method, body}, response) => {
      if (method === 'POST') {
        kit.device.rules.push({...body, id: '1'});
      }
      return kit.device.rules.length > 0 && Boolean(response.destroy());
    });
    await pressByTestId('rule-save-button');
    await screen.findByText('Not saved. The kit didn’t answer.');

    kit.intercept(null);
    await waitFor(() =>
      expect(screen.getByTestId('rule-save-button')).toBeEnabled(),
    );
    await saveDraft();

    expect(kit.device.rules).toEqual([createRule({id: '1'})]);
  });

  test('after a lost connection, the draft is saved when the kit is back', async () => {
    const {kit} = await editRule();
    typeByTestId('rule-name-input', 'Renamed');

    await kit.stop();
    await screen.findByText(/save when it is back/);
    expect(screen.getByTestId('rule-save-button')).toBeDisabled();
    await kit.start();
    await waitFor(() =>
      expect(screen.getByTestId('rule-save-button')).toBeEnabled(),
    );
    await saveDraft();

    expect(kit.device.rules).toEqual([createRule({name: 'Renamed'})]);
  });

  test('on a replacement kit, Save adds the draft and keeps the rule that has the same id', async () => {
    const {kit} = await editRule(createRule(), {clock: 'uptime'});

    kit.device.rules = [createRule({name: 'Their rule'})];
    kit.device.configure({name: 'Lab kit 9', clock: 'epoch'});
    await screen.findByText(/Saving adds this rule to Lab kit 9/);
    await saveDraft();

    expect(kit.device.rules.map(({name}) => name)).toEqual([
      'Their rule',
      'Hot fan',
    ]);
  });

  test('leaving without changes does not ask', async () => {
    await editRule();

    await pressByTestId('back-button');

    expect(await screen.findByTestId('rule-hot-fan')).toBeVisible();
  });

  test('leaving with changes asks, and Discard leaves', async () => {
    await editRule();
    typeByTestId('rule-name-input', 'Renamed');

    await pressInOrder('back-button', 'dialog-confirm-button');

    expect(
      await screen.findByRole('switch', {name: 'Hot fan enabled'}),
    ).toBeVisible();
  });

  test('Android back with changes asks, and Keep editing keeps the draft', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await editRule();
    typeByTestId('rule-name-input', 'Renamed');
    const [, handleBackPress] = addListener.mock.calls.at(-1);

    act(() => {
      handleBackPress();
    });
    await screen.findByText('Leave without saving?');
    await pressByTestId('dialog-cancel-button');

    expectDraftName('Renamed');
  });
});

describe('rendering', () => {
  const listTestIDs = renders =>
    [...new Set(renders.map(props => props.testID).filter(Boolean))].sort();

  test.each([
    ['condition-1-value-input', '31'],
    ['delay-input', '3'],
  ])(
    'a keystroke in %s renders only that field and the sentence',
    async (testID, text) => {
      await editRule(createLargestRule(), {
        readings: {temp: 23, humidity: 44, light: 60, motion: false},
      });
      const getRenders = recordTextRenders();

      typeByTestId(testID, text);

      const renders = getRenders();
      const isInSentence = props => props.style?.fontWeight === '700';
      const otherTexts = renders.filter(
        props => !props.testID && !isInSentence(props),
      );
      expect(listTestIDs(renders)).toEqual([testID, 'rule-sentence'].sort());
      expect(otherTexts.map(props => props.children).filter(Boolean)).toEqual(
        [],
      );
    },
  );

  test('a poll renders only the line of the reading that changed', async () => {
    const {kit} = await editRule(createLargestRule(), {
      readings: {temp: 23, humidity: 44, light: 60, motion: false},
    });
    const getRenders = recordTextRenders();

    kit.device.configure({readings: {humidity: 45}});
    await screen.findByText('Reading: 45 %');

    expect(getRenders().map(props => props.children)).toEqual([
      'Reading: 45 %',
    ]);
  });
});
