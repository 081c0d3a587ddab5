const FEED_PATTERN = '**/firmware-feed.json';

async function openFirmware({connect, tap}) {
  await connect();
  await tap('tab-settings');
  await tap('settings-firmware-row');
}

function createScene(
  name,
  expectedText,
  {firmware = '1.1.0', answerFeed = route => route.continue(), ...options} = {},
) {
  return {
    name: `firmware-${name}`,
    ...options,
    async arrange(session) {
      session.kit.device.configure({firmware});
      await session.page.route(FEED_PATTERN, answerFeed);
      await openFirmware(session);
      await session.waitForText(expectedText);
    },
  };
}

export const scenes = [
  createScene('update-available', 'An update is available', {isMain: true}),
  createScene('up-to-date', 'up to date', {firmware: 'v1.2'}),
  createScene('ahead', 'No update needed', {firmware: '1.3.0-beta.1'}),
  createScene('unreadable', 'Can’t compare', {firmware: 'ESP32 nightly'}),
  createScene('offline', 'Offline', {answerFeed: route => route.abort()}),
  createScene('unusable', 'Couldn’t read', {
    answerFeed: route => route.fulfill({body: '<html>Sign in</html>'}),
  }),
  createScene('no-feed', 'no update feed', {query: '?feed=none'}),
  createScene('long-release', 'An update is available', {
    answerFeed: route =>
      route.fulfill({
        json: {
          version: `2.0.0-${'rc'.repeat(28)}`,
          notes: `<b>Big</b> changes: ${'x'.repeat(100_000)}`,
          url: 'http://firmware.example/releases/2.0.0',
        },
      }),
  }),
  createScene('checking', 'Checking for updates', {answerFeed: () => {}}),
  {
    name: 'firmware-offline-with-cached-check',
    async arrange(session) {
      await openFirmware(session);
      await session.waitForText('An update is available');
      await session.page.route(FEED_PATTERN, route => route.abort());
      await session.tap('firmware-check-button');
      await session.waitForText('Offline');
    },
  },
  {
    name: 'firmware-no-kit',
    async arrange(session) {
      await session.tap('connect-settings-row');
      await session.tap('settings-firmware-row');
      await session.waitForText('see if it needs an update');
    },
  },
  ...['loading', 'loaded', 'error'].map(pageState => ({
    name: `web-page-${pageState}`,
    query: `?page=${pageState}`,
    async arrange(session) {
      await openFirmware(session);
      await session.tap('firmware-release-button');
    },
  })),
  {
    name: 'about',
    isMain: true,
    async arrange(session) {
      await session.tap('connect-settings-row');
      await session.tap('settings-about-row');
    },
  },
];
