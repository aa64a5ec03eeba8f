import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Option, program } from 'commander';

import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';

import { generate } from './generate';
import { GENERATED_FOLDER } from './paths';
import { shippedReferenceProblems } from './references';

function failOn(problems: string[], advice: string): void {
  if (problems.length > 0) program.error([...problems, advice].join('\n'));
}

program
  .name('build:content')
  .description('Check content/ and compile it into src/catalogue/generated.')
  .addOption(new Option('--language <code>', 'build one language only').choices(LANGUAGE_CODES))
  .action(({ language }: { language?: LanguageCode }) => {
    const languages = language ? [language] : LANGUAGE_CODES;
    const { files, problems } = generate(languages);
    for (const [name, text] of Object.entries(files)) writeFileSync(join(GENERATED_FOLDER, name), text);
    failOn(problems, 'Mend these entries in content/.');
    console.log(`Wrote ${Object.keys(files).join(', ')}`);
    // Checked last, because the references are rebuilt from the catalogue that was just written.
    failOn(
      languages.flatMap(shippedReferenceProblems),
      'Run "npm run build:references", or choose words that have recordings.',
    );
  })
  .parse();
