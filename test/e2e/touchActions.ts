const SWIPE_STEP_COUNT = 15;

/** Touches the point `start` and moves by `offset`. Resolves to the function that lifts the finger. */
export async function startSwipe(page, start, offset) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const fraction = step / SWIPE_STEP_COUNT;
    await sendTouch('touchMove', [
      {x: start.x + offset.x * fraction, y: start.y + offset.y * fraction},
    ]);
  }
  return () => sendTouch('touchEnd', []);
}

/** Swipes up from the center of `locator` and returns how far the element moved up. */
export async function measureSwipeScroll(page, locator) {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  const center = {x: x + width / 2, y: y + height / 2};
  const endSwipe = await startSwipe(page, center, {x: 0, y: -120});
  await endSwipe();
  return y - (await locator.boundingBox()).y;
}
