import {GUIDES} from '../catalog';
import {getResistorBands} from './resistorCode';
import {listExtraParts, listPinRows, listWiringSteps} from './wiringText';

test.each([
  ['esp32', {'− rail': 'GND', '+ rail': '3V3'}],
  ['dht11', {VCC: '3V3', DATA: 'D25', GND: 'GND'}],
  ['ds18b20', {Red: '3V3', Yellow: 'D26', Black: 'GND'}],
  ['ldr', {'Leg 1': '3V3', 'Leg 2': 'D35'}],
  ['mq2', {VCC: 'VIN', GND: 'GND', DO: undefined, AO: 'D33'}],
  ['soil', {VCC: '3V3', GND: 'GND', AOUT: 'D32'}],
  ['hcsr04', {VCC: 'VIN', TRIG: 'D15', ECHO: 'RX2', GND: 'GND'}],
  ['potentiometer', {Left: 'GND', Middle: 'D34', Right: '3V3'}],
  ['pir', {VCC: 'VIN', OUT: 'D18', GND: 'GND'}],
  ['button', {'Leg 1': 'D5', 'Leg 2': 'GND'}],
  ['led', {Long: 'D12', Short: 'GND'}],
  ['rgb', {Long: '3V3', Red: 'D13', Green: 'D14', Blue: 'D27'}],
  ['servo', {Orange: 'D19', Red: 'Supply +', Brown: 'Supply −'}],
  ['relay', {VCC: 'VIN', GND: 'GND', IN: 'D23'}],
  ['buzzer', {'+': '3V3', '−': 'D4'}],
  ['lcd', {GND: 'GND', VCC: 'VIN', SDA: 'D21', SCL: 'D22'}],
])(
  'the %s pin table follows the default pin map',
  (guideId, expectedDestinations) => {
    const rows = listPinRows(GUIDES[guideId].wiring);

    expect(
      Object.fromEntries(rows.map(row => [row.name, row.destination])),
    ).toStrictEqual(expectedDestinations);
  },
);

test('a pin row names every part between the pin and the board', () => {
  const [negativeRow] = listPinRows(GUIDES.buzzer.wiring);

  expect(negativeRow.route).toBe(
    'Through the transistor and the 1\u00A0kΩ resistor',
  );
});

test('a step names both ends of its wire', () => {
  expect(listWiringSteps(GUIDES.dht11.wiring)[2]).toEqual({
    title: 'DATA → D25',
    sentence: 'Join the sensor’s DATA pin to D25 on the board.',
  });
});

test('a step between two junctions names its part and both wires', () => {
  expect(listWiringSteps(GUIDES.hcsr04.wiring)[4].sentence).toContain(
    'Fit the 2\u00A0kΩ resistor between the RX2 wire and the GND wire.',
  );
});

test.each([
  ['rgb', ['220\u00A0Ω resistor', '100\u00A0Ω resistor × 2']],
  ['servo', ['Separate 5 V supply', '680 µF, 10 V capacitor']],
  ['pir', []],
])('the %s parts list holds each extra part once', (guideId, expectedNames) => {
  expect(listExtraParts(GUIDES[guideId].wiring).map(part => part.name)).toEqual(
    expectedNames,
  );
});

test.each([
  [100, ['brown', 'black', 'brown']],
  [220, ['red', 'red', 'brown']],
  [4700, ['yellow', 'violet', 'red']],
  [20000, ['red', 'black', 'orange']],
])('a resistor of %i Ω has the bands %j', (ohms, expectedBands) => {
  expect(getResistorBands(ohms)).toEqual(expectedBands);
});
