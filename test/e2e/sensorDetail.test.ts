import {startSession} from './sessions';
import {measureSwipeScroll, startSwipe} from './touchActions';

async function openTemperatureChart() {
  const session = await startSession({
    hasTouch: true,
    viewport: {width: 320, height: 480},
  });
  session.kit.device.configure({readings: {temp: 20}});
  await session.connect();
  await session.getByTestId('temp-value').waitFor();
  await session.tap('card-temp');
  return session;
}

test('a horizontal drag on the chart reads an earlier sample until it ends', async () => {
  const session = await openTemperatureChart();
  const waitForValue = text =>
    session.getByTestId('detail-value').filter({hasText: text}).waitFor();
  session.kit.device.configure({readings: {temp: 30}});
  await waitForValue('30.0');
  const {x, y, width, height} = await session
    .getByTestId('sensor-chart')
    .boundingBox();

  const endSwipe = await startSwipe(
    session.page,
    {x: x + width - 4, y: y + height / 2},
    {x: -230, y: 0},
  );
  await waitForValue('20.0');
  await endSwipe();

  await waitForValue('30.0');
  expect(session.errors).toEqual([]);
});

test('a vertical swipe on the chart scrolls the page', async () => {
  const session = await openTemperatureChart();

  const distance = await measureSwipeScroll(
    session.page,
    session.getByTestId('sensor-chart'),
  );

  expect(distance).toBeGreaterThan(50);
  expect(session.errors).toEqual([]);
});
