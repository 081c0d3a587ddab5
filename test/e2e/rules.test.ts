import {createLargestRule, createRules} from '../helpers/sampleRules';
import {startSession} from './sessions';

async function openRulesTab(rules) {
  const session = await startSession();
  session.kit.device.rules = rules;
  await session.connect();
  await session.tap('tab-rules');
  return session;
}

/** Waits until the element is inside the viewport, without scrolling to it. */
function waitUntilInViewport({page}, selector) {
  return page.waitForFunction(`(() => {
    const box = document.querySelector('${selector}')?.getBoundingClientRect();
    return box?.top > 0 && box.bottom < innerHeight;
  })()`);
}

test('a started rule switches the relay card on when the temperature rises', async () => {
  const session = await startSession();
  const {kit, page, tap, getByTestId} = session;
  kit.device.configure({readings: {temp: 22}});
  await session.connect();

  await tap('tab-rules');
  await tap('rule-template-hot-fan');
  await tap('rule-save-button');
  await page.getByRole('button', {name: 'Start Hot fan'}).click();
  await session.waitForText('Running');
  await tap('tab-dashboard');
  expect(await getByTestId('relay-switch').isChecked()).toBe(false);
  kit.device.configure({readings: {temp: 31}});

  await getByTestId('relay-switch')
    .and(page.getByRole('switch', {checked: true}))
    .waitFor();
  expect(session.errors).toEqual([]);
});

test('Save scrolls a long list to the saved rule', async () => {
  const session = await openRulesTab(createRules(15));

  await session.tap('rule-new-button');
  await session.getByTestId('rule-name-input').fill('Last');
  await session.tap('rule-save-button');

  await waitUntilInViewport(session, '[aria-label="Start Last"]');
  expect(session.errors).toEqual([]);
});

test('Save scrolls to an invalid field that is off screen', async () => {
  const session = await openRulesTab([createLargestRule()]);
  await session.tap('rule-greenhouse-edit-button');
  const intervalInput = session.getByTestId('interval-input');
  await intervalInput.fill('61');
  await session.tap('rule-name-input');
  expect((await intervalInput.boundingBox()).y).toBeGreaterThan(
    session.page.viewportSize().height,
  );

  await session.tap('rule-save-button');

  await waitUntilInViewport(session, '[role="alert"]');
  await waitUntilInViewport(session, '[data-testid="interval-input"]');
  expect(session.errors).toEqual([]);
});

test('deleting a rule far down a full list removes only that rule and keeps the scroll position', async () => {
  const session = await openRulesTab(createRules(16));
  await session.getByTestId('rule-rule-1').hover();
  await session.page.mouse.wheel(0, 2000);

  await session.tap('rule-rule-13-menu-button');
  await session.tap('rule-menu-delete-row');
  await session.tap('rule-delete-confirm-button');

  await session.page.getByTestId('rule-rule-13').waitFor({state: 'detached'});
  await waitUntilInViewport(session, '[aria-label="Start Rule 14"]');
  expect(session.kit.device.rules).toEqual(createRules(16).toSpliced(12, 1));
  expect(session.errors).toEqual([]);
});
