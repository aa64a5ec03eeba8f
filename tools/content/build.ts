import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Option, program } from 'commander';

import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';

import { generate } from './generate';
import { GENERATED_FOLDER } from './paths';

program
  .name('build:content')
  .description('Check content/ and compile it into src/catalogue/generated.')
  .addOption(new Option('--language <code>', 'build one language only').choices(LANGUAGE_CODES))
  .action(({ language }: { language?: LanguageCode }) => {
    const { files, problems } = generate(language ? [language] : LANGUAGE_CODES);
    for (const [name, text] of Object.entries(files)) writeFileSync(join(GENERATED_FOLDER, name), text);
    if (problems.length > 0) program.error([...problems, `${problems.length} to fix in content/`].join('\n'));
    console.log(`Wrote ${Object.keys(files).join(', ')}`);
  })
  .parse();
