import {moveCard, setCardVisibility} from 'domain/cardLayout';
import type {CardId} from 'domain/cardPrefs';
import {cardPrefsChanged, selectCardPrefs} from './preferencesSlice';
import type {AppThunk} from './rootReducer';

export function changeCardOrder(fromIndex: number, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    if (fromIndex !== toIndex) {
      const prefs = selectCardPrefs(getState());
      dispatch(cardPrefsChanged(moveCard(prefs, fromIndex, toIndex)));
    }
  };
}

export function changeCardVisibility(id: CardId, visible: boolean): AppThunk {
  return (dispatch, getState) => {
    const prefs = selectCardPrefs(getState());
    dispatch(cardPrefsChanged(setCardVisibility(prefs, id, visible)));
  };
}
