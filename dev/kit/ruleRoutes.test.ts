import {createRule} from '../../test/helpers/rules';
import {createRules} from '../../test/helpers/sampleRules';
import {handleApiRequest} from './apiRoutes';
import {KitDevice} from './kitDevice';

function createKit(rules) {
  const device = new KitDevice(() => 0);
  device.configure({sensors: ['temp']});
  device.rules = rules;
  const sendRequest = (method, path, body) =>
    handleApiRequest(device, {method, path: `/api/rules${path}`, body}).body;
  return {device, sendRequest};
}

test('POST stores a rule as idle and never fired', () => {
  const {sendRequest} = createKit([]);

  sendRequest('POST', '', createRule({state: 'running', lastFiredAt: 5}));

  expect(sendRequest('GET', '')).toEqual([createRule()]);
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
  const {device, sendRequest} = createKit(createRules(1));

  const reply = sendRequest('POST', '', createRule(overrides));

  expect(reply).toEqual({
    ok: false,
    error: expect.stringMatching(expectedError),
  });
  expect(device.rules).toEqual(createRules(1));
});

test('POST refuses a 17th rule', () => {
  const {sendRequest} = createKit(createRules(16));

  expect(sendRequest('POST', '', createRule())).toEqual({
    ok: false,
    error: 'the kit holds 16 rules',
  });
});

test('PUT that disables a running rule stops it', () => {
  const {device, sendRequest} = createKit([createRule({state: 'running'})]);

  sendRequest(
    'PUT',
    '/hot-fan',
    createRule({enabled: false, state: 'running'}),
  );

  expect(device.rules).toEqual([
    createRule({enabled: false, state: 'stopped'}),
  ]);
});

test('start refuses a disabled rule', () => {
  const {sendRequest} = createKit([createRule({enabled: false})]);

  expect(sendRequest('POST', '/hot-fan/start')).toEqual({
    ok: false,
    error: 'the rule is disabled',
  });
});

test('DELETE finds a rule by its URL-encoded id', () => {
  const {device, sendRequest} = createKit([createRule({id: 'a/b c'})]);

  sendRequest('DELETE', '/a%2Fb%20c');

  expect(device.rules).toEqual([]);
});
