import image from 'assets/parts/pir.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const pir: Guide = {
  title: 'Motion sensor',
  partName: 'HC-SR501 PIR',
  keywords: 'movement infrared white dome alarm',
  appearance:
    'A white dome with lots of flat faces, on a board with two small adjusting screws.',
  howItWorks:
    'Warm bodies glow with infrared, a light that you can’t see. The dome splits the room into patches, and the sensor notices when warmth moves from one patch to the next, up to 7 metres away. It can’t see someone who keeps still.\n\nOne screw sets how sensitive it is. The other sets how long it keeps saying “Moving”, which can be over 3 minutes. It runs on 5 volts, but its signal is a safe 3.3.',
  safetyNotes: [
    'Check which outer pin is VCC before you add power. The labels are often under the dome, which lifts off.',
  ],
  commonMistakes: [
    {
      title: 'It hasn’t settled',
      fix: 'For about a minute after you plug it in, it can report movement that isn’t there.',
    },
    {
      title: 'It stays on “Moving”',
      fix: 'Turn the time screw down, and keep out of its sight until it says “Still”.',
    },
    {
      title: 'It is powered from 3V3',
      fix: 'It needs 5 volts, so VCC goes to VIN.',
    },
    {
      title: 'It misses a second wave',
      fix: 'It rests for a few seconds after each trigger. With its jumper on H, new movement keeps it on.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'sensor',
      image,
      centerX: 252,
      pinPitch: 46,
      pins: [
        GROUND_PIN,
        {
          name: 'OUT',
          signal: 'output',
          outputVolts: 3.3,
          purpose: 'On when something moves',
        },
        POWER_PIN,
      ],
    },
    connections: [
      {
        from: 'module.GND',
        to: 'board.GND',
        color: 'black',
        tip: 'The outer pins may be the other way round, so look for labels under the dome.',
      },
      {
        from: 'module.VCC',
        to: 'board.VIN',
        color: 'red',
        tip: 'It won’t work on 3V3.',
      },
      {
        from: 'module.OUT',
        to: 'board.D18',
        color: 'yellow',
        tip: 'OUT is the middle pin.',
      },
    ],
  },
  sensorTest: {
    sensorKey: 'motion',
    restPrompt: 'Keep very still, or point the dome away from you.',
    actionPrompt:
      'Wave your hand in front of the dome. It should say “Moving”.',
    direction: 'up',
    minChange: 1,
  },
};
