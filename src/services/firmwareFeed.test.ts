import {once} from 'node:events';
import {createServer} from 'node:http';
import {createFailure} from 'domain/requestResult';
import {RELEASE} from '../../test/fakes/firmwareFeed';
import {createFirmwareFeed} from './firmwareFeed';
import {sendHttpRequest} from './http';

/** Runs the real client against a loopback feed that answers with `body`. */
async function fetchFromFeed(body, status = 200) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status, {Connection: 'close'}).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/feed.json`;
  const result = await createFirmwareFeed(
    url,
    sendHttpRequest,
  ).fetchLatestRelease();
  await once(server.close(), 'close');
  return {result, requests};
}

const createReleaseJson = overrides =>
  JSON.stringify({...RELEASE, ...overrides});

test('returns the version, notes and url, and ignores other fields', async () => {
  const {result} = await fetchFromFeed(createReleaseJson({size: 1024}));

  expect(result).toEqual({ok: true, value: RELEASE});
});

test('sends one GET without a query, a body or a cookie', async () => {
  const {requests} = await fetchFromFeed(createReleaseJson());

  expect(requests.map(({method, url}) => `${method} ${url}`)).toEqual([
    'GET /feed.json',
  ]);
  expect(requests[0].headers).not.toHaveProperty('content-length');
  expect(requests[0].headers).not.toHaveProperty('cookie');
});

test('accepts a release without usable notes or url', async () => {
  const {result} = await fetchFromFeed('{"version":" v1.2 ","notes":[1]}');

  expect(result.value).toEqual({version: 'v1.2', notes: '', url: ''});
});

test('truncates notes to 2000 characters', async () => {
  const notes = 'x'.repeat(100_000);

  const {result} = await fetchFromFeed(createReleaseJson({notes}));

  expect(result.value.notes).toBe(`${'x'.repeat(1999)}…`);
});

test.each([
  ['an HTML page', '<html>Sign in</html>'],
  ['truncated JSON', '{"version":"1.2'],
  ['no version', '{"notes":"Fixes LCD"}'],
  ['an empty version', createReleaseJson({version: ''})],
  ['a number as the version, in which 2.10 equals 2.1', '{"version":2.10}'],
  ['a huge version', createReleaseJson({version: `1.2.0-${'a'.repeat(9000)}`})],
])('reports %s as invalidReply', async (_name, body) => {
  const {result} = await fetchFromFeed(body);

  expect(result).toEqual(createFailure('invalidReply'));
});

test('reports status 500 as errorStatus', async () => {
  const {result} = await fetchFromFeed(createReleaseJson(), 500);

  expect(result).toEqual(createFailure('errorStatus'));
});

test('refuses a reply over 256 KB', async () => {
  const notes = 'x'.repeat(300_000);

  const {result} = await fetchFromFeed(createReleaseJson({notes}));

  expect(result).toEqual(createFailure('replyTooLarge'));
});
