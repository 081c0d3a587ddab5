const DIGIT_COLORS = [
  'black',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
  'grey',
  'white',
] as const;

export type BandColor = (typeof DIGIT_COLORS)[number];

/** Returns the two digit bands and the multiplier band of a four-band resistor of at least 10 Ω. */
export function getResistorBands(ohms: number): BandColor[] {
  const digits = String(ohms);
  return [digits[0], digits[1], digits.length - 2].flatMap(
    digit => DIGIT_COLORS[Number(digit)] ?? [],
  );
}

/** The space does not break, so a value stays on one line with its unit. */
export function formatResistance(ohms: number): string {
  return ohms < 1000 ? `${ohms}\u00A0Ω` : `${ohms / 1000}\u00A0kΩ`;
}
