import {createRule} from '../../helpers/rules';

function createTempRule(name, op, value, enabled = true) {
  const conditions = [{sensor: 'temp', op, value}];
  return createRule({id: name, name, enabled, conditions});
}

async function openSensor(session, sensorKey, pollCount = 0) {
  await session.connect();
  await session.getByTestId(`${sensorKey}-value`).waitFor();
  await session.tap(`card-${sensorKey}`);
  await session.getByTestId('sensor-chart').waitFor();
  await session.advancePolls(pollCount);
}

export const scenes = [
  {
    name: 'sensor-detail',
    isMain: true,
    async arrange(session) {
      session.kit.device.rules = [createRule()];
      await openSensor(session, 'temp', 50);
    },
  },
  {
    name: 'sensor-detail-boolean',
    async arrange(session) {
      const conditions = [{sensor: 'motion', op: '==', value: true}];
      session.kit.device.rules = [createRule({name: 'Door alarm', conditions})];
      await openSensor(session, 'motion', 50);
    },
  },
  {
    name: 'sensor-detail-paused-on-sample',
    async arrange(session) {
      session.kit.device.configure({readings: {probeTemp: -4.5}});
      await openSensor(session, 'probeTemp', 5);
      for (const probeTemp of [-11, null, -17.5, -6]) {
        session.kit.device.configure({readings: {probeTemp}});
        await session.advancePolls(5);
      }
      await session.tap('chart-pause-button');
      await session
        .getByTestId('sensor-chart')
        .click({position: {x: 290, y: 100}});
    },
  },
  {
    name: 'sensor-detail-many-thresholds',
    height: 1120,
    async arrange(session) {
      session.kit.device.rules = [
        createTempRule('Greenhouse overheating warning', '>=', 45),
        createTempRule('Hot fan', '>', 26),
        createTempRule('Warm light', '>', 25.8, false),
        createTempRule('Heater', '<', 24.5),
        createTempRule('Frost alarm', '<=', 2),
      ];
      await openSensor(session, 'temp', 10);
    },
  },
  {
    name: 'sensor-detail-first-sample',
    arrange: session => openSensor(session, 'gas'),
  },
  {
    name: 'sensor-detail-waiting',
    async arrange({kit, connect, tap}) {
      kit.intercept(({path}) => path === '/api/sensors');
      await connect();
      await tap('card-light');
    },
  },
  {
    name: 'sensor-detail-no-reading',
    async arrange(session) {
      await openSensor(session, 'distance', 10);
      session.kit.device.configure({readings: {distance: 0}});
      await session.advancePolls(4);
    },
  },
  {
    name: 'sensor-detail-reconnecting',
    async arrange(session) {
      await openSensor(session, 'light', 10);
      await session.kit.stop();
      await session.getByTestId('reconnecting-banner').waitFor();
    },
  },
  {
    name: 'sensor-detail-no-kit',
    async arrange({tap, waitForText}) {
      await tap('connect-guides-row');
      await tap('guide-row-ldr');
      await tap('related-card-row-light');
      await waitForText('readings as a chart');
    },
  },
  {
    name: 'sensor-detail-not-on-kit',
    async arrange(session) {
      await openSensor(session, 'gas');
      await session.kit.stop();
      await session.getByTestId('reconnecting-banner').waitFor();
      session.kit.device.configure({sensors: ['temp']});
      await session.kit.start();
      await session.waitForText('doesn’t report this sensor');
    },
  },
];
