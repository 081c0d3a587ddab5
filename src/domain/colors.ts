import type {OutputPayloads} from './outputs';

type Rgb = OutputPayloads['rgb'];

export const NAMED_COLORS = [
  {name: 'off', rgb: {r: 0, g: 0, b: 0}},
  {name: 'red', rgb: {r: 255, g: 0, b: 0}},
  {name: 'yellow', rgb: {r: 255, g: 200, b: 0}},
  {name: 'green', rgb: {r: 0, g: 200, b: 0}},
  {name: 'blue', rgb: {r: 0, g: 80, b: 255}},
  {name: 'pink', rgb: {r: 255, g: 60, b: 180}},
  {name: 'white', rgb: {r: 255, g: 255, b: 255}},
] as const;

export function formatHexColor({r, g, b}: Rgb): string {
  const digits = [r, g, b].map(level => level.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the name of the swatch that has exactly this color. */
export function findColorName(color: Rgb) {
  const hex = formatHexColor(color);
  return NAMED_COLORS.find(({rgb}) => formatHexColor(rgb) === hex)?.name;
}
