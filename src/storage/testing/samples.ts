import { type ExampleWord, exampleById } from '@/catalogue';
import type { IncomingDocument } from '@/device/documents/types';
import type { ScoredTake } from '../new-attempts';

export function example(id: string): ExampleWord {
  const found = exampleById(id);
  if (!found) throw new Error(`The catalogue has no example ${id}.`);
  return found;
}

/** A scored take of the word, with a tone for audio. `heard` is what its practised sound came out as. */
export function takeOf({ word, focus }: ExampleWord, total: number, heard?: string): ScoredTake {
  return {
    assessment: {
      total,
      sound: total,
      length: 90,
      pitch: null,
      phones: word.phones.map(({ ipa }, index) => ({
        ipa,
        score: index === focus.index ? total : 95,
        heard: index === focus.index ? heard : undefined,
        startMs: 0,
        endMs: 0,
      })),
      faults: heard === undefined ? [] : [{ kind: 'sound', index: focus.index }],
      curves: null,
      hazy: false,
    },
    tips: [{ id: 'generic.sound', text: '' }],
    samples: Float32Array.from({ length: 800 }, (_, index) => 0.5 * Math.sin((index * (total + 50)) / 500)),
  };
}

export function documentOf(content: string | Uint8Array): IncomingDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}
