import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCheckDue, readRelease, updateFor } from '../src/index.js';
import { DAY, HOUR, START } from './support/records.js';

const stateWith = (reply, choices) => ({
  release: readRelease(reply),
  skippedVersion: null,
  later: null,
  ...choices,
});

for (const [running, latestVersion, offered] of [
  ['1.9.1', '1.10.0', true],
  ['1.10.0', '1.9.1', false],
  ['2.1', '2.1.0', false],
  ['1.2.0', 'v1.3.0', true],
  ['1.2.0-beta.1', '1.2.0', true],
  ['1.2.0', '1.3.0-beta.1', false],
  ['1.0.3+5', '1.0.3+6', false],
  ...['Error 503', '503', '2.x', '1.3.0 (93)', '', 2.1, null].map((text) => ['1.2.0', text, false]),
  ['1.0.32', '1.0.32', false],
]) {
  test(`running ${running}, "${latestVersion}" is ${offered ? '' : 'not '}offered`, () => {
    assert.equal(updateFor(running, stateWith({ latestVersion }), START) !== null, offered);
  });
}

test('no release is an answer, but HTML, {} and a bad version are not', () => {
  assert.equal(readRelease({ latestVersion: null, storeUrl: null }).latestVersion, null);
  assert.deepEqual(['<html>', {}, null, { latestVersion: '503' }].map(readRelease), [
    null,
    null,
    null,
    null,
  ]);
});

test('only an https store address is kept', () => {
  const kept = (storeUrl) => readRelease({ latestVersion: '2.0', storeUrl }).storeUrl;
  assert.equal(kept('https://example.com/app?id=1'), 'https://example.com/app?id=1');
  assert.deepEqual(['http://example.com', 'javascript:alert(1)', 'https://', 7].map(kept), [
    null,
    null,
    null,
    null,
  ]);
});

test('a check is due 24 hours after the last attempt, or if that is dated in the future', () => {
  const attempts = [null, START - DAY, START + 1, START - DAY + 1, START];
  assert.deepEqual(
    attempts.map((at) => isCheckDue(at, START)),
    [true, true, true, false, false],
  );
});

const hiddenAfter = (elapsed, reply, choices) =>
  updateFor('1.0.0', stateWith({ latestVersion: '1.2.0', ...reply }, choices), START + elapsed)
    .hidden;
const LATER = { later: { version: '1.2.0', at: START } };
const SKIPPED = { skippedVersion: '1.2.0' };

test('"Later" lasts three days, and not past a clock that was set back', () => {
  assert.deepEqual(
    [3 * DAY - 1, 3 * DAY, -HOUR].map((elapsed) => hiddenAfter(elapsed, {}, LATER)),
    ['later', null, null],
  );
});

test('a skip lasts for good, but a still newer version shows at once', () => {
  assert.equal(hiddenAfter(900 * DAY, {}, SKIPPED), 'skipped');
  assert.equal(hiddenAfter(0, { latestVersion: '1.2.1' }, { ...SKIPPED, ...LATER }), null);
});

test('below the minimum version "Later" lasts a day and a skip does not apply', () => {
  const important = { minimumVersion: '1.1' };
  assert.deepEqual(
    [DAY - 1, DAY].map((elapsed) => hiddenAfter(elapsed, important, LATER)),
    ['later', null],
  );
  assert.equal(hiddenAfter(0, important, SKIPPED), null);
});
