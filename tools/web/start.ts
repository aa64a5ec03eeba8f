import { newCommand } from '../cli/conventions';
import { serving } from '../cli/serve';
import { DEFAULT_WEB_FOLDER, exportWebApp } from './export';

const command = newCommand('start').description(
  'Build the web app if its sources changed, serve it on loopback and open it.',
);

void serving(command, async () => {
  await exportWebApp(DEFAULT_WEB_FOLDER);
  return DEFAULT_WEB_FOLDER;
}).parseAsync();
