import {STARTER_PROJECTS} from 'domain/starterProjects';
import {strings} from 'strings';
import {failRoute} from '../../helpers/routeFaults';
import {createRule} from '../../helpers/rules';
import {createLargestRule, createRules} from '../../helpers/sampleRules';

function createProjectRule(id, overrides = {}) {
  const project = STARTER_PROJECTS.find(candidate => candidate.id === id);
  const {name} = strings.starterProjects[id];
  return createRule({...project, name, ...overrides});
}

function createThreeRules() {
  return [
    createRule({state: 'running', lastFiredAt: Date.now() - 250_000}),
    createProjectRule('thirsty-plant'),
    createProjectRule('night-light', {enabled: false, state: 'stopped'}),
  ];
}

async function openRules({kit, connect, tap}, rules = []) {
  kit.device.rules = rules;
  await connect();
  await tap('tab-rules');
}

async function openProject(session, id = 'hot-fan', rules = []) {
  await openRules(session, rules);
  await session.tap(`rule-template-${id}`);
  await session.getByTestId('rule-name-input').waitFor();
}

async function openProjectFromGuide({kit, tap, getByTestId}) {
  await tap('connect-guides-row');
  await tap('guide-row-ldr');
  await tap('guide-project-row');
  await tap('open-connect-button');
  await getByTestId('address-input').fill(kit.address);
  await tap('connect-button');
  await getByTestId('see-rules-button').waitFor();
}

async function editRule(session, rule, otherRules = []) {
  await openRules(session, [rule, ...otherRules]);
  await session.tap(`rule-${rule.id}-edit-button`);
  await session.getByTestId('rule-name-input').waitFor();
}

export const scenes = [
  {name: 'rules-empty', isMain: true, arrange: session => openRules(session)},
  {
    name: 'rules-three',
    isMain: true,
    arrange: session => openRules(session, createThreeRules()),
  },
  {
    name: 'rules-full',
    height: 1500,
    arrange: session =>
      openRules(session, [
        createLargestRule({state: 'running'}),
        {id: 'scene', name: 'Disco mode', script: 'rainbow()'},
        ...STARTER_PROJECTS.toReversed().map(({id}) => createProjectRule(id)),
        ...createRules(6),
      ]),
  },
  {
    name: 'rules-saved',
    async arrange(session) {
      await openProject(session, 'hot-fan', createThreeRules().slice(1));
      await session.tap('rule-save-button');
      await session.getByTestId('opposite-offer').waitFor();
    },
  },
  {
    name: 'rules-saved-in-long-list',
    async arrange(session) {
      await openRules(session, createRules(12));
      await session.tap('rule-new-button');
      await session.getByTestId('rule-name-input').fill('Warm room');
      await session.tap('rule-save-button');
      await session.getByTestId('opposite-offer').waitFor();
    },
  },
  {
    name: 'rules-menu',
    async arrange(session) {
      await openRules(session, createThreeRules());
      await session.tap('rule-hot-fan-menu-button');
    },
  },
  {
    name: 'rules-delete',
    async arrange(session) {
      await openRules(session, createThreeRules());
      await session.tap('rule-hot-fan-menu-button');
      await session.tap('rule-menu-delete-row');
    },
  },
  {
    name: 'rules-offline',
    async arrange(session) {
      await openRules(session, createThreeRules());
      await session.waitForText('3 of 16 rules');
      await session.kit.stop();
      await session.waitForText('read-only');
    },
  },
  {
    name: 'rules-out-of-date',
    async arrange(session) {
      await openRules(session, createThreeRules());
      await session.waitForText('3 of 16 rules');
      failRoute(session.kit, 'GET /api/rules');
      await session.waitForText('out of date');
    },
  },
  {
    name: 'rules-load-failed',
    async arrange(session) {
      failRoute(session.kit, 'GET /api/rules');
      await openRules(session);
    },
  },
  {
    name: 'rules-loading',
    async arrange(session) {
      session.kit.intercept(({path}) => path === '/api/rules');
      await openRules(session);
    },
  },
  {
    name: 'rules-no-kit',
    async arrange({tap}) {
      await tap('connect-guides-row');
      await tap('tab-rules');
    },
  },
  {
    name: 'rule-editor-project',
    isMain: true,
    arrange: session => openProject(session),
  },
  {
    name: 'rule-editor-largest',
    isMain: true,
    height: 2750,
    arrange: session => editRule(session, createLargestRule()),
  },
  {
    name: 'rule-editor-warnings',
    height: 1500,
    async arrange(session) {
      session.kit.device.configure({clock: 'uptime'});
      session.kit.device.potMapping = {enabled: true, target: 'led'};
      const rule = createRule({
        id: 'confused',
        name: 'Confused fan',
        conditions: [
          {sensor: 'temp', op: '>', value: 80},
          {sensor: 'temp', op: '<', value: 30},
        ],
        timer: {type: 'daily', time: '07:30'},
        actions: [
          {target: 'relay', payload: {on: true}},
          {target: 'led', payload: {on: false}},
        ],
      });
      await editRule(session, rule, [createRule()]);
    },
  },
  {
    name: 'rule-editor-errors',
    height: 1000,
    async arrange(session) {
      await openRules(session);
      await session.tap('rule-new-button');
      await session.getByTestId('condition-0-value-input').fill('warm');
      await session.tap('repeat-interval-option');
      await session.getByTestId('interval-input').fill('2');
      await session.tap('rule-save-button');
    },
  },
  {
    name: 'rule-editor-sensors',
    async arrange(session) {
      await openProject(session);
      await session.tap('condition-add-button');
    },
  },
  {
    name: 'rule-editor-outputs',
    async arrange(session) {
      await openProject(session);
      await session.tap('action-add-button');
    },
  },
  {
    name: 'rule-editor-refused',
    async arrange(session) {
      await openProject(session, 'doorbell');
      session.kit.device.configure({refusesWrites: true});
      await session.tap('rule-save-button');
      await session.waitForText('kit is busy');
    },
  },
  {
    name: 'rule-editor-offline',
    async arrange(session) {
      await openProject(session, 'thirsty-plant');
      await session.kit.stop();
      await session.waitForText('save when it is back');
    },
  },
  {
    name: 'rule-editor-other-kit',
    async arrange(session) {
      await openProject(session);
      session.kit.device.configure({name: 'Lab kit 9', clock: 'uptime'});
      await session.waitForText('Saving adds this rule');
    },
  },
  {
    name: 'rule-editor-kit-full',
    async arrange(session) {
      session.kit.device.rules = createRules(16);
      await openProjectFromGuide(session);
    },
  },
  {
    name: 'rule-editor-sensor-missing',
    async arrange(session) {
      session.kit.device.configure({sensors: ['temp']});
      await openProjectFromGuide(session);
    },
  },
  {
    name: 'rule-editor-discard',
    async arrange(session) {
      await openProject(session);
      await session.tap('condition-0-remove-button');
      await session.tap('back-button');
    },
  },
];
