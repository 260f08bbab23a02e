// npm runs this after an install and before packing, which is how a git URL gets its web build.
import { noteInstalled } from './install.js';
import { buildWebIfNeeded } from './webBuild.js';

if (!process.env.CGPA_INSTALL_ONLY) {
  if (process.env.npm_command !== 'pack') noteInstalled();
  await buildWebIfNeeded();
}
