import {findGpioNumber} from 'guides/wiring/board';
import {parseTerminalId} from 'guides/wiring/wiring';

const SOURCE_VOLTS = {
  'board.VIN': 5,
  'board.3V3': 3.3,
  'board.GND': 0,
  'supply.+': 5,
  'supply.−': 0,
};

/** A level shifter pulls each channel up to the supply pin of its side. */
const SHIFTER_PULL_UPS = {HV1: 'HV', HV2: 'HV', LV1: 'LV', LV2: 'LV'};

const RELAXATION_ROUND_COUNT = 100;

/** Returns every terminal that `connections` join to `terminal`, itself included. */
function collectTerminals(connections, terminal) {
  const terminals = new Set([terminal]);
  for (const current of terminals) {
    connections
      .filter(({from, to}) => from === current || to === current)
      .forEach(({from, to}) => terminals.add(from).add(to));
  }
  return [...terminals].sort();
}

/** Returns the terminals that plain wires join to `terminal`. */
export function listNetTerminals(wiring, terminal) {
  return collectTerminals(
    wiring.connections.filter(({through}) => !through),
    terminal,
  );
}

export function listSourceVolts(wiring, terminal) {
  return listNetTerminals(wiring, terminal).flatMap(
    id => SOURCE_VOLTS[id] ?? [],
  );
}

export function listGpioTerminals({connections}) {
  return [...new Set(connections.flatMap(({from, to}) => [from, to]))].filter(
    id => {
      const {owner, pinName} = parseTerminalId(id);
      return owner === 'board' && findGpioNumber(pinName) !== undefined;
    },
  );
}

/** Returns the highest voltage that the module or the level shifter can drive on `terminal`, if any. */
function findDriveVolts(wiring, terminal) {
  const {owner, pinName} = parseTerminalId(terminal);
  if (owner === 'shifter' && SHIFTER_PULL_UPS[pinName]) {
    return listSourceVolts(wiring, `shifter.${SHIFTER_PULL_UPS[pinName]}`)[0];
  }
  const {pins} = wiring.module;
  const pin = pins.find(({name}) => terminal === `module.${name}`);
  if (!pin || pin.signal === 'input' || pin.signal === 'power') {
    return undefined;
  }
  return (
    pin.outputVolts ??
    Math.max(
      ...pins.flatMap(({name}) => listSourceVolts(wiring, `module.${name}`)),
    )
  );
}

/** Computes the voltage on `terminal` while every output is high, by nodal analysis of the resistors. */
export function computeHighestVolts(wiring, terminal) {
  const getNetId = id => listNetTerminals(wiring, id).join();
  const resistors = wiring.connections.filter(
    ({through}) => through?.kind === 'resistor',
  );
  const volts = new Map();
  const floatingNets = new Map();
  for (const id of [
    terminal,
    ...resistors.flatMap(({from, to}) => [from, to]),
  ]) {
    const drives = listNetTerminals(wiring, id).flatMap(
      member => SOURCE_VOLTS[member] ?? findDriveVolts(wiring, member) ?? [],
    );
    const netId = getNetId(id);
    volts.set(netId, Math.max(0, ...drives));
    if (drives.length === 0) {
      floatingNets.set(
        netId,
        resistors.flatMap(({from, to, through}) => {
          const ends = [getNetId(from), getNetId(to)];
          return ends.includes(netId)
            ? {
                neighbor: ends.find(end => end !== netId),
                conductance: 1 / through.ohms,
              }
            : [];
        }),
      );
    }
  }
  for (let round = 0; round < RELAXATION_ROUND_COUNT; round++) {
    floatingNets.forEach((branches, netId) => {
      const totalConductance = branches.reduce(
        (sum, branch) => sum + branch.conductance,
        0,
      );
      volts.set(
        netId,
        branches.reduce(
          (sum, {neighbor, conductance}) =>
            sum + (volts.get(neighbor) * conductance) / totalConductance,
          0,
        ),
      );
    });
  }
  return volts.get(getNetId(terminal));
}
