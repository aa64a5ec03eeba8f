import { join } from 'node:path';

import { scoreCommand } from '../score/command';
import { newCommand } from './conventions';
import { serving } from './serve';

const program = newCommand('phonetic-trainer')
  .description(
    'Learn the sounds of English, French, Japanese and German.\nWith no command, serves the app on this computer only.',
  )
  .enablePositionalOptions()
  .helpCommand(true)
  .addCommand(scoreCommand(process.cwd()));

// The package's build puts the app beside this file's bundle.
void serving(program, () => join(__dirname, 'app')).parseAsync();
