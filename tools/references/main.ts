import { program } from 'commander';

import { withCorpus } from '../corpus/corpus-argument';
import { SHIPPED_ASSETS } from '../score/assets';
import { buildReferences } from './build-references';

void withCorpus(program)
  .name('build:references')
  .description("Builds the example words' reference features from the corpus's native recordings.")
  .action((corpus: string) => buildReferences(corpus, SHIPPED_ASSETS))
  .parseAsync();
