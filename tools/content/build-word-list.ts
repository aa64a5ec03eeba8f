import { readFileSync, writeFileSync } from 'node:fs';

import { program } from 'commander';

import { stringifyList } from './json-lines';
import { WORD_LIST_FILE } from './paths';
import { commonEntriesOf } from './word-list';

program
  .name('build:word-list')
  .description("Make the Japanese word list from EDICT's common entries.")
  .argument('[edict]', 'the EDICT file, in EUC-JP (Debian package "edict")', '/usr/share/edict/edict')
  .action((path: string) => {
    const entries = commonEntriesOf(new TextDecoder('euc-jp').decode(readFileSync(path)));
    if (entries.length === 0) program.error(`${path} holds no common EDICT entries`);
    writeFileSync(WORD_LIST_FILE, `${stringifyList(entries)}\n`);
    console.log(`${entries.length} words written to ${WORD_LIST_FILE}`);
  })
  .parse();
