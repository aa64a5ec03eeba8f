import { spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import { program } from 'commander';
import { PROJECT_ROOT } from '../project-root';
import { DEFAULT_WEB_FOLDER, exportWebApp } from '../web/export';
import { getChromium } from './browser';

const PLAYWRIGHT_CLI = join(PROJECT_ROOT, 'node_modules/@playwright/test/cli.js');

async function runSuites(args: string[]): Promise<void> {
  const optionsAt = args.findIndex((arg) => arg.startsWith('-'));
  const names = optionsAt < 0 ? args : args.slice(0, optionsAt);
  const readyBuild = process.env.WEB_BUILD;
  if (!readyBuild) await exportWebApp(DEFAULT_WEB_FOLDER);

  const { status } = spawnSync(
    process.execPath,
    [
      PLAYWRIGHT_CLI,
      'test',
      ...names.map((name) => `e2e/${name}[^/]*$`),
      `--output=test-results/${names.join('-') || 'all'}`,
      ...args.slice(names.length),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        WEB_BUILD: resolve(readyBuild ?? DEFAULT_WEB_FOLDER),
        CHROMIUM_PATH: getChromium(),
      },
    },
  );
  process.exitCode = status ?? 1;
}

void program
  .name('test:e2e')
  .description('Run the browser suites against the exported web app, or the build that WEB_BUILD names.')
  .argument('[names...]', "the start of each suite's file name, then any of Playwright's options")
  .allowUnknownOption()
  .action(runSuites)
  .parseAsync();
