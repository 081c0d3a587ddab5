import {screen} from '@testing-library/react-native';
import {
  launchApp,
  launchConnectedApp,
  pressByTestId,
  submitAddress,
} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {pressInOrder, saveDraft} from '../../../../test/helpers/ruleScreens';
import {createRules} from '../../../../test/helpers/sampleRules';

async function openProjectFromGuideAndConnect(kit) {
  await launchApp();
  await pressInOrder(
    'connect-guides-row',
    'guide-row-ldr',
    'guide-project-row',
    'open-connect-button',
  );
  await screen.findByTestId('address-input');
  submitAddress(kit.address);
}

async function openEditorFromSensorDetail(kit) {
  await launchConnectedApp(kit);
  await pressInOrder('card-humidity', 'detail-new-rule-row');
}

test('a project from a guide continues after Connect, and Save lands on the Rules tab', async () => {
  await openProjectFromGuideAndConnect(await startKit());

  await saveDraft();

  expect(
    await screen.findByRole('switch', {name: 'Night light enabled'}),
  ).toBeVisible();
});

test('a project from a guide names the sensor that the kit lacks', async () => {
  await openProjectFromGuideAndConnect(await startKit({sensors: ['temp']}));

  expect(
    await screen.findByText(/needs the Light sensor, and Lab kit 3 doesn’t/),
  ).toBeOnTheScreen();
});

test('sensor detail opens a rule on that sensor, and Back returns to the detail', async () => {
  await openEditorFromSensorDetail(await startKit());
  expect(await screen.findByTestId('rule-sentence')).toHaveTextContent(
    /humidity goes above/,
  );

  await pressByTestId('back-button');

  expect(await screen.findByTestId('detail-new-rule-row')).toBeOnTheScreen();
});

test('on a kit with 16 rules, the editor says so and leads to the list', async () => {
  const kit = await startKit();
  kit.device.rules = createRules(16);
  await openProjectFromGuideAndConnect(kit);
  await screen.findByText('The kit is full');

  await pressByTestId('see-rules-button');

  expect(await screen.findByText('16 of 16 rules')).toBeVisible();
});
