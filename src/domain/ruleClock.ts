import {strings} from 'strings';

/** September 2001 as epoch time, or 31 years of uptime. */
const MIN_EPOCH_TIMESTAMP = 1e12;

/** The list is read more often than the kit's clock, so `lastFiredAt` can be this far ahead of it. */
const MAX_CLOCK_LAG_MS = 15_000;

const MINUTE_MS = 60_000;

export function isUptimeClock(kitTimestamp: number | null): boolean {
  return kitTimestamp !== null && kitTimestamp < MIN_EPOCH_TIMESTAMP;
}

/** Both arguments are on the kit's clock. The result changes once a minute at most. */
export function describeLastRun(
  lastFiredAt: number | null,
  kitTimestamp: number | null,
): string {
  const {lastRun, describeRunAge} = strings.rules;
  if (lastFiredAt === null) {
    return lastRun.never;
  }
  if (kitTimestamp === null) {
    return lastRun.unknown;
  }
  const ageMs = kitTimestamp - lastFiredAt;
  if (ageMs < -MAX_CLOCK_LAG_MS) {
    return lastRun.beforeRestart;
  }
  return describeRunAge(strings.describeAge(ageMs < MINUTE_MS ? 0 : ageMs));
}
