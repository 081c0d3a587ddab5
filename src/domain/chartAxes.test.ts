import fc from 'fast-check';
import {createSamples} from '../../test/helpers/samples';
import {
  computeTimeAxis,
  computeValueAxis,
  filterRecentSamples,
  findNearestSampleIndex,
} from './chartAxes';

describe('computeValueAxis', () => {
  test.each([
    ['no sample', 'light', [], [0, 20, 40, 60, 80, 100]],
    ['one sample', 'temp', [23], [21, 22, 23, 24, 25]],
    ['a constant value', 'light', [100, 100], [90, 92, 94, 96, 98, 100]],
    ['noise', 'temp', [23.4, 23.5, 23.3], [21, 22, 23, 24, 25, 26]],
    ['negative values', 'probeTemp', [-17.5, 4], [-20, -15, -10, -5, 0, 5]],
    ['a wide range', 'gas', [310, 3900], [0, 1000, 2000, 3000, 4000]],
  ])('has round ticks for %s', (_name, key, values, expectedTicks) => {
    expect(computeValueAxis(key, createSamples(values), []).ticks).toEqual(
      expectedTicks,
    );
  });

  test('extends to a near threshold', () => {
    expect(computeValueAxis('temp', createSamples([23]), [28]).max).toBe(28);
  });

  test('ignores a distant threshold', () => {
    expect(
      computeValueAxis('temp', createSamples([23]), [-40, 1e9]),
    ).toMatchObject({min: 21, max: 25});
  });

  test('holds any values within 2 to 7 ticks', () => {
    const reading = fc.integer({min: -1e7, max: 1e7}).map(value => value / 10);
    fc.assert(
      fc.property(fc.array(reading, {minLength: 1}), values => {
        const axis = computeValueAxis('temp', createSamples(values), []);

        expect(axis.min).toBeLessThanOrEqual(Math.min(...values));
        expect(axis.max).toBeGreaterThanOrEqual(Math.max(...values));
        expect(axis.ticks.length).toBeGreaterThanOrEqual(2);
        expect(axis.ticks.length).toBeLessThanOrEqual(7);
      }),
      {seed: 1},
    );
  });
});

describe('computeTimeAxis', () => {
  test('spans 60 s until the samples cover more', () => {
    expect(computeTimeAxis(createSamples([1, 2]))).toEqual({
      endTs: 1000,
      spanMs: 60_000,
      tickAgesMs: [0, 20_000, 40_000, 60_000],
    });
  });

  test('spans the real duration of 60 samples that are 5 s apart', () => {
    expect(computeTimeAxis(createSamples(Array(60).fill(1), 5000))).toEqual({
      endTs: 295_000,
      spanMs: 295_000,
      tickAgesMs: [0, 120_000, 240_000],
    });
  });
});

describe('filterRecentSamples', () => {
  test('drops samples more than 10 min before the latest', () => {
    const samples = createSamples([1, 2, 3], 400_000);

    expect(filterRecentSamples(samples)).toEqual(samples.slice(1));
  });

  test('drops samples from before the clock was set back', () => {
    const samples = createSamples([1, 2], -3_600_000);

    expect(filterRecentSamples(samples)).toEqual(samples.slice(1));
  });
});

test.each([
  [-9000, 0],
  [2400, 0],
  [2600, 1],
  [99_000, 2],
])('findNearestSampleIndex at %i ms is %i', (ts, expectedIndex) => {
  expect(findNearestSampleIndex(createSamples([1, 2, 3], 5000), ts)).toBe(
    expectedIndex,
  );
});
