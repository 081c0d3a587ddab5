import {
  computeViewBox,
  FITTED_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  zoomViewport,
} from './viewport';
import {DIAGRAM_HEIGHT, DIAGRAM_WIDTH} from './wiring/partLayout';

const FRAME = {width: DIAGRAM_WIDTH, height: DIAGRAM_HEIGHT};
const ZOOMED_VIEWPORT = {...FITTED_VIEWPORT, zoom: 2};

test('the fitted viewport centers the whole diagram in a wider frame', () => {
  const frame = {width: DIAGRAM_WIDTH + 100, height: DIAGRAM_HEIGHT};

  expect(computeViewBox(FITTED_VIEWPORT, frame)).toEqual({
    x: -50,
    y: 0,
    ...frame,
  });
});

test('a pinch keeps the point under its focus in position', () => {
  const viewBox = computeViewBox(
    zoomViewport(FITTED_VIEWPORT, FRAME, 2, [100, 60]),
    FRAME,
  );

  expect([viewBox.x + 100 / 2, viewBox.y + 60 / 2]).toEqual([100, 60]);
});

test.each([
  [100, MAX_ZOOM],
  [0.01, 1],
])('a pinch by %d stops at zoom %d', (factor, expectedZoom) => {
  expect(zoomViewport(ZOOMED_VIEWPORT, FRAME, factor, [0, 0]).zoom).toBe(
    expectedZoom,
  );
});

test('a drag stops at the edge of the diagram', () => {
  const viewport = panViewport(ZOOMED_VIEWPORT, FRAME, [5000, 5000]);

  expect(computeViewBox(viewport, FRAME)).toMatchObject({x: 0, y: 0});
});

test('a drag back from beyond the edge moves the diagram at once', () => {
  const beyondEdge = panViewport(ZOOMED_VIEWPORT, FRAME, [5000, 0]);

  expect(
    computeViewBox(panViewport(beyondEdge, FRAME, [-20, 0]), FRAME).x,
  ).toBe(10);
});
