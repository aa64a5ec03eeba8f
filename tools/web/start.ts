import { program } from 'commander';
import open from 'open';
import { DEFAULT_WEB_FOLDER, exportWebApp } from './export';
import { DEFAULT_PORT, serveWebApp } from './server';

void program
  .name('start')
  .description('Build the web app if its sources changed, serve it on loopback and open it.')
  .option('--port <number>', 'the browser keeps separate practice for each port', Number, DEFAULT_PORT)
  .option('--no-open', 'do not open a browser')
  .action(async (options: { port: number; open: boolean }) => {
    await exportWebApp(DEFAULT_WEB_FOLDER);
    const { url } = await serveWebApp(DEFAULT_WEB_FOLDER, options.port).catch((error: Error) =>
      program.error(`Cannot serve the app (${error.message}). Choose another port: npm start -- --port N`),
    );
    console.log(`Phonetic Trainer is running at ${url}. Press Ctrl+C to stop it.`);
    if (options.open) await open(url);
  })
  .parseAsync();
