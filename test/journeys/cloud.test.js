import assert from 'node:assert/strict';
import { eventually } from '../../core/test/support/eventually.js';
import { studentWith } from '../../core/test/support/records.js';
import { inRoot } from '../../scripts/commands.js';
import { journeysIn } from '../support/journeys.js';

const journey = journeysIn();

const student = () =>
  studentWith(
    {
      Y1S1: [
        ['CSC 101', 3, 'A'],
        ['MTH 101', 1, 'F'],
      ],
    },
    { name: 'Computer Science' },
  );

async function backedUp(open) {
  const phone = await open({ student: student() });
  await phone.tab('Backup');
  await phone.tap('Sign in');
  await phone.signIn('Continue with Google', 'First student');
  await phone.tap('Attach to account', 'Attach');
  await phone.tab('Backup');
  await phone.tap('Back up now');
  await phone.shows('backup-status', 'Synced');
  return phone;
}

async function regradeMaths(phone) {
  await phone.tab('Dashboard');
  await phone.id('term-row').click();
  await phone.regrade('MTH 101', 'B · 60–69 · 4 points');
  await phone.tap('Back');
}

journey('acceptance 7: every term and course comes back on a new phone', async ({ open }) => {
  const lost = await open();
  await lost.signIn('Continue with Google', 'First student');
  await lost.tap('Save profile');
  for (const courses of [
    [
      ['CSC 101', 3, 'A'],
      ['MTH 101', 2, 55],
    ],
    [['PHY 102', 4, 'F']],
  ]) {
    await lost.addTerm(courses);
    await lost.tap('Back');
  }
  await lost.shows('backup-status', 'Synced');

  const phone = await open();
  await phone.signIn('Continue with Google', 'First student');
  await phone.tap('Restore from cloud');
  await phone.shows('cgpa', '2.33');
  await phone.counts('term-row', 2);
});

journey(
  'acceptance 8: an offline backup is pending, and syncs by itself on reconnect',
  async ({ open }) => {
    const phone = await backedUp(open);
    await phone.context.setOffline(true);
    await phone.tap('Back up now');
    await phone.shows('backup-status', 'Pending');
    await phone.sees('Offline — changes will upload when connected');
    await phone.context.setOffline(false);
    await phone.shows('backup-status', 'Synced');
  },
);

journey(
  "acceptance 9: a second account does not see the first one's profiles",
  async ({ open }) => {
    const phone = await backedUp(open);
    await phone.tab('Accounts');
    await phone.tap('Add account');
    await phone.signIn('Continue with Facebook', 'Second student');
    await phone.tap('Save profile');
    await phone.shows('cgpa', '—');
    await phone.tab('Accounts');
    assert.doesNotMatch(await phone.page.content(), /Computer Science/);
    await phone.tap('Switch');
    await phone.tab('Dashboard');
    await phone.shows('cgpa', '3.75');
  },
);

journey(
  'acceptance 11: a newer version shows the banner, and "Later" outlasts a restart',
  async ({ open }) => {
    const phone = await open({ student: student() });
    await phone.row('update-banner', 'Version 99.0.0 is available').waitFor();
    await phone.context.route('https://example.com/**', (route) =>
      route.fulfill({ body: 'The store' }),
    );
    const [store] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Update')]);
    await store.waitForURL('https://example.com/cgpa-calculator');
    await phone.tap('Later');
    await phone.page.reload();
    await phone.shows('cgpa', '3.75');
    await phone.counts('update-banner', 0);
  },
  { env: { CGPA_RELEASES: inRoot('cloud/releases.example.json') } },
);

journey("a cancelled sign-in is silent, and a provider's error is not", async ({ open }) => {
  const phone = await open();
  await phone.signIn('Continue with Facebook', 'Student', 'Fail');
  await phone.sees('Sign-in failed, try again.');
  await phone.signIn('Continue with Google', 'Student', 'Cancel');
  await phone.button('Continue with Google').waitFor();
  await phone.lacks('Sign-in failed');
});

journey(
  'with no provider set up, sign-in says so and "Start offline" works',
  async ({ open }) => {
    const phone = await open();
    await phone.tap('Continue with Google');
    await phone.sees('Google sign-in is not set up');
    await phone.tap('Start offline', 'Save profile');
    await phone.shows('backup-status', 'Local only');
  },
  { offerSignIn: false },
);

journey('no token reaches storage, an address or the log', async ({ open, backend }) => {
  const phone = await open();
  const replies = [];
  phone.page.on(
    'response',
    (response) => response.request().method() === 'POST' && replies.push(response.json()),
  );
  const addresses = await phone.signIn('Continue with Google', 'Student');
  await phone.tap('Save profile');
  const [{ providerToken }, { sessionToken, refreshToken }] = await Promise.all(replies);
  const exposed = JSON.stringify([addresses, backend.logs, await phone.context.storageState()]);
  assert.deepEqual(
    [providerToken, sessionToken, refreshToken].map(
      (token) => token.length > 40 && !exposed.includes(token),
    ),
    [true, true, true],
  );
});

journey(
  'an outage leaves a change pending and on screen, until the server is back',
  async ({ open, backend }) => {
    const phone = await backedUp(open);
    await backend.stop();
    await regradeMaths(phone);
    await phone.shows('cgpa', '4.75');
    await phone.tab('Backup');
    await phone.sees('Offline — changes will upload when connected');
    await phone.shows('pending-count', '1');
    await backend.restart();
    await phone.shows('backup-status', 'Synced');
  },
);

journey('a server that hangs is given up on, and the change stays pending', async ({ open }) => {
  const phone = await backedUp(open);
  await phone.page.route('**/sync/push', () => {});
  await regradeMaths(phone);
  await phone.tab('Backup');
  await phone.sees('Offline — changes will upload when connected');
  await phone.shows('pending-count', '1');
});

journey(
  'a 401 gets one refresh: it works for an old session, and is an Error for a dead one',
  async ({ open, backend }) => {
    const phone = await backedUp(open);
    let refreshes = 0;
    phone.page.on('request', (request) => (refreshes += request.url().endsWith('/auth/refresh')));
    backend.clock.ahead = 2 * 3_600_000;
    await regradeMaths(phone);
    await eventually(() => assert.equal(refreshes, 1));
    await phone.shows('backup-status', 'Synced');
    backend.clock.ahead = 400 * 24 * 3_600_000;
    await phone.tab('Backup');
    await phone.tap('Back up now');
    await phone.shows('backup-status', 'Error');
    assert.equal(refreshes, 2);
  },
);

journey(
  'after a reload the results are intact, and "Sign in again" resumes the backup',
  async ({ open, backend }) => {
    const phone = await backedUp(open);
    await phone.page.reload();
    await regradeMaths(phone);
    await phone.shows('cgpa', '4.75');
    await phone.tab('Backup');
    await phone.signIn('Sign in again', 'First student');
    await phone.shows('backup-status', 'Synced');
    const inCloud = await (await backend.signIn('First student')).pull();
    assert.equal(inCloud.find(({ code }) => code === 'MTH 101').letter, 'B');
  },
);
