import {createSamples} from '../../test/helpers/samples';
import {summarizeBooleans, summarizeNumbers} from './sampleSummary';

test('summarizeNumbers skips missing readings', () => {
  expect(summarizeNumbers(createSamples([-4, null, 1, 9]))).toEqual({
    lowest: -4,
    average: 2,
    highest: 9,
  });
});

test('neither summary exists without a value', () => {
  expect(summarizeNumbers(createSamples([null]))).toBeNull();
  expect(summarizeBooleans([])).toBeNull();
});

describe('summarizeBooleans', () => {
  test('counts each period of true once', () => {
    const samples = createSamples([1, 1, 0, 1, null, 1, 0]);

    expect(summarizeBooleans(samples).activationCount).toBe(2);
  });

  test('weights samples by the time until the next one', () => {
    const samples = [
      {ts: 0, value: 1},
      {ts: 4000, value: 0},
      {ts: 5000, value: 0},
    ];

    expect(summarizeBooleans(samples)).toMatchObject({
      activeDurationMs: 4000,
      activeFraction: 0.8,
    });
  });

  test('counts no time across a gap', () => {
    expect(summarizeBooleans(createSamples([1, 1], 30_000))).toMatchObject({
      activeDurationMs: 0,
    });
  });

  test('takes the fraction of a single sample from its value', () => {
    expect(summarizeBooleans(createSamples([1])).activeFraction).toBe(1);
  });
});
