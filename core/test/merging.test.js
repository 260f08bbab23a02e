import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  attachProfile,
  deleteRecord,
  emptyShelf,
  erasedRecord,
  findLive,
  keyOf,
  liveRecords,
  markWhatCloudLacks,
  mergeFromCloud,
  regradeCourse,
  replaceFromCloud,
  saveCourse,
  supersedes,
  toIso,
  unsavedChangesIn,
} from '../src/index.js';
import { courseIn, customScale, DAY, standingFor, START, studentWith } from './support/records.js';

function backedUp(options) {
  const student = studentWith(
    { Y1S1: [['CSC 101', 3, 'A']] },
    { accountId: 'account', ...options },
  );
  const cloud = Object.values(student.shelf.records);
  const shelf = mergeFromCloud(student.shelf, cloud, START);
  const [course, term] = ['course', 'term'].map((type) => liveRecords(shelf, type)[0]);
  return {
    ...student,
    shelf,
    cloud,
    course,
    term,
    gpaOn: (other) => standingFor({ ...student, shelf: other }).gpa,
  };
}

const deletedLater = (record) => ({ ...record, deleted: true, updatedAt: toIso(START + DAY) });

test('on a tie live beats deleted, and otherwise exactly one version wins', () => {
  const { course } = backedUp();
  const other = { ...course, letter: 'B' };
  assert.ok(supersedes(course, { ...course, deleted: true }));
  assert.notEqual(supersedes(course, other), supersedes(other, course));
  assert.ok(!supersedes(Object.fromEntries(Object.entries(course).reverse()), course));
});

test('a newer local edit survives a merge and stays pending', () => {
  const { shelf, cloud, course, gpaOn } = backedUp();
  const merged = mergeFromCloud(
    regradeCourse(shelf, { id: course.id, letter: 'C' }, START),
    cloud,
    START,
  );
  assert.deepEqual([gpaOn(merged), Object.keys(merged.pending)], ['3.00', [keyOf(course)]]);
});

test('a live course keeps a term that another phone deleted', () => {
  const { shelf, course, term, gpaOn } = backedUp();
  const added = saveCourse(shelf, courseIn(term.id, ['MTH 101', 2, 'B']), START);
  assert.equal(gpaOn(mergeFromCloud(added, [term, course].map(deletedLater), START + DAY)), '4.00');
});

test('a new phone shows a live course whose term the server has erased', () => {
  const { cloud, term, gpaOn } = backedUp();
  const pulled = [
    erasedRecord(deletedLater(term)),
    ...cloud.filter((record) => record.id !== term.id),
  ];
  assert.equal(gpaOn(mergeFromCloud(emptyShelf('account'), pulled, START + 40 * DAY)), '5.00');
});

test('a live profile keeps its deleted scale alive', () => {
  const scale = customScale();
  const { shelf, gpaOn } = backedUp({ scale });
  assert.equal(
    gpaOn(mergeFromCloud(shelf, [deletedLater(findLive(shelf, 'scale', scale.id))], START + DAY)),
    '5.00',
  );
});

test('when a merge leaves one code twice in a term, the newest counts and the other is flagged', () => {
  const student = backedUp();
  const twin = { ...courseIn(student.term.id, ['CSC101', 3, 'C']), updatedAt: toIso(START + DAY) };
  const { gpa, terms } = standingFor({
    ...student,
    shelf: mergeFromCloud(student.shelf, [twin], START),
  });
  assert.deepEqual(
    [gpa, terms[0].entries.map((entry) => entry.duplicate)],
    ['3.00', [false, true]],
  );
});

test('replacing discards unsaved changes, and does nothing if the cloud lacks the profile', () => {
  const { shelf, profileId, cloud, course, term, gpaOn } = backedUp();
  const edited = saveCourse(
    deleteRecord(shelf, course, START),
    courseIn(term.id, ['MTH 101', 2, 'F']),
    START,
  );
  const replaced = replaceFromCloud(edited, profileId, cloud, START);
  assert.deepEqual(
    [unsavedChangesIn(edited, profileId), gpaOn(replaced), replaced.pending],
    [2, '5.00', {}],
  );
  assert.throws(() => replaceFromCloud(edited, profileId, [], START), /nothing was replaced/);
});

test('signing in again marks just what the cloud lacks', () => {
  const { shelf, cloud, course } = backedUp();
  const marked = markWhatCloudLacks(
    shelf,
    cloud.filter((record) => record.id !== course.id),
  );
  assert.deepEqual(Object.keys(marked.pending), [keyOf(course)]);
});

test('attaching moves a profile to the account with a copy of its custom scale', () => {
  const scale = customScale();
  const { shelf, profileId } = studentWith({ Y1S1: [['CSC 101', 3, 'B']] }, { scale });
  const { device, account } = attachProfile(
    { device: shelf, account: emptyShelf('account') },
    profileId,
    { now: START, newId: randomUUID },
  );
  const standing = standingFor({ shelf: account, profileId });
  assert.deepEqual(
    [standing.gpa, standing.profile.accountId, standing.scale.ownerAccountId],
    ['4.00', 'account', 'account'],
  );
  assert.notEqual(standing.scale.id, scale.id);
  assert.deepEqual(Object.keys(account.pending).sort(), Object.keys(account.records).sort());
  assert.deepEqual(
    Object.values(device.records).map(({ id }) => id),
    [scale.id],
  );
});
