/** The list reorders only when the dragged row overlaps another, so the pointer moves in small steps. */
const DRAG_STEP_LENGTH = 6;

/** Playwright scrolls the list when it retries a click on a row that is still sliding in. */
export async function waitForLayoutTransition({page, getByTestId}) {
  await page.waitForFunction(
    list => list.getBoundingClientRect().left === 0,
    await getByTestId('layout-list').elementHandle(),
  );
}

export async function openLayout(session) {
  await session.connect();
  await session.tap('dashboard-menu-button');
  await session.tap('menu-layout-row');
  await waitForLayoutTransition(session);
}

/** Presses the handle of `cardId` and moves it up to the row of `targetCardId`, without releasing it. */
export async function holdAndRaiseCard(
  {page, getByTestId},
  cardId,
  targetCardId,
) {
  const handle = getByTestId(`layout-${cardId}-handle`);
  await handle.hover();
  const start = await handle.boundingBox();
  const target = await getByTestId(
    `layout-${targetCardId}-handle`,
  ).boundingBox();
  await page.mouse.down();
  // The list ignores pointer events on its rows once it has lifted one.
  await page.waitForFunction(
    element => getComputedStyle(element.parentElement).pointerEvents === 'none',
    await getByTestId(`layout-${cardId}-row`).elementHandle(),
  );
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 4,
    {steps: Math.ceil(Math.abs(target.y - start.y) / DRAG_STEP_LENGTH)},
  );
}
