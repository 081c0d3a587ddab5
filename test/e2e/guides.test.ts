import {startSession} from './sessions';

async function openFullScreenDiagram(options) {
  const session = await startSession(options);
  await session.tap('connect-guides-row');
  await session.tap('guide-row-dht11');
  await session.tap('expand-diagram-button');
  await session.getByTestId('zoom-in-button').click({trial: true});
  return session;
}

async function readViewBox({getByTestId}) {
  const viewBox = await getByTestId('wiring-diagram')
    .locator('> svg')
    .getAttribute('viewBox');
  const [x, , width] = viewBox.split(' ').map(Number);
  return {x, width};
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

test('the zoom button enlarges the diagram, which a drag then moves', async () => {
  const session = await openFullScreenDiagram();
  const fitted = await readViewBox(session);

  await session.tap('zoom-in-button');
  const zoomed = await readViewBox(session);
  await session.page.mouse.move(250, 300);
  await session.page.mouse.down();
  await session.page.mouse.move(150, 300, {steps: 5});
  await session.page.mouse.up();

  expect(zoomed.width).toBeCloseTo(fitted.width / 2);
  expect((await readViewBox(session)).x).toBeGreaterThan(zoomed.x);
  expect(session.errors).toEqual([]);
});

test('a pinch enlarges the diagram', async () => {
  const session = await openFullScreenDiagram({hasTouch: true});
  const fitted = await readViewBox(session);
  const devTools = await session.page.context().newCDPSession(session.page);

  for (let spread = 30; spread <= 150; spread += 20) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: spread === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 195 + side * spread,
        y: 300,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  expect((await readViewBox(session)).width).toBeLessThan(fitted.width / 1.5);
  expect(session.errors).toEqual([]);
});
