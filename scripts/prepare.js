// npm runs this after an install and before packing, which is how a git URL gets its web build.
import { existsSync } from 'node:fs';
import { inRoot } from './commands.js';
import { installIfNeeded, noteInstalled } from './install.js';
import { buildWebIfNeeded } from './webBuild.js';

if (!process.env.CGPA_INSTALL_ONLY) {
  const followsInstall =
    ['ci', 'install'].includes(process.env.npm_command) && process.env.npm_config_global !== 'true';
  // Packing a fresh clone, or installing one globally, leaves the build tools out.
  if (followsInstall && existsSync(inRoot('node_modules'))) noteInstalled();
  else installIfNeeded();
  await buildWebIfNeeded();
}
