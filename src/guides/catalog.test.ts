import {isHttpsUrl} from 'domain/httpsUrl';
import {
  findStarterProject,
  getGuideGroup,
  GUIDE_IDS,
  GUIDES,
  listRelatedCards,
  searchGuides,
} from './catalog';

const listGroup = group => GUIDE_IDS.filter(id => getGuideGroup(id) === group);

test('the guides are the board, nine sensor modules and six outputs', () => {
  expect(
    ['board', 'sensors', 'outputs'].map(group => listGroup(group).length),
  ).toEqual([1, 9, 6]);
});

test.each(listGroup('sensors'))(
  'the %s guide tests one of its own sensors',
  guideId => {
    expect(listRelatedCards(guideId)).toContain(
      GUIDES[guideId].sensorTest.sensorKey,
    );
  },
);

test.each(listGroup('outputs'))(
  'the %s guide has a prompt for its control',
  guideId => {
    expect(GUIDES[guideId].outputPrompt).toEqual(expect.any(String));
  },
);

test('every further-reading link is https', () => {
  const urls = Object.values(GUIDES).flatMap(
    guide => guide.furtherReading?.url ?? [],
  );

  expect(urls.filter(url => !isHttpsUrl(url))).toEqual([]);
});

test.each([
  ['ldr', 'night-light'],
  ['relay', 'hot-fan'],
  ['mq2', undefined],
])('the starter project of %s is %s', (guideId, expectedId) => {
  expect(findStarterProject(guideId)?.id).toBe(expectedId);
});

test.each([
  ['hc sr04', ['hcsr04']],
  ['HC-SR04', ['hcsr04']],
  ['hcsr04', ['hcsr04']],
  ['hc–sr04', ['hcsr04']],
  ['  Ultrasonic ', ['hcsr04']],
  ['temp', ['dht11', 'ds18b20']],
  ['probe temp', ['ds18b20']],
  ['mq 2', ['mq2']],
  ['16x2', ['lcd']],
  ['d25', ['dht11']],
  ['laser', []],
  ['(*', []],
  [' ', GUIDE_IDS],
])('the query %j finds %j', (query, expectedIds) => {
  expect(searchGuides(query)).toEqual(expectedIds);
});
