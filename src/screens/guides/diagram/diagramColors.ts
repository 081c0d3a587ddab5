import type {BandColor} from 'guides/wiring/resistorCode';
import type {WireColor} from 'guides/wiring/wiring';

/** A black wire is drawn grey on the dark card. */
export const WIRE_COLORS: Record<
  'light' | 'dark',
  Record<WireColor, string>
> = {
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

export const BAND_COLORS: Record<BandColor, string> = {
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

/** Colors of physical parts, which are the same in both themes. */
export const PART_COLORS = {
  board: '#222B3A',
  chip: '#0E1116',
  edge: '#667085',
  metal: '#C9CED6',
  leg: '#9AA0AB',
  gold: '#E6BE55',
  idlePin: '#667085',
  idlePrint: '#A3ACBD',
  print: '#FFFFFF',
  activePrint: '#FFE066',
  resistor: '#E8CFA0',
  goldBand: '#B8922A',
  diode: '#F08A4B',
  capacitor: '#27407A',
} as const;

/** The background of a part's drawing, on which black parts and white parts both show. */
export const TILE_COLORS = {light: '#EBEDF2', dark: '#343841'} as const;
