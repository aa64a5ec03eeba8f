import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { Option } from 'commander';

import { EXIT_FAILED, newCommand, typedIn } from '../cli/conventions';
import { DEFAULT_CORPUS } from '../corpus/corpus';
import { SHIPPED_ASSETS } from '../score/assets';
import { fromCorpus } from './from-corpus';
import { fromOrigins, PUBLIC_SERVER } from './from-origins';
import { removePacks } from './packs';
import { prepareVoices } from './prepare';
import { readSources } from './sources';
import type { Supplier } from './supplier';

interface Options {
  corpus?: string;
  server?: string;
  sources: string;
  checksums: string;
  cache: string;
  out: string;
  remove?: boolean;
}

const typedPath = (path: string): string => resolve(typedIn(), path);

function supplierFor({ corpus, server, cache, checksums }: Options): Supplier {
  if (corpus && !existsSync(corpus)) throw new Error(`there is no corpus folder ${corpus}`);
  const folder = corpus ?? DEFAULT_CORPUS;
  if (!server && existsSync(folder)) {
    console.log(`Reading recordings from ${folder}`);
    return fromCorpus(folder);
  }
  console.log(`Downloading recordings from ${server ?? PUBLIC_SERVER}`);
  return fromOrigins({ server: server ?? PUBLIC_SERVER, cache, checksums });
}

async function run(options: Options): Promise<void> {
  if (options.remove) return removePacks(options.out);
  const isComplete = await prepareVoices(readSources(options.sources), supplierFor(options), options.out);
  if (!isComplete) process.exitCode = EXIT_FAILED;
}

newCommand('voices')
  .description("Prepare native speakers' recordings for the next build of the app.")
  .option(
    '--corpus <folder>',
    `read them here (default: ${DEFAULT_CORPUS}; without it they are downloaded)`,
    typedPath,
  )
  .addOption(
    new Option('--server <url>', `download them from ${PUBLIC_SERVER} or a mirror`).conflicts('corpus'),
  )
  .option(
    '--sources <file>',
    'the list of recordings',
    typedPath,
    join(SHIPPED_ASSETS, 'reference-sources.json'),
  )
  .option('--checksums <file>', 'of downloads accepted before', typedPath, 'content/download-checksums.json')
  .option('--cache <folder>', 'where downloads are kept', typedPath, 'build/downloads')
  .option('--out <folder>', 'builds look here, or in VOICES_FOLDER', typedPath, 'assets/voices')
  .option('--remove', 'remove the prepared voices instead')
  .action(run)
  .parseAsync()
  .catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = EXIT_FAILED;
  });
