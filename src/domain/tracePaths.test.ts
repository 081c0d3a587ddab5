import {createSamples} from '../../test/helpers/samples';
import {buildTracePaths} from './tracePaths';

const GEOMETRY = {
  getX: ({ts}) => ts / 1000,
  getY: value => value,
  baselineY: 9,
  isStepped: false,
};

test('joins consecutive samples and closes the area at baselineY', () => {
  expect(buildTracePaths(createSamples([5, 7]), GEOMETRY)).toEqual({
    line: 'M0 5h0L1 7',
    area: 'M0 5h0L1 7V9H0Z',
  });
});

test('starts a new line and area after a missing reading', () => {
  expect(buildTracePaths(createSamples([5, null, 7]), GEOMETRY)).toEqual({
    line: 'M0 5h0M2 7h0',
    area: 'M0 5h0V9H0ZM2 7h0V9H2Z',
  });
});

test('starts a new line after an interruption of polling', () => {
  const samples = createSamples([5, 7], 20_000);

  expect(buildTracePaths(samples, GEOMETRY).line).toBe('M0 5h0M20 7h0');
});

test('holds each value until the next sample when isStepped', () => {
  const geometry = {...GEOMETRY, isStepped: true};

  expect(buildTracePaths(createSamples([0, 1, 0]), geometry).line).toBe(
    'M0 0h0H1V1H2V0',
  );
});

test('returns empty paths without a value', () => {
  expect(buildTracePaths(createSamples([null]), GEOMETRY)).toEqual({
    line: '',
    area: '',
  });
});
