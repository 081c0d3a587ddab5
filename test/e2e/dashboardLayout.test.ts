import {holdAndRaiseCard, openLayout} from './layoutActions';
import {startSession} from './sessions';
import {measureSwipeScroll} from './touchActions';

test('check 10, dashboard layout: hiding Gas and dragging Distance to the top survive a restart', async () => {
  const session = await startSession();
  const {page} = session;
  await openLayout(session);

  await session.tap('layout-gas-switch');
  await holdAndRaiseCard(session, 'distance', 'temp');
  await page.mouse.up();
  await page.getByLabel('Distance, position 1 of 16').waitFor();
  await page.reload();
  await session.connect();

  await session.getByTestId('distance-value').waitFor();
  const cardIds = await page
    .getByTestId(/^card-/)
    .evaluateAll(cards => cards.map(card => card.dataset.testid));
  expect(cardIds.slice(0, 2)).toEqual(['card-distance', 'card-temp']);
  expect(cardIds).not.toContain('card-gas');
  expect(session.errors).toEqual([]);
});

test('a swipe outside the handles scrolls the layout list', async () => {
  const session = await startSession({hasTouch: true});
  await openLayout(session);

  const distance = await measureSwipeScroll(
    session.page,
    session.getByTestId('layout-pot-row'),
  );

  expect(distance).toBeGreaterThan(50);
  expect(session.errors).toEqual([]);
});
