import assert from 'node:assert/strict';
import { renameSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { eventually } from '../../core/test/support/eventually.js';
import { readReleases } from '../src/releases/file.js';
import { startBackend } from './support/backend.js';
import { scratchPath } from './support/databases.js';

const STORE = 'https://example.com/store';
const NONE = { latestVersion: null, storeUrl: null };

const release = (version, details) => ({
  platform: 'android',
  version,
  storeUrl: STORE,
  ...details,
});

function fileWith(content) {
  const file = scratchPath('releases.json');
  writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return file;
}

async function serving(context, content) {
  const file = content && fileWith(content);
  const backend = await startBackend({ env: { CGPA_RELEASES: file } });
  context.after(backend.close);
  const latest = async (query = '') => (await backend.call('GET', `/app/version${query}`)).body;
  return { ...backend, file, latest };
}

test('with no release published, no platform is offered one', async (context) => {
  const { latest, call } = await serving(context);
  for (const platform of ['android', 'ios', 'web'])
    assert.deepEqual(await latest(`?platform=${platform}`), NONE);
  assert.equal((await call('GET', '/app/version?platform=symbian')).status, 400);
  assert.equal((await call('GET', '/app/version')).headers.get('cache-control'), 'no-store');
});

test("the answer is the platform's highest version that the store has, and Android by default", async (context) => {
  const { latest, clock } = await serving(context, [
    release('1.9.1'),
    release('1.10.0', { notes: 'Faster.', minimumVersion: '1.2' }),
    release('2.0.0', { availableFrom: new Date(Date.now() + 3_600_000).toISOString() }),
    release('3.0.0-beta.1'),
    release('1.5.0', { platform: 'ios' }),
  ]);
  assert.deepEqual(await latest(), {
    latestVersion: '1.10.0',
    storeUrl: STORE,
    notes: 'Faster.',
    minimumVersion: '1.2',
  });
  assert.deepEqual(await latest('?platform=ios'), { latestVersion: '1.5.0', storeUrl: STORE });
  assert.deepEqual(await latest('?platform=web'), NONE);
  clock.ahead = 3_600_000;
  assert.equal((await latest()).latestVersion, '2.0.0');
});

test('a file as an operator saves it is read', () => {
  const entry = release(' v1.2.0', { platform: 'Android', availableFrom: '2027-02-01' });
  const [{ platform, version, availableFrom }] = readReleases(
    fileWith(`\uFEFF${JSON.stringify([entry], null, 2).replaceAll('\n', '\r\n')}`),
  );
  assert.deepEqual(
    [platform, version, Date.parse(availableFrom)],
    ['android', '1.2.0', Date.UTC(2027, 0, 31, 23)],
  );
});

test('a start time may have a space, and a zone with no colon', () => {
  const [{ availableFrom }] = readReleases(
    fileWith([release('1.2.0', { availableFrom: '2027-02-01 09:00:00+0100' })]),
  );
  assert.equal(Date.parse(availableFrom), Date.UTC(2027, 1, 1, 8));
});

for (const [entry, cause] of [
  [release('2.x'), 'version must be a version in quotes, such as "1.2.0", but is "2.x"'],
  [release(1.1), 'version must be a version in quotes'],
  [release(undefined), 'but is missing'],
  [release('1.2.0', { storeUrl: 'http://example.com' }), 'storeUrl must be an https address'],
  [release('1.2.0', { availableFrom: '01/02/2027' }), 'availableFrom must be a date such as'],
  [release('1.2.0', { availableFrom: '2027-02-01 09:00' }), 'a time with its zone'],
  [release('1.2.0', { availableFrom: '2027-02-30' }), 'but is "2027-02-30"'],
  [release('1.2.0', { availablefrom: '2027-02-01' }), '"availablefrom" is not a field'],
  [release('1.2.0', { minimumVersion: '1.3.0' }), 'minimumVersion is above version'],
  [release('1.2.0', { platform: 'windows' }), 'platform must be android, ios or web'],
  [null, 'it must be an object'],
]) {
  test(`a faulty entry is named with its cause: ${cause}`, () => {
    assert.throws(
      () => readReleases(fileWith([release('1.0.0'), entry])),
      ({ message }) => message.startsWith('Entry 2: ') && message.includes(cause),
    );
  });
}

test('an edit takes effect without a restart, and a half-written file keeps the last good list', async (context) => {
  const { latest, file, logs } = await serving(context, [release('1.1.0')]);
  writeFileSync(file, JSON.stringify([release('1.2.0')]).slice(0, 30));
  await eventually(() => assert.match(logs.join(), /last good list.*not complete JSON/));
  assert.equal((await latest()).latestVersion, '1.1.0');
  renameSync(fileWith([release('1.2.0')]), file);
  await eventually(async () => assert.equal((await latest()).latestVersion, '1.2.0'));
});
