import image from 'assets/parts/relay.svg';
import type {Guide} from '../guide';
import {GROUND_PIN, POWER_PIN} from '../wiring/commonPins';

export const relay: Guide = {
  title: 'Relay',
  partName: '5 V relay module',
  keywords: 'switch click fan pump blue screw terminals',
  appearance:
    'A box, usually blue, on a board with three screw terminals marked NO, COM and NC.',
  howItWorks:
    'A relay is a switch that is flipped by an electromagnet, which is the click that you hear. It lets the board switch a separate circuit, like a battery and a small fan.\n\nWhile the relay is off, COM is joined to NC. When it turns on, COM moves over to NO. So put your circuit through COM and NO, and it will run only while the relay is on.',
  warning:
    'Never connect mains electricity, whatever is printed on the relay. Use only batteries or USB, up to 12 V DC and 1 A.',
  safetyNotes: [
    'Use a high-level trigger module, or set its H/L jumper to H. A low-level one, wired like this, can damage the board. Ask an adult if you can’t tell.',
    'Never wire a bare relay, without its little board, to the ESP32.',
    'Take the batteries out before you touch the screw terminals.',
  ],
  commonMistakes: [
    {
      title: 'It is on when it should be off',
      fix: 'Unplug it, and move its H/L jumper to H. A module that is low-level only needs a transistor between D23 and IN, so ask an adult.',
    },
    {
      title: 'It doesn’t click',
      fix: 'VCC must go to VIN. Some modules also need more than the board’s 3.3 volts on IN.',
    },
    {
      title: 'It clicks, but the fan does the opposite',
      fix: 'Move the wire from NC to NO.',
    },
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'relay',
      image,
      centerX: 256,
      pinPitch: 46,
      pins: [
        {name: 'IN', signal: 'input', purpose: 'Turns the relay on'},
        GROUND_PIN,
        {...POWER_PIN, purpose: '5 volts for the magnet'},
      ],
    },
    connections: [
      {
        from: 'module.GND',
        to: 'board.GND',
        color: 'black',
        tip: 'Go on only with a high-level trigger module.',
      },
      {
        from: 'module.VCC',
        to: 'board.VIN',
        color: 'red',
        tip: 'VIN is on the far side, next to the USB socket.',
      },
      {
        from: 'module.IN',
        to: 'board.D23',
        color: 'blue',
        waypoints: [[168, 156]],
      },
    ],
  },
  outputPrompt: 'Flip the switch and listen. The relay should click each time.',
};
