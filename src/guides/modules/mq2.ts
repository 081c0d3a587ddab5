import image from 'assets/parts/mq2.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const mq2: Guide = {
  title: 'Gas sensor',
  partName: 'MQ-2',
  keywords: 'smoke air steel metal mesh',
  appearance: 'A steel can with a mesh top, on a small board with four pins.',
  howItWorks:
    'Under the mesh, a tiny heater warms a bead that lets more electricity through when certain gases touch it. More gas gives a higher number, from 0 to 4095. The number is only good for comparing: it doesn’t say which gas, or how much.\n\nIts signal can reach 5 volts, too much for the board, so two resistors cut it down by a third. It needs over 2 minutes to warm up, and over a day to become really steady.',
  warning:
    'It gets hot, and it is not a safety alarm. Never test it with flames, lighter gas or sprays.',
  safetyNotes: [
    'Don’t touch the mesh while it has power.',
    'Never rely on it to warn you of gas, smoke or carbon monoxide.',
    'An adult must watch over a long warm-up.',
    'Never join AO straight to the board. Both resistors must be there.',
  ],
  commonMistakes: [
    {
      title: 'DO is wired instead of AO',
      fix: 'DO is only on or off, and the little screw changes only DO. Use AO.',
    },
    {
      title: 'The resistors are missing or swapped',
      fix: '10 kΩ goes from AO to D33, and 20 kΩ from D33 to GND.',
    },
    {
      title: 'It is powered from 3V3',
      fix: 'The heater needs 5 volts, so VCC goes to VIN.',
    },
    {
      title: 'It hasn’t warmed up',
      fix: 'Give it at least 2 minutes. Clean air can read near 0, and a breath may change it very little.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'sensor',
      image,
      centerX: 78,
      pinPitch: 36,
      pins: [
        {...POWER_PIN, purpose: '5 volts for the heater'},
        GROUND_PIN,
        {name: 'DO', signal: 'output', purpose: 'On or off only'},
        {name: 'AO', signal: 'analog', purpose: 'Rises with more gas'},
      ],
    },
    connections: [
      {from: 'module.GND', to: 'board.GND', color: 'black'},
      {
        from: 'module.VCC',
        to: 'board.VIN',
        color: 'red',
        tip: 'The heater needs 5 volts.',
      },
      {
        from: 'module.AO',
        to: 'board.D33',
        color: 'yellow',
        through: {kind: 'resistor', ohms: 10000, center: [160, 170]},
        tip: 'Leave DO empty.',
      },
      {
        from: 'board.D33',
        fromJunction: [191, 170],
        to: 'board.GND',
        toJunction: [191, 310],
        color: 'purple',
        through: {
          kind: 'resistor',
          ohms: 20000,
          center: [191, 240],
          isLabelOnLeft: true,
        },
        tip: 'Don’t skip it: together the two resistors keep 5 volts away from the board.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'gas',
    restPrompt:
      'Leave it in still air. It should have had 2 minutes to warm up.',
    actionPrompt:
      'Breathe out slowly towards the mesh, without touching it. The number may rise a little.',
    direction: 'up',
    minChange: 80,
  },
};
