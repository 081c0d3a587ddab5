import * as v from 'valibot';
import {splitCharacters} from 'tools';

export const LCD_COLUMN_COUNT = 16;

export const lcdLineSchema = v.pipe(
  v.string(),
  v.maxLength(LCD_COLUMN_COUNT),
  v.regex(/^[ -~]*$/),
);

export type SanitizedLcdLine = {
  text: string;
  /** The distinct characters that became "?". */
  replacedCharacters: string[];
};

/** Keeps the first 16 visible characters and replaces each that is not printable ASCII with "?". */
export function sanitizeLcdLine(input: string): SanitizedLcdLine {
  const characters = splitCharacters(input, LCD_COLUMN_COUNT);
  const isPrintable = (character: string) => v.is(lcdLineSchema, character);
  return {
    text: characters
      .map(character => (isPrintable(character) ? character : '?'))
      .join(''),
    replacedCharacters: [
      ...new Set(characters.filter(character => !isPrintable(character))),
    ],
  };
}
