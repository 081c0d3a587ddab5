import {listNetTerminals} from '../../../test/helpers/netlist';
import {GUIDE_IDS, GUIDES} from '../catalog';
import {INLINE_PART_SIZES, layOutDiagram} from './diagramLayout';
import {
  createCenteredBox,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  estimateLabelWidth,
  LABEL_FONT_SIZE,
} from './partLayout';
import {
  findCrossings,
  HOP_RADIUS,
  isInsideSegment,
  listSegments,
} from './wirePaths';

const WIRE_WIDTH = 4;
const PAD_DIAMETER = 10;
const ANCHOR_SHARES = {start: 0, middle: 0.5, end: 1};

function overlaps(a, b) {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

function createLabelBox({text, position: [x, y], anchor}) {
  const width = estimateLabelWidth(text);
  return {
    name: `label ${text}`,
    x: x - width * ANCHOR_SHARES[anchor],
    y: y - LABEL_FONT_SIZE / 2,
    width,
    height: LABEL_FONT_SIZE,
  };
}

function createSegmentBox([[startX, startY], [endX, endY]]) {
  return createCenteredBox(
    [(startX + endX) / 2, (startY + endY) / 2],
    Math.abs(endX - startX) || WIRE_WIDTH,
    Math.abs(endY - startY) || WIRE_WIDTH,
  );
}

function createInlinePartBox({part, angle}) {
  const {length, thickness} = INLINE_PART_SIZES[part.kind];
  const size = angle % 180 === 0 ? [length, thickness] : [thickness, length];
  return {name: part.kind, ...createCenteredBox(part.center, ...size)};
}

function listLabelBoxes({terminals, supportParts, wires}) {
  return [
    ...terminals.map(terminal => terminal.label),
    ...supportParts.map(part => part.caption),
    ...wires.flatMap(wire => wire.inlinePart?.label ?? []),
  ].map(createLabelBox);
}

/** Returns everything that `wire` must stay clear of. */
function listObstacles(layout, wire) {
  const {board, module, supportParts, terminals, wires} = layout;
  // A wire enters the board only as far as its outer rows of pins.
  const boardInterior = {
    ...board.box,
    x: board.box.x + 8,
    width: board.box.width - 16,
  };
  return [
    ...listLabelBoxes(layout),
    {name: 'board', ...boardInterior},
    {name: 'module', ...module.imageBox},
    ...module.terminals.map(({id, tagBox}) => ({name: id, ...tagBox})),
    ...supportParts.map(({kind, box}) => ({name: kind, ...box})),
    ...terminals
      .filter(terminal => !wire.terminals.includes(terminal))
      .map(({id, position}) => ({
        name: id,
        ...createCenteredBox(position, PAD_DIAMETER, PAD_DIAMETER),
      })),
    ...wires
      .filter(other => other !== wire && other.inlinePart)
      .map(other => createInlinePartBox(other.inlinePart)),
  ];
}

function listCollisions(wiring) {
  const layout = layOutDiagram(wiring);
  return layout.wires.flatMap(wire =>
    listObstacles(layout, wire)
      .filter(box =>
        listSegments(wire.points).some(segment =>
          overlaps(createSegmentBox(segment), box),
        ),
      )
      .map(box => box.name),
  );
}

function listPairs(items) {
  return items.flatMap((a, index) => items.slice(index + 1).map(b => [a, b]));
}

function isOnSegment(point, segment) {
  return (
    isInsideSegment(point, segment) ||
    segment.some(end => end.join() === point.join())
  );
}

/** Returns the terminal whose net `wire` carries at `point`. A part in the wire separates two nets. */
function findTerminalAt({connection, points}, point) {
  const segments = listSegments(points);
  const locate = target => {
    const index = segments.findIndex(segment => isOnSegment(target, segment));
    const [x, y] = points[index];
    return (
      index * (DIAGRAM_WIDTH + DIAGRAM_HEIGHT) +
      Math.hypot(target[0] - x, target[1] - y)
    );
  };
  const isPastPart =
    connection.through && locate(point) > locate(connection.through.center);
  return isPastPart ? connection.to : connection.from;
}

describe.each(GUIDE_IDS)('the %s diagram', guideId => {
  const {wiring} = GUIDES[guideId];
  const layout = layOutDiagram(wiring);

  test('has no wire through a label, a part or a pin that it does not join', () => {
    expect(listCollisions(wiring)).toEqual([]);
  });

  test('has no overlapping labels, tags or inline parts', () => {
    const partBoxes = layout.wires.flatMap(({inlinePart}) =>
      inlinePart ? createInlinePartBox(inlinePart) : [],
    );
    const tagBoxes = layout.module.terminals.map(terminal => terminal.tagBox);
    const pairs = [
      ...listPairs([...listLabelBoxes(layout), ...partBoxes]),
      ...listPairs(tagBoxes),
    ];

    expect(pairs.filter(([a, b]) => overlaps(a, b))).toEqual([]);
  });

  test('lies inside its view box', () => {
    const boxes = [
      layout.module.imageBox,
      ...layout.module.terminals.map(terminal => terminal.tagBox),
      ...layout.supportParts.map(part => part.box),
      ...listLabelBoxes(layout),
      ...layout.wires.flatMap(wire =>
        listSegments(wire.points).map(createSegmentBox),
      ),
    ];

    expect(
      boxes.filter(
        ({x, y, width, height}) =>
          x < 0 ||
          y < 0 ||
          x + width > DIAGRAM_WIDTH ||
          y + height > DIAGRAM_HEIGHT,
      ),
    ).toEqual([]);
  });

  test('lets two wires touch only at a junction, or at a crossing with room for its arc', () => {
    const ambiguousContacts = listPairs(layout.wires).flatMap(([a, b]) =>
      listSegments(a.points).flatMap(segment =>
        listSegments(b.points).filter(other => {
          const isJunction = [...a.junctions, ...b.junctions].some(
            point => isOnSegment(point, segment) && isOnSegment(point, other),
          );
          const isClearCrossing = findCrossings(segment, [other]).some(
            ([x, y]) =>
              [...segment, ...other].every(
                end => Math.hypot(end[0] - x, end[1] - y) > 2 * HOP_RADIUS,
              ),
          );
          return (
            overlaps(createSegmentBox(segment), createSegmentBox(other)) &&
            !isJunction &&
            !isClearCrossing
          );
        }),
      ),
    );

    expect(ambiguousContacts).toEqual([]);
  });

  test('puts each junction on an earlier wire of the net that it names', () => {
    const misplacedJunctions = wiring.connections.flatMap((connection, index) =>
      [
        [connection.fromJunction, connection.from],
        [connection.toJunction, connection.to],
      ].filter(
        ([point, terminal]) =>
          point &&
          !layout.wires
            .slice(0, index)
            .some(
              wire =>
                listSegments(wire.points).some(segment =>
                  isOnSegment(point, segment),
                ) &&
                listNetTerminals(wiring, terminal).includes(
                  findTerminalAt(wire, point),
                ),
            ),
      ),
    );

    expect(misplacedJunctions).toEqual([]);
  });
});

test('the collision check reports a wire that runs along the header', () => {
  const {wiring} = GUIDES.soil;
  const connections = [
    {from: 'module.AOUT', to: 'board.D26', waypoints: [[216, 170]]},
  ];

  expect(listCollisions({...wiring, connections})).toEqual(
    expect.arrayContaining(['board.D33', 'board.D25']),
  );
});

test('a crossing is an arc in the horizontal wire and a gap in the vertical wire', () => {
  const [groundWire, , dataWire] = layOutDiagram(GUIDES.dht11.wiring).wires;

  expect(dataWire.path).toBe('M100 130V190H147a7 7 0 0 1 14 0H216');
  expect(groundWire.path).toBe('M154 130V179m0 8V310H216');
});
