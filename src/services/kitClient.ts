import * as v from 'valibot';
import {soilCalibrationSchema, type SoilCalibration} from 'domain/calibration';
import {
  deviceInfoSchema,
  parseKitJson,
  refusalSchema,
  ruleListSchema,
  sensorReportSchema,
} from 'domain/kitReplies';
import type {Action} from 'domain/outputs';
import {potMappingSchema, type PotMapping} from 'domain/potMapping';
import {createFailure, type RequestResult} from 'domain/requestResult';
import type {Rule} from 'domain/rules';
import type {HttpReply, HttpRequest, HttpTransport} from './http';
import {createRequestQueue} from './requestQueue';

function parseReply<Value>(
  {status, text}: HttpReply,
  schema: v.GenericSchema<unknown, Value>,
): RequestResult<Value> {
  const json = text.trim() === '' ? null : parseKitJson(text);
  const refusal = v.safeParse(refusalSchema, json);
  if (refusal.success) {
    const kitMessage = refusal.output.error;
    return {ok: false, failure: {kind: 'refused', kitMessage}};
  }
  if (status < 200 || status > 299) {
    return createFailure('errorStatus');
  }
  // An HTML page or truncated JSON confirms nothing. A plain "OK" is a common reply to a write.
  if (json === undefined && /^\s*[<{[]/.test(text)) {
    return createFailure('invalidReply');
  }
  const result = v.safeParse(schema, json);
  return result.success
    ? {ok: true, value: result.output}
    : createFailure('invalidReply');
}

function getRulePath(id: string): string {
  return `/api/rules/${encodeURIComponent(id)}`;
}

const isRead = ({request}: {request: HttpRequest}) => request.method === 'GET';

export type KitClient = ReturnType<typeof createKitClient>;

/** Creates the client for one connection to `address`. Its methods never reject. */
export function createKitClient(address: string, transport: HttpTransport) {
  let lastSentAt = 0;
  let lastReply = {receivedAt: 0, responseTimeMs: 0};

  const queue = createRequestQueue(async (request, signal) => {
    const sentAt = Date.now();
    const result = await transport(request, signal);
    lastSentAt = sentAt;
    return result;
  });

  async function sendRequest<Value>(
    {path, ...request}: Omit<HttpRequest, 'url'> & {path: string},
    schema: v.GenericSchema<unknown, Value>,
    replacementKey?: string,
  ): Promise<RequestResult<Value>> {
    const url = `http://${address}${path}`;
    const reply = await queue.enqueue({...request, url}, replacementKey);
    const result = reply.ok ? parseReply(reply.value, schema) : reply;
    if (result.ok) {
      const receivedAt = Date.now();
      lastReply = {receivedAt, responseTimeMs: receivedAt - lastSentAt};
    }
    return result;
  }

  function read<Value>(path: string, schema: v.GenericSchema<unknown, Value>) {
    return sendRequest({method: 'GET', path}, schema);
  }

  function write(
    method: HttpRequest['method'],
    path: string,
    body?: object,
    replacementKey?: string,
  ) {
    return sendRequest({method, path, body}, v.unknown(), replacementKey);
  }

  return {
    readInfo: () => read('/api/info', deviceInfoSchema),
    readSensors: () => read('/api/sensors', sensorReportSchema),
    /** Replaces an unsent command for the same output. */
    sendCommand: ({target, payload}: Action) =>
      write('POST', '/api/output', {target, ...payload}, target),

    readRules: () => read('/api/rules', ruleListSchema),
    createRule: (rule: Rule) => write('POST', '/api/rules', rule),
    updateRule: (rule: Rule) => write('PUT', getRulePath(rule.id), rule),
    deleteRule: (id: string) => write('DELETE', getRulePath(id)),
    startRule: (id: string) => write('POST', `${getRulePath(id)}/start`),
    stopRule: (id: string) => write('POST', `${getRulePath(id)}/stop`),

    readCalibration: () => read('/api/calibration/soil', soilCalibrationSchema),
    writeCalibration: (calibration: SoilCalibration) =>
      write('POST', '/api/calibration/soil', calibration),
    readPotMapping: () => read('/api/pot-map', potMappingSchema),
    /** Replaces an unsent mapping. */
    writePotMapping: (mapping: PotMapping) =>
      write('POST', '/api/pot-map', mapping, 'potMapping'),

    /** When the last successful reply arrived, and how long its request took without queueing. */
    getLastReply: () => lastReply,

    cancelQueuedWrites() {
      queue.cancelQueued(job => !isRead(job));
    },
    /** Cancels everything except a write in flight, whose outcome the user still needs. */
    suspend() {
      queue.cancelQueued(() => true);
      queue.cancelActive(isRead);
    },
    close() {
      queue.cancelQueued(() => true);
      queue.cancelActive(() => true);
    },
  };
}
