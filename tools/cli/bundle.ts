import { join } from 'node:path';

import { build } from 'esbuild';

/**
 * Bundles the project's own code for Node. Libraries stay outside it, as dependencies under their own
 * licences: the decoders of some audio formats are GPL. Resolves to the names of those that it imports.
 */
export async function bundleCommand(folder: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: { 'phonetic-trainer': join(__dirname, 'main.ts') },
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    define: { __dirname: 'import.meta.dirname' },
    metafile: true,
  });
  const libraries = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ external, path }) => external && !path.startsWith('node:'))
    .map(({ path }) => path.split('/', path.startsWith('@') ? 2 : 1).join('/'));
  return [...new Set(libraries)].sort();
}
