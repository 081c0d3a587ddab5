import coerce from 'semver/functions/coerce';

const MAX_VERSION_LENGTH = 64;

// On its own, `coerce` takes the first number in any text: "ESP32 dev" would be 32.0.0.
const VERSION_PATTERN = /^v?\d+(\.\d+){0,2}([-+][\w.+-]+)?$/i;

export type FirmwareComparison =
  | 'updateAvailable'
  | 'upToDate'
  /** The installed version is newer than the latest release. */
  | 'ahead'
  | 'unreadable';

function parseVersion(text: string) {
  const version = text.trim();
  return version.length <= MAX_VERSION_LENGTH && VERSION_PATTERN.test(version)
    ? coerce(version, {includePrerelease: true, loose: true})
    : null;
}

export function isReadableVersion(text: string): boolean {
  return parseVersion(text) !== null;
}

export function compareFirmwareVersions(
  installedVersion: string,
  latestVersion: string,
): FirmwareComparison {
  const installed = parseVersion(installedVersion);
  const latest = parseVersion(latestVersion);
  if (!installed || !latest) {
    return 'unreadable';
  }
  const order = installed.compare(latest);
  if (order === 0) {
    return 'upToDate';
  }
  return order < 0 ? 'updateAvailable' : 'ahead';
}
