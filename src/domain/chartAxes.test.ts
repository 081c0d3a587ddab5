import fc from 'fast-check';
import {createSamples} from '../../test/helpers/samples';
import {
  computeTimeSpanMs,
  computeValueAxis,
  filterRecentSamples,
  findNearestSampleIndex,
  listTickAgesMs,
  listValueTicks,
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
    expect(
      listValueTicks(computeValueAxis(key, createSamples(values), [])),
    ).toEqual(expectedTicks);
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
        expect(listValueTicks(axis).length).toBeGreaterThanOrEqual(2);
        expect(listValueTicks(axis).length).toBeLessThanOrEqual(7);
      }),
      {seed: 1},
    );
  });
});

describe('the time axis', () => {
  test.each([
    [2, 1000, 60_000],
    [60, 1020, 70_000],
    [60, 1100, 70_000],
    [60, 5000, 300_000],
  ])(
    'of %i samples %i ms apart spans %i ms',
    (sampleCount, spacingMs, expectedSpanMs) => {
      const samples = createSamples(Array(sampleCount).fill(1), spacingMs);

      expect(computeTimeSpanMs(samples)).toBe(expectedSpanMs);
    },
  );

  test.each([
    [60_000, [0, 20_000, 40_000, 60_000]],
    [300_000, [0, 120_000, 240_000]],
  ])('of %i ms has ticks at %j', (spanMs, expectedAgesMs) => {
    expect(listTickAgesMs(spanMs)).toEqual(expectedAgesMs);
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
