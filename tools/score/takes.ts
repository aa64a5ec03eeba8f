import { LRUCache } from 'lru-cache';

import { type LanguageCode, type PhoneModel, type Take, TakeAnalyser } from '@/scoring';

import { type Audio, readAudio } from '../audio/read-audio';

export const MAX_TAKE_SECONDS = 30;
/** About a thousand words. */
const CACHED_MS = 20 * 60_000;
/** A take's buffers are never smaller than those of one this long. */
const LEAST_COST_MS = 1000;

export function analyse({ samples, sampleRateHz }: Audio, model: PhoneModel, language: LanguageCode): Take {
  const analyser = new TakeAnalyser(model, language);
  analyser.push(samples, sampleRateHz);
  return analyser.finish();
}

/** Decodes and analyses a recording once, however many requests name it. */
export class TakeCache {
  private readonly takes = new LRUCache<string, Take>({
    maxSize: CACHED_MS,
    sizeCalculation: ({ durationMs }) => Math.max(LEAST_COST_MS, Math.ceil(durationMs)),
  });

  constructor(private readonly model: () => PhoneModel) {}

  async read(path: string, language: LanguageCode): Promise<Take> {
    const key = `${language} ${path}`;
    const take =
      this.takes.get(key) ?? analyse(await readAudio(path, MAX_TAKE_SECONDS), this.model(), language);
    this.takes.set(key, take);
    return take;
  }
}
