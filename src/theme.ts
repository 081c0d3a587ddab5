import {createTheme} from '@rneui/themed';
import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import type {AccentName} from 'domain/cards';
import type {BandColor} from 'guides/wiring/resistorCode';
import type {WireColor} from 'guides/wiring/wiring';

export const layout = {
  /** Between cards, and between a card and the screen edge. */
  gap: 10,
  cardPadding: 14,
  cardRadius: 20,
  controlRadius: 12,
  minTouchSize: 44,
  /** Width limit of one column of text or form fields. */
  maxColumnWidth: 680,
} as const;

export const TRANSITION_DURATION_MS = 180;

const lightColors = {
  background: '#F2F2F2',
  card: '#FFFFFF',
  /** Chips, secondary buttons and pressed rows. */
  fill: '#EEEEF1',
  text: '#1C1C1E',
  mutedText: '#63636E',
  primary: '#0A66D6',
  onPrimary: '#FFFFFF',
  /** Text on `tint`, where `primary` has too little contrast. */
  onTint: '#0857B8',
  tint: '#DFEBFB',
  border: '#DCDCE1',
  /** Outlines of inputs, and graphics of an inactive part. */
  outline: '#8E8E99',
  success: '#1B7434',
  successTint: '#DFF4E4',
  warning: '#7A4D00',
  warningTint: '#FFF0CC',
  danger: '#C2261D',
  dangerTint: '#FDE9E7',
  thumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  background: '#010101',
  card: '#17181B',
  fill: '#26272C',
  text: '#E5E5E7',
  mutedText: '#9D9DA8',
  primary: '#4DA3FF',
  onPrimary: '#04121F',
  onTint: '#7DBCFF',
  tint: '#10263F',
  border: '#33343A',
  outline: '#6C6D77',
  success: '#5BD47D',
  successTint: '#10301A',
  warning: '#FFCF66',
  warningTint: '#33270A',
  danger: '#FF8178',
  dangerTint: '#3A1512',
  thumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

type Accents = Record<AccentName, string>;

const lightAccents: Accents = {
  orange: '#E8590C',
  blue: '#1C7ED6',
  crimson: '#D6336C',
  amber: '#C77F00',
  violet: '#7950F2',
  green: '#2F9E44',
  cyan: '#0C8599',
  purple: '#AE3EC9',
  indigo: '#4C6EF5',
  emerald: '#099268',
  yellow: '#B88A00',
  mint: '#0CA678',
  pink: '#E64999',
  periwinkle: '#5C6CF2',
  red: '#E03131',
  sky: '#1489D6',
};

const darkAccents: Accents = {
  orange: '#FF8C42',
  blue: '#4DABF7',
  crimson: '#F76C9B',
  amber: '#FFB833',
  violet: '#9F85FF',
  green: '#51CF66',
  cyan: '#2CC5DB',
  purple: '#DA77F2',
  indigo: '#7C95FF',
  emerald: '#38D9A9',
  yellow: '#FFCC1A',
  mint: '#20C997',
  pink: '#FF66B3',
  periwinkle: '#8A98FF',
  red: '#FF6B6B',
  sky: '#57B8FF',
};

/** Colors of physical parts, which are the same in both themes. */
export const partColors = {
  lcdFrame: '#173FAE',
  lcdCell: '#2456D6',
  lcdText: '#FFFFFF',
  board: '#222B3A',
  edge: '#667085',
  chip: '#0E1116',
  metal: '#C9CED6',
  metalShade: '#9AA0AB',
  gold: '#E6BE55',
  print: '#FFFFFF',
  idlePrint: '#A3ACBD',
  activePrint: '#FFE066',
  resistor: '#E8CFA0',
  goldBand: '#B8922A',
  diode: '#F08A4B',
  capacitor: '#27407A',
  /** Signal, power and ground wires of the soil probe's cable. */
  probeWires: ['#F2B705', '#E03131', '#7A8190'],
} as const;

export const bandColors: Record<BandColor, string> = {
  black: '#111111',
  brown: '#74421C',
  red: '#E01B1B',
  orange: '#FF7A00',
  yellow: '#FFE600',
  green: '#1E9E3E',
  blue: '#1C5FD6',
  violet: '#8A2BE2',
  grey: '#808080',
  white: '#FFFFFF',
};

/** A black wire is drawn grey on the dark card. */
export const wireColors: Record<'light' | 'dark', Record<WireColor, string>> = {
  light: {
    red: '#E03131',
    black: '#2A2E36',
    yellow: '#C28A00',
    green: '#2B9A45',
    blue: '#1C7ED6',
    orange: '#E8690C',
    brown: '#8B5A33',
    purple: '#9C46D1',
  },
  dark: {
    red: '#FF6B6B',
    black: '#A4A9B4',
    yellow: '#FFD43B',
    green: '#51CF66',
    blue: '#4DABF7',
    orange: '#FFA14A',
    brown: '#BC8559',
    purple: '#CF8CF7',
  },
};

/** Background of a part's drawing, on which black and white parts are both visible. */
export const partTileColors = {light: '#EBEDF2', dark: '#343841'} as const;

function createElementsTheme(mode: 'light' | 'dark', colors: ThemeColors) {
  return createTheme({
    mode,
    components: {
      BottomSheet: {backdropStyle: {backgroundColor: colors.backdrop}},
      Button: {
        radius: layout.controlRadius,
        buttonStyle: {minHeight: layout.minTouchSize, gap: 6},
      },
      Dialog: {
        backdropStyle: {backgroundColor: colors.backdrop},
        overlayStyle: {
          width: '88%',
          maxWidth: 420,
          maxHeight: '90%',
          borderRadius: layout.cardRadius,
          backgroundColor: colors.card,
        },
      },
      Input: {
        placeholderTextColor: colors.mutedText,
        selectionColor: colors.primary,
        keyboardAppearance: mode,
        containerStyle: {paddingHorizontal: 0},
        inputStyle: {color: colors.text, fontSize: 16, minWidth: 0},
      },
      ListItem: {
        pad: 14,
        containerStyle: {
          minHeight: 56,
          paddingVertical: 10,
          paddingHorizontal: 16,
          backgroundColor: 'transparent',
        },
      },
    },
  });
}

function createAppTheme(
  mode: 'light' | 'dark',
  colors: ThemeColors,
  accents: Accents,
) {
  const isDark = mode === 'dark';
  const {background, card, text, primary, border, danger} = colors;
  return {
    mode,
    colors,
    accents,
    cardShadow: isDark ? undefined : '0 1px 4px rgba(0, 0, 0, 0.1)',
    elements: createElementsTheme(mode, colors),
    navigation: {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {background, card, text, primary, border, notification: danger},
    },
  };
}

export type AppTheme = ReturnType<typeof createAppTheme>;

export const themes = {
  light: createAppTheme('light', lightColors, lightAccents),
  dark: createAppTheme('dark', darkColors, darkAccents),
};
