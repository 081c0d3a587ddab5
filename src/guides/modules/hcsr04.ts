import image from 'assets/parts/hcsr04.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const hcsr04: Guide = {
  title: 'Ultrasonic distance sensor',
  partName: 'HC-SR04',
  keywords: 'ultrasound sonar range echo trig eyes parking',
  appearance:
    'A board with two metal cylinders side by side, like a pair of eyes.',
  howItWorks:
    'It works like a bat. One cylinder sends a squeak too high for you to hear, and the other listens for the echo. The longer the echo takes, the further away the object is. It measures from 2 to 400 cm.\n\nIts ECHO pin answers with 5 volts, too much for the board, so two resistors cut that down to a safe 3.3.',
  safetyNotes: [
    'Never join ECHO straight to the board. Both resistors must be there.',
  ],
  commonMistakes: [
    {
      title: 'Nothing to bounce off',
      fix: 'Soft or slanted things send no echo back. Aim it straight at a book, between 2 and 400 cm away.',
    },
    {
      title: 'TRIG and ECHO are swapped',
      fix: 'TRIG goes straight to D15. ECHO is the one with the resistors.',
    },
    {
      title: 'The resistors are missing or swapped',
      fix: '1 kΩ goes from ECHO to RX2, and 2 kΩ from RX2 to GND.',
    },
    {
      title: 'Your kit listens on another pin',
      fix: 'Some kits read ECHO on D2. Keep both resistors. Take the wire out of RX2 and put it in D2.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'sensor',
      image,
      centerX: 256,
      pinPitch: 44,
      pins: [
        POWER_PIN,
        {name: 'TRIG', signal: 'input', purpose: 'Starts a squeak'},
        {name: 'ECHO', signal: 'output', purpose: 'Times the echo'},
        GROUND_PIN,
      ],
    },
    connections: [
      {from: 'module.GND', to: 'board.GND', color: 'black'},
      {
        from: 'module.VCC',
        to: 'board.VIN',
        color: 'red',
        tip: 'VIN is on the far side, next to the USB socket.',
      },
      {from: 'module.TRIG', to: 'board.D15', color: 'blue'},
      {
        from: 'module.ECHO',
        to: 'board.RX2',
        color: 'yellow',
        through: {kind: 'resistor', ohms: 1000, center: [278, 180]},
      },
      {
        from: 'board.RX2',
        fromJunction: [278, 230],
        to: 'board.GND',
        toJunction: [278, 310],
        color: 'purple',
        through: {kind: 'resistor', ohms: 2000, center: [278, 270]},
        tip: 'Don’t skip it: together the two resistors keep 5 volts away from the board.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'distance',
    restPrompt: 'Aim it at a wall about a metre away, and keep it still.',
    actionPrompt:
      'Hold a book a hand’s width in front of it. The distance should fall.',
    direction: 'down',
    minChange: 15,
  },
};
