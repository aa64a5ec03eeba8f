import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

export const fixture = (name: string): string => join(__dirname, 'fixtures', name);

/** A folder that is removed when the test file ends. */
export function scratchFolder(parent: string = tmpdir()): string {
  const folder = mkdtempSync(join(parent, 'scratch-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export type Depth = 8 | 16 | 24 | 32 | 'float' | 'double';

export function wavOf(channels: Float32Array[], rateHz: number, depth: Depth = 16): Buffer {
  const width = depth === 'float' ? 4 : depth === 'double' ? 8 : depth / 8;
  const frameBytes = width * channels.length;
  const file = Buffer.alloc(44 + frameBytes * channels[0].length);
  file.write('RIFF....WAVEfmt ....................data');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(typeof depth === 'number' ? 1 : 3, 20);
  file.writeUInt16LE(channels.length, 22);
  file.writeUInt32LE(rateHz, 24);
  file.writeUInt32LE(rateHz * frameBytes, 28);
  file.writeUInt16LE(frameBytes, 32);
  file.writeUInt16LE(8 * width, 34);
  file.writeUInt32LE(file.length - 44, 40);
  channels.forEach((samples, channel) =>
    samples.forEach((sample, frame) => {
      const at = 44 + frame * frameBytes + channel * width;
      if (depth === 'float') file.writeFloatLE(sample, at);
      else if (depth === 'double') file.writeDoubleLE(sample, at);
      else if (depth === 8) file.writeUInt8(128 + Math.round(sample * 127), at);
      else file.writeIntLE(Math.round(sample * (2 ** (depth - 1) - 1)), at, width);
    }),
  );
  return file;
}
