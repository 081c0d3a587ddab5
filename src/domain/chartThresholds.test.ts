import {createRule} from '../../test/helpers/rules';
import {
  getThresholdPosition,
  groupThresholds,
  listThresholds,
} from './chartThresholds';
import {parseRuleEntry} from './rules';

test('listThresholds returns the sensor’s conditions from supported rules, highest first', () => {
  const conditions = [
    {sensor: 'temp', op: '<', value: 10},
    {sensor: 'light', op: '>', value: 50},
    {sensor: 'temp', op: '>', value: 30},
  ];
  const entries = [
    createRule({conditions}),
    createRule({repeat: 'unsupported'}),
  ].map(parseRuleEntry);

  expect(listThresholds(entries, 'temp')).toMatchObject([
    {ruleName: 'Hot fan', op: '>', value: 30},
    {ruleName: 'Hot fan', op: '<', value: 10},
  ]);
});

test.each([
  [31, 'above'],
  [30, 'inside'],
  [20, 'inside'],
  [19, 'below'],
])(
  'getThresholdPosition of %i on an axis from 20 to 30 is %s',
  (value, expected) => {
    expect(getThresholdPosition({value}, {min: 20, max: 30})).toBe(expected);
  },
);

test('groupThresholds merges thresholds whose labels would overlap', () => {
  const thresholds = [100, 100, 85, 84, 20].map(value => ({value}));

  const groups = groupThresholds(thresholds, value => 100 - value, 16);

  expect(groups).toEqual([
    {y: 0, thresholds: [{value: 100}, {value: 100}, {value: 85}]},
    {y: 16, thresholds: [{value: 84}]},
    {y: 80, thresholds: [{value: 20}]},
  ]);
});
