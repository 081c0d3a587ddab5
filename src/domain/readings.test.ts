import {formatReading, parseReading} from './readings';

test.each([
  ['temp', '23.40', 23.4],
  ['temp', 0, 0],
  ['probeTemp', -12.5, -12.5],
  ['distance', 400, 400],
  ['motion', 1, true],
  ['button', '0', false],
  ['button', 'true', true],
])('parses %s value %j as %j', (key, input, expectedValue) => {
  expect(parseReading(key, input)).toBe(expectedValue);
});

test.each([
  ['temp', null],
  ['temp', undefined],
  ['temp', ''],
  ['temp', 'nan'],
  ['temp', true],
  ['temp', 1e300],
  ['probeTemp', -127],
  ['probeTemp', '-127.00'],
  ['distance', 0],
  ['distance', 400.1],
  ['motion', 2],
])('treats %s value %j as no reading', (key, input) => {
  expect(parseReading(key, input)).toBeNull();
});

test.each([
  ['temp', 23, '23.0'],
  ['probeTemp', -0.04, '0.0'],
  ['humidity', 40.6, '41'],
  ['motion', true, 'Moving'],
  ['button', false, 'Released'],
])('formats %s value %j as %s', (key, value, expectedText) => {
  expect(formatReading(key, value)).toBe(expectedText);
});
