const SWIPE_STEP_COUNT = 15;
const SWIPE_DISTANCE = 120;

async function createTouchSender(page) {
  const devTools = await page.context().newCDPSession(page);
  return (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
}

export async function pinchOutward(page, {x, y}) {
  const sendTouch = await createTouchSender(page);
  const listPoints = offset => [
    {id: 0, x: x - offset, y},
    {id: 1, x: x + offset, y},
  ];
  await sendTouch('touchStart', listPoints(30));
  for (let offset = 50; offset <= 150; offset += 20) {
    await sendTouch('touchMove', listPoints(offset));
  }
  await sendTouch('touchEnd', []);
}

/** Touches the point `start` and moves by `offset`. Resolves to the function that lifts the finger. */
export async function startSwipe(page, start, offset) {
  const sendTouch = await createTouchSender(page);
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const fraction = step / SWIPE_STEP_COUNT;
    await sendTouch('touchMove', [
      {x: start.x + offset.x * fraction, y: start.y + offset.y * fraction},
    ]);
  }
  return () => sendTouch('touchEnd', []);
}

/** Swipes up from the center of `locator`, waits for the scroll, and returns how far the element moved up. */
export async function measureSwipeScroll(page, locator) {
  await locator.hover();
  // While it waits for a transition, hover() may scroll so far that no room is left to swipe.
  await locator.evaluate(element => element.scrollIntoView({block: 'end'}));
  const {x, y, width, height} = await locator.boundingBox();
  const center = {x: x + width / 2, y: y + height / 2};
  const endSwipe = await startSwipe(page, center, {x: 0, y: -SWIPE_DISTANCE});
  // Chromium scrolls on its compositor thread, some frames after it acknowledges a touch.
  await page.waitForFunction(
    ([element, maxY]) => element.getBoundingClientRect().y < maxY,
    [await locator.elementHandle(), y - SWIPE_DISTANCE / 2],
  );
  await endSwipe();
  return y - (await locator.boundingBox()).y;
}
