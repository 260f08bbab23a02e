import { mkdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { startBackend } from './backend.js';
import { DATABASES, scratchPath } from './databases.js';

// These suites run before any web build, whose absence would be logged.
const NO_WEB_APP = scratchPath('web');
mkdirSync(NO_WEB_APP);

/** Declares a suite for each database. Its `check(name, body)` hands `body` a fresh backend. */
export function onEachDatabase(declare) {
  if (!DATABASES.includes('PostgreSQL'))
    test('on PostgreSQL', { skip: 'CGPA_TEST_POSTGRES is not set' });
  for (const kind of DATABASES) {
    const check = (name, body) =>
      test(name, async (context) => {
        const backend = await startBackend({ kind, webRoot: NO_WEB_APP });
        context.after(backend.close);
        await body(backend, context);
      });
    describe(`on ${kind}`, () => declare(check, kind));
  }
}
