import {
  computeHighestVolts,
  listGpioTerminals,
  listNetTerminals,
  listSourceVolts,
} from '../../../test/helpers/netlist';
import {GUIDE_IDS, GUIDES} from '../catalog';
import {findGpioNumber} from './board';
import {listPinRows} from './wiringText';

const MAX_GPIO_VOLTS = 3.6;
const ADC1_GPIOS = [32, 33, 34, 35, 36, 39];
const INPUT_ONLY_GPIOS = [34, 35, 36, 39];

function listOvervoltedGpios(wiring) {
  return listGpioTerminals(wiring).filter(
    terminal => computeHighestVolts(wiring, terminal) > MAX_GPIO_VOLTS,
  );
}

/** Returns the GPIO number that each module pin with one of `signals` leads to. */
function listSignalGpios(signals) {
  return Object.values(GUIDES).flatMap(({wiring}) =>
    listPinRows(wiring)
      .filter((_row, index) =>
        signals.includes(wiring.module.pins[index].signal),
      )
      .map(row => findGpioNumber(row.destination)),
  );
}

function mapConnections(guideId, mapConnection) {
  const {wiring} = GUIDES[guideId];
  return {...wiring, connections: wiring.connections.flatMap(mapConnection)};
}

describe.each(GUIDE_IDS)('the %s circuit', guideId => {
  const {wiring} = GUIDES[guideId];

  test('puts at most 3.6 V on a GPIO', () => {
    expect(listOvervoltedGpios(wiring)).toEqual([]);
  });

  test('joins no two power sources of different voltages', () => {
    const shortedConnections = wiring.connections.filter(
      ({from}) => new Set(listSourceVolts(wiring, from)).size > 1,
    );

    expect(shortedConnections).toEqual([]);
  });

  test('connects each power pin directly to a source', () => {
    const unpoweredPins = wiring.module.pins.filter(
      ({name, signal}) =>
        signal === 'power' &&
        listSourceVolts(wiring, `module.${name}`).length === 0,
    );

    expect(unpoweredPins).toEqual([]);
  });
});

test.each([
  ['mq2', 'board.D33'],
  ['hcsr04', 'board.RX2'],
])('the %s divider gives 3.33 V on %s', (guideId, terminal) => {
  expect(computeHighestVolts(GUIDES[guideId].wiring, terminal)).toBeCloseTo(
    3.33,
  );
});

describe('the voltage check reports', () => {
  test('a divider without its resistor to GND', () => {
    const wiring = mapConnections('hcsr04', connection =>
      connection.through?.ohms === 2000 ? [] : connection,
    );

    expect(listOvervoltedGpios(wiring)).toEqual(['board.RX2']);
  });

  test.each([
    ['potentiometer', ['board.D34']],
    ['lcd', ['board.D21', 'board.D22']],
  ])('the %s circuit with VIN for 3V3', (guideId, expectedTerminals) => {
    const wiring = mapConnections(guideId, connection =>
      connection.to === 'board.3V3'
        ? {...connection, to: 'board.VIN'}
        : connection,
    );

    expect(listOvervoltedGpios(wiring)).toEqual(expectedTerminals);
  });
});

test('the four analog pins use ADC1', () => {
  const gpios = listSignalGpios(['analog']);

  expect(gpios).toHaveLength(4);
  expect(ADC1_GPIOS).toEqual(expect.arrayContaining(gpios));
});

test('each pin that the board drives uses a GPIO that can be an output', () => {
  const gpios = listSignalGpios(['input', 'bidirectional']);

  expect(gpios).not.toContain(undefined);
  expect(gpios.filter(gpio => INPUT_ONLY_GPIOS.includes(gpio))).toEqual([]);
});

test('no two modules share a GPIO', () => {
  const terminals = Object.values(GUIDES).flatMap(({wiring}) =>
    listGpioTerminals(wiring),
  );

  expect(terminals).toEqual([...new Set(terminals)]);
});

test('the servo supply shares its ground with the board, but not its positive side', () => {
  const {wiring} = GUIDES.servo;

  expect(listNetTerminals(wiring, 'supply.−')).toContain('board.GND');
  expect(listNetTerminals(wiring, 'supply.+')).toEqual([
    'module.Red',
    'supply.+',
  ]);
});
