import {DEFAULT_CARD_PREFS, mergeCardPrefs} from './cardPrefs';

test('appends the cards that the stored list lacks', () => {
  const prefs = mergeCardPrefs([{id: 'lcd', visible: false, order: 7}]);

  expect(prefs.slice(0, 2)).toEqual([
    {id: 'lcd', visible: false, order: 0},
    {id: 'temp', visible: true, order: 1},
  ]);
});

test('drops a stored card that does not exist', () => {
  const prefs = mergeCardPrefs([{id: 'compass', visible: true, order: 0}]);

  expect(prefs).toEqual(DEFAULT_CARD_PREFS);
});
