// When to ask for the latest version, and when to tell the student about it.
import dayjs from 'dayjs';
import { isNewer, isPreRelease, isStoreAddress, readVersion } from './versions.js';

const HOURS_BETWEEN_CHECKS = 24;
const HOURS_OF_LATER = { usual: 72, important: 24 };

export const LONGEST_RELEASE_NOTES = 500;

/** A time in the future means that the clock was wrong then, so the wait is over. */
const isWithin = (hours, since, now) =>
  since !== null && !dayjs(since).isAfter(now) && dayjs(now).diff(since, 'hour') < hours;

export const isCheckDue = (attemptedAt, now) => !isWithin(HOURS_BETWEEN_CHECKS, attemptedAt, now);

/** The server's answer, cleaned, or null if it is not one. No release at all is a valid answer. */
export function readRelease(reply) {
  const latestVersion = readVersion(reply?.latestVersion);
  if (latestVersion === null && reply?.latestVersion !== null) return null;
  return {
    latestVersion,
    storeUrl: isStoreAddress(reply.storeUrl) ? reply.storeUrl : null,
    notes: typeof reply.notes === 'string' ? reply.notes.slice(0, LONGEST_RELEASE_NOTES) : null,
    minimumVersion: readVersion(reply.minimumVersion),
  };
}

/**
 * The update that the running version can take, or null. `hidden` says why its banner is not
 * shown: 'skipped', 'later' or null.
 */
export function updateFor(runningVersion, { release, skippedVersion, later }, now) {
  const version = release?.latestVersion;
  if (!isNewer(version, runningVersion) || isPreRelease(version)) return null;
  const important = isNewer(release.minimumVersion, runningVersion);
  const covers = (dismissed) => readVersion(dismissed) !== null && !isNewer(version, dismissed);
  const laterHours = important ? HOURS_OF_LATER.important : HOURS_OF_LATER.usual;
  let hidden = null;
  if (covers(later?.version) && isWithin(laterHours, later.at, now)) hidden = 'later';
  if (covers(skippedVersion) && !important) hidden = 'skipped';
  return { version, important, hidden, storeUrl: release.storeUrl, notes: release.notes };
}
