import {SENSOR_KEYS} from 'domain/sensors';
import {failRoute, holdRoute} from '../../helpers/routeFaults';

export async function openRow({connect, tap}, rowName) {
  await connect();
  await tap('tab-settings');
  await tap(`settings-${rowName}-row`);
}

async function stopKit({kit, waitForText}) {
  await kit.stop();
  await waitForText('The kit stopped answering');
}

async function showRaw({kit, waitForText}, soilRaw) {
  kit.device.configure({soilRaw});
  await waitForText(String(soilRaw));
}

async function captureBoth(session, dryRaw, wetRaw) {
  await openRow(session, 'calibration');
  await showRaw(session, dryRaw);
  await session.tap('capture-dry-button');
  await showRaw(session, wetRaw);
  await session.tap('capture-wet-button');
}

const omitSensors = (...keys) => SENSOR_KEYS.filter(key => !keys.includes(key));

export const scenes = [
  {
    name: 'settings',
    isMain: true,
    async arrange({connect, tap}) {
      await connect();
      await tap('tab-settings');
    },
  },
  {name: 'settings-no-kit', arrange: ({tap}) => tap('connect-settings-row')},
  ...['device', 'calibration', 'pot-mapping'].map(rowName => ({
    name: `${rowName}-no-kit`,
    async arrange({tap}) {
      await tap('connect-settings-row');
      await tap(`settings-${rowName}-row`);
    },
  })),

  {
    name: 'device',
    isMain: true,
    arrange: session => openRow(session, 'device'),
  },
  {
    name: 'device-reconnecting-missing-sensors',
    height: 1000,
    async arrange(session) {
      session.kit.device.configure({
        name: 'The kit on the window bench in science room 12, ground floor',
        sensors: omitSensors('gas', 'motion'),
      });
      await openRow(session, 'device');
      await stopKit(session);
    },
  },

  {
    name: 'calibration',
    isMain: true,
    arrange: session => openRow(session, 'calibration'),
  },
  {
    name: 'calibration-preview',
    async arrange(session) {
      await captureBoth(session, 3120, 1340);
      await showRaw(session, 2050);
    },
  },
  {
    name: 'calibration-saved',
    async arrange(session) {
      await captureBoth(session, 3120, 1340);
      await session.tap('calibration-save-button');
      await session.waitForText('The kit is using these values');
    },
  },
  {
    name: 'calibration-too-close',
    async arrange(session) {
      await captureBoth(session, 2000, 1900);
      await session.tap('calibration-save-button');
    },
  },
  {
    name: 'calibration-save-failed',
    async arrange(session) {
      failRoute(session.kit, 'POST /api/calibration/soil');
      await captureBoth(session, 3120, 1340);
      await session.tap('calibration-save-button');
      await session.waitForText('Your values are still here');
    },
  },
  {
    name: 'calibration-stale',
    async arrange(session) {
      await openRow(session, 'calibration');
      await session.tap('capture-dry-button');
      await stopKit(session);
    },
  },
  {
    name: 'calibration-other-kit',
    async arrange(session) {
      await captureBoth(session, 3120, 1340);
      session.kit.device.configure({name: 'Lab kit 9'});
      await session.tap('calibration-save-button');
      await session.waitForText('take both readings again');
    },
  },
  {
    name: 'calibration-typed',
    async arrange(session) {
      session.kit.device.configure({reportsSoilRaw: false});
      await openRow(session, 'calibration');
      await session.getByTestId('dry-raw-input').fill('5000');
      await session.getByTestId('wet-raw-input').fill('1340');
      await session.tap('calibration-save-button');
    },
  },
  {
    name: 'calibration-leave',
    async arrange(session) {
      await openRow(session, 'calibration');
      await session.tap('capture-dry-button');
      await session.tap('back-button');
    },
  },
  {
    name: 'calibration-no-sensor',
    async arrange(session) {
      session.kit.device.configure({sensors: omitSensors('soil')});
      await openRow(session, 'calibration');
    },
  },

  {
    name: 'pot-mapping',
    isMain: true,
    async arrange(session) {
      await openRow(session, 'pot-mapping');
      await session.tap('pot-target-servo-option');
    },
  },
  {
    name: 'pot-mapping-refused',
    async arrange(session) {
      session.kit.device.configure({refusesWrites: true});
      await openRow(session, 'pot-mapping');
      await session.tap('pot-target-led-option');
      await session.waitForText('kit is busy');
    },
  },
  {
    name: 'pot-mapping-loading',
    async arrange(session) {
      holdRoute(session.kit, 'GET /api/pot-map');
      await openRow(session, 'pot-mapping');
    },
  },
  {
    name: 'pot-mapping-unreadable-no-sensor',
    async arrange(session) {
      session.kit.device.configure({sensors: omitSensors('pot')});
      failRoute(session.kit, 'GET /api/pot-map');
      await openRow(session, 'pot-mapping');
      await session.waitForText('couldn’t be read');
    },
  },
  {
    name: 'pot-mapping-reconnecting',
    async arrange(session) {
      session.kit.device.potMapping = {enabled: true, target: 'rgb_g'};
      await openRow(session, 'pot-mapping');
      await stopKit(session);
    },
  },
];
