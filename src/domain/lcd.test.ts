import fc from 'fast-check';
import {sanitizeLcdEdit, sanitizeLcdLine} from './lcd';

test.each([
  ['composed é', 'Caf\u00e9 opens at 9 a.m.', 'Caf? opens at 9 '],
  ['decomposed é', 'Cafe\u0301 opens at 9 a.m.', 'Caf? opens at 9 '],
  ['an emoji', 'Hi 😀!', 'Hi ?!'],
  ['a joined emoji', '👩🏽‍🔬 lab', '? lab'],
  ['two flags', '🇬🇧🇫🇷', '??'],
  ['a curly apostrophe', 'It’s', 'It?s'],
  ['a line break', 'a\r\nb', 'a?b'],
])(
  'replaces %s with one "?" per visible character',
  (_name, input, expectedText) => {
    expect(sanitizeLcdLine(input).text).toBe(expectedText);
  },
);

test('lists each replaced character once', () => {
  expect(sanitizeLcdLine('été ñ?').replacedCharacters).toEqual(['é', 'ñ']);
});

test.each([
  [
    'an append to a full line',
    '0123456789ABCDEF',
    '0123456789ABCDEFx',
    '0123456789ABCDEF',
  ],
  [
    'an emoji inside a full line',
    '0123456789ABCDEF',
    '01😀23456789ABCDEF',
    '0123456789ABCDEF',
  ],
  [
    'a long paste before text',
    'end',
    'abcdefghijklmnopqrstend',
    'abcdefghijklmend',
  ],
  ['a long paste over text', 'old', 'abcdefghijklmnopqrst', 'abcdefghijklmnop'],
  ['a combining accent', 'Cafe!', 'Cafe\u0301!', 'Caf?!'],
  ['a deletion', 'Hello', 'Helo', 'Helo'],
])('fits %s into the line', (_name, previousText, input, expectedText) => {
  expect(sanitizeLcdEdit(previousText, input).text).toBe(expectedText);
});

test('any input becomes at most 16 printable ASCII characters', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 40}), input => {
      expect(sanitizeLcdLine(input).text).toMatch(/^[ -~]{0,16}$/);
    }),
    {seed: 1},
  );
});

test('a valid line is unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme-ascii', maxLength: 16}), text => {
      expect(sanitizeLcdLine(text)).toEqual({text, replacedCharacters: []});
    }),
    {seed: 1},
  );
});
