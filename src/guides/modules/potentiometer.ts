import image from 'assets/parts/potentiometer.svg';
import type {Guide} from '../guide';

export const potentiometer: Guide = {
  title: 'Potentiometer',
  partName: 'Turning knob',
  keywords: 'dial rotary variable resistor wiper volume',
  appearance: 'A knob, or a slot for a screwdriver, with three legs in a row.',
  howItWorks:
    'A curved track joins the two outer legs, with 0 volts at one end and 3.3 at the other. The middle leg is a slider, called the wiper, that moves along the track as you turn.\n\nThe board measures the wiper and shows 0 to 100 %. It is normal for the number to stop changing just before each end.',
  safetyNotes: [
    'Power it from 3V3, never from VIN.',
    'Never join the middle leg to 3V3 or GND. Turning the knob could then make a short circuit.',
  ],
  commonMistakes: [
    {
      title: 'The number jumps about',
      fix: 'The middle leg isn’t reaching D34. Press the knob firmly into the breadboard.',
    },
    {title: 'Always near 100 %', fix: 'The leg that goes to GND is loose.'},
    {title: 'Always 0 %', fix: 'The leg that goes to 3V3 is loose.'},
    {
      title: 'It works backwards',
      fix: 'Nothing is broken. Swap the wires on the two outer legs.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'knob',
      image,
      centerX: 92,
      pinPitch: 50,
      legTips: [
        [42, 80],
        [60, 80],
        [78, 80],
      ],
      pins: [
        {
          name: 'Left',
          signal: 'power',
          purpose: 'The low end of the track',
          phrase: 'the left leg',
        },
        {
          name: 'Middle',
          signal: 'analog',
          purpose: 'The wiper',
          phrase: 'the middle leg',
        },
        {
          name: 'Right',
          signal: 'power',
          purpose: 'The high end of the track',
          phrase: 'the right leg',
        },
      ],
    },
    connections: [
      {from: 'module.Left', to: 'board.GND', color: 'black'},
      {
        from: 'module.Right',
        to: 'board.3V3',
        color: 'red',
        tip: 'Never use VIN for this.',
      },
      {
        from: 'module.Middle',
        to: 'board.D34',
        color: 'yellow',
        waypoints: [[186, 164]],
      },
    ],
  },
  sensorTest: {
    sensorKey: 'pot',
    restPrompt: 'Leave the knob alone.',
    actionPrompt:
      'Turn the knob a long way, in either direction. The number should follow.',
    direction: 'either',
    minChange: 15,
  },
};
