import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { PROJECT_ROOT } from '../project-root';

const ICONS = ['favicon.png', 'apple-touch-icon.png', 'pwa-192.png', 'pwa-512.png', 'pwa-maskable-512.png'];

// Added after the export, so that the development server never installs a worker.
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));</script>`;

/** Turns an exported web app into one that installs, and works with the network off. */
export async function makeInstallable(folder: string): Promise<void> {
  for (const icon of ICONS) cpSync(join(PROJECT_ROOT, 'assets/images', icon), join(folder, 'icons', icon));

  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTRATION}</body>`));

  const { warnings } = await generateSW({
    globDirectory: folder,
    // The default leaves out node_modules, which is part of the path of libraries' images.
    globIgnores: ['metadata.json'],
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    ignoreURLParametersMatching: [/./],
    // An update waits until every tab of the old version has closed, so it cannot interrupt a take.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join('\n')}`);
}
