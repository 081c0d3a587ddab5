import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import * as v from 'valibot';
import {parseKitJson} from 'domain/kitReplies';
import {handleApiRequest} from './apiRoutes';
import {KitDevice} from './kitDevice';
import {
  createErrorReply,
  OK_REPLY,
  validateBody,
  type KitReply,
  type KitRequest,
} from './replies';
import {createDefaultSettings, kitSettingsSchema} from './settings';

const LOOP_INTERVAL_MS = 100;
const MAX_LOGGED_REQUEST_COUNT = 1000;

// The browser preview runs on another origin.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Max-Age': '600',
};

const stopRequestSchema = v.object({
  seconds: v.pipe(v.number(), v.minValue(0)),
});

export type KitServerOptions = {
  host?: string;
  /** 0 takes any free port. */
  port?: number;
  getNow?: () => number;
  log?: (line: string) => void;
};

/**
 * Lets a test answer in place of the kit. `applyRequest` runs the normal route and returns
 * its reply unsent. Returning false leaves the request to the kit.
 */
export type RequestInterceptor = (
  request: KitRequest,
  response: ServerResponse,
  applyRequest: () => KitReply,
) => boolean;

function sendReply(response: ServerResponse, status: number, json: string) {
  response.writeHead(status, {'Content-Type': 'application/json'}).end(json);
}

export async function startKitServer({
  host = '127.0.0.1',
  port = 0,
  getNow,
  log,
}: KitServerOptions = {}) {
  const device = new KitDevice(getNow);
  const server = createServer((incoming, response) => {
    // Reading the body rejects when the client aborts.
    handleRequest(incoming, response).catch(() => response.destroy());
  });
  let interceptor: RequestInterceptor | null = null;
  let loopTimer: NodeJS.Timeout | undefined;
  /** The most recent protocol requests, oldest first. */
  const requests: KitRequest[] = [];

  async function start() {
    await once(server.listen(port, host), 'listening');
    port = (server.address() as AddressInfo).port;
    loopTimer = setInterval(() => device.runLoop(), LOOP_INTERVAL_MS);
  }

  async function stop() {
    clearInterval(loopTimer);
    const closed = new Promise(resolve => server.close(resolve));
    server.closeAllConnections();
    await closed;
  }

  function handleDevRequest(
    {method, path, body}: KitRequest,
    response: ServerResponse,
  ): KitReply {
    switch (`${method} ${path}`) {
      case 'GET /dev/settings':
        return {status: 200, body: device.settings};
      case 'POST /dev/settings':
        return validateBody(v.partial(kitSettingsSchema), body, changes =>
          device.configure(changes),
        );
      case 'DELETE /dev/settings':
        device.settings = createDefaultSettings();
        return OK_REPLY;
      case 'POST /dev/reboot':
        device.reboot();
        return OK_REPLY;
      case 'POST /dev/stop':
        return validateBody(stopRequestSchema, body, ({seconds}) => {
          response.once('finish', async () => {
            await stop();
            setTimeout(start, seconds * 1000);
          });
        });
      default:
        return createErrorReply(404, `no route for ${method} ${path}`);
    }
  }

  function answerApiRequest(request: KitRequest, response: ServerResponse) {
    const applyRequest = () => handleApiRequest(device, request);
    if (
      interceptor?.(request, response, applyRequest) ||
      device.settings.hangs
    ) {
      return;
    }
    const {status, body} = applyRequest();
    const json = JSON.stringify(body);
    if (request.method !== 'GET') {
      const requestJson = JSON.stringify(request.body) ?? '';
      log?.(`${request.method} ${request.path} ${requestJson} -> ${json}`);
    }
    const {delayMs} = device.settings;
    const timer = setTimeout(sendReply, delayMs, response, status, json);
    response.once('close', () => clearTimeout(timer));
  }

  async function handleRequest(
    incoming: IncomingMessage,
    response: ServerResponse,
  ) {
    const {method = 'GET', url: path = '/'} = incoming;
    const request = {method, path, body: parseKitJson(await text(incoming))};
    response.setHeaders(new Map(Object.entries(CORS_HEADERS)));
    if (method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (path.startsWith('/dev/')) {
      const {status, body} = handleDevRequest(request, response);
      sendReply(response, status, JSON.stringify(body));
    } else {
      requests.push(request);
      requests.splice(0, requests.length - MAX_LOGGED_REQUEST_COUNT);
      answerApiRequest(request, response);
    }
  }

  await start();
  return {
    address: `${host}:${port}`,
    device,
    requests,
    stop,
    /** Listens on the same port again after `stop`. */
    start,
    intercept(newInterceptor: RequestInterceptor | null) {
      interceptor = newInterceptor;
    },
  };
}
