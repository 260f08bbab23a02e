// The one place where courses become a GPA and a class.
import { bandForCourse, classFor, isFailing } from '../scales/grading.js';
import { divideHalfUp, formatHundredths, toHundredths } from './hundredths.js';

export const NO_TOTALS = { credits: 0, passedCredits: 0, points: 0, needGrade: 0 };

export const addTotals = (a, b) => ({
  credits: a.credits + b.credits,
  passedCredits: a.passedCredits + b.passedCredits,
  points: a.points + b.points,
  needGrade: a.needGrade + b.needGrade,
});

/** Quality points, in hundredths. */
const pointsEarned = (course, band) => course.credits * toHundredths(band.points);

export function totalsOf(entries) {
  const totals = { ...NO_TOTALS };
  for (const { course, band } of entries) {
    if (!band) {
      totals.needGrade += 1;
      continue;
    }
    totals.credits += course.credits;
    totals.points += pointsEarned(course, band);
    if (!isFailing(band)) totals.passedCredits += course.credits;
  }
  return totals;
}

/**
 * Adds what is shown for some totals: `shown` in hundredths, `gpa` as text, and the class.
 * The class is read from the figure shown, so the two cannot disagree.
 */
export function withFigure(scale, totals) {
  if (totals.credits === 0) return { ...totals, shown: null, gpa: null, classLabel: null };
  const shown = divideHalfUp(totals.points, totals.credits);
  return {
    ...totals,
    shown,
    gpa: formatHundredths(shown),
    classLabel: classFor(scale, shown)?.label ?? null,
  };
}

/** For a plain list of courses. A whole profile goes through `standingOf`, which knows its terms. */
export function summarize(scale, courses) {
  const entries = courses
    .filter((course) => !course.deleted)
    .map((course) => ({ course, band: bandForCourse(scale, course) }));
  return withFigure(scale, totalsOf(entries));
}
