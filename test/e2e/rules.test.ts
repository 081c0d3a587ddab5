import {createRules} from '../helpers/sampleRules';
import {startSession} from './sessions';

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
  const session = await startSession();
  session.kit.device.rules = createRules(15);
  await session.connect();

  await session.tap('tab-rules');
  await session.tap('rule-new-button');
  await session.getByTestId('rule-name-input').fill('Last');
  await session.tap('rule-save-button');

  await session.page.waitForFunction(`(() => {
    const box = document.querySelector('[aria-label="Start Last"]')?.getBoundingClientRect();
    return box?.top > 0 && box.bottom < innerHeight;
  })()`);
  expect(session.errors).toEqual([]);
});
