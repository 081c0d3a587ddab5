import {createSamples} from '../../test/helpers/samples';
import {appendSample, computeChartRange, hasGapBetween} from './history';

test('appendSample keeps the latest 60 samples', () => {
  const samples = createSamples(Array.from({length: 61}, (_, index) => index));

  expect(samples.reduce(appendSample, [])).toEqual(samples.slice(1));
});

test.each([
  ['the idle poll interval', {ts: 0, value: 1}, 5000, false],
  [
    'a pause longer than an idle poll and its timeout',
    {ts: 0, value: 1},
    8001,
    true,
  ],
  ['a missing reading', {ts: 0, value: null}, 1000, true],
])('hasGapBetween after %s', (_name, previous, ts, expected) => {
  expect(hasGapBetween(previous, {ts, value: 1})).toBe(expected);
});

describe('computeChartRange', () => {
  test.each([
    ['spans the sensor’s range without a value', 'light', [null], 0, 100],
    ['centers a constant value', 'temp', [20, 20], 18, 22],
    ['keeps the minimum span around noise', 'gas', [599, 601], 500, 700],
    ['fits a wide range exactly', 'probeTemp', [-12, null, 30], -12, 30],
    ['adds no padding below 0 %', 'light', [1], 0, 10],
    ['adds no padding above 100 %', 'light', [100], 90, 100],
    ['holds a value outside the sensor’s range', 'temp', [-5], -5, -1],
    ['is 0 to 1 for a boolean', 'motion', [0, 0], 0, 1],
  ])('%s', (_name, key, values, min, max) => {
    expect(computeChartRange(key, createSamples(values))).toEqual({min, max});
  });
});
