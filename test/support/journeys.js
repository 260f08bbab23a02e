// Declares journeys: each gets the real server, and phones that must end without a page error.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startBackend } from '../../cloud/test/support/backend.js';
import { launchChromium, openPhone } from './browser.js';

export function journeysIn(chromiumArgs) {
  let browser;
  before(async () => (browser = await launchChromium(chromiumArgs)));
  after(() => browser.close());

  return (name, body, backendOptions) =>
    test(name, async (context) => {
      const backend = await startBackend(backendOptions);
      const phones = [];
      context.after(async () => {
        for (const phone of phones) await phone.context.close();
        await backend.close();
      });
      async function open(options) {
        phones.push(await openPhone(browser, backend.url, options));
        return phones.at(-1);
      }
      await body({ open, backend });
      assert.deepEqual(
        phones.flatMap((phone) => phone.errors),
        [],
      );
    });
}
