import image from 'assets/parts/dht11.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const dht11: Guide = {
  title: 'Temperature and humidity',
  partName: 'DHT11',
  keywords: 'sensor air thermometer weather heat blue grille',
  appearance:
    'The small blue box with a grille on the front, often on a little board with three pins.',
  howItWorks:
    'Air drifts in through the grille. One part inside changes with warmth, and another soaks up water from the air. A chip turns both into numbers and sends them down a single wire.\n\nIt measures from 0 to 50 °C and can be about 2 °C out. Humidity, which is how damp the air is, goes from 20 to 90 %. A new reading takes a second or two.',
  safetyNotes: [
    'Keep it dry. Breath is fine, but drops of water are not.',
    'Keep it away from the gas sensor, which gets hot.',
  ],
  commonMistakes: [
    {
      title: 'The pins are in another order',
      fix: 'Boards differ, so follow the printed labels. A bare sensor with its grille facing you goes VCC, DATA, unused, GND.',
    },
    {
      title: 'No resistor on a bare sensor',
      fix: 'A sensor with four legs and no board needs the 10 kΩ resistor between DATA and VCC.',
    },
    {
      title: 'Both numbers stay at 0',
      fix: 'Some kits show 0 when the sensor doesn’t answer. Check the DATA wire at both ends.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'sensor',
      image,
      centerX: 100,
      pinPitch: 54,
      pins: [
        POWER_PIN,
        {name: 'DATA', signal: 'bidirectional', purpose: 'Sends both readings'},
        GROUND_PIN,
      ],
    },
    connections: [
      {
        from: 'module.GND',
        to: 'board.GND',
        color: 'black',
        tip: 'Go by the labels on your sensor, as their order varies.',
      },
      {
        from: 'module.VCC',
        to: 'board.3V3',
        color: 'red',
        tip: '3V3 is on the far side, next to the USB socket.',
      },
      {from: 'module.DATA', to: 'board.D25', color: 'yellow'},
      {
        from: 'module.DATA',
        fromJunction: [100, 168],
        to: 'module.VCC',
        toJunction: [46, 168],
        color: 'purple',
        through: {kind: 'resistor', ohms: 10000, center: [73, 168]},
        tip: 'Most three-pin boards have one built in, and can skip this.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'humidity',
    restPrompt: 'Keep your breath and hands away from it.',
    actionPrompt:
      'Breathe slowly on the grille a few times. Humidity should rise.',
    direction: 'up',
    minChange: 8,
  },
};
