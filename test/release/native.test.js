// What can be checked of the phone apps without their SDKs: the bundles and the generated projects.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PHONE_RETURN_URL } from '@cgpa/core';
import { scratchPath } from '../../cloud/test/support/databases.js';
import { filesUnder, inRoot, runExpo } from '../../scripts/commands.js';

const SCHEME = new URL(PHONE_RETURN_URL).protocol.replace(':', '');
const { version } = JSON.parse(readFileSync(inRoot('package.json')));

test('the Android and iOS bundles export, without the stand-in backend', () => {
  const output = inRoot('mobile/.expo/native-bundles');
  // Hermes' compiler does not run on every build machine.
  runExpo(['export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', output], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const bundles = filesUnder(path.join(output, '_expo')).map((file) => readFileSync(file, 'utf8'));
  assert.deepEqual(
    bundles.map((code) => [code.includes('Credits must be'), code.includes('stand-in-')]),
    [
      [true, false],
      [true, false],
    ],
  );
});

test('prebuild writes the identifiers, version and scheme, and asks only for the network', () => {
  // In a copy, since prebuild rewrites package.json and a developer may have native folders.
  const copy = scratchPath('prebuild');
  for (const place of [
    'package.json',
    'mobile/package.json',
    'mobile/app.json',
    'mobile/app.config.js',
    'mobile/assets',
  ]) {
    cpSync(inRoot(place), path.join(copy, place), { recursive: true });
  }
  symlinkSync(inRoot('node_modules'), path.join(copy, 'node_modules'));
  runExpo(['prebuild', path.join(copy, 'mobile'), '--no-install'], { env: { CI: '1' } });
  const generated = (file) => readFileSync(path.join(copy, 'mobile', file), 'utf8');

  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g),
  ];
  assert.deepEqual(
    asked.map(([, name]) => name),
    ['android.permission.INTERNET'],
  );
  assert.ok(manifest.includes(`android:scheme="${SCHEME}"`));
  assert.match(
    generated('android/app/build.gradle'),
    new RegExp(`applicationId 'ng.cgpacalculator.app'[^]*versionName "${version}"`),
  );

  const plist = generated('ios/CGPACalculator/Info.plist');
  assert.deepEqual(
    [SCHEME, version].map((text) => plist.includes(`<string>${text}</string>`)),
    [true, true],
  );
  assert.doesNotMatch(plist, /UsageDescription/);
});
