import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { redirectSystemPath } from '../app/+native-intent';
import {
  addSecondAccount,
  AFTER_AN_EDIT_MS,
  backedUpStudent,
  FIRST,
  mathsInCloud,
  regradeMaths,
} from './support/accounts';
import {
  closeApp,
  fill,
  id,
  launch,
  pass,
  press,
  rebuildScreens,
  requestsTo,
  screen,
  setOnline,
  signIn,
  stored,
  tab,
  tap,
} from './support/app';
import { device } from './support/device';

const FAILED = 'Sign-in failed, try again.';

const everythingStored = () => JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__);

async function signInWith(inBrowser) {
  await launch();
  device.inBrowser = inBrowser;
  await tap('Continue with Google');
  await pass(2000);
}

test("acceptance 9: a second account does not see the first one's profiles", async () => {
  await backedUpStudent();
  await addSecondAccount();
  expect(id('cgpa')).toHaveTextContent('—');
  await tab('Accounts');
  expect(screen.queryByText('Computer Science', { includeHiddenElements: true })).toBeNull();
  await tap('Switch');
  await tab('Dashboard');
  expect(id('cgpa')).toHaveTextContent('3.75');
});

test('tokens are in the secure store and nowhere else', async () => {
  await backedUpStudent();
  expect(device.keychain.get('cgpa.vault')).toMatch(/stand-in-session.*stand-in-refresh/);
  expect(everythingStored()).not.toMatch(/stand-in-/);
});

test.each([
  ['closing the browser', () => ({ type: 'cancel' }), 0],
  [
    'cancelling at the provider',
    (url) => ({ type: 'success', url: device.backend.visit(url, { error: 'cancelled' }) }),
    0,
  ],
  [
    "a provider's error",
    (url) => ({ type: 'success', url: device.backend.visit(url, { error: 'failed' }) }),
    1,
  ],
  [
    'a reply to another sign-in',
    (url) => ({ type: 'success', url: `${device.backend.visit(url, FIRST)}0` }),
    1,
  ],
])('%s returns to Welcome', async (_, inBrowser, messages) => {
  await signInWith(inBrowser);
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryAllByText(FAILED)).toHaveLength(messages);
  expect(requestsTo('post /auth/claim')).toEqual([]);
});

test('a provider that is not set up is named, and "Start offline" still works', async () => {
  device.backend.providers.google = false;
  await signInWith(null);
  expect(screen.getByText(/Google sign-in is not set up/)).toBeOnTheScreen();
  await tap('Start offline', 'Save profile');
  expect(id('backup-status')).toHaveTextContent('Local only');
});

test('on Android a return link that comes just after "dismiss" still signs in', async () => {
  await signInWith((url) => {
    setTimeout(
      () => redirectSystemPath({ path: device.backend.visit(url, FIRST), initial: false }),
      300,
    );
    return { type: 'dismiss' };
  });
  expect(screen.queryAllByText('Profile setup')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('a sign-in finishes after the app was closed behind the browser', async () => {
  let link;
  await signInWith((url) => {
    link = device.backend.visit(url, FIRST);
    return new Promise(() => {});
  });
  await closeApp();
  await launch({ path: redirectSystemPath({ path: link, initial: true }) });
  expect(screen.getByText('Profile setup')).toBeOnTheScreen();
  expect(redirectSystemPath({ path: 'cgpacalculator://term/1', initial: true })).toBe(
    'cgpacalculator://term/1',
  );
});

test('signing out warns about what is unsaved, and hides it until the account returns', async () => {
  const accountId = await backedUpStudent();
  await setOnline(false);
  await regradeMaths();
  await tab('Accounts');
  await tap('Sign out');
  expect(screen.getByText('1 change not backed up')).toBeOnTheScreen();
  await tap('Sign out anyway');
  await setOnline(true);
  expect(screen.getByRole('button', { name: 'Start offline' })).toBeOnTheScreen();
  expect(device.keychain.get('cgpa.vault')).toBe('{}');

  await signIn('Continue with Google', FIRST);
  await pass(AFTER_AN_EDIT_MS);
  expect(id('cgpa')).toHaveTextContent('4.75');
  expect(mathsInCloud(accountId).letter).toBe('B');
});

test('signing out uploads first, and ends the session on the server', async () => {
  const accountId = await backedUpStudent();
  await regradeMaths();
  await tab('Accounts');
  await tap('Sign out');
  expect([mathsInCloud(accountId).letter, requestsTo('post /auth/logout').length]).toEqual([
    'B',
    1,
  ]);
});

test('when Android rebuilds the screens, the first session keeps its tokens', async () => {
  await launch();
  await signIn('Continue with Google', FIRST);
  await tap('Save profile');
  await rebuildScreens();
  await pass(AFTER_AN_EDIT_MS);
  expect(id('backup-status')).toHaveTextContent('Synced');
});

test('a profile is added and deleted', async () => {
  await backedUpStudent();
  await tab('Accounts');
  await tap('Add profile');
  await fill('Profile name', 'Diploma');
  await tap('Save profile');
  expect(id('cgpa')).toHaveTextContent('—');
  await tab('Accounts');
  await tap('Delete profile', 'Delete');
  await tab('Dashboard');
  expect(id('cgpa')).toHaveTextContent('3.75');
});

test('a deleted account leaves its profiles on this device, once the server confirms', async () => {
  const accountId = await backedUpStudent();
  await tab('Settings');
  device.backend.fault = 500;
  await tap('Delete account', 'Delete');
  expect(screen.getByText('The server is having trouble.')).toBeOnTheScreen();
  device.backend.fault = null;
  await tap('Delete');
  await tab('Dashboard');
  expect(device.backend.recordsOf(accountId)).toEqual([]);
  expect(id('cgpa')).toHaveTextContent('3.75');
  expect(id('backup-status')).toHaveTextContent('Local only');
});

test('"Remove from this phone" clears the last good copy and any text set aside', async () => {
  await backedUpStudent();
  await AsyncStorage.setItem('cgpa.records.setAside.1.records', (await stored()).slice(0, -1));
  await tab('Settings');
  await tap('Delete account');
  await press(screen.getByRole('checkbox', { name: 'Remove from this phone' }));
  await tap('Delete');
  expect(everythingStored()).not.toMatch(/CSC 101|Computer Science|First student/);
});
