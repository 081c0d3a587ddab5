import {createFailure} from 'domain/requestResult';

export const RELEASE = {
  version: '1.2.0',
  notes: 'Fixes LCD',
  url: 'https://firmware.example/releases/1.2.0',
};

/** Returns a `FirmwareFeed` that answers with `RELEASE` and `overrides` until `failWith` is called. */
export function createFakeFirmwareFeed(overrides = {}) {
  let result = {ok: true, value: {...RELEASE, ...overrides}};
  return {
    fetchLatestRelease: jest.fn(async () => result),
    failWith(failureKind) {
      result = createFailure(failureKind);
    },
  };
}
