import image from 'assets/parts/ds18b20.svg';
import type {Guide} from '../guide';

export const ds18b20: Guide = {
  title: 'Temperature probe',
  partName: 'DS18B20',
  keywords: 'sensor water waterproof thermometer heat steel metal tube cable',
  appearance:
    'A shiny steel tube on a long black cable that ends in three wires.',
  howItWorks:
    'A thermometer chip is sealed in the tip of the tube, so it can measure water and soil as well as air. It sends the temperature as a string of quick pulses, and the resistor lifts the wire back up after each one.\n\nFrom −10 to 85 °C it is right to within half a degree. The steel takes a moment to warm up or cool down.',
  warning:
    'Wired backwards, the tube gets very hot. If that happens, don’t touch it. Unplug the USB cable.',
  safetyNotes: [
    'Wire colours vary, so check the probe’s packet before you add power.',
    'Only the steel tube goes in water. Keep the board and the wire ends dry.',
    'Never use water that could scald you.',
  ],
  commonMistakes: [
    {
      title: 'The resistor is missing',
      fix: 'Without 4.7 kΩ between the yellow and red wires, the probe can’t answer.',
    },
    {
      title: '47 kΩ instead of 4.7 kΩ',
      fix: 'They look alike. On a four-stripe resistor the third stripe must be red, not orange.',
    },
    {
      title: 'Your wires have other colours',
      fix: 'Check the probe’s packet before you guess. Red is usually VDD, yellow DQ and black GND.',
    },
    {
      title: 'It shows exactly 85 or 0',
      fix: '85 is the value that the probe starts with, and some kits show 0 for no answer. Press all three wires in firmly.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'probe',
      image,
      centerX: 100,
      pinPitch: 56,
      pins: [
        {
          name: 'Red',
          signal: 'power',
          purpose: 'Power (VDD)',
          phrase: 'the probe’s red wire',
        },
        {
          name: 'Yellow',
          signal: 'bidirectional',
          purpose: 'Sends the reading (DQ)',
          phrase: 'the probe’s yellow wire',
        },
        {
          name: 'Black',
          signal: 'power',
          purpose: 'Ground (GND)',
          phrase: 'the probe’s black wire',
        },
      ],
    },
    connections: [
      {
        from: 'module.Black',
        to: 'board.GND',
        color: 'black',
        tip: 'Colours can vary, so check the probe’s packet.',
      },
      {from: 'module.Red', to: 'board.3V3', color: 'red'},
      {from: 'module.Yellow', to: 'board.D26', color: 'yellow'},
      {
        from: 'module.Yellow',
        fromJunction: [100, 178],
        to: 'module.Red',
        toJunction: [44, 178],
        color: 'purple',
        through: {kind: 'resistor', ohms: 4700, center: [72, 178]},
        tip: 'Either way round is fine.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'probeTemp',
    restPrompt: 'Leave the probe lying on the table.',
    actionPrompt:
      'Hold the steel tube in your fist. The temperature should rise.',
    direction: 'up',
    minChange: 1.5,
  },
};
