import image from 'assets/parts/button.svg';
import type {Guide} from '../guide';

export const button: Guide = {
  title: 'Push button',
  partName: 'Tactile switch',
  keywords: 'press click square doorbell',
  appearance:
    'A small square with a round top that clicks, and four short legs.',
  howItWorks:
    'Inside, the four legs are joined in two pairs. Pressing the top pushes a springy metal disc down, which joins one pair to the other.\n\nThe board gently holds D5 at 3.3 volts. A press connects it to ground, and the kit says “Pressed”. The app looks once a second, so it can miss a quick tap.',
  safetyNotes: [
    'Never wire a button between 3V3 or VIN and GND. Pressing it would make a short circuit.',
  ],
  commonMistakes: [
    {
      title: 'Always “Pressed”',
      fix: 'Both wires are on legs that are joined inside. Use two legs at opposite corners.',
    },
    {
      title: 'Always “Released”',
      fix: 'A wire or a leg is loose. Push the button down firmly, across the gap in the middle of the breadboard.',
    },
    {
      title: 'The press is too quick',
      fix: 'Hold it down for two seconds, so that the app sees it.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'button',
      image,
      centerX: 250,
      pinPitch: 148,
      legTips: [
        [25, 22],
        [95, 58],
      ],
      pins: [
        {
          name: 'Leg 1',
          signal: 'output',
          purpose: 'Any corner',
          phrase: 'one leg of the button',
        },
        {
          name: 'Leg 2',
          signal: 'power',
          purpose: 'The opposite corner',
          phrase: 'the leg at the opposite corner',
        },
      ],
    },
    connections: [
      {
        from: 'module.Leg 1',
        to: 'board.D5',
        color: 'yellow',
        tip: 'The button sits across the gap in the middle of the breadboard.',
      },
      {
        from: 'module.Leg 2',
        to: 'board.GND',
        color: 'black',
        tip: 'The other two legs stay empty.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'button',
    restPrompt: 'Don’t press it yet.',
    actionPrompt:
      'Hold the button down for two seconds. It should say “Pressed”.',
    direction: 'up',
    minChange: 1,
  },
};
