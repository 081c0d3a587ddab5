import image from 'assets/parts/servo.svg';
import type {Guide} from '../guide';

export const servo: Guide = {
  title: 'Servo motor',
  partName: 'SG90',
  keywords: 'arm angle turn blue gears',
  appearance:
    'A small blue box with a white arm on top and a brown, red and orange cable.',
  howItWorks:
    'Inside are a motor, some gears and a sensor that knows where the arm is. The board sends 50 pulses a second, and the length of each pulse says which angle to turn to. The servo moves there and holds on.\n\nIt is sold as turning 180°, but many manage a little less. A motor takes big gulps of power, so it gets its own supply, and the capacitor smooths out the gulps.',
  warning:
    'The servo needs its own 5 V supply. Never join that supply’s + side to the board.',
  safetyNotes: [
    'Keep fingers and hair clear of the arm, and never force or block it.',
    'Never power it from 3V3, VIN or a signal pin.',
    'A capacitor that is the wrong way round can burst. Its stripe goes to the − side.',
  ],
  commonMistakes: [
    {
      title: 'The grounds aren’t joined',
      fix: 'The brown wire must reach both the supply’s − side and GND on the board, or the arm twitches.',
    },
    {
      title: 'The board restarts when it moves',
      fix: 'The servo is taking the board’s power. Give it a separate 5 V supply of 1 A or more.',
    },
    {
      title: 'It buzzes at one end',
      fix: 'It is pushing against its end stop. Choose an angle nearer the middle.',
    },
    {
      title: 'It doesn’t move at all',
      fix: 'Switch its supply on, and check the orange wire at D19. A few servos may need a stronger signal than the board’s 3.3 volts.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'servo',
      image,
      centerX: 250,
      pinPitch: 54,
      pins: [
        {
          name: 'Orange',
          signal: 'input',
          purpose: 'Sets the angle',
          phrase: 'the servo’s orange wire',
        },
        {
          name: 'Red',
          signal: 'power',
          purpose: '5 volts for the motor',
          phrase: 'the servo’s red wire',
        },
        {
          name: 'Brown',
          signal: 'power',
          purpose: 'Ground, also joined to GND',
          phrase: 'the servo’s brown wire',
        },
      ],
    },
    supportParts: [{kind: 'supply', center: [277, 268]}],
    connections: [
      {
        from: 'module.Brown',
        to: 'supply.−',
        color: 'brown',
        tip: 'Keep the supply switched off until the end.',
      },
      {
        from: 'module.Brown',
        fromJunction: [304, 218],
        to: 'board.GND',
        color: 'black',
        waypoints: [[338, 218]],
        tip: 'The board and the supply must share their ground.',
      },
      {
        from: 'module.Red',
        to: 'supply.+',
        color: 'red',
        tip: 'Don’t join it to VIN.',
      },
      {
        from: 'module.Red',
        fromJunction: [250, 186],
        to: 'module.Brown',
        toJunction: [304, 186],
        color: 'purple',
        through: {kind: 'capacitor', center: [277, 186]},
        tip: 'Its striped side must go to the brown wire.',
      },
      {from: 'module.Orange', to: 'board.D19', color: 'orange'},
    ],
  },
  outputPrompt: 'Tap 45°, then 90°. The arm should turn and stop each time.',
};
