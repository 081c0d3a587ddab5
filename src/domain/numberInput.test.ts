import fc from 'fast-check';
import {parseNumberInput} from './numberInput';

test.each([
  ['28,5', 28.5],
  [' 28.5 ', 28.5],
  ['-5', -5],
  ['−5', -5],
  ['– 5', -5],
  ['+5', 5],
  ['.5', 0.5],
  ['28.', 28],
  ['-0', 0],
  ['0,125', 0.125],
  ['２８', 28],
])('parses %j as %d', (input, expectedValue) => {
  expect(parseNumberInput(input)).toEqual({ok: true, value: expectedValue});
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['abc', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['-', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['2 8', 'notANumber'],
  ['5²', 'notANumber'],
  ['1,000', 'ambiguous'],
  ['1,250', 'ambiguous'],
  ['1.500', 'ambiguous'],
])('refuses %j as %s', (input, expectedError) => {
  expect(parseNumberInput(input)).toEqual({ok: false, error: expectedError});
});

test('a number with two decimals parses to itself with either separator', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -999_999, max: 999_999}),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const value = hundredths / 100;
        const input = String(value).replace('.', separator);
        expect(parseNumberInput(input)).toEqual({ok: true, value});
      },
    ),
    {seed: 1},
  );
});

test('arbitrary text gives an error or a finite number', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'019.,-+e x')}), input => {
      const result = parseNumberInput(input);
      expect(!result.ok || Number.isFinite(result.value)).toBe(true);
    }),
    {seed: 1, numRuns: 500},
  );
});
