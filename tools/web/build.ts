import { resolve } from 'node:path';
import { program } from 'commander';
import { DEFAULT_WEB_FOLDER, exportWebApp } from './export';

void program
  .name('build:web')
  .description('Export the web app, with its service worker.')
  .option('--out <folder>', 'where to put it; the folder is replaced', DEFAULT_WEB_FOLDER)
  .action(({ out }: { out: string }) => exportWebApp(resolve(out)))
  .parseAsync();
