import {startSession} from './sessions';

const DAYLIGHT_PERCENT = 70;
const DARKNESS_PERCENT = 5;

function setLight({kit}, light) {
  kit.device.configure({readings: {light}});
}

async function followWiringSteps({tap, waitForText}) {
  await tap('connect-guides-row');
  await tap('guide-row-ldr');
  for (const stepNumber of [1, 2, 3]) {
    await tap('next-step-button');
    await waitForText(`Step ${stepNumber} of 3`);
  }
}

async function testSensor(session) {
  await session.tap('open-connect-button');
  await session.connect();
  await session.tap('start-test-button');
  await session.waitForText('Do step 2 now');
  setLight(session, DARKNESS_PERCENT);
  await session.waitForText('It responds!');
  setLight(session, DAYLIGHT_PERCENT);
}

async function saveAndStartRule({page, tap}, name) {
  await tap('rule-save-button');
  await page.getByRole('button', {name: `Start ${name}`, exact: true}).click();
  await page.getByRole('button', {name: `Stop ${name}`, exact: true}).waitFor();
}

function waitForLed({page, getByTestId}, checked) {
  return getByTestId('led-switch')
    .and(page.getByRole('switch', {checked}))
    .waitFor();
}

test('from a fresh install, a learner wires and tests the light sensor and runs a night light', async () => {
  const session = await startSession();
  setLight(session, DAYLIGHT_PERCENT);

  await followWiringSteps(session);
  await testSensor(session);
  await session.tap('guide-project-row');
  await saveAndStartRule(session, 'Night light');
  await session.tap('opposite-offer-add-button');
  await saveAndStartRule(session, 'Night light off');
  await session.tap('tab-dashboard');

  await waitForLed(session, false);
  setLight(session, DARKNESS_PERCENT);
  await waitForLed(session, true);
  setLight(session, DAYLIGHT_PERCENT);
  await waitForLed(session, false);
  expect(session.errors).toEqual([]);
});
