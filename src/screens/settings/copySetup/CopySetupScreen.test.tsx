import {fireEvent, screen} from '@testing-library/react-native';
import {pressWhenEnabled, submitAddress} from '../../../../test/helpers/app';
import {startKit} from '../../../../test/helpers/kit';
import {
  failAfterRuleCount,
  failRoute,
  holdRoute,
} from '../../../../test/helpers/routeFaults';
import {createRule} from '../../../../test/helpers/rules';
import {
  listWrites,
  openSettingsRow,
  waitForTextContent,
} from '../../../../test/helpers/settings';

const SERVO_MAPPING = {enabled: true, target: 'servo'};
const RULE_NAMES = ['First', 'Second', 'Third'];

/** The source has a running, an idle and a disabled rule, and maps the potentiometer to the servo. */
async function startKits() {
  const source = await startKit({name: 'Source'});
  source.device.rules = [
    createRule({id: '1', name: 'First', state: 'running'}),
    createRule({id: '2', name: 'Second'}),
    createRule({id: '3', name: 'Third', enabled: false}),
  ];
  source.device.potMapping = SERVO_MAPPING;
  return {source, destination: await startKit({name: 'Destination'})};
}

async function openCopySetup(source) {
  await openSettingsRow(source, 'device');
  await pressWhenEnabled('device-copy-setup-row');
}

async function connectNextKit({address}) {
  await screen.findByTestId('address-input');
  submitAddress(address);
}

async function reviewCopy({source, destination}) {
  await openCopySetup(source);
  await connectNextKit(destination);
  await screen.findByTestId('copy-status');
}

async function applyCopy() {
  await pressWhenEnabled('copy-apply-button');
  await screen.findByTestId('next-kit-button');
}

const listStatuses = () =>
  screen.getAllByTestId('setup-item-status').map(({props}) => props.children);
const listRuleNames = kit => kit.device.rules.map(({name}) => name);

test('shows what will be added and changed before anything is written', async () => {
  const kits = await startKits();
  kits.destination.device.potMapping = {enabled: true, target: 'led'};

  await reviewCopy(kits);

  expect(listStatuses()).toEqual([
    'Will be added',
    'Will be added',
    'Will be added',
    'Will change from “LED brightness”',
  ]);
  expect(listWrites(kits.destination)).toEqual([]);
});

test('copies the rules and the mapping but not the calibration', async () => {
  const {source, destination} = await startKits();
  source.device.calibration = {dryRaw: 2500, wetRaw: 900};
  await reviewCopy({source, destination});

  await applyCopy();

  expect(destination.device.rules).toEqual(
    source.device.rules.map(rule => ({
      ...rule,
      id: expect.any(String),
      state: 'idle',
    })),
  );
  expect(destination.device.potMapping).toEqual(SERVO_MAPPING);
  expect(destination.device.calibration).toEqual({dryRaw: 3000, wetRaw: 1200});
  expect(listStatuses()).toEqual([
    'Added · Idle',
    'Added · Idle',
    'Added · Switched off',
    'Changed',
  ]);
});

test('a copy that fails half-way reports each item, and a retry adds only the rest', async () => {
  const {source, destination} = await startKits();
  await reviewCopy({source, destination});
  failAfterRuleCount(destination, 1);

  await pressWhenEnabled('copy-apply-button');

  await waitForTextContent('copy-status', /1 of 4 changes made/);
  expect(listStatuses()).toEqual([
    'Added · Idle',
    'Not confirmed. The kit didn’t answer.',
    'Not sent yet',
    'Not sent yet',
  ]);

  destination.intercept(null);
  await applyCopy();

  expect(listRuleNames(destination)).toEqual(RULE_NAMES);
  expect(destination.device.potMapping).toEqual(SERVO_MAPPING);
  expect(listWrites(source)).toEqual([]);
});

test('copying to the same kit again writes nothing', async () => {
  const kits = await startKits();
  await reviewCopy(kits);
  await applyCopy();
  const writeCount = listWrites(kits.destination).length;

  await pressWhenEnabled('next-kit-button');
  await connectNextKit(kits.destination);

  await waitForTextContent('copy-status', /Nothing to add or change/);
  expect(listWrites(kits.destination)).toHaveLength(writeCount);
});

test('copies to a further kit and starts its rules with the source switched off', async () => {
  const kits = await startKits();
  const furtherKit = await startKit({name: 'Further'});
  await reviewCopy(kits);
  await applyCopy();
  await kits.source.stop();

  await pressWhenEnabled('next-kit-button');
  fireEvent.changeText(screen.getByTestId('address-input'), furtherKit.address);
  await pressWhenEnabled('connect-button');
  await pressWhenEnabled('copy-apply-button');
  await pressWhenEnabled('start-copies-button');

  await screen.findByText('Added · Running');
  expect(furtherKit.device.rules.map(({state}) => state)).toEqual([
    'running',
    'idle',
    'idle',
  ]);
});

test('keeps a rule of the destination that has the id or the name of a copied rule', async () => {
  const kits = await startKits();
  const ownRules = [
    createRule({id: '1', name: 'Own rule'}),
    createRule({id: 'own', name: 'second', repeat: 'once'}),
  ];
  kits.destination.device.rules = ownRules.map(rule => ({...rule}));
  await reviewCopy(kits);

  await applyCopy();

  expect(kits.destination.device.rules.slice(0, 2)).toEqual(ownRules);
  expect(listStatuses()[1]).toBe('Skipped: a different rule has this name');
});

test('reads the source when the screen opens', async () => {
  const {source} = await startKits();
  await openSettingsRow(source, 'device');
  source.device.rules.push(createRule({name: 'Added elsewhere'}));

  await pressWhenEnabled('device-copy-setup-row');

  expect(await screen.findByText('Added elsewhere')).toBeVisible();
});

test('asks for a second review if the mapping changed after the first', async () => {
  const kits = await startKits();
  await reviewCopy(kits);
  kits.destination.device.potMapping = {enabled: true, target: 'rgb_r'};

  await pressWhenEnabled('copy-apply-button');

  await screen.findByText('Will change from “RGB red”');
  expect(listWrites(kits.destination)).toEqual([]);
});

test('writes nothing to another kit that took the address after the review', async () => {
  const kits = await startKits();
  await reviewCopy(kits);
  kits.destination.device.configure({name: 'Replacement'});

  await pressWhenEnabled('copy-apply-button');

  await waitForTextContent('kit-pair', /Replacement/);
  expect(listWrites(kits.destination)).toEqual([]);
});

test('recognizes the address of the source', async () => {
  const {source} = await startKits();
  await openCopySetup(source);

  await connectNextKit(source);

  expect(
    await screen.findByText('That is the kit you’re copying from'),
  ).toBeVisible();
});

test('keeps the set-up after an address that does not answer', async () => {
  const {source, destination} = await startKits();
  await destination.stop();
  await openCopySetup(source);
  await connectNextKit(destination);
  await waitForTextContent('connect-status', /Nothing answered/);

  await destination.start();
  await connectNextKit(destination);
  await applyCopy();

  expect(listRuleNames(destination)).toEqual(RULE_NAMES);
});

test('offers Retry in place of a copy while the rules of the destination cannot be read', async () => {
  const {source, destination} = await startKits();
  failRoute(destination, 'GET /api/rules');
  await openCopySetup(source);
  await connectNextKit(destination);
  await screen.findByTestId('setup-read-error');
  expect(screen.queryByTestId('copy-apply-button')).toBeNull();

  destination.intercept(null);
  await pressWhenEnabled('setup-retry-button');

  expect(await screen.findByTestId('copy-apply-button')).toBeEnabled();
});

test('an empty set-up leads to Rules', async () => {
  await openCopySetup(await startKit());

  await pressWhenEnabled('open-rules-button');

  expect(await screen.findByTestId('tab-rules')).toBeSelected();
});

test('asks before leaving an unfinished copy, also while the destination loads', async () => {
  const {source, destination} = await startKits();
  await openCopySetup(source);
  const releaseRequests = holdRoute(destination, 'GET /api/rules');
  await connectNextKit(destination);
  await screen.findByText('Reading the kit’s set-up…');

  await pressWhenEnabled('back-button');
  releaseRequests();
  await screen.findByTestId('copy-status', {includeHiddenElements: true});

  expect(screen.getByText('Stop copying?')).toBeVisible();
});

test('Done returns to Device, which shows the last kit', async () => {
  await reviewCopy(await startKits());
  await applyCopy();

  await pressWhenEnabled('copy-done-button');

  await waitForTextContent('device-name', 'Destination');
});
