import {clamp} from 'tools';
import {
  createCenteredBox,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type Box,
} from './wiring/partLayout';
import type {Point} from './wiring/wiring';

export type Size = {width: number; height: number};

/** `center` is in diagram units. At zoom 1 the whole diagram fits the frame. */
export type Viewport = {zoom: number; center: Point};

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

export const FITTED_VIEWPORT: Viewport = {
  zoom: MIN_ZOOM,
  center: [DIAGRAM_WIDTH / 2, DIAGRAM_HEIGHT / 2],
};

export function multiplyZoom(zoom: number, factor: number): number {
  return clamp(zoom * factor, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the number of screen points in one diagram unit. */
function computeScale(zoom: number, frame: Size): number {
  return (
    zoom * Math.min(frame.width / DIAGRAM_WIDTH, frame.height / DIAGRAM_HEIGHT)
  );
}

function clampCenter(
  center: number,
  visibleLength: number,
  fullLength: number,
) {
  const margin = Math.min(visibleLength, fullLength) / 2;
  return clamp(center, margin, fullLength - margin);
}

/** Returns the region that fills `frame`, moved as needed to stay on the diagram. */
export function computeViewBox({zoom, center}: Viewport, frame: Size): Box {
  const scale = computeScale(zoom, frame);
  const [width, height] = [frame.width / scale, frame.height / scale];
  return createCenteredBox(
    [
      clampCenter(center[0], width, DIAGRAM_WIDTH),
      clampCenter(center[1], height, DIAGRAM_HEIGHT),
    ],
    width,
    height,
  );
}

/** Moves the diagram by a drag of `distance` screen points. */
export function panViewport(
  viewport: Viewport,
  frame: Size,
  distance: Point,
): Viewport {
  const scale = computeScale(viewport.zoom, frame);
  const {x, y, width, height} = computeViewBox(viewport, frame);
  return {
    zoom: viewport.zoom,
    center: [
      x + width / 2 - distance[0] / scale,
      y + height / 2 - distance[1] / scale,
    ],
  };
}

/** Multiplies the zoom by `factor`. What is under `focus`, a point of the frame, stays there. */
export function zoomViewport(
  viewport: Viewport,
  frame: Size,
  factor: number,
  focus: Point,
): Viewport {
  const zoom = multiplyZoom(viewport.zoom, factor);
  const shift = viewport.zoom / zoom - 1;
  const {center} = panViewport(viewport, frame, [
    (focus[0] - frame.width / 2) * shift,
    (focus[1] - frame.height / 2) * shift,
  ]);
  return {zoom, center};
}
