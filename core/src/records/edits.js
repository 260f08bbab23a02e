// The changes that a student makes. Each takes a shelf and returns the next, or throws a Refusal.
import { codeKey } from '../input/fields.js';
import { Refusal } from '../refusal.js';
import { targetOn } from '../scales/scaleChange.js';
import { bySlot, slotsOf, termFor } from './programme.js';
import { keyOf, scaleContent } from './recordRules.js';
import {
  childrenByParent,
  familyOf,
  findLive,
  liveRecords,
  reviveParents,
  scaleOf,
  write,
} from './shelf.js';

const isLive = (record) => !record.deleted;

/** Another tab or another phone may have deleted what a screen still shows. */
function existing(shelf, type, id) {
  const record = findLive(shelf, type, id);
  if (!record) throw new Refusal(`This ${type} has been deleted.`);
  return record;
}

const liveChildren = (shelf, parent) => childrenByParent(shelf)(parent).filter(isLive);

function refuseTermsOutside(profile, terms) {
  for (const term of terms.sort(bySlot).reverse()) {
    if (term.year > profile.programmeYears) {
      throw new Refusal(
        `${term.label} is in year ${term.year}. Delete that term before shortening the programme.`,
      );
    }
    if (term.index > profile.termsPerYear) {
      throw new Refusal(
        `${term.label} is a third term. Delete that term before choosing two terms a year.`,
      );
    }
  }
}

/** Adds a profile, or changes the given fields of one. */
export function saveProfile(shelf, values, now) {
  const before = shelf.records[keyOf({ type: 'profile', id: values.id })];
  const profile = { type: 'profile', targetCgpa: null, ...before, ...values, deleted: false };
  const scale = scaleOf(shelf, profile.scaleId);
  if (scale.missing) throw new Refusal('Choose a grading scale.');
  if ('programmeYears' in values) refuseTermsOutside(profile, liveChildren(shelf, profile));
  return write(shelf, [{ ...profile, targetCgpa: targetOn(scale, profile) }], now);
}

export function addTerm(shelf, { profileId, ...slot }, now) {
  const profile = existing(shelf, 'profile', profileId);
  const term = termFor(profileId, slot);
  if (!slotsOf(profile).some((other) => bySlot(other, slot) === 0)) {
    throw new Refusal(`${term.label} is outside this programme.`);
  }
  return findLive(shelf, 'term', term.id) ? shelf : write(shelf, [term], now);
}

export const renameTerm = (shelf, { id, label }, now) =>
  write(shelf, [{ ...existing(shelf, 'term', id), label }], now);

export function saveCourse(shelf, { id, termId, code, title, credits, letter, score }, now) {
  const term = existing(shelf, 'term', termId);
  const twin = liveChildren(shelf, term).find(
    (other) => other.id !== id && codeKey(other.code) === codeKey(code),
  );
  if (twin) throw new Refusal(`${twin.code} is already in this term.`, 'code');
  const course = {
    type: 'course',
    id,
    termId,
    code,
    title,
    credits,
    letter,
    score,
    deleted: false,
  };
  return write(shelf, [course], now);
}

/** Choosing a letter clears the score, which would otherwise decide the grade. */
export const regradeCourse = (shelf, { id, letter }, now) =>
  write(shelf, [{ ...existing(shelf, 'course', id), letter, score: null }], now);

export const profilesUsing = (shelf, scaleId) =>
  liveRecords(shelf, 'profile').filter((profile) => profile.scaleId === scaleId);

export function saveScale(shelf, values, now) {
  if (scaleOf(shelf, values.id).builtIn)
    throw new Refusal('A built-in scale cannot be changed. Copy it instead.');
  const scale = {
    type: 'scale',
    id: values.id,
    ...scaleContent(values.id, values),
    deleted: false,
  };
  const overTarget = profilesUsing(shelf, scale.id)
    .filter((profile) => targetOn(scale, profile) !== profile.targetCgpa)
    .map((profile) => ({ ...profile, targetCgpa: null }));
  return write(shelf, [scale, ...overTarget], now);
}

/** Deletes a record and all that the phone knows under it. */
export function deleteRecord(shelf, { type, id }, now) {
  const record = findLive(shelf, type, id);
  if (!record) return shelf;
  const [user] = type === 'scale' ? profilesUsing(shelf, id) : [];
  if (user)
    throw new Refusal(`${user.name} uses this scale. Give that profile another scale first.`);
  const family = type === 'scale' ? [record] : familyOf(shelf, record).filter(isLive);
  return write(
    shelf,
    family.map((member) => ({ ...member, deleted: true })),
    now,
  );
}

/** Undo is a newer write, since the deletion may already be in the cloud. */
export function restoreCourses(shelf, ids, now) {
  const deleted = ids
    .map((id) => shelf.records[keyOf({ type: 'course', id })])
    .filter((course) => course?.deleted);
  return reviveParents(
    write(
      shelf,
      deleted.map((course) => ({ ...course, deleted: false })),
      now,
    ),
    now,
  );
}
