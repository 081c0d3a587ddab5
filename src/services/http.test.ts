import {startKit} from '../../test/helpers/kit';
import {sendHttpRequest} from './http';

async function requestWith(handleResponse, signal) {
  const kit = await startKit();
  kit.intercept((_request, response) => {
    handleResponse(response);
    return true;
  });
  const url = `http://${kit.address}/api/info`;
  return sendHttpRequest({method: 'GET', url}, signal);
}

test('asks that the reply is not cached', async () => {
  const result = await requestWith(response =>
    response.end(response.req.headers['cache-control']),
  );

  expect(result.value.text).toBe('no-store');
});

test('refuses a reply over 256 KB', async () => {
  const result = await requestWith(response =>
    response.end('x'.repeat(256 * 1024 + 1)),
  );

  expect(result.failure.kind).toBe('replyTooLarge');
});

test('refuses a reply over 256 KB before it ends', async () => {
  const result = await requestWith(response =>
    response.write('x'.repeat(1024 * 1024)),
  );

  expect(result.failure.kind).toBe('replyTooLarge');
});

test('reports an aborted request as cancelled', async () => {
  const controller = new AbortController();

  const result = await requestWith(() => controller.abort(), controller.signal);

  expect(result.failure.kind).toBe('cancelled');
});
