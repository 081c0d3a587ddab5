import image from 'assets/parts/lcd.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const lcd: Guide = {
  title: 'LCD screen',
  partName: '16×2 I2C display',
  keywords: '1602 text liquid crystal level shifter backpack',
  appearance: 'A wide screen with a small four-pin board fixed to its back.',
  howItWorks:
    'The screen has 2 lines of 16 characters, each made of tiny dots. Electricity turns a liquid crystal in each dot, so that it blocks the backlight or lets it through.\n\nThe board sends the text over two wires: SDA carries the letters and SCL beats time. The screen uses 5 volts on those wires and the board uses 3.3, so a level shifter translates between them.',
  safetyNotes: [
    'Always use the level shifter, even if a tutorial leaves it out. Without it, 5 volts reaches the board, and resistors can’t do its job.',
  ],
  commonMistakes: [
    {
      title: 'Lit, but blank',
      fix: 'Slowly turn the little contrast screw on the back until letters appear.',
    },
    {
      title: 'SDA and SCL are swapped',
      fix: 'Follow each one through the shifter: SDA to D21 and SCL to D22.',
    },
    {
      title: 'No light at all',
      fix: 'Check VCC, and that the small jumper on the back is in place.',
    },
    {
      title: 'The screen has another address',
      fix: 'Screens answer to 0x27 or 0x3F. Ask whoever set up the kit which one it expects.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'screen',
      image,
      centerX: 246,
      pinPitch: 36,
      pins: [
        {name: 'SCL', signal: 'bidirectional', purpose: 'Beats time'},
        {name: 'SDA', signal: 'bidirectional', purpose: 'Carries the text'},
        POWER_PIN,
        GROUND_PIN,
      ],
    },
    supportParts: [{kind: 'shifter', center: [246, 226]}],
    connections: [
      {
        from: 'module.GND',
        to: 'board.GND',
        color: 'black',
        waypoints: [[329, 148]],
        tip: 'The pins are on the back. Go by their labels.',
      },
      {
        from: 'shifter.GND',
        to: 'board.GND',
        toJunction: [300, 310],
        color: 'black',
      },
      {
        from: 'module.VCC',
        to: 'board.VIN',
        color: 'red',
        waypoints: [[344, 170]],
      },
      {
        from: 'shifter.HV',
        to: 'board.VIN',
        toJunction: [264, 170],
        color: 'red',
        tip: 'HV is the high-voltage side.',
      },
      {
        from: 'shifter.LV',
        to: 'board.3V3',
        color: 'orange',
        tip: 'LV is the low-voltage side.',
      },
      {from: 'module.SDA', to: 'shifter.HV1', color: 'green'},
      {
        from: 'shifter.LV1',
        to: 'board.D21',
        color: 'green',
        waypoints: [[153, 290]],
      },
      {from: 'module.SCL', to: 'shifter.HV2', color: 'blue'},
      {
        from: 'shifter.LV2',
        to: 'board.D22',
        color: 'blue',
        waypoints: [[164, 276]],
      },
    ],
  },
  outputPrompt: 'Type your name and tap Send. It should appear on the screen.',
};
