import {CARDS} from 'domain/cardPrefs';

const GUIDE_IDS = [
  ...new Set(['esp32', ...Object.values(CARDS).map(card => card.guideId)]),
];

async function openGuide({tap, getByTestId}, guideId) {
  await getByTestId('guide-search-input').fill(guideId);
  await tap(`guide-row-${guideId}`);
  await getByTestId('wiring-card').waitFor();
  // A trial click waits for the end of the transition.
  await getByTestId('back-button').click({trial: true});
}

async function openGuideOffline(session, guideId) {
  await session.tap('connect-guides-row');
  await openGuide(session, guideId);
}

async function openTestCard(session, guideId, readings = {}) {
  session.kit.device.configure({readings});
  await session.connect();
  await session.tap('tab-guides');
  await openGuide(session, guideId);
  await session
    .getByTestId('test-card')
    .evaluate(card => card.scrollIntoView({block: 'center'}));
}

async function startLightTest(session) {
  await openTestCard(session, 'ldr', {light: 72});
  await session.tap('start-test-button');
  await session.waitForText('Go! Do step 2');
}

async function openGuideWithoutReading({kit, connect, waitForText, tap}) {
  kit.device.configure({readings: {probeTemp: -127}});
  await connect();
  await waitForText('No reading');
  await tap('card-probeTemp');
}

async function advanceSteps({tap}, stepCount) {
  for (let index = 0; index < stepCount; index++) {
    await tap('next-step-button');
  }
}

export const scenes = [
  {name: 'guides', isMain: true, arrange: ({tap}) => tap('connect-guides-row')},
  {
    name: 'guides-whole-list',
    height: 1820,
    arrange: ({tap}) => tap('connect-guides-row'),
  },
  ...Object.entries({'guides-search': 'temp', 'guides-no-match': 'laser'}).map(
    ([name, query]) => ({
      name,
      async arrange({tap, getByTestId}) {
        await tap('connect-guides-row');
        await getByTestId('guide-search-input').fill(query);
      },
    }),
  ),
  {
    name: 'guide',
    isMain: true,
    arrange: session => openGuideOffline(session, 'dht11'),
  },
  ...GUIDE_IDS.map(guideId => ({
    name: `guide-of-${guideId}`,
    height: guideId === 'esp32' ? 3200 : 2400,
    arrange: session => openGuideOffline(session, guideId),
  })),
  {
    name: 'guide-step',
    isMain: true,
    async arrange(session) {
      await openGuideOffline(session, 'hcsr04');
      await advanceSteps(session, 4);
    },
  },
  {
    name: 'guide-full-screen',
    isMain: true,
    async arrange(session) {
      await openGuideOffline(session, 'lcd');
      await session.tap('expand-diagram-button');
      await session.getByTestId('zoom-in-button').waitFor();
      await advanceSteps(session, 7);
    },
  },
  {
    name: 'guide-zoomed',
    async arrange(session) {
      await openGuideOffline(session, 'mq2');
      await session.tap('expand-diagram-button');
      await session.tap('zoom-in-button');
      await advanceSteps(session, 3);
    },
  },
  {
    name: 'guide-test-ready',
    arrange: session => openTestCard(session, 'dht11'),
  },
  {name: 'guide-test-waiting', arrange: startLightTest},
  ...Object.entries({responded: 12, reversed: 99}).map(([phase, light]) => ({
    name: `guide-test-${phase}`,
    async arrange(session) {
      await startLightTest(session);
      session.kit.device.configure({readings: {light}});
      await session.waitForText('Test again');
    },
  })),
  {
    name: 'guide-test-no-reading',
    arrange: session => openTestCard(session, 'hcsr04', {distance: 0}),
  },
  {
    name: 'guide-test-output',
    arrange: session => openTestCard(session, 'servo'),
  },
  {
    name: 'guide-test-board',
    arrange: session => openTestCard(session, 'esp32'),
  },
  {
    name: 'guide-test-not-on-kit',
    async arrange(session) {
      session.kit.device.configure({sensors: ['temp']});
      await openTestCard(session, 'mq2');
    },
  },
  {
    name: 'guide-test-reconnecting',
    async arrange(session) {
      await openTestCard(session, 'ldr');
      await session.kit.stop();
      await session.waitForText('stopped answering');
    },
  },
  {name: 'guide-no-reading', arrange: openGuideWithoutReading},
  {
    name: 'guide-checks',
    async arrange(session) {
      await openGuideWithoutReading(session);
      await session.tap('no-reading-checks-button');
    },
  },
];
