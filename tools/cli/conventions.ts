import { Command, InvalidArgumentError } from 'commander';

import { version } from '../../package.json';

export const EXIT_FAILED = 1;
const EXIT_WRONG_USAGE = 2;

/** A command with --help and --version, which tells wrong usage from failure by its exit status. */
export function newCommand(name: string): Command {
  return new Command(name)
    .version(version)
    .showHelpAfterError('(add --help to see how to use it)')
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_WRONG_USAGE));
}

export function wholeNumber(typed: string): number {
  if (!/^\d+$/.test(typed)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(typed);
}

/** Where `npm run` was typed: npm runs a script from the project's root. */
export const typedIn = (): string => process.env.INIT_CWD ?? process.cwd();
