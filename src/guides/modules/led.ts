import image from 'assets/parts/led.svg';
import type {Guide} from '../guide';

export const led: Guide = {
  title: 'LED',
  partName: 'Light-emitting diode',
  keywords: 'lamp bulb red',
  appearance: 'A small coloured dome with two legs, one longer than the other.',
  howItWorks:
    'A speck of crystal inside glows when electricity flows through it. It flows only one way: in at the long leg (the anode) and out at the short leg (the cathode).\n\nAn LED can’t limit that flow by itself, so the resistor does it. To dim the LED, the board switches it on and off faster than your eyes can follow.',
  safetyNotes: [
    'Always use the resistor. Without it, the LED or the board can burn out.',
    'Wire it from D12 towards GND, never towards 3V3 or VIN.',
  ],
  commonMistakes: [
    {
      title: 'It is the wrong way round',
      fix: 'The long leg faces D12. The short leg, by the flat edge of the rim, faces GND.',
    },
    {
      title: 'The wrong resistor',
      fix: 'A much bigger one, like 10 kΩ, makes it very dim. Use 220 Ω.',
    },
    {
      title: 'The board won’t start',
      fix: 'The LED must lead from D12 to GND. Leading it to 3V3 or VIN can stop the board from starting.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'LED',
      image,
      centerX: 92,
      pinPitch: 60,
      legTips: [
        [54, 65],
        [66, 79],
      ],
      pins: [
        {
          name: 'Short',
          signal: 'power',
          purpose: 'Cathode (−)',
          phrase: 'the LED’s short leg',
        },
        {
          name: 'Long',
          signal: 'input',
          purpose: 'Anode (+)',
          phrase: 'the LED’s long leg',
        },
      ],
    },
    connections: [
      {
        from: 'module.Short',
        to: 'board.GND',
        color: 'black',
        tip: 'It is the leg by the flat edge of the rim.',
      },
      {
        from: 'module.Long',
        to: 'board.D12',
        color: 'yellow',
        through: {kind: 'resistor', ohms: 220, center: [122, 200]},
        tip: 'The resistor can go either way round.',
      },
    ],
  },
  outputPrompt: 'Flip the switch. The LED should light up.',
  furtherReading: {
    title: 'Cardboard Circuits: LED',
    url: 'https://microsoft.github.io/cardboard-circuits/modules/output/led',
  },
};
