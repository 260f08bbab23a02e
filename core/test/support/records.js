// Builds students' records for the tests of every package and for the benchmarks.
import { v4 as newId } from 'uuid';
import {
  addTerm,
  bandForScore,
  builtInScales,
  emptyShelf,
  findLive,
  keyOf,
  saveProfile,
  saveScale,
  slotLabel,
  slotsOf,
  standingOf,
  termFor,
} from '../../src/index.js';

export const START = Date.UTC(2027, 0, 6);
export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;

export const scaleNamed = (name) => builtInScales.find((scale) => scale.name === name);
export const university = scaleNamed('University');
export const polytechnic = scaleNamed('Polytechnic');

export const customScale = (changes = {}) => ({
  ...university,
  id: newId(),
  builtIn: false,
  name: 'My scale',
  ...changes,
});

export const bandRows = (rows) =>
  rows.map(([letter, minScore, maxScore, points]) => ({
    id: newId(),
    letter,
    minScore,
    maxScore,
    points,
  }));

export const classRows = (rows) =>
  rows.map(([label, minCgpa, maxCgpa]) => ({ id: newId(), label, minCgpa, maxCgpa }));

/** A grade is a letter or a score. */
export function courseIn(termId, [code, credits, grade], scale = university) {
  const scored = typeof grade === 'number';
  return {
    type: 'course',
    id: newId(),
    termId,
    code,
    title: '',
    credits,
    letter: scored ? bandForScore(scale, grade).letter : grade,
    score: scored ? grade : null,
    updatedAt: new Date(START).toISOString(),
    deleted: false,
  };
}

/** `terms` maps a label such as Y1S1 to its `[code, credits, grade]` rows. */
export function studentWith(terms, { scale = university, accountId = null, ...details } = {}) {
  const profileId = newId();
  let shelf = emptyShelf(accountId);
  if (!scale.builtIn) shelf = saveScale(shelf, scale, START);
  const profile = {
    id: profileId,
    name: 'My results',
    institutionType: scale.institutionType,
    scaleId: scale.id,
    programmeYears: 4,
    termsPerYear: 2,
    ...details,
  };
  shelf = saveProfile(shelf, profile, START);
  for (const [label, rows] of Object.entries(terms)) {
    const slot = slotsOf(profile).find((candidate) => slotLabel(candidate) === label);
    shelf = addTerm(shelf, { profileId, ...slot }, START);
    const termId = termFor(profileId, slot).id;
    for (const course of rows.map((row) => courseIn(termId, row, scale))) {
      shelf.records[keyOf(course)] = course;
      if (accountId) shelf.pending[keyOf(course)] = course.updatedAt;
    }
  }
  return { shelf, profileId };
}

export const standingFor = ({ shelf, profileId }) =>
  standingOf(shelf, findLive(shelf, 'profile', profileId));

/** University courses that come to exactly these points and credits. */
export function totalling(points, credits, prefix = 'GNS') {
  const low = Math.floor(points / credits);
  const highCredits = points - low * credits;
  const rows = [];
  for (const [worth, total] of [
    [low + 1, highCredits],
    [low, credits - highCredits],
  ]) {
    for (let left = total; left > 0; left -= 12) {
      rows.push([`${prefix} ${101 + rows.length}`, Math.min(12, left), 'FEDCBA'[worth]]);
    }
  }
  return rows;
}

/** `count` courses with varied grades, spread over the first `termCount` terms of seven years. */
export function studentWithCourses(count, { termCount = 10, ...options } = {}) {
  const programme = { programmeYears: 7, termsPerYear: termCount > 14 ? 3 : 2 };
  const labels = slotsOf(programme).slice(0, termCount).map(slotLabel);
  const terms = Object.fromEntries(labels.map((label) => [label, []]));
  for (let number = 0; number < count; number += 1) {
    const score = 35 + ((number * 37) % 59);
    const grade = number % 2 ? score : bandForScore(university, score).letter;
    terms[labels[number % termCount]].push([`CSC ${1000 + number}`, 1 + (number % 4), grade]);
  }
  return studentWith(terms, { ...programme, ...options });
}

/** The worked examples for remarks, shown by core's tests and again on screen. */
export const REMARK_EXAMPLES = {
  climbing: { Y1S1: [['CHM 117', 1, 'F'], ...totalling(67, 17)], Y1S2: totalling(73, 18, 'MTH') },
  nearTheLine: Object.fromEntries(
    ['Y1S1', 'Y1S2', 'Y2S1', 'Y2S2', 'Y3S1', 'Y3S2'].map((label, position) => [
      label,
      totalling(position < 4 ? 64 : 63, 18, label),
    ]),
  ),
  finished: { Y4S2: totalling(454, 101) },
};
