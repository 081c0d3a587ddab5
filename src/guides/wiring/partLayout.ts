import {strings} from 'strings';
import {BOARD_HEADERS, type Side} from './board';
import {SUPPORT_PARTS} from './supportParts';
import type {Module, Point, SupportPartKind, TerminalId} from './wiring';

export type Box = {x: number; y: number; width: number; height: number};

/** `position` is on the vertical middle of the text. */
export type Label = {
  text: string;
  position: Point;
  anchor: 'start' | 'middle' | 'end';
};

export type Terminal = {id: TerminalId; position: Point; label: Label};

export const DIAGRAM_WIDTH = 350;
export const DIAGRAM_HEIGHT = 374;
export const LABEL_FONT_SIZE = 11;

const BOARD_SIZE = {width: 128, height: 344};
const BOARD_MARGIN = 14;
const FIRST_PIN_Y = 50;
const BOARD_PIN_PITCH = 20;
const BOARD_PIN_INSET = 8;
const USB_SOCKET_Y = 354;

const IMAGE_SIZE = {width: 120, height: 80};
const IMAGE_SCALE = 1.2;
const IMAGE_LEG_PITCH = 12;
const TAG_TOP = 112;
const TAG_HEIGHT = 18;

/** The distance from a terminal of a support part to the middle of its label. */
const SUPPORT_LABEL_INSET = 13;

/** An upper estimate for bold system fonts, because SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(text: string): number {
  const capitalCount = text.replace(/[^A-ZΩ]/g, '').length;
  return capitalCount * 7.7 + (text.length - capitalCount) * 6.2;
}

export function createCenteredBox(
  [x, y]: Point,
  width: number,
  height: number,
): Box {
  return {x: x - width / 2, y: y - height / 2, width, height};
}

export function layOutBoard(boardSide: Side) {
  const x =
    boardSide === 'left'
      ? BOARD_MARGIN
      : DIAGRAM_WIDTH - BOARD_MARGIN - BOARD_SIZE.width;
  const centerX = x + BOARD_SIZE.width / 2;

  function layOutHeader(side: Side): Terminal[] {
    const outward = side === 'left' ? -1 : 1;
    const pinX = centerX + outward * (BOARD_SIZE.width / 2 - BOARD_PIN_INSET);
    return BOARD_HEADERS[side].map((name, index) => {
      const y = FIRST_PIN_Y + index * BOARD_PIN_PITCH;
      return {
        id: `board.${name}`,
        position: [pinX, y],
        label: {
          text: name,
          position: [pinX - outward * 9, y],
          anchor: side === 'left' ? 'start' : 'end',
        },
      };
    });
  }

  const usbSocket: Terminal = {
    id: 'board.USB',
    position: [centerX, USB_SOCKET_Y],
    label: {
      text: 'USB',
      position: [centerX, USB_SOCKET_Y - 34],
      anchor: 'middle',
    },
  };
  return {
    box: {x, y: 4, ...BOARD_SIZE},
    /** The header that faces the module. */
    nearHeader: layOutHeader(boardSide === 'left' ? 'right' : 'left'),
    farHeader: layOutHeader(boardSide),
    usbSocket,
  };
}

/** Lays out the module's drawing, with a leg from it to the name tag of each pin. */
export function layOutModule({centerX, pinPitch, pins, legTips}: Module) {
  const width = IMAGE_SIZE.width * IMAGE_SCALE;
  const height = IMAGE_SIZE.height * IMAGE_SCALE;
  const imageBox = {x: centerX - width / 2, y: 2, width, height};
  const tagWidth = Math.max(
    24,
    ...pins.map(pin => estimateLabelWidth(pin.name) + 6),
  );
  const terminals = pins.map(({name}, index) => {
    const offset = index - (pins.length - 1) / 2;
    const x = centerX + offset * pinPitch;
    const [tipX, tipY] = legTips?.[index] ?? [
      IMAGE_SIZE.width / 2 + offset * IMAGE_LEG_PITCH,
      IMAGE_SIZE.height,
    ];
    const tagCenter: Point = [x, TAG_TOP + TAG_HEIGHT / 2];
    const terminal: Terminal = {
      id: `module.${name}`,
      position: [x, TAG_TOP + TAG_HEIGHT],
      label: {text: name, position: tagCenter, anchor: 'middle'},
    };
    return {
      ...terminal,
      tagBox: createCenteredBox(tagCenter, tagWidth, TAG_HEIGHT),
      legPath: `M${imageBox.x + tipX * IMAGE_SCALE} ${imageBox.y + tipY * IMAGE_SCALE}L${x} ${TAG_TOP - 3}v3`,
    };
  });
  return {imageBox, terminals};
}

export function layOutSupportPart(kind: SupportPartKind, center: Point) {
  const {width, height, captionOffset, terminals} = SUPPORT_PARTS[kind];
  const [centerX, centerY] = center;
  const caption: Label = {
    text: strings.wiring.parts[kind].label,
    position: [centerX + captionOffset[0], centerY + captionOffset[1]],
    anchor: 'middle',
  };
  return {
    kind,
    box: createCenteredBox(center, width, height),
    caption,
    terminals: Object.entries(terminals).map(
      ([name, [offsetX, offsetY]]): Terminal => {
        const [x, y] = [centerX + offsetX, centerY + offsetY];
        const labelPosition: Point =
          offsetY === 0
            ? [x - Math.sign(offsetX) * SUPPORT_LABEL_INSET, y]
            : [x, y - Math.sign(offsetY) * SUPPORT_LABEL_INSET];
        return {
          id: `${kind}.${name}`,
          position: [x, y],
          label: {text: name, position: labelPosition, anchor: 'middle'},
        };
      },
    ),
  };
}
