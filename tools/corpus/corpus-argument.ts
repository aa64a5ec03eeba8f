import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Argument, type Command } from 'commander';

import { DEFAULT_CORPUS } from './corpus';

/** Gives a command its corpus folder argument, and stops it early if there is no corpus there. */
export const withCorpus = (command: Command): Command =>
  command
    .addArgument(new Argument('[corpus]', 'the speech corpus folder').default(DEFAULT_CORPUS))
    .hook('preAction', ({ processedArgs: [corpus] }) => {
      if (!existsSync(join(String(corpus), 'native.tsv'))) {
        command.error(
          `error: no speech corpus in ${corpus}: it has no native.tsv. Give its folder as an argument.`,
        );
      }
    });
