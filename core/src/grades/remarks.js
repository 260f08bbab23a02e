// What a course adviser would point out, as facts. The app puts them into words.
import {
  classesHighestFirst,
  classFor,
  isFailing,
  lowerBound,
  lowestPassingPoints,
} from '../scales/grading.js';
import { formatHundredths, formatThousandths } from './hundredths.js';
import { outlookOf, predict } from './prediction.js';
import { countedEntries } from './standing.js';

const NEAR_THE_LINE = 10;

const isFailed = (entry) => entry.band !== null && isFailing(entry.band);

function retakesOf(standing) {
  const latestAttempts = new Map();
  for (const term of standing.terms) {
    for (const entry of countedEntries(term)) latestAttempts.set(entry.key, { entry, term });
  }
  return [...latestAttempts.values()]
    .filter(({ entry }) => isFailed(entry))
    .map(({ entry, term }) => ({
      code: entry.course.code,
      termId: term.id,
      termLabel: term.label,
    }));
}

const ungraded = ({ standing }) => standing.needGrade > 0 && { count: standing.needGrade };

function roundedUp({ standing: { scale, points, credits, gpa }, current }) {
  if (!current) return false;
  const unrounded = classFor(scale, Math.floor(points / credits));
  return (
    unrounded !== current && {
      gpa,
      exact: formatThousandths(Math.floor((points * 10) / credits)),
      unroundedClass: unrounded?.label ?? null,
    }
  );
}

const toRetake = ({ retakes }) => retakes.length > 0 && { codes: retakes.map(({ code }) => code) };

function nearLine({ standing, current, outlook, ladder }) {
  if (!outlook || !current || current === ladder.at(-1)) return false;
  const margin = standing.shown - lowerBound(current);
  return (
    margin <= NEAR_THE_LINE && {
      margin: margin === 0 ? null : formatHundredths(margin),
      classLabel: current.label,
      prediction: predict(standing.scale, standing, lowerBound(current), outlook.creditsPerTerm),
    }
  );
}

const withinReach = ({ climb }) => climb && climb.prediction.verdict !== 'unreachable' && climb;

const outOfReach = ({ climb }) => climb?.prediction.verdict === 'unreachable' && climb;

function movement(before, after) {
  const change = after.shown - before.shown;
  return { direction: Math.sign(change), by: formatHundredths(Math.abs(change)) };
}

function trend({ standing }) {
  const previous = standing.gradedTerms.at(-2);
  if (!previous) return false;
  const { classLabel } = previous.running;
  return {
    ...movement(previous.running, standing),
    since: previous.label,
    fromClass: classLabel === standing.classLabel ? null : classLabel,
  };
}

/** Most important first. A forecast or a trend would mislead while a course is not counted. */
const RULES = [
  { kind: 'ungraded', find: ungraded },
  { kind: 'roundedUp', find: roundedUp },
  { kind: 'retake', find: toRetake },
  { kind: 'nearLine', find: nearLine, needsEveryGrade: true },
  { kind: 'withinReach', find: withinReach, needsEveryGrade: true },
  { kind: 'outOfReach', find: outOfReach, needsEveryGrade: true },
  { kind: 'trend', find: trend, needsEveryGrade: true },
];

function climbTo(next, standing, outlook) {
  return {
    ...outlook,
    classLabel: next.label,
    gap: formatHundredths(lowerBound(next) - standing.shown),
    prediction: predict(standing.scale, standing, lowerBound(next), outlook.creditsLeft),
  };
}

/** A scale does not mark its failing class, so its points and its wording both count. */
function isBelowAPass({ standing: { scale, shown, needGrade }, current, ladder }) {
  if (shown === null || needGrade > 0) return false;
  if (current && current !== ladder.at(-1)) return false;
  return /^fail/i.test(current?.label ?? '') || shown < lowestPassingPoints(scale);
}

export function remarkOf(standing) {
  const { scale, shown, needGrade } = standing;
  const ladder = classesHighestFirst(scale);
  const current = shown === null ? null : classFor(scale, shown);
  const outlook = needGrade === 0 ? outlookOf(standing) : null;
  const next = outlook && ladder.findLast((gradeClass) => lowerBound(gradeClass) > shown);
  const climb = next ? climbTo(next, standing, outlook) : null;
  const retakes = retakesOf(standing);
  const context = { standing, ladder, current, outlook, climb, retakes };
  const facts = RULES.filter((rule) => needGrade === 0 || !rule.needsEveryGrade).flatMap(
    ({ kind, find }) => {
      const details = find(context);
      return details ? [{ kind, ...details }] : [];
    },
  );
  return { facts, retakes, outlook, ladder, current, belowAPass: isBelowAPass(context) };
}

/** One term's own facts, most important first. */
export function termFactsOf(standing, term) {
  const failed = countedEntries(term).filter(isFailed);
  const position = standing.gradedTerms.indexOf(term);
  const comparable = standing.needGrade === 0 && position >= 0;
  const others = standing.gradedTerms.filter((other) => other !== term);
  const isBest = others.length > 0 && others.every((other) => other.shown < term.shown);
  const before = standing.gradedTerms[position - 1]?.running;
  return [
    term.needGrade > 0 && { kind: 'ungraded', count: term.needGrade },
    failed.length > 0 && { kind: 'failed', codes: failed.map(({ course }) => course.code) },
    comparable && isBest && { kind: 'bestTerm' },
    comparable &&
      before && {
        kind: 'moved',
        ...movement(before, term.running),
        from: before.gpa,
        to: term.running.gpa,
      },
  ].filter(Boolean);
}
