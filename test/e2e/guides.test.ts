import {startSession} from './sessions';
import {pinchOutward} from './touchActions';

async function openFullScreenDiagram(options) {
  const session = await startSession(options);
  await session.tap('connect-guides-row');
  await session.tap('guide-row-dht11');
  await session.tap('expand-diagram-button');
  await session.getByTestId('zoom-in-button').click({trial: true});
  return session;
}

const getDiagramSvg = ({getByTestId}) =>
  getByTestId('wiring-diagram').locator('> svg');

async function readViewBox(session) {
  const viewBox = await getDiagramSvg(session).getAttribute('viewBox');
  const [x, , width] = viewBox.split(' ').map(Number);
  return {x, width};
}

/** Returns the view box once `runAction` has changed it, which can be some frames after the action's events. */
async function readViewBoxAfter(session, runAction) {
  const svg = getDiagramSvg(session);
  const previous = await svg.getAttribute('viewBox');
  await runAction();
  await svg
    .and(session.page.locator(`:not([viewBox="${previous}"])`))
    .waitFor();
  return readViewBox(session);
}

test('all 16 guides open without a kit and without a request', async () => {
  const session = await startSession({
    viewport: {width: 390, height: 1900},
    reducedMotion: 'reduce',
  });
  const {page, tap, getByTestId} = session;
  await tap('connect-guides-row');
  await getByTestId('guide-row-lcd').waitFor();
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  const descriptions = new Set();
  for (const row of await page.getByTestId(/^guide-row-/).all()) {
    await row.click();
    descriptions.add(
      await getByTestId('wiring-diagram').getAttribute('aria-label'),
    );
    await tap('back-button');
  }

  expect(descriptions.size).toBe(16);
  expect(requestUrls).toEqual([]);
  expect(session.errors).toEqual([]);
});

test('a step scrolls the whole diagram and its sentence into view on a phone', async () => {
  const viewport = {width: 390, height: 844};
  const session = await startSession({viewport, reducedMotion: 'reduce'});
  await session.tap('connect-guides-row');
  await session.tap('guide-row-ds18b20');
  const nextButton = session.getByTestId('next-step-button');
  await nextButton.evaluate(button => button.scrollIntoView({block: 'end'}));

  await nextButton.click();
  await session.page.waitForFunction(
    ([sentence, height]) => sentence.getBoundingClientRect().bottom <= height,
    [
      await session.getByTestId('step-sentence').elementHandle(),
      viewport.height,
    ],
  );

  const header = await session.getByTestId('back-button').boundingBox();
  const diagram = await session.getByTestId('wiring-diagram').boundingBox();
  expect(diagram.y).toBeGreaterThan(header.y + header.height);
  expect(session.errors).toEqual([]);
});

test('the zoom button enlarges the diagram, which a drag then moves', async () => {
  const session = await openFullScreenDiagram();
  const {mouse} = session.page;
  const fitted = await readViewBox(session);

  const zoomed = await readViewBoxAfter(session, () =>
    session.tap('zoom-in-button'),
  );
  const dragged = await readViewBoxAfter(session, async () => {
    await mouse.move(250, 300);
    await mouse.down();
    await mouse.move(150, 300, {steps: 5});
    await mouse.up();
  });

  expect(zoomed.width).toBeCloseTo(fitted.width / 2);
  expect(dragged.x).toBeGreaterThan(zoomed.x);
  expect(session.errors).toEqual([]);
});

test('a pinch enlarges the diagram', async () => {
  const session = await openFullScreenDiagram({hasTouch: true});
  const fitted = await readViewBox(session);

  const pinched = await readViewBoxAfter(session, () =>
    pinchOutward(session.page, {x: 195, y: 300}),
  );

  expect(pinched.width).toBeLessThan(fitted.width);
  expect(session.errors).toEqual([]);
});
