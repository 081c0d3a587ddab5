import {strings} from 'strings';
import {findGpioNumber} from './board';
import {formatResistance, getResistorBands} from './resistorCode';
import {SUPPORT_PARTS} from './supportParts';
import {
  parseTerminalId,
  type Connection,
  type InlinePart,
  type PartImage,
  type TerminalId,
  type Wiring,
} from './wiring';

export type WiringStep = {title: string; sentence: string};
export type PinRow = {
  name: string;
  purpose: string;
  /** Undefined for a pin that stays unconnected. */
  destination?: string;
  /** The parts between the pin and its destination. */
  route?: string;
};
export type ExtraPart = {
  name: string;
  detail: string;
  picture: InlinePart | PartImage;
};

const {parts: partStrings} = strings.wiring;

/** The short label of a part in a diagram: "10 kΩ". */
export function formatPartLabel(part: InlinePart): string {
  return part.kind === 'resistor'
    ? formatResistance(part.ohms)
    : partStrings[part.kind].label;
}

function formatPartNoun(part: InlinePart): string {
  return part.kind === 'resistor'
    ? strings.wiring.describeResistor(formatPartLabel(part))
    : partStrings[part.kind].noun;
}

function formatTerminalName(id: TerminalId): string {
  const {owner, pinName} = parseTerminalId(id);
  return owner === 'board' || owner === 'module'
    ? pinName
    : `${partStrings[owner].shortName} ${pinName}`;
}

function describeTerminal(
  {module}: Wiring,
  id: TerminalId,
  isJunction: boolean,
): string {
  const {owner, pinName} = parseTerminalId(id);
  const phrase = module.pins.find(pin => id === `module.${pin.name}`)?.phrase;
  if (phrase) {
    return phrase;
  }
  if (isJunction) {
    return strings.wiring.describeJunction(pinName);
  }
  if (owner === 'board') {
    return strings.wiring.describeBoardPin(pinName);
  }
  return owner === 'module'
    ? strings.wiring.describePartPin(module.noun, pinName)
    : partStrings[owner].describePin(pinName);
}

function describeConnection(wiring: Wiring, connection: Connection): string {
  const {from, to, fromJunction, toJunction, through} = connection;
  const start = describeTerminal(wiring, from, fromJunction !== undefined);
  const end = describeTerminal(wiring, to, toJunction !== undefined);
  return through
    ? strings.wiring.describePartStep(formatPartNoun(through), start, end)
    : strings.wiring.describeWire(start, end);
}

export function listWiringSteps(wiring: Wiring): WiringStep[] {
  return wiring.connections.map(connection => {
    const {from, to, through, tip = ''} = connection;
    return {
      title: [
        formatTerminalName(from),
        ...(through ? [formatPartLabel(through)] : []),
        formatTerminalName(to),
      ].join(' → '),
      sentence: `${describeConnection(wiring, connection)} ${tip}`.trim(),
    };
  });
}

type Trace = {end: TerminalId; partNouns: string[]};

/** Follows the wire that leaves `start`, through any parts, to a board pin or a supply. */
function traceTerminal(wiring: Wiring, start: TerminalId): Trace | undefined {
  const connection = wiring.connections.find(
    ({from, fromJunction}) => from === start && !fromJunction,
  );
  if (!connection) {
    return undefined;
  }
  const {to, through} = connection;
  const partNouns = through ? [formatPartNoun(through)] : [];
  const {owner, pinName} = parseTerminalId(to);
  if (owner === 'board' || owner === 'module') {
    return {end: to, partNouns};
  }
  const nextPin = SUPPORT_PARTS[owner].signalPaths?.[pinName];
  const rest = nextPin && traceTerminal(wiring, `${owner}.${nextPin}`);
  return rest
    ? {
        end: rest.end,
        partNouns: [...partNouns, partStrings[owner].noun, ...rest.partNouns],
      }
    : {end: to, partNouns};
}

export function listPinRows(wiring: Wiring): PinRow[] {
  return wiring.module.pins.map(({name, purpose}) => {
    const trace = traceTerminal(wiring, `module.${name}`);
    return {
      name,
      purpose,
      destination: trace && formatTerminalName(trace.end),
      route: trace?.partNouns.length
        ? strings.wiring.describeRoute(trace.partNouns)
        : undefined,
    };
  });
}

/** Returns the names of the board's GPIO pins that the circuit uses. */
export function listGpioPins(wiring: Wiring): string[] {
  return listPinRows(wiring)
    .flatMap(row => row.destination ?? [])
    .filter(name => findGpioNumber(name) !== undefined);
}

function describeInlinePart(part: InlinePart, count: number): ExtraPart {
  if (part.kind !== 'resistor') {
    const {name, detail} = partStrings[part.kind];
    return {name, detail, picture: part};
  }
  return {
    name: strings.wiring.formatPartCount(formatPartNoun(part), count),
    detail: strings.wiring.describeBands(getResistorBands(part.ohms)),
    picture: part,
  };
}

/** Lists what the circuit needs besides the board, the module and wires. */
export function listExtraParts({
  supportParts = [],
  connections,
}: Wiring): ExtraPart[] {
  const inlineParts = connections.flatMap(({through}) => through ?? []);
  const labels = inlineParts.map(formatPartLabel);
  return [
    ...supportParts.map(({kind}) => {
      const {name, detail} = partStrings[kind];
      return {name, detail, picture: SUPPORT_PARTS[kind].image};
    }),
    ...inlineParts.flatMap((part, index) => {
      const label = formatPartLabel(part);
      const count = labels.filter(other => other === label).length;
      return labels.indexOf(label) === index
        ? describeInlinePart(part, count)
        : [];
    }),
  ];
}
