import image from 'assets/parts/ldr.svg';
import type {Guide} from '../guide';

export const ldr: Guide = {
  title: 'Light sensor',
  partName: 'LDR',
  keywords:
    'photoresistor photocell dependent resistor gl5528 dark brightness disc zigzag',
  appearance: 'A tiny disc with a zigzag line on its face and two thin legs.',
  howItWorks:
    'LDR means light-dependent resistor. In the dark it lets hardly any electricity through, and the brighter the light, the more it lets by.\n\nThe LDR and the 10 kΩ resistor share 3.3 volts between them, and the board measures the point where they meet. The result goes from 0 % for dark to 100 % for bright. It is good for comparing, but it isn’t a measurement in lux.',
  safetyNotes: [
    'It contains cadmium, which is poisonous. Never crush it or put it in your mouth.',
  ],
  commonMistakes: [
    {
      title: 'Always 0 %',
      fix: 'The LDR isn’t connected. Check both legs and the wire to 3V3.',
    },
    {
      title: 'Always near 100 %',
      fix: 'The resistor is missing, or it doesn’t reach GND.',
    },
    {
      title: 'Darker reads higher',
      fix: 'The LDR and the resistor have changed places. The LDR goes to 3V3 and the resistor to GND.',
    },
    {
      title: 'The number jumps about',
      fix: 'The wire to D35 is loose or in the wrong row of the breadboard.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'LDR',
      image,
      centerX: 90,
      pinPitch: 52,
      pins: [
        {
          name: 'Leg 1',
          signal: 'power',
          purpose: 'Power, on either leg',
          phrase: 'one leg of the LDR',
        },
        {
          name: 'Leg 2',
          signal: 'analog',
          purpose: 'Rises with the light',
          phrase: 'the LDR’s other leg',
        },
      ],
    },
    connections: [
      {
        from: 'module.Leg 1',
        to: 'board.3V3',
        color: 'red',
        tip: 'It doesn’t matter which leg you choose.',
      },
      {
        from: 'module.Leg 2',
        to: 'board.D35',
        color: 'yellow',
        waypoints: [[184, 164]],
      },
      {
        from: 'module.Leg 2',
        fromJunction: [116, 164],
        to: 'board.GND',
        color: 'black',
        through: {kind: 'resistor', ohms: 10000, center: [116, 236]},
        tip: 'Either way round is fine.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'light',
    restPrompt: 'Leave the sensor uncovered, in good light.',
    actionPrompt: 'Cover the sensor with your hand. The number should fall.',
    direction: 'down',
    minChange: 15,
  },
};
