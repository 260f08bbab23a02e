import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addTerm,
  deleteRecord,
  freeSlotsOf,
  keyOf,
  liveRecords,
  purgeOldDeletions,
  regradeCourse,
  restoreCourses,
  saveCourse,
  saveProfile,
  termFor,
} from '../src/index.js';
import { courseIn, DAY, standingFor, START, studentWith } from './support/records.js';

function oneCourse(options) {
  const student = studentWith({ Y1S1: [['CSC 101', 3, 72]] }, options);
  return { ...student, course: liveRecords(student.shelf, 'course')[0] };
}

test('a code that is already in the term is refused, naming the course', () => {
  const { shelf, course } = oneCourse();
  assert.throws(() => saveCourse(shelf, courseIn(course.termId, ['csc101', 2, 'B']), START), {
    message: 'CSC 101 is already in this term.',
    field: 'code',
  });
});

test('choosing a letter clears the score', () => {
  const { shelf, course } = oneCourse();
  const { letter, score } = regradeCourse(shelf, { id: course.id, letter: 'C' }, START).records[
    keyOf(course)
  ];
  assert.deepEqual({ letter, score }, { letter: 'C', score: null });
});

test('an edit is newer than what it replaces, even with the clock set back', () => {
  const { shelf, course } = oneCourse();
  const edited = regradeCourse(shelf, { id: course.id, letter: 'C' }, START - DAY).records[
    keyOf(course)
  ];
  assert.equal(edited.updatedAt, '2027-01-06T00:00:00.001Z');
});

test('shortening the programme or the year below a term is refused, naming it', () => {
  const { shelf, profileId: id } = studentWith({ Y1S3: [], Y4S1: [] }, { termsPerYear: 3 });
  assert.throws(
    () => saveProfile(shelf, { id, programmeYears: 3, termsPerYear: 3 }, START),
    /Y4S1 is in year 4/,
  );
  assert.throws(
    () => saveProfile(shelf, { id, programmeYears: 4, termsPerYear: 2 }, START),
    /Y1S3 is a third term/,
  );
});

test('a term outside the programme is refused', () => {
  const { shelf, profileId } = studentWith({});
  for (const slot of [
    { year: 5, index: 1 },
    { year: 1, index: 3 },
  ]) {
    assert.throws(() => addTerm(shelf, { profileId, ...slot }, START), /is outside this programme/);
  }
});

test('a direct-entry student is offered the term after their latest, and any free one', () => {
  const { free, next } = freeSlotsOf(standingFor(studentWith({ Y2S1: [] })));
  assert.deepEqual([next, free.length], [{ year: 2, index: 2 }, 7]);
});

test('a term id depends only on its profile and slot', () => {
  assert.equal(
    termFor('0b0e8a52-6f0c-4a53-9d0e-3c1f6f1a2b3c', { year: 1, index: 1 }).id,
    'a76f556d-13c5-5a5e-916f-ed912ee6c762',
  );
});

test('deleting a term deletes its courses, and undoing a course brings its term back', () => {
  const { shelf, profileId, course } = oneCourse();
  const deleted = deleteRecord(shelf, { type: 'term', id: course.termId }, START);
  assert.deepEqual(liveRecords(deleted, 'course'), []);
  assert.equal(
    standingFor({ shelf: restoreCourses(deleted, [course.id], START), profileId }).gpa,
    '5.00',
  );
});

test('a local deletion goes for good after 30 days, and one not yet backed up stays', () => {
  const kept = ({ shelf, course }, days) =>
    keyOf(course) in
    purgeOldDeletions(deleteRecord(shelf, course, START + 1), START + 1 + days * DAY).records;
  assert.deepEqual(
    [kept(oneCourse(), 29.9), kept(oneCourse(), 30), kept(oneCourse({ accountId: 'a' }), 400)],
    [true, false, true],
  );
});
