// The storage guard alone, over a disk whose faults and timing a test controls.
import { emptyShelf, liveRecords, saveCourse } from '@cgpa/core';
import { courseIn, START, studentWith } from '../../core/test/support/records';
import { guardedStorage } from '../src/store/guardedStorage';
import { RECORDS_KEY, storedTextFor } from './support/storedState';

const COPY_KEY = `${RECORDS_KEY}.lastGood`;

function diskWithOneCourse() {
  const text = storedTextFor(studentWith({ Y1S1: [['CSC 101', 3, 'A']] }));
  const items = { [RECORDS_KEY]: text, [COPY_KEY]: text };
  const failing = { read: null, write: null };
  return {
    items,
    failing,
    getItem: async (key) =>
      key === failing.read ? Promise.reject(new Error('I/O')) : (items[key] ?? null),
    setItem: async (key, value) =>
      key === failing.write ? Promise.reject(new Error('full')) : (items[key] = value),
  };
}

async function openOn(disk) {
  const app = { health: {} };
  const memory = { getState: () => app.state, setState: (state) => (app.state = state) };
  const storage = guardedStorage(disk, memory, (change) => Object.assign(app.health, change));
  app.state = (await storage.getItem()).state;
  const change = (fields) => {
    app.state = { ...app.state, ...fields };
    return storage.setItem();
  };
  return Object.assign(app, {
    storage,
    change,
    codes: () =>
      liveRecords(app.state.shelves.device, 'course')
        .map(({ code }) => code)
        .sort(),
    add(code, credits = 3) {
      const { shelves } = app.state;
      const course = courseIn(liveRecords(shelves.device, 'term')[0].id, [code, credits, 'B']);
      return change({ shelves: { ...shelves, device: saveCourse(shelves.device, course, START) } });
    },
  });
}

test.each([
  ['damaged', '{'],
  ['missing', undefined],
])('with the records %s, a copy that cannot be read is not taken for none', async (_, text) => {
  const disk = diskWithOneCourse();
  disk.items[RECORDS_KEY] = text;
  disk.failing.read = COPY_KEY;
  expect((await openOn(disk)).health).toMatchObject({ fault: 'unreadable', wasEmpty: false });
});

test('starting afresh sets aside the damaged copy as well', async () => {
  const disk = diskWithOneCourse();
  Object.assign(disk.items, { [RECORDS_KEY]: '{records', [COPY_KEY]: '{copy' });
  const { storage } = await openOn(disk);
  storage.resume();
  await storage.setItem();
  expect(Object.values(disk.items)).toEqual(expect.arrayContaining(['{records', '{copy']));
});

test('changes made while the records cannot be read are kept, and joined once they can', async () => {
  const disk = diskWithOneCourse();
  const unread = disk.items[RECORDS_KEY];
  disk.failing.read = RECORDS_KEY;
  for (const code of ['MTH 101', 'PHY 101']) {
    const app = await openOn(disk);
    app.storage.resume();
    await app.add(code);
  }
  expect(disk.items[RECORDS_KEY]).toBe(unread);
  disk.failing.read = null;
  expect((await openOn(disk)).codes()).toEqual(['CSC 101', 'MTH 101', 'PHY 101']);
});

test('a copy that could not be written is no failed save, and brings nothing back', async () => {
  const disk = diskWithOneCourse();
  const app = await openOn(disk);
  disk.failing.write = COPY_KEY;
  await app.change({ shelves: { device: emptyShelf() } });
  expect([app.health.writeFailed, (await openOn(disk)).codes()]).toEqual([false, []]);
});

test('a state that would not open again is never written', async () => {
  const disk = diskWithOneCourse();
  const app = await openOn(disk);
  await app.add('MTH 101', 0);
  expect([app.health.writeFailed, (await openOn(disk)).codes()]).toEqual([true, ['CSC 101']]);
});

test("a tab that wrote twice without seeing another's write does not remove it", async () => {
  const disk = diskWithOneCourse();
  const [first, second] = [await openOn(disk), await openOn(disk)];
  await Promise.all([first.add('MTH 101'), second.add('PHY 101')]);
  await second.add('PHY 102');
  expect(disk.items[RECORDS_KEY]).not.toContain('MTH 101');
  await first.storage.setItem();
  expect((await openOn(disk)).codes()).toEqual(['CSC 101', 'MTH 101', 'PHY 101', 'PHY 102']);
});

test('an account that one tab deletes while another backs it up stays deleted', async () => {
  const disk = diskWithOneCourse();
  const first = await openOn(disk);
  const { shelves } = first.state;
  await first.change({ shelves: { ...shelves, a: emptyShelf('a') }, accounts: { a: { id: 'a' } } });
  const second = await openOn(disk);
  await first.change({ shelves, accounts: {} });
  await second.change({ accounts: { a: { id: 'a', lastSyncAt: 'now' } } });
  const reopened = await openOn(disk);
  expect([reopened.health.fault, reopened.state.accounts, reopened.codes()]).toEqual([
    null,
    {},
    ['CSC 101'],
  ]);
});
