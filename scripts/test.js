// npm test, or npm test -- journeys for one suite.
import { readdirSync } from 'node:fs';
import { installChromiumIfNeeded } from './chromium.js';
import { inRoot, report, run, runNode } from './commands.js';
import { installIfNeeded } from './install.js';
import { buildWebIfNeeded } from './webBuild.js';

function runNodeTests(folder) {
  const files = readdirSync(inRoot(folder)).filter((name) => name.endsWith('.test.js'));
  runNode(['--test', '--test-reporter=spec', ...files.map((name) => `${folder}/${name}`)]);
}

const SUITES = {
  core: () => runNodeTests('core/test'),
  cloud: () => runNodeTests('cloud/test'),
  client: () => runNodeTests('test'),
  screens: () => run('npx', ['jest'], { cwd: 'mobile' }),
  async journeys() {
    installChromiumIfNeeded();
    await buildWebIfNeeded();
    runNodeTests('test/journeys');
  },
  release() {
    installChromiumIfNeeded();
    runNodeTests('test/release');
  },
};

// The release suite installs the project twice more, so it runs only when named.
const usual = Object.keys(SUITES).filter((name) => name !== 'release');
const chosen = process.argv.length > 2 ? process.argv.slice(2) : usual;
if (!chosen.every((name) => Object.hasOwn(SUITES, name))) {
  report(`The suites are ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

installIfNeeded();
for (const name of chosen) {
  report(`Testing: ${name}`);
  await SUITES[name]();
}
