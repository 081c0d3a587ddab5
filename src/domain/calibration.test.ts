import {
  computeSoilPercent,
  isUsableCalibration,
  parseSoilRawInput,
} from './calibration';

test.each([
  [2000, 1801, false],
  [2000, 1800, true],
  [1800, 2000, true],
  [0, 0, false],
])('dryRaw %i and wetRaw %i are usable: %s', (dryRaw, wetRaw, expected) => {
  expect(isUsableCalibration({dryRaw, wetRaw})).toBe(expected);
});

test.each([
  [2500, 3000, 1000, 25],
  [4095, 3000, 1000, 0],
  [0, 3000, 1000, 100],
  [2500, 1000, 3000, 75],
])(
  'raw %i with dryRaw %i and wetRaw %i is %i percent',
  (raw, dryRaw, wetRaw, expected) => {
    expect(computeSoilPercent(raw, {dryRaw, wetRaw})).toBe(expected);
  },
);

test.each([
  ['0', 0],
  [' 4095 ', 4095],
  ['２９５０', 2950],
])('parses "%s" as %i', (input, value) => {
  expect(parseSoilRawInput(input)).toEqual({ok: true, value});
});

test.each([
  [' ', 'empty'],
  ['abc', 'notWhole'],
  ['29.5', 'notWhole'],
  ['3,000', 'notWhole'],
  ['3.000', 'notWhole'],
  ['4096', 'outOfRange'],
  ['-1', 'outOfRange'],
])('rejects "%s" as %s', (input, error) => {
  expect(parseSoilRawInput(input)).toEqual({ok: false, error});
});
