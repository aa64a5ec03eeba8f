import { transformFileSync } from '@babel/core';
import { expect, test } from 'vitest';

test.each(['src/hooks/useAnimatedLayout.ts', 'lib/module/hooks/useAnimatedLayout.js'])(
  "the sheet's %s removes its listener once built",
  (file) => {
    const { code } = transformFileSync(`node_modules/@gorhom/bottom-sheet/${file}`);
    expect(code.match(/addEventListener/g)).toHaveLength(1);
    expect(code).toMatch(/subscription\.remove\(\)/);
  },
);
