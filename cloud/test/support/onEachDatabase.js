import { describe, test } from 'node:test';
import { startBackend } from './backend.js';
import { DATABASES } from './databases.js';

/** Declares a suite for each database. Its `check(name, body)` hands `body` a fresh backend. */
export function onEachDatabase(declare) {
  if (!DATABASES.includes('PostgreSQL'))
    test('on PostgreSQL', { skip: 'CGPA_TEST_POSTGRES is not set' });
  for (const kind of DATABASES) {
    const check = (name, body) =>
      test(name, async (context) => {
        const backend = await startBackend({ kind });
        context.after(backend.close);
        await body(backend, context);
      });
    describe(`on ${kind}`, () => declare(check, kind));
  }
}
