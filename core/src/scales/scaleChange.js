// What moving a profile to another scale would do, for the student to confirm first.
import { countedEntries, standingOf } from '../grades/standing.js';
import { bandForLetter } from './grading.js';

export function previewScaleChange(shelf, profile, nextScale) {
  const before = standingOf(shelf, profile);
  const after = standingOf(shelf, profile, nextScale);
  const entries = before.terms.flatMap(countedEntries);
  const letterOnly = entries.filter(({ course }) => course.score === null);
  const bandsInUse = new Set(letterOnly.map(({ band }) => band));
  return {
    profile,
    before,
    after,
    remapped: entries.length - letterOnly.length,
    revalued: before.scale.bands
      .filter((band) => bandsInUse.has(band))
      .map(({ letter, points }) => ({
        letter,
        from: points,
        to: bandForLetter(nextScale, letter)?.points,
      }))
      .filter(({ from, to }) => to !== undefined && to !== from),
    clearsTarget: targetOn(nextScale, profile) !== profile.targetCgpa,
  };
}

/** A target above the scale's maximum is cleared. */
export const targetOn = (scale, { targetCgpa }) =>
  targetCgpa > scale.maxPoints ? null : targetCgpa;
