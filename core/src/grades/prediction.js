// The average that a target needs. The Prediction screen and every remark's forecast use this.
import { isFailing, lowestPassingPoints, topPoints } from '../scales/grading.js';
import { divideHalfUp, formatHundredths, toHundredths } from './hundredths.js';
import { NO_TOTALS, withFigure } from './summarize.js';

function nearestGrade(scale, pointsNeeded, credits) {
  const earned = (band) => toHundredths(band.points) * credits;
  const distance = (band) => Math.abs(earned(band) - pointsNeeded);
  const [band] = [...scale.bands].sort((a, b) => distance(a) - distance(b) || b.points - a.points);
  return { letter: band.letter, failing: isFailing(band), fallsShort: earned(band) < pointsNeeded };
}

function verdictFor(scale, pointsNeeded, credits) {
  if (pointsNeeded > topPoints(scale) * credits) return 'unreachable';
  return pointsNeeded <= lowestPassingPoints(scale) * credits ? 'secured' : 'achievable';
}

/** `done` is `{ points, credits }`. Points and `target` are in hundredths. */
export function predict(scale, done, target, remainingCredits) {
  const allCredits = done.credits + remainingCredits;
  const pointsNeeded = Math.max(0, target * allCredits - done.points);
  const required = divideHalfUp(pointsNeeded, remainingCredits);
  const verdict = verdictFor(scale, pointsNeeded, remainingCredits);
  const bestPoints = done.points + topPoints(scale) * remainingCredits;
  const best = withFigure(scale, { ...NO_TOTALS, points: bestPoints, credits: allCredits });
  return {
    verdict,
    average: {
      figure: formatHundredths(required),
      justOver: required * remainingCredits < pointsNeeded,
    },
    nearest: nearestGrade(scale, pointsNeeded, remainingCredits),
    securedWhatever: pointsNeeded === 0,
    best: {
      gpa: best.gpa,
      classLabel: best.classLabel,
      onceRounded: verdict === 'unreachable' && best.shown >= target,
    },
  };
}

/** What is left of the programme, if the student keeps taking their usual load. */
export function outlookOf({ profile, gradedTerms, credits }) {
  const last = gradedTerms.at(-1);
  if (!last) return null;
  const { programmeYears, termsPerYear } = profile;
  const slotsUsed = (last.year - 1) * termsPerYear + Math.min(last.index, termsPerYear);
  const termsLeft = programmeYears * termsPerYear - slotsUsed;
  if (termsLeft <= 0) return null;
  return {
    termsLeft,
    creditsPerTerm: divideHalfUp(credits, gradedTerms.length),
    creditsLeft: divideHalfUp(termsLeft * credits, gradedTerms.length),
  };
}
