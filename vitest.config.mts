import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@assets': folder('./assets'), '@': folder('./src') } },
  test: { include: ['{src,tools,plugins}/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
