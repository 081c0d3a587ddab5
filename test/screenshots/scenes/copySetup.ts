import {
  failAfterRuleCount,
  failRoute,
  holdRoute,
} from '../../helpers/routeFaults';
import {createRule} from '../../helpers/rules';
import {openRow} from './settings';

function createLightRule(id, name, sensor, value) {
  return createRule({
    id,
    name,
    conditions: [{sensor, op: '<', value}],
    actions: [{target: 'led', payload: {on: true}}],
  });
}

async function openCopySetup(session, extraRules = []) {
  const {device} = session.kit;
  device.rules = [
    createRule({state: 'running'}),
    createLightRule('night', 'Night light', 'light', 20),
    createLightRule('plant', 'Thirsty plant', 'soil', 30),
    ...extraRules,
  ];
  device.potMapping = {enabled: true, target: 'servo'};
  await openRow(session, 'device');
  await session.tap('device-copy-setup-row');
}

/** Connects to a second kit, which `prepareKit` may change first. */
async function openDestination(session, prepareKit, extraRules) {
  const destination = await session.startKit({name: 'Lab kit 4'});
  prepareKit?.(destination);
  await openCopySetup(session, extraRules);
  await session.connect(destination.address);
}

async function applyCopy(session, prepareKit, expectedText) {
  await openDestination(session, prepareKit);
  await session.tap('copy-apply-button');
  await session.waitForText(expectedText);
}

export const scenes = [
  {
    name: 'copy-setup',
    isMain: true,
    async arrange(session) {
      await openCopySetup(session);
      await session.waitForText('What is copied');
    },
  },
  {
    name: 'copy-setup-review',
    isMain: true,
    async arrange(session) {
      await openDestination(session, ({device}) => {
        device.potMapping = {enabled: true, target: 'led'};
      });
      await session.waitForText('Will be added');
    },
  },
  {
    name: 'copy-setup-skipped',
    height: 960,
    async arrange(session) {
      await openDestination(
        session,
        ({device}) => {
          device.configure({
            name: 'The kit on the window bench in science room 12',
            sensors: ['temp', 'light', 'pot'],
          });
          device.rules = [createRule({repeat: 'once'})];
        },
        [createRule({id: 'blink', name: 'Blinker', repeat: 'hourly'})],
      );
      await session.tap('copy-apply-button');
      await session.waitForText('see why below');
    },
  },
  {
    name: 'copy-setup-copying',
    arrange: session =>
      applyCopy(
        session,
        kit => holdRoute(kit, 'POST /api/pot-map'),
        '3 of 4 done',
      ),
  },
  {
    name: 'copy-setup-failed-half-way',
    arrange: session =>
      applyCopy(
        session,
        kit => failAfterRuleCount(kit, 1),
        '1 of 4 changes made',
      ),
  },
  {
    name: 'copy-setup-complete',
    arrange: session => applyCopy(session, undefined, '4 changes made'),
  },
  {
    name: 'copy-setup-next-kit',
    async arrange(session) {
      await applyCopy(session, undefined, '4 changes made');
      await session.tap('next-kit-button');
    },
  },
  {
    name: 'copy-setup-leave',
    async arrange(session) {
      await openDestination(session);
      await session.tap('back-button');
    },
  },
  {
    name: 'copy-setup-reading',
    arrange: session =>
      openDestination(session, kit => holdRoute(kit, 'GET /api/rules')),
  },
  {
    name: 'copy-setup-unreadable',
    async arrange(session) {
      await openDestination(session, kit => failRoute(kit, 'GET /api/rules'));
      await session.waitForText('couldn’t be read');
    },
  },
  {
    name: 'copy-setup-same-kit',
    async arrange(session) {
      await openCopySetup(session);
      await session.connect();
      await session.waitForText('you’re copying from');
    },
  },
  {
    name: 'copy-setup-empty',
    async arrange(session) {
      await openRow(session, 'device');
      await session.tap('device-copy-setup-row');
      await session.waitForText('Nothing to copy yet');
    },
  },
];
