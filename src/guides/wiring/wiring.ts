import type {ComponentType} from 'react';
import type {SvgProps} from 'react-native-svg';
import type {BoardPin, Side} from './board';

export type Point = readonly [x: number, y: number];

/** A drawing with a 120 × 80 view box. */
export type PartImage = ComponentType<SvgProps>;

export type SupportPartKind = 'transistor' | 'shifter' | 'supply' | 'charger';
export type TerminalOwner = 'board' | 'module' | SupportPartKind;

export type TerminalId =
  `board.${BoardPin | 'USB'}` | `${'module' | SupportPartKind}.${string}`;

export type ModulePin = {
  name: string;
  /** Seen from the module: it drives an `analog` or `output` pin and is driven through an `input` pin. */
  signal: 'power' | 'analog' | 'output' | 'input' | 'bidirectional';
  /** The high level of an output that stays below the module's supply voltage. */
  outputVolts?: number;
  purpose: string;
  /** How a step names a lead that has no printed label. */
  phrase?: string;
};

export type Module = {
  /** What a step calls the module: "the sensor’s VCC pin". */
  noun: string;
  image: PartImage;
  centerX: number;
  pinPitch: number;
  /** Where each pin's leg ends in `image`. Defaults to a centered row on the bottom edge. */
  legTips?: Point[];
  pins: ModulePin[];
};

/** A part with two legs. The band of a diode or a capacitor faces the connection's `to` end. */
export type InlinePart = {
  center: Point;
  /** On a vertical wire the label is on the right by default. */
  isLabelOnLeft?: boolean;
} & ({kind: 'resistor'; ohms: number} | {kind: 'diode' | 'capacitor'});

export type WireColor =
  'red' | 'black' | 'yellow' | 'green' | 'blue' | 'orange' | 'brown' | 'purple';

/** One wiring step. Its wire runs vertically and then horizontally to each next point. */
export type Connection = {
  from: TerminalId;
  to: TerminalId;
  color: WireColor;
  through?: InlinePart;
  waypoints?: Point[];
  /** Moves that end from the terminal to a point on an earlier wire of the terminal. */
  fromJunction?: Point;
  toJunction?: Point;
  /** Follows the sentence that is generated for the step. */
  tip?: string;
};

/** The one source of a guide's diagram, steps, pin table and parts list. */
export type Wiring = {
  /** The side of the diagram on which the board is drawn. */
  boardSide: Side;
  module: Module;
  supportParts?: {kind: SupportPartKind; center: Point}[];
  connections: Connection[];
};

export function parseTerminalId(id: TerminalId) {
  const [owner, pinName] = id.split('.') as [TerminalOwner, string];
  return {owner, pinName};
}
