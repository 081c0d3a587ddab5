import breadboardImage from 'assets/parts/breadboard.svg';
import image from 'assets/parts/esp32.svg';
import type {Guide} from '../guide';

export const esp32: Guide = {
  title: 'The ESP32 board',
  partName: 'ESP32 DevKit V1',
  keywords: 'wroom microcontroller wifi usb gpio pins map breadboard power',
  image,
  appearance:
    'The long board with a silver square, a USB socket and 15 pins down each side.',
  howItWorks:
    'Under the silver lid is a tiny computer with Wi-Fi. It reads your sensors, drives your outputs and runs your rules, even when this app is closed.\n\nMost of its pins carry signals, and they work at 3.3 volts. Three kinds carry power instead: 3V3 gives 3.3 volts, VIN gives about 5 volts from the USB cable, and GND (ground) is the way back for all of it.\n\nBoards with 36 or 38 pins have them in a different order, so always read the printed label.',
  safetyNotes: [
    'Unplug the USB cable before you move any wire.',
    'Never let 5 volts reach a signal pin. It can break the board for good.',
    'A signal pin can light an LED, but never power a motor or a bare relay from one.',
    'Never join VIN to 3V3, or either of them straight to GND.',
    'Don’t feed VIN from a second supply while the USB cable is in.',
  ],
  commonMistakes: [
    {
      title: 'Counting pins instead of reading them',
      fix: 'Hold the board with its USB socket at the bottom, as in the diagram, and read the label beside the pin.',
    },
    {
      title: 'A weak USB supply',
      fix: 'If the kit keeps restarting, use a charger that gives 1 A or more.',
    },
    {
      title: 'D12 is wired towards power',
      fix: 'The board may not start if D12 leads to 3V3 or VIN. Its LED must lead to GND.',
    },
    {
      title: 'A missing ground',
      fix: 'Every part needs a path back to a GND pin. The two GND pins are the same, so use either.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'breadboard',
      image: breadboardImage,
      centerX: 232,
      pinPitch: 64,
      legTips: [
        [42, 57],
        [78, 63],
      ],
      pins: [
        {
          name: '− rail',
          signal: 'power',
          purpose: 'Shares ground',
          phrase: 'the breadboard’s blue − rail',
        },
        {
          name: '+ rail',
          signal: 'power',
          purpose: 'Shares 3.3 volts',
          phrase: 'the breadboard’s red + rail',
        },
      ],
    },
    supportParts: [{kind: 'charger', center: [312, 250]}],
    connections: [
      {
        from: 'module.− rail',
        to: 'board.GND',
        color: 'black',
        tip: 'Now any hole in that rail counts as GND.',
      },
      {
        from: 'module.+ rail',
        to: 'board.3V3',
        color: 'red',
        tip: 'Any hole in that rail counts as 3V3. Keep VIN away from it.',
      },
      {
        from: 'charger.USB',
        to: 'board.USB',
        color: 'blue',
        tip: 'Always do this last, after you have checked every wire.',
      },
    ],
  },
};
