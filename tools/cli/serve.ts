import { type Command, InvalidArgumentError } from 'commander';
import open from 'open';

import { describeError } from '../describe-error';
import { DEFAULT_PORT, serveWebApp } from '../web/server';
import { EXIT_FAILED, wholeNumber } from './conventions';

const HIGHEST_PORT = 65_535;

function portNumber(typed: string): number {
  const port = wholeNumber(typed);
  if (port > HIGHEST_PORT) throw new InvalidArgumentError(`It must be at most ${HIGHEST_PORT}.`);
  return port;
}

/** Makes `command` serve the exported app that `findApp` gives, and open it for someone at a terminal. */
export function serving(command: Command, findApp: () => string | Promise<string>): Command {
  return command
    .option(
      '-p, --port <number>',
      'the browser keeps separate practice for each port',
      portNumber,
      DEFAULT_PORT,
    )
    .option('--no-open', 'do not open a browser')
    .action(async (options: { port: number; open: boolean }) => {
      const server = await serveWebApp(await findApp(), options.port).catch((error: unknown) => {
        console.error(
          `error: cannot serve on port ${options.port}: ${describeError(error)}. Choose another with --port.`,
        );
        return process.exit(EXIT_FAILED);
      });
      console.log(`Phonetic Trainer is running at ${server.url}\nPress Ctrl+C to stop it.`);
      if (options.open && process.stdout.isTTY) await open(server.url);
    });
}
