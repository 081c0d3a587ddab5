import {createRule} from '../helpers/rules';
import {holdAndRaiseCard, waitForLayoutTransition} from './layoutActions';
import {startSession} from './sessions';

const SERVO_MAPPING = {enabled: true, target: 'servo'};

async function captureSoilRaw(session, step, soilRaw) {
  session.kit.device.configure({soilRaw});
  await session.getByTestId('soil-raw-value').getByText(`${soilRaw}`).waitFor();
  await session.tap(`capture-${step}-button`);
}

async function calibrateSoil(session, {dryRaw, wetRaw}) {
  await session.tap('settings-calibration-row');
  await captureSoilRaw(session, 'dry', dryRaw);
  await captureSoilRaw(session, 'wet', wetRaw);
  await session.tap('calibration-save-button');
  await session.waitForText('The kit is using these values');
  await session.tap('back-button');
}

async function mapKnobToServo(session) {
  await session.tap('settings-pot-mapping-row');
  await session.tap('pot-target-servo-option');
  await session.waitForText('The Servo card is locked');
  await session.tap('back-button');
}

async function dragCard(session, cardId, targetCardId, expectedLabel) {
  await holdAndRaiseCard(session, cardId, targetCardId);
  await session.page.mouse.up();
  await session.page.getByLabel(expectedLabel).waitFor();
}

/** The list measures a row again after a move, so the second drag depends on offsets taken while scrolled. */
async function arrangeDashboard(session) {
  await session.tap('settings-layout-row');
  await waitForLayoutTransition(session);
  await session.tap('layout-gas-switch');
  await dragCard(session, 'soil', 'temp', 'Soil moisture, position 1 of 16');
  await session.getByTestId('layout-lcd-row').scrollIntoViewIfNeeded();
  await dragCard(session, 'servo', 'led', 'Servo, position 11 of 16');
  await dragCard(session, 'servo', 'motion', 'Servo, position 9 of 16');
  await session.tap('back-button');
}

/** Types the address and makes three taps. With "Next kit", that is four for each further kit. */
async function copySetupTo(session, {address}) {
  await session.getByTestId('address-input').fill(address);
  await session.tap('connect-button');
  await session.tap('copy-apply-button');
  await session.tap('start-copies-button');
  await session.waitForText('Added · Running');
}

test('a teacher calibrates soil, maps the knob, arranges the Dashboard and copies the set-up to two kits', async () => {
  const session = await startSession();
  const {kit, page, tap} = session;
  kit.device.rules = [createRule({name: 'Hot fan', state: 'running'})];
  const secondKit = await session.startKit({name: 'Lab kit 4'});
  const thirdKit = await session.startKit({name: 'Lab kit 5'});
  const calibration = {dryRaw: 3120, wetRaw: 1340};
  await session.connect();
  await tap('tab-settings');

  await calibrateSoil(session, calibration);
  await mapKnobToServo(session);
  await arrangeDashboard(session);
  await tap('settings-device-row');
  await tap('device-copy-setup-row');
  await copySetupTo(session, secondKit);
  await tap('next-kit-button');
  await copySetupTo(session, thirdKit);
  await tap('copy-done-button');
  await tap('back-button');
  await tap('tab-dashboard');

  await session.getByTestId('servo-lock').waitFor();
  const cardIds = await page
    .getByTestId(/^card-/)
    .evaluateAll(cards => cards.map(card => card.dataset.testid));
  expect(cardIds[0]).toBe('card-soil');
  expect(cardIds[7]).toBe('card-servo');
  expect(cardIds).not.toContain('card-gas');
  expect(kit.device.calibration).toEqual(calibration);
  for (const {device} of [kit, secondKit, thirdKit]) {
    expect(device.potMapping).toEqual(SERVO_MAPPING);
    expect(device.rules).toMatchObject([{name: 'Hot fan', state: 'running'}]);
  }
  expect(session.errors).toEqual([]);
});
