import {DEFAULT_CARD_PREFS, type CardId, type CardPref} from './cardPrefs';

/** Returns `prefs` with the card at `fromIndex` moved to `toIndex`. */
export function moveCard(
  prefs: readonly CardPref[],
  fromIndex: number,
  toIndex: number,
): CardPref[] {
  const movedPrefs = [...prefs];
  movedPrefs.splice(toIndex, 0, ...movedPrefs.splice(fromIndex, 1));
  return movedPrefs;
}

export function setCardVisibility(
  prefs: readonly CardPref[],
  id: CardId,
  visible: boolean,
): CardPref[] {
  return prefs.map(pref => (pref.id === id ? {...pref, visible} : pref));
}

export function isDefaultLayout(prefs: readonly CardPref[]): boolean {
  return prefs.every(
    ({id, visible}, index) => visible && id === DEFAULT_CARD_PREFS[index]?.id,
  );
}
