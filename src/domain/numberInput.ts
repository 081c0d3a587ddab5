import * as v from 'valibot';

const MAX_INPUT_LENGTH = 32;

export type NumberInputError = 'empty' | 'notANumber' | 'ambiguous';
export type NumberInputResult =
  {ok: true; value: number} | {ok: false; error: NumberInputError};

const decimalSchema = v.pipe(
  v.string(),
  v.regex(/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/),
  // Adding 0 turns -0 into 0.
  v.transform(text => Number(text.replace(',', '.')) + 0),
);

/** Parses a typed number with a decimal point or comma and any kind of minus sign. */
export function parseNumberInput(input: string): NumberInputResult {
  if (input.length > MAX_INPUT_LENGTH) {
    return {ok: false, error: 'notANumber'};
  }
  const text = input
    // Only full-width forms are folded: NFKC would also turn "5²" into "52".
    .replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC'))
    .trim()
    .replace(/^[-\u2010-\u2015\u2212]\s*/, '-');
  if (text === '') {
    return {ok: false, error: 'empty'};
  }
  // The separator in "1,250" and "1.500" may group thousands. "28.125" is how a number prints, so it stays valid.
  if (/^[+-]?[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/.test(text)) {
    return {ok: false, error: 'ambiguous'};
  }
  const result = v.safeParse(decimalSchema, text);
  return result.success
    ? {ok: true, value: result.output}
    : {ok: false, error: 'notANumber'};
}
