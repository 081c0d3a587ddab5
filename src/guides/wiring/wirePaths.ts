import type {Point} from './wiring';

export type Segment = readonly [start: Point, end: Point];

export const HOP_RADIUS = 7;
const GAP_LENGTH = 8;

/** Adds the corners that join `points` by a vertical and then a horizontal segment. */
export function routeThroughPoints(points: readonly Point[]): Point[] {
  return points.flatMap((point, index): Point[] => {
    const previous = points[index - 1];
    const needsCorner =
      previous && previous[0] !== point[0] && previous[1] !== point[1];
    return needsCorner ? [[previous[0], point[1]], point] : [point];
  });
}

export function listSegments(points: readonly Point[]): Segment[] {
  return points.flatMap((end, index): Segment[] => {
    const start = points[index - 1];
    return start ? [[start, end]] : [];
  });
}

function isBetween(value: number, start: number, end: number): boolean {
  return (value - start) * (value - end) < 0;
}

/** Whether `point` lies on a horizontal or vertical segment, and not at one of its ends. */
export function isInsideSegment(
  [x, y]: Point,
  [[startX, startY], [endX, endY]]: Segment,
): boolean {
  return startX === endX
    ? x === startX && isBetween(y, startY, endY)
    : y === startY && isBetween(x, startX, endX);
}

/** Returns the points where `segment` crosses one of `others`, in order from its start. */
export function findCrossings(
  segment: Segment,
  others: readonly Segment[],
): Point[] {
  const [[startX, startY], [endX]] = segment;
  const getDistance = ([x, y]: Point) => Math.abs(x - startX + y - startY);
  return others
    .flatMap((other): Point[] => {
      const [[otherX, otherY]] = other;
      const point: Point =
        startX === endX ? [startX, otherY] : [otherX, startY];
      return isInsideSegment(point, segment) && isInsideSegment(point, other)
        ? [point]
        : [];
    })
    .sort((a, b) => getDistance(a) - getDistance(b));
}

/** Builds the SVG path of a wire. At a crossing, the horizontal wire has an arc and the vertical wire a gap below that arc. */
export function buildWirePath(
  points: readonly Point[],
  otherSegments: readonly Segment[],
): string {
  const commands = listSegments(points).map(segment => {
    const [[startX, startY], [endX, endY]] = segment;
    const crossings = findCrossings(segment, otherSegments);
    if (startX === endX) {
      const gap = Math.sign(endY - startY) * GAP_LENGTH;
      const gaps = crossings.map(
        ([, y]) => `V${y - HOP_RADIUS - gap / 2}m0 ${gap}`,
      );
      return `${gaps.join('')}V${endY}`;
    }
    const offset = Math.sign(endX - startX) * HOP_RADIUS;
    const sweepFlag = offset > 0 ? 1 : 0;
    const hops = crossings.map(
      ([x]) =>
        `H${x - offset}a${HOP_RADIUS} ${HOP_RADIUS} 0 0 ${sweepFlag} ${2 * offset} 0`,
    );
    return `${hops.join('')}H${endX}`;
  });
  return `M${points[0]?.join(' ')}${commands.join('')}`;
}
