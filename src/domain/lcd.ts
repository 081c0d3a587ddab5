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

/** Keeps the first `maxLength` visible characters and replaces each that is not printable ASCII with "?". */
export function sanitizeLcdLine(
  input: string,
  maxLength = LCD_COLUMN_COUNT,
): SanitizedLcdLine {
  const characters = splitCharacters(input, maxLength);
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

/** Sanitizes an edit of `previousText`. An insertion that does not fit is shortened, and the text after it is kept. */
export function sanitizeLcdEdit(
  previousText: string,
  input: string,
): SanitizedLcdLine {
  const editIndex = [...previousText].findIndex(
    (character, index) => character !== input[index],
  );
  const tail = editIndex < 0 ? '' : previousText.slice(editIndex);
  if (input.length <= previousText.length || !input.endsWith(tail)) {
    return sanitizeLcdLine(input);
  }
  const head = sanitizeLcdLine(
    input.slice(0, input.length - tail.length),
    LCD_COLUMN_COUNT - tail.length,
  );
  return {...head, text: head.text + tail};
}
