import {startSession} from './sessions';

test('a user connects, sees a live reading and drags the servo to 90', async () => {
  const {page, kit, errors, connect, getByTestId, waitForText, advancePolls} =
    await startSession();
  await connect();
  kit.device.configure({readings: {temp: 31.7}});
  await waitForText('31.7');

  const slider = getByTestId('servo-slider');
  await slider.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await slider.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 5});
  await page.mouse.up();
  await advancePolls(2);

  expect(kit.device.commands.at(-1)).toEqual({target: 'servo', angle: 90});
  expect(errors).toEqual([]);
});

test('ten sensor cards fit a 390×844 phone with its status bar and home bar', async () => {
  const systemBarHeight = 47 + 34;
  const {connect, getByTestId} = await startSession({
    viewport: {width: 390, height: 844 - systemBarHeight},
  });
  await connect();
  await getByTestId('button-value').waitFor();

  const lastCard = await getByTestId('card-button').boundingBox();
  const tab = await getByTestId('tab-dashboard').boundingBox();

  expect(lastCard.y + lastCard.height).toBeLessThanOrEqual(tab.y);
});
