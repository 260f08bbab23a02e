// npm runs this after an install and before packing, which is how a git URL gets its web build.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from './commands.js';
import { installIfNeeded, noteInstalled } from './install.js';
import { buildWebIfNeeded } from './webBuild.js';

/**
 * Installing a git URL globally, npm first links the package's folder to its temporary clone, then
 * deletes the clone and unpacks through the dead link. Its last run of this script comes in between.
 */
function replaceLinkToClone({
  npm_config_cache: cache,
  npm_config_global_prefix: prefix,
  _PACOTE_NO_PREPARE_: isFirstRun,
}) {
  const clone = realpathSync(inRoot());
  if (
    isFirstRun ||
    !cache ||
    !prefix ||
    !clone.startsWith(path.join(realpathSync(cache), '_cacache'))
  )
    return;
  const link = path.join(
    prefix,
    process.platform === 'win32' ? '' : 'lib',
    'node_modules',
    'cgpa-calculator',
  );
  if (!existsSync(link) || realpathSync(link) !== clone) return;
  unlinkSync(link);
  mkdirSync(link);
}

if (!process.env.CGPA_INSTALL_ONLY) {
  const followsInstall =
    ['ci', 'install'].includes(process.env.npm_command) && process.env.npm_config_global !== 'true';
  // Packing a fresh clone, or installing one globally, leaves the build tools out.
  if (followsInstall && existsSync(inRoot('node_modules'))) noteInstalled();
  else installIfNeeded();
  await buildWebIfNeeded();
  replaceLinkToClone(process.env);
}
