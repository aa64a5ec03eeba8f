import { LRUCache } from 'lru-cache';

import { analyseTake, type LanguageCode, type PhoneModel, type Take } from '@/scoring';

import { readAudio } from '../audio/read-audio';

export const MAX_TAKE_SECONDS = 30;
/** About a thousand words. */
const CACHED_MS = 20 * 60_000;
/** A take's buffers are never smaller than those of one this long. */
const LEAST_COST_MS = 1000;

/** Decodes and analyses a recording once, however many requests name it. */
export class TakeCache {
  private readonly takes = new LRUCache<string, Take>({
    maxSize: CACHED_MS,
    sizeCalculation: ({ durationMs }) => Math.max(LEAST_COST_MS, Math.ceil(durationMs)),
  });

  constructor(private readonly model: () => PhoneModel) {}

  async read(path: string, language: LanguageCode): Promise<Take> {
    const key = `${language} ${path}`;
    const cached = this.takes.get(key);
    if (cached) return cached;
    const { samples, sampleRateHz } = await readAudio(path, MAX_TAKE_SECONDS);
    const take = analyseTake(this.model(), language, samples, sampleRateHz);
    this.takes.set(key, take);
    return take;
  }
}
