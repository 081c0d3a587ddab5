import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  layOutBoard,
  layOutModule,
  layOutSupportPart,
  type Label,
  type Terminal,
} from './partLayout';
import {
  buildWirePath,
  isInsideSegment,
  listSegments,
  routeThroughPoints,
} from './wirePaths';
import type {InlinePart, Point, TerminalId, Wiring} from './wiring';
import {formatPartLabel} from './wiringText';

export type DiagramLayout = ReturnType<typeof layOutDiagram>;
export type WireLayout = DiagramLayout['wires'][number];

/** A wire reaches the far header by passing below the USB socket and along the diagram's edge. */
const BYPASS_Y = DIAGRAM_HEIGHT - 8;
const BYPASS_INSET = 6;

export const INLINE_PART_SIZES = {
  resistor: {length: 30, thickness: 12},
  diode: {length: 24, thickness: 11},
  capacitor: {length: 24, thickness: 19},
} as const;

function layOutInlinePart(part: InlinePart, points: readonly Point[]) {
  const [x, y] = part.center;
  const segment = listSegments(points).find(candidate =>
    isInsideSegment(part.center, candidate),
  );
  if (!segment) {
    throw new Error(`The ${part.kind} at (${x}, ${y}) is not on its wire`);
  }
  const [[startX, startY], [endX, endY]] = segment;
  const text = formatPartLabel(part);
  const sideLabel: Label = part.isLabelOnLeft
    ? {text, position: [x - 9, y], anchor: 'end'}
    : {text, position: [x + 9, y], anchor: 'start'};
  const label: Label =
    startX === endX
      ? sideLabel
      : {text, position: [x, y - 18], anchor: 'middle'};
  const angle = (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  // A resistor has no direction, so its bands always read from the left or the top.
  return {
    part,
    angle: part.kind === 'resistor' ? Math.abs(angle % 180) : angle,
    label,
  };
}

/** Computes the position of everything that a wiring diagram shows. */
export function layOutDiagram(wiring: Wiring) {
  const board = layOutBoard(wiring.boardSide);
  const module = layOutModule(wiring.module);
  const supportParts = (wiring.supportParts ?? []).map(({kind, center}) =>
    layOutSupportPart(kind, center),
  );
  // The near header is first, so a wire to GND takes the nearer of the two GND pins.
  const terminals: Terminal[] = [
    ...board.nearHeader,
    ...board.farHeader,
    board.usbSocket,
    ...module.terminals,
    ...supportParts.flatMap(part => part.terminals),
  ];

  function getTerminal(id: TerminalId): Terminal {
    const terminal = terminals.find(candidate => candidate.id === id);
    if (!terminal) {
      throw new Error(`The diagram has no terminal ${id}`);
    }
    return terminal;
  }

  function listApproachPoints(terminal: Terminal): Point[] {
    const {position} = terminal;
    if (terminal === board.usbSocket) {
      return [[position[0], BYPASS_Y], position];
    }
    const bypassX =
      wiring.boardSide === 'left' ? BYPASS_INSET : DIAGRAM_WIDTH - BYPASS_INSET;
    return board.farHeader.includes(terminal)
      ? [[bypassX, BYPASS_Y], position]
      : [position];
  }

  const routes = wiring.connections.map(connection => {
    const {fromJunction, toJunction, waypoints = []} = connection;
    const from = getTerminal(connection.from);
    const to = getTerminal(connection.to);
    return {
      connection,
      terminals: [from, to],
      junctions: [fromJunction, toJunction].filter(
        point => point !== undefined,
      ),
      points: routeThroughPoints([
        fromJunction ?? from.position,
        ...waypoints,
        ...(toJunction ? [toJunction] : listApproachPoints(to)),
      ]),
    };
  });

  const wires = routes.map(route => {
    const {through} = route.connection;
    const otherSegments = routes
      .filter(other => other !== route)
      .flatMap(other => listSegments(other.points));
    return {
      ...route,
      path: buildWirePath(route.points, otherSegments),
      inlinePart: through && layOutInlinePart(through, route.points),
    };
  });

  return {board, module, supportParts, terminals, wires};
}

/** Returns the point that a step's wire leads to. */
export function findWireEnd(wiring: Wiring, stepIndex: number): Point {
  const end = layOutDiagram(wiring).wires[stepIndex]?.points.slice(-1)[0];
  if (!end) {
    throw new Error(`The wiring has no step at index ${stepIndex}`);
  }
  return end;
}
