import fc from 'fast-check';
import {SENSOR_KEYS} from 'domain/sensors';
import {createRule} from '../../test/helpers/rules';
import {createKitClient} from './kitClient';

const LED_ON = {target: 'led', payload: {on: true}};

function createClientReplying(text, status = 200) {
  return createKitClient('kit', async () => ({
    ok: true,
    value: {status, text},
  }));
}

describe('sensor replies', () => {
  test.each(['nan', 'NaN', 'inf', '-inf', 'ovf', 'null'])(
    'a bare %s is no reading and keeps the other readings',
    async token => {
      const client = createClientReplying(
        `{"ts":1,"readings":{"temp":${token},"humidity":41}}`,
      );

      const {value} = await client.readSensors();

      expect(value.readings).toMatchObject({temp: null, humidity: 41});
    },
  );

  test('unknown sensor keys are ignored', async () => {
    const client = createClientReplying(
      '{"ts":1,"readings":{"co2":400},"x":1}',
    );

    const {value} = await client.readSensors();

    expect(Object.keys(value.readings)).toEqual(SENSOR_KEYS);
  });

  test('an invalid output keeps the other outputs', async () => {
    const client = createClientReplying(
      '{"ts":1,"readings":{},"outputs":{"servo":999,"led":1}}',
    );

    const {value} = await client.readSensors();

    expect(value.outputs).toEqual({led: {on: true}});
  });
});

describe('info replies', () => {
  const info = {name: 'Kit', firmware: '1.0.0', model: 'ESP32', sensors: []};

  test('"nan" inside a string is unchanged', async () => {
    const name = 'nan\'s "inf" kit';
    const client = createClientReplying(JSON.stringify({...info, name}));

    expect((await client.readInfo()).value.name).toBe(name);
  });

  test('a 300-character name is truncated', async () => {
    const name = 'k'.repeat(300);
    const client = createClientReplying(JSON.stringify({...info, name}));

    expect((await client.readInfo()).value.name).toBe(`${'k'.repeat(63)}…`);
  });
});

test('a rule that cannot be parsed is listed by name beside the others', async () => {
  const rules = [
    createRule({id: 'a', name: 'Odd', repeat: 'cron'}),
    createRule(),
  ];

  const {value} = await createClientReplying(JSON.stringify(rules)).readRules();

  expect(value).toEqual([
    {id: 'a', name: 'Odd', rule: null},
    {id: 'hot-fan', name: 'Hot fan', rule: createRule()},
  ]);
});

describe.each([
  ['a read', client => client.readInfo()],
  ['a write', client => client.sendCommand(LED_ON)],
])('%s', (_name, sendRequest) => {
  test.each([
    ['invalidReply', 200, '<!doctype html><title>Router</title>'],
    ['invalidReply', 200, '{"ok":tr'],
    ['errorStatus', 500, 'Internal error'],
    ['refused', 200, '{"ok":false}'],
    ['refused', 400, '{"ok":false,"error":"bad"}'],
  ])(
    'fails as %s for status %d with %s',
    async (expectedKind, status, text) => {
      const result = await sendRequest(createClientReplying(text, status));

      expect(result.failure.kind).toBe(expectedKind);
    },
  );
});

test.each([
  [200, '{"ok":true}'],
  [201, '{"id":"a"}'],
  [204, ''],
  [200, 'OK'],
])('a write succeeds for status %d with %j', async (status, text) => {
  const result = await createClientReplying(text, status).sendCommand(LED_ON);

  expect(result.ok).toBe(true);
});

test('a rule id is escaped in the path', async () => {
  const transport = jest.fn(async () => ({
    ok: true,
    value: {status: 204, text: ''},
  }));

  await createKitClient('kit', transport).deleteRule('a/b?c');

  expect(transport.mock.calls[0][0].url).toBe('http://kit/api/rules/a%2Fb%3Fc');
});

describe('arbitrary JSON', () => {
  const json = fc.jsonValue({maxDepth: 3});
  const createPartialRecord = keys =>
    fc.record(Object.fromEntries(keys.map(key => [key, json])), {
      requiredKeys: [],
    });
  const replyJson = fc.oneof(
    json,
    fc.record({
      ts: json,
      readings: createPartialRecord(SENSOR_KEYS),
      outputs: createPartialRecord(['led', 'rgb', 'servo', 'relay', 'lcd']),
    }),
    fc.array(createPartialRecord(Object.keys(createRule()))),
    createPartialRecord([
      'name',
      'firmware',
      'model',
      'sensors',
      'ok',
      'error',
    ]),
  );

  test.each([
    'readInfo',
    'readSensors',
    'readRules',
    'readCalibration',
    'readPotMapping',
    'startRule',
  ])('gives %s a value or a named failure', method =>
    fc.assert(
      fc.asyncProperty(replyJson, async reply => {
        const result = await createClientReplying(JSON.stringify(reply))[
          method
        ]('a');
        expect([undefined, 'invalidReply', 'refused']).toContain(
          result.failure?.kind,
        );
      }),
      {seed: 1},
    ),
  );

  test('gives only finite numbers, booleans and null as readings', () =>
    fc.assert(
      fc.asyncProperty(createPartialRecord(SENSOR_KEYS), async readings => {
        const client = createClientReplying(JSON.stringify({ts: 0, readings}));
        const {value} = await client.readSensors();
        const isValid = reading =>
          reading === null ||
          typeof reading === 'boolean' ||
          Number.isFinite(reading);
        expect(Object.values(value.readings).every(isValid)).toBe(true);
      }),
      {seed: 1},
    ));
});
