import {describeLastRun} from './ruleClock';

test.each([
  [null, 5000, 'not run yet'],
  [5000, 64_000, 'ran just now'],
  [5000, 250_000, 'ran 4 min ago'],
  [9000, 5000, 'ran just now'],
  [600_000, 5000, 'ran before the kit restarted'],
  [5000, null, 'has run before'],
])(
  'lastFiredAt %s at kit time %s reads "%s"',
  (lastFiredAt, kitTimestamp, expected) => {
    expect(describeLastRun(lastFiredAt, kitTimestamp)).toBe(expected);
  },
);
