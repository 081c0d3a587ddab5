import image from 'assets/parts/soil.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const soil: Guide = {
  title: 'Soil moisture probe',
  partName: 'Capacitive soil sensor',
  keywords: 'plant water wet dry earth black blade fc-28',
  appearance: 'A flat black blade with a pointed tip and no bare metal.',
  howItWorks:
    'Hidden inside the blade are two strips that store a tiny electric charge. Water near the blade helps them store more, and the probe turns that into a voltage that drops as the soil gets wetter.\n\nCalibration teaches the kit what dry and wet look like, so that it can show 0 to 100 %. A probe with two bare prongs is wired the same way from its AO pin, but it corrodes while it has power.',
  safetyNotes: [
    'Only the blade goes in soil or water. Keep the chips at the cable end dry, even while you calibrate.',
    'Stand pots and cups well away from the board.',
  ],
  commonMistakes: [
    {
      title: '100 % in dry air',
      fix: 'An unplugged probe can look soaking wet. Check AOUT and VCC.',
    },
    {
      title: 'It hasn’t been calibrated',
      fix: 'Use Calibration in Settings, and do it again whenever you change the probe.',
    },
    {
      title: 'The number never changes',
      fix: 'Look at the chip. Copies marked NE555 may not work at 3.3 volts, so try a probe marked TLC555.',
    },
  ],
  wiring: {
    boardSide: 'right',
    module: {
      noun: 'probe',
      image,
      centerX: 100,
      pinPitch: 46,
      pins: [
        GROUND_PIN,
        POWER_PIN,
        {
          name: 'AOUT',
          signal: 'analog',
          purpose: 'Falls as the soil gets wetter',
        },
      ],
    },
    connections: [
      {from: 'module.GND', to: 'board.GND', color: 'black'},
      {
        from: 'module.VCC',
        to: 'board.3V3',
        color: 'red',
        tip: '3V3 is on the far side, next to the USB socket.',
      },
      {from: 'module.AOUT', to: 'board.D32', color: 'yellow'},
    ],
  },
  sensorTest: {
    sensorKey: 'soil',
    restPrompt: 'Leave the dry blade in the air.',
    actionPrompt:
      'Dip the blade in a cup of water, keeping the chips dry. The number should rise.',
    direction: 'up',
    minChange: 20,
  },
};
