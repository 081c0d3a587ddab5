import * as v from 'valibot';
import {createFailure, type RequestResult} from 'domain/requestResult';
import type {HttpTransport} from './http';

const releaseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.string(),
    notes: v.fallback(v.string(), ''),
    url: v.fallback(v.string(), ''),
  }),
);

export type FirmwareRelease = v.InferOutput<typeof releaseSchema>;

export type FirmwareFeed = {
  fetchLatestRelease(): Promise<RequestResult<FirmwareRelease>>;
};

export function createFirmwareFeed(
  url: string,
  transport: HttpTransport,
): FirmwareFeed {
  return {
    async fetchLatestRelease() {
      const reply = await transport({method: 'GET', url});
      if (!reply.ok) {
        return reply;
      }
      if (reply.value.status !== 200) {
        return createFailure('errorStatus');
      }
      const release = v.safeParse(releaseSchema, reply.value.text);
      return release.success
        ? {ok: true, value: release.output}
        : createFailure('invalidReply');
    },
  };
}
