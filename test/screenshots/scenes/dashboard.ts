import {SENSOR_KEYS} from 'domain/sensors';

async function showControls({getByTestId}) {
  await getByTestId('card-led').evaluate(card => card.scrollIntoView());
}

export const scenes = [
  {
    name: 'dashboard',
    isMain: true,
    async arrange({connect, advancePolls}) {
      await connect();
      await advancePolls(60);
    },
  },
  {
    name: 'dashboard-controls',
    isMain: true,
    height: 1200,
    async arrange(session) {
      await session.connect();
      await session.tap('led-switch');
      await session.tap('rgb-pink-swatch');
      await session.tap('servo-45-preset');
      await session.getByTestId('lcd-line1-input').fill('Hello, class 7B!');
      await session.getByTestId('lcd-line2-input').fill('Café opens at 9');
      await showControls(session);
    },
  },
  {
    name: 'dashboard-controls-not-set-and-locked',
    height: 1200,
    async arrange(session) {
      session.kit.device.configure({reportsOutputs: false});
      session.kit.device.potMapping = {enabled: true, target: 'servo'};
      await session.connect();
      await session.waitForText('Controlled by potentiometer');
      await showControls(session);
    },
  },
  {
    name: 'dashboard-command-refused',
    async arrange(session) {
      await session.connect();
      session.kit.device.configure({refusesWrites: true});
      await session.tap('relay-switch');
      await session.waitForText('kit is busy');
    },
  },
  {
    name: 'dashboard-waiting',
    async arrange({kit, connect}) {
      kit.intercept(({path}) => path === '/api/sensors');
      await connect();
    },
  },
  {
    name: 'dashboard-missing-readings',
    async arrange({kit, connect, advancePolls}) {
      kit.device.configure({
        name: 'The kit on the window bench in science room 12, ground floor',
        sensors: SENSOR_KEYS.filter(key => key !== 'gas'),
        readings: {probeTemp: -127},
      });
      await connect();
      await advancePolls(10);
      kit.device.configure({readings: {light: null}});
      await advancePolls(5);
      delete kit.device.settings.readings.light;
      await advancePolls(10);
    },
  },
  {
    name: 'dashboard-reconnecting',
    async arrange({kit, connect, advancePolls, waitForText}) {
      await connect();
      await advancePolls(30);
      await kit.stop();
      await waitForText('Reconnecting…');
    },
  },
  {
    name: 'dashboard-menu',
    async arrange({connect, tap}) {
      await connect();
      await tap('dashboard-menu-button');
    },
  },
  {
    name: 'dashboard-no-kit',
    async arrange({tap}) {
      await tap('connect-guides-row');
      await tap('tab-dashboard');
    },
  },
];
