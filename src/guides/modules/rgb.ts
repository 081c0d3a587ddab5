import image from 'assets/parts/rgb.svg';
import type {Guide} from '../guide';

export const rgb: Guide = {
  title: 'RGB LED',
  partName: 'Common-anode colour LED',
  keywords: 'color light lamp rainbow red green blue',
  appearance:
    'A clear or milky dome with four legs. One leg is longer than the rest.',
  howItWorks:
    'There are three LEDs in one dome: red, green and blue. Your eyes blend them, so red and green together look yellow. Phone screens make their colours the same way.\n\nAll three share the longest leg, which brings the power in. Each colour has its own resistor, and its own brightness from 0 to 255. Green and blue may look dimmer than red.',
  safetyNotes: [
    'Give each colour its own resistor.',
    'The longest leg goes to 3V3, never to VIN.',
  ],
  commonMistakes: [
    {
      title: 'It never lights',
      fix: 'Check that the longest leg goes to 3V3. A “common-cathode” LED looks just the same, but stays dark in this circuit.',
    },
    {
      title: 'Green and blue are swapped',
      fix: 'Some LEDs have those legs the other way round. Swap the wires at D14 and D27.',
    },
    {
      title: 'One colour is missing',
      fix: 'D12 sits between D14 and D13, and must be skipped. Check that colour’s resistor too.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'LED',
      image,
      centerX: 92,
      pinPitch: 46,
      legTips: [
        [42, 69],
        [54, 79],
        [66, 71],
        [78, 67],
      ],
      pins: [
        {
          name: 'Red',
          signal: 'input',
          purpose: 'Alone on one side of the long leg',
          phrase: 'the red leg',
        },
        {
          name: 'Long',
          signal: 'power',
          purpose: 'Power for all three',
          phrase: 'the longest leg',
        },
        {
          name: 'Green',
          signal: 'input',
          purpose: 'On the long leg’s other side',
          phrase: 'the green leg',
        },
        {
          name: 'Blue',
          signal: 'input',
          purpose: 'At the far end',
          phrase: 'the blue leg',
        },
      ],
    },
    connections: [
      {
        from: 'module.Long',
        to: 'board.3V3',
        color: 'orange',
        tip: 'All three colours share it.',
      },
      {
        from: 'module.Red',
        to: 'board.D13',
        color: 'red',
        through: {kind: 'resistor', ohms: 220, center: [23, 250]},
        tip: 'Red is the leg on its own beside the longest one.',
      },
      {
        from: 'module.Green',
        to: 'board.D14',
        color: 'green',
        through: {kind: 'resistor', ohms: 100, center: [115, 210]},
        tip: 'Skip D12, which sits between D13 and D14.',
      },
      {
        from: 'module.Blue',
        to: 'board.D27',
        color: 'blue',
        through: {kind: 'resistor', ohms: 100, center: [161, 170]},
      },
    ],
  },
  outputPrompt:
    'Tap red, then green, then blue. The LED should match each one.',
};
