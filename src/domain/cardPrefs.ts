import type {CardDefinition} from './cards';
import {OUTPUT_KEYS, OUTPUTS, type OutputKey} from './outputs';
import {SENSOR_KEYS, SENSORS, type SensorKey} from './sensors';

export type CardId = SensorKey | OutputKey;
export type CardPref = {id: CardId; visible: boolean; order: number};

export const CARDS: Record<CardId, CardDefinition> = {...SENSORS, ...OUTPUTS};

export const DEFAULT_CARD_PREFS: CardPref[] = [
  ...SENSOR_KEYS,
  ...OUTPUT_KEYS,
].map((id, order) => ({id, visible: true, order}));

/** Sets each `order` to the card's index. */
export function renumberCardPrefs(prefs: readonly CardPref[]): CardPref[] {
  return prefs.map((pref, order) => ({...pref, order}));
}

/** Returns one preference for each current card, sorted: stored cards first, then cards that `storedPrefs` lacks. */
export function mergeCardPrefs(
  storedPrefs: readonly {id: string; visible: boolean; order: number}[],
): CardPref[] {
  const mergedPrefs = DEFAULT_CARD_PREFS.map(({id}) => {
    const stored = storedPrefs.find(pref => pref.id === id);
    return {
      id,
      visible: stored?.visible ?? true,
      order: stored?.order ?? Number.MAX_SAFE_INTEGER,
    };
  });
  return renumberCardPrefs(mergedPrefs.sort((a, b) => a.order - b.order));
}
