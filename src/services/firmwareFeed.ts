import * as v from 'valibot';
import {isReadableVersion} from 'domain/firmwareVersion';
import {createFailure, type RequestResult} from 'domain/requestResult';
import {truncateText} from 'tools';
import type {HttpTransport} from './http';

const MAX_NOTES_LENGTH = 2000;
const MAX_URL_LENGTH = 2000;

const releaseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.string(), v.trim(), v.check(isReadableVersion)),
    notes: v.pipe(
      v.fallback(v.string(), ''),
      v.trim(),
      v.transform(notes => truncateText(notes, MAX_NOTES_LENGTH)),
    ),
    url: v.fallback(
      v.pipe(v.string(), v.trim(), v.maxLength(MAX_URL_LENGTH)),
      '',
    ),
  }),
);

export type FirmwareRelease = v.InferOutput<typeof releaseSchema>;

export type FirmwareFeed = {
  /** Never rejects. A reply without a readable version is an `invalidReply`. */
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
