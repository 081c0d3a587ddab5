import {CARDS, type CardId} from 'domain/cardPrefs';
import type {GuideId} from 'domain/cards';
import {isSensorKey} from 'domain/sensors';
import {STARTER_PROJECTS, type StarterProject} from 'domain/starterProjects';
import {strings} from 'strings';
import type {Guide} from './guide';
import {button} from './modules/button';
import {buzzer} from './modules/buzzer';
import {dht11} from './modules/dht11';
import {ds18b20} from './modules/ds18b20';
import {esp32} from './modules/esp32';
import {hcsr04} from './modules/hcsr04';
import {lcd} from './modules/lcd';
import {ldr} from './modules/ldr';
import {led} from './modules/led';
import {mq2} from './modules/mq2';
import {pir} from './modules/pir';
import {potentiometer} from './modules/potentiometer';
import {relay} from './modules/relay';
import {rgb} from './modules/rgb';
import {servo} from './modules/servo';
import {soil} from './modules/soil';
import {listGpioPins} from './wiring/wiringText';

export type GuideGroup = keyof typeof strings.guides.groups;

/** In the order of the list. */
export const GUIDES: Record<GuideId, Guide> = {
  esp32,
  dht11,
  ds18b20,
  ldr,
  mq2,
  soil,
  hcsr04,
  potentiometer,
  pir,
  button,
  led,
  rgb,
  servo,
  relay,
  buzzer,
  lcd,
};

export const GUIDE_IDS = Object.keys(GUIDES) as GuideId[];

export function listRelatedCards(guideId: GuideId): CardId[] {
  return (Object.keys(CARDS) as CardId[]).filter(
    cardId => CARDS[cardId].guideId === guideId,
  );
}

/** Returns the first starter project that reads or drives the guide's part. */
export function findStarterProject(
  guideId: GuideId,
): StarterProject | undefined {
  return STARTER_PROJECTS.find(({conditions, actions}) =>
    [
      ...conditions.map(condition => condition.sensor),
      ...actions.map(action => action.target),
    ].some(cardId => CARDS[cardId].guideId === guideId),
  );
}

export function getGuideGroup(guideId: GuideId): GuideGroup {
  const [cardId] = listRelatedCards(guideId);
  if (!cardId) {
    return 'board';
  }
  return isSensorKey(cardId) ? 'sensors' : 'outputs';
}

function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/×/g, 'x')
    .replace(/[-‐‑–—_.,]/g, ' ')
    .split(/\s+/)
    .filter(word => word !== '');
}

/** Each term loses its separators, so that "hcsr04" finds "HC-SR04". */
function listSearchTerms(guideId: GuideId): string[] {
  const {title, partName, keywords, wiring} = GUIDES[guideId];
  return [
    title,
    partName,
    ...keywords.split(' '),
    ...listRelatedCards(guideId).map(cardId => strings.cardNames[cardId]),
    ...listGpioPins(wiring),
  ].map(term => splitSearchWords(term).join(''));
}

const SEARCH_INDEX = GUIDE_IDS.map(guideId => ({
  guideId,
  searchText: listSearchTerms(guideId).join(' '),
}));

/** Returns the guides that match every word of `query`, ignoring case, spaces and hyphens. */
export function searchGuides(query: string): GuideId[] {
  const queryWords = splitSearchWords(query);
  return SEARCH_INDEX.filter(({searchText}) =>
    queryWords.every(word => searchText.includes(word)),
  ).map(({guideId}) => guideId);
}
