// Keeps the last good list of releases in memory, with each answer ready to send.
import { unwatchFile, watchFile } from 'node:fs';
import { isNewer, isPreRelease } from '@cgpa/core';
import { readReleases } from './file.js';

const POLL_MS = 250;
const NO_RELEASE = JSON.stringify({ latestVersion: null, storeUrl: null });

const newestFirst = (a, b) => isNewer(b.version, a.version) - isNewer(a.version, b.version);

/** A pre-release is never offered, and must not hide the release before it. */
const offersIn = (file) =>
  readReleases(file)
    .filter(({ version }) => !isPreRelease(version))
    .sort(newestFirst)
    .map(({ platform, version, storeUrl, notes, minimumVersion, availableFrom }) => ({
      platform,
      from: availableFrom ? Date.parse(availableFrom) : 0,
      answer: JSON.stringify({
        latestVersion: version,
        storeUrl,
        notes: notes ?? undefined,
        minimumVersion: minimumVersion ?? undefined,
      }),
    }));

export function releaseFeed(file) {
  let offers = file ? offersIn(file) : [];
  return {
    answerFor: (platform, now) =>
      offers.find((offer) => offer.platform === platform && offer.from <= now)?.answer ??
      NO_RELEASE,

    /** Polls, because editors and deploys replace a file in ways that end an `fs.watch`. */
    watch(log) {
      if (!file) return () => {};
      const reload = () => {
        try {
          offers = offersIn(file);
        } catch (error) {
          log.error(`The last good list of releases stays in force. ${error.message}`);
        }
      };
      watchFile(file, { interval: POLL_MS, persistent: false }, reload);
      // The file may have changed since it was first read.
      reload();
      return () => unwatchFile(file, reload);
    },
  };
}
