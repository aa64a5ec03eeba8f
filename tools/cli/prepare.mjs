// npm runs "prepare" when it packs the project or installs it from git, which need the command built,
// and after every install in a checkout, which does not. It may run before any dependency is there.
import { execSync } from 'node:child_process';
import { copyFileSync, existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;
const here = realpathSync('.');
const isGlobal = env.npm_config_global === 'true';
const isHere = (path) => Boolean(path) && existsSync(path) && realpathSync(path) === here;

// Standard output belongs to npm, which prints the tarball's name there.
const npm = (command, cwd = here) =>
  execSync(`npm ${command} --global=false --dry-run=false --prefix .`, { cwd, stdio: ['ignore', 2, 2] });

/**
 * Told to install a git URL globally, npm replaces the new installation with a link to its temporary
 * clone, which it then deletes (npm 11). This puts back the folder that npm is about to unpack into.
 */
function mendGlobalInstall() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const installed = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (!isHere(installed) || !lstatSync(installed).isSymbolicLink()) return;
  unlinkSync(installed);
  mkdirSync(installed);
  for (const file of ['package.json', 'package-lock.json']) copyFileSync(file, join(installed, file));
  npm('ci --omit=dev --ignore-scripts', installed);
}

const isPacking = ['pack', 'publish', 'link'].includes(env.npm_command);
const isTemporaryClone = /[\\/]git-clone\w+$/.test(here);
// From git, npm first installs inside the clone, and then packs it for the project that asked.
const isInstallingHere = isHere(env.npm_config_local_prefix) && (isTemporaryClone || !isGlobal);

if (isPacking || !isInstallingHere) {
  if (!existsSync('node_modules/expo')) npm('ci --include=dev --ignore-scripts');
  npm('run -s build:package');
  if (isGlobal && isTemporaryClone) mendGlobalInstall();
}
