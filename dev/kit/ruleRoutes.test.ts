import {createRule} from '../../test/helpers/rules';
import {createRules} from '../../test/helpers/sampleRules';
import {handleApiRequest} from './apiRoutes';
import {KitDevice} from './kitDevice';

function createKit(rules) {
  const device = new KitDevice(() => 0);
  device.configure({sensors: ['temp']});
  device.rules = rules;
  const send = (method, path, body) =>
    handleApiRequest(device, {method, path: `/api/rules${path}`, body}).body;
  return {device, send};
}

test('POST stores a rule as idle and never fired', () => {
  const {send} = createKit([]);

  send('POST', '', createRule({state: 'running', lastFiredAt: 5}));

  expect(send('GET', '')).toEqual([createRule()]);
});

test.each([
  ['a used id', {id: 'rule-1'}, /id "rule-1"/],
  ['a name that differs only in case', {name: 'RULE 1'}, /name "RULE 1"/],
  ['no action', {actions: []}, /^actions/],
  ['no condition and no timer', {conditions: []}, /condition or a timer/],
  [
    'a sensor that the kit lacks',
    {conditions: [{sensor: 'gas', op: '>', value: 1}]},
    /sensor gas/,
  ],
])('POST refuses a rule with %s', (_case, overrides, expectedError) => {
  const {device, send} = createKit(createRules(1));

  const reply = send('POST', '', createRule(overrides));

  expect(reply).toEqual({
    ok: false,
    error: expect.stringMatching(expectedError),
  });
  expect(device.rules).toEqual(createRules(1));
});

test('POST refuses a 17th rule', () => {
  const {send} = createKit(createRules(16));

  expect(send('POST', '', createRule())).toEqual({
    ok: false,
    error: 'the kit holds 16 rules',
  });
});

test('PUT that disables a running rule stops it', () => {
  const {device, send} = createKit([createRule({state: 'running'})]);

  send('PUT', '/hot-fan', createRule({enabled: false, state: 'running'}));

  expect(device.rules).toEqual([
    createRule({enabled: false, state: 'stopped'}),
  ]);
});

test('start refuses a disabled rule', () => {
  const {send} = createKit([createRule({enabled: false})]);

  expect(send('POST', '/hot-fan/start')).toEqual({
    ok: false,
    error: 'the rule is disabled',
  });
});

test('DELETE finds a rule by its URL-encoded id', () => {
  const {device, send} = createKit([createRule({id: 'a/b c'})]);

  send('DELETE', '/a%2Fb%20c');

  expect(device.rules).toEqual([]);
});
