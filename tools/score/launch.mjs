// Runs main.ts as one bundle, made in memory. Under tsx it takes twice as long to start, and every
// use of an import in the scorer's loops goes through a getter.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

const { outputFiles } = await build({
  entryPoints: [join(import.meta.dirname, 'main.ts')],
  bundle: true,
  packages: 'external',
  platform: 'node',
  supported: { 'dynamic-import': false },
  write: false,
});

compileFunction(outputFiles[0].text, ['require', '__dirname'])(
  createRequire(import.meta.url),
  import.meta.dirname,
);
