// Three phones with skewed clocks edit one account, lose replies and edit during uploads.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as core from '@cgpa/core';
import fc from 'fast-check';
import { SEEDED } from '../core/test/support/arbitraries.js';
import { courseIn, customScale, DAY, START, studentWith } from '../core/test/support/records.js';
import { BACKENDS, connect } from './support/backends.js';

const pickFrom = (records, choice) =>
  records.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))[choice % records.length];
const live = (shelf, type, choice) => pickFrom(core.liveRecords(shelf, type), choice);
const deletedCourses = (shelf) =>
  Object.values(shelf.records).filter(({ type, deleted }) => type === 'course' && deleted);

/** Each returns a rule and its values, or nothing when the phone has nothing to apply it to. */
const EDITS = {
  addTerm: (shelf, choice) => [
    core.addTerm,
    { profileId: live(shelf, 'profile', 0).id, year: 1, index: 1 + (choice % 2) },
  ],
  addCourse: (shelf, choice, term = live(shelf, 'term', choice)) =>
    term && [core.saveCourse, courseIn(term.id, [`CSC ${choice % 5}`, 3, 'C'])],
  regrade: (shelf, choice, course = live(shelf, 'course', choice)) =>
    course && [core.regradeCourse, { id: course.id, letter: 'ABCDEF'[choice % 6] }],
  deleteCourse: (shelf, choice, course = live(shelf, 'course', choice)) =>
    course && [core.deleteRecord, course],
  undo: (shelf, choice, course = pickFrom(deletedCourses(shelf), choice)) =>
    course && [core.restoreCourses, [course.id]],
  renameTerm: (shelf, choice, term = live(shelf, 'term', choice)) =>
    term && [core.renameTerm, { id: term.id, label: `Term ${choice}` }],
  deleteTerm: (shelf, choice, term = live(shelf, 'term', choice)) =>
    term && [core.deleteRecord, term],
  editScale: (shelf, choice) => [
    core.saveScale,
    { ...live(shelf, 'scale', 0), name: `Scale ${choice}` },
  ],
  setTarget: (shelf, choice) => [
    core.saveProfile,
    { id: live(shelf, 'profile', 0).id, targetCgpa: choice % 5 },
  ],
};

const anyEdit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'regrade', 'addCourse'),
  choice: fc.nat(59),
});

const anyHistory = fc.record({
  skews: fc.array(fc.constantFrom(0, 0, 1, -5000, 5000, -3 * DAY, 3 * DAY), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({
      phone: fc.nat(2),
      elapsed: fc.constantFrom(0, 1, 1000),
      edit: anyEdit,
      upload: fc.constantFrom(null, null, 'whole', 'whole', 'push lost', 'reply lost', 'pull lost'),
      duringUpload: fc.option(anyEdit, { freq: 2 }),
    }),
    { minLength: 10, maxLength: 40 },
  ),
});

async function play({ skews, steps }, cloud) {
  let time = START;
  const options = { accountId: cloud.account.id, scale: customScale() };
  const { shelf } = studentWith(
    {
      Y1S1: [
        ['CSC 0', 3, 'A'],
        ['CSC 1', 2, 'B'],
      ],
    },
    options,
  );
  const phones = skews.map((skew) => ({ shelf, now: () => time + skew }));
  const edits = [];

  function edit(phone, { name, choice }) {
    const before = phone.shelf;
    const [rule, values] = EDITS[name](before, choice) ?? [];
    try {
      if (rule) phone.shelf = rule(before, values, phone.now());
    } catch (error) {
      if (!(error instanceof core.Refusal)) throw error;
    }
    for (const [key, made] of Object.entries(phone.shelf.records)) {
      if (made !== before.records[key]) edits.push({ key, made, replaced: before.records[key] });
    }
  }

  async function upload(phone, fate, duringUpload) {
    const lost = new Error('lost');
    const loseIf = (stage) => (fate === stage ? Promise.reject(lost) : null);
    const remote = {
      async push(records) {
        await loseIf('push lost');
        const reply = await cloud.push(records);
        if (duringUpload) edit(phone, duringUpload);
        return loseIf('reply lost') ?? reply;
      },
      pull: (profileId) => loseIf('pull lost') ?? cloud.pull(profileId),
    };
    try {
      const { settle, rejected } = await core.uploadPending(phone.shelf, remote);
      assert.deepEqual(rejected, []);
      phone.shelf = settle(phone.shelf, phone.now());
    } catch (error) {
      if (error !== lost) throw error;
    }
  }

  for (const step of steps) {
    time += step.elapsed;
    edit(phones[step.phone], step.edit);
    if (step.upload) await upload(phones[step.phone], step.upload, step.duringUpload);
  }

  // Each phone backs up, and again if its merge revived a term. Then each merges what the others sent.
  for (const phone of phones) {
    while (core.pendingRecords(phone.shelf).length > 0) await upload(phone, 'whole');
  }
  const inCloud = await cloud.pull();
  return {
    inCloud,
    edits,
    shelves: phones.map((phone) => core.mergeFromCloud(phone.shelf, inCloud, phone.now())),
  };
}

function verify({ inCloud, edits, shelves }) {
  const agreed = Object.fromEntries(inCloud.map((record) => [core.keyOf(record), record]));
  for (const shelf of shelves) assert.deepEqual([shelf.records, shelf.pending], [agreed, {}]);
  for (const { key, made, replaced } of edits) {
    assert.ok(agreed[key].updatedAt >= made.updatedAt, 'an edit never reached the cloud');
    assert.ok(
      !replaced || agreed[key].updatedAt > replaced.updatedAt,
      'an edit lost to the version that it replaced',
    );
  }
  for (const course of core.liveRecords(shelves[0], 'course')) {
    assert.ok(
      core.findLive(shelves[0], 'term', course.termId),
      'a live course has no term to show it',
    );
  }
}

for (const kind of BACKENDS) {
  test(`three phones agree and lose no edit, against ${kind}`, async (context) => {
    const { signIn, close } = await connect(kind);
    context.after(close);
    await fc.assert(
      fc.asyncProperty(anyHistory, async (history) =>
        verify(await play(history, await signIn(randomUUID()))),
      ),
      { ...SEEDED, numRuns: kind === 'the stand-in' ? 300 : 25 },
    );
  });
}
