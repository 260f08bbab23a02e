#!/usr/bin/env node
// The cgpa-calculator command: serves the web app and its backend.
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { launch } from './launch.js';
import { describeSettings, readSettings } from './settings.js';

const HELP = `Usage: cgpa-calculator [--help] [--version]

Serves the CGPA Calculator web app and its backend.

Settings are environment variables:
${describeSettings()}`;

async function serve() {
  const server = await launch(readSettings(process.env));
  console.log(`CGPA Calculator is running at ${server.publicUrl()}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
}

try {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) console.log(HELP);
  else if (values.version)
    console.log(createRequire(import.meta.url)('../../package.json').version);
  else await serve();
} catch (error) {
  console.error(`cgpa-calculator: ${error.message}`);
  process.exit(1);
}
