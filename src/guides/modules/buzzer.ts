import image from 'assets/parts/buzzer.svg';
import type {Guide} from '../guide';

export const buzzer: Guide = {
  title: 'Buzzer',
  partName: 'Active buzzer',
  keywords: 'beep sound speaker alarm black transistor',
  appearance:
    'A short black cylinder with a hole and a + on top. Its underside is sealed.',
  howItWorks:
    'A thin disc inside shakes very fast and pushes the air, which you hear as a beep. An active buzzer does the shaking by itself, always on the same note.\n\nIt can need more power than a signal pin should give, so the board uses a transistor as a switch. A small current into the base lets a bigger one flow from collector to emitter. The diode is a precaution, as some buzzers give a little electric kick when they stop.',
  safetyNotes: [
    'Peel off its sticker, and keep it away from ears.',
    'If you can see a circuit board underneath, it is a passive buzzer. Don’t use it, as it can overheat in this circuit.',
  ],
  commonMistakes: [
    {
      title: 'It only clicks',
      fix: 'That is a passive buzzer. Use an active one, which is sealed underneath.',
    },
    {
      title: 'The transistor’s legs are mixed up',
      fix: 'Their order differs between types. Look up E, B and C for the name printed on yours.',
    },
    {
      title: 'The buzzer or the diode is backwards',
      fix: 'The buzzer’s + and the diode’s band both face 3V3.',
    },
    {title: 'It is very quiet', fix: 'Peel the sticker off the top.'},
  ],
  wiring: {
    boardSide: 'left',
    module: {
      noun: 'buzzer',
      image,
      centerX: 276,
      pinPitch: 76,
      legTips: [
        [48, 71],
        [72, 79],
      ],
      pins: [
        {
          name: '−',
          signal: 'input',
          purpose: 'Switched on and off',
          phrase: 'the buzzer’s − leg',
        },
        {
          name: '+',
          signal: 'power',
          purpose: 'Power, by the + mark',
          phrase: 'the buzzer’s + leg',
        },
      ],
    },
    supportParts: [{kind: 'transistor', center: [238, 250]}],
    connections: [
      {
        from: 'transistor.E',
        to: 'board.GND',
        color: 'black',
        tip: 'The order of the legs varies, so look yours up first.',
      },
      {
        from: 'transistor.B',
        to: 'board.D4',
        color: 'yellow',
        through: {kind: 'resistor', ohms: 1000, center: [171, 250]},
      },
      {from: 'module.−', to: 'transistor.C', color: 'blue'},
      {from: 'module.+', to: 'board.3V3', color: 'red'},
      {
        from: 'module.−',
        fromJunction: [238, 176],
        to: 'module.+',
        toJunction: [314, 176],
        color: 'purple',
        through: {kind: 'diode', center: [276, 176]},
        tip: 'Its band must face the + leg.',
      },
    ],
  },
  outputPrompt: 'Tap Beep. You should hear one steady note.',
};
