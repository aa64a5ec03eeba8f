import { promptFor } from '@/catalogue';

import { readAudio } from '../audio/read-audio';
import { ScoringAssets } from '../score/assets';
import { MAX_TAKE_SECONDS } from '../score/takes';
import { type DownloadPlaces, Downloads } from './downloads';
import { locateWord } from './locate-word';
import { originPathOf } from './sources';
import type { Supplier } from './supplier';

export const PUBLIC_SERVER = 'https://raw.githubusercontent.com';

/** An original has other bytes and timing than the corpus's copy, so the scorer has to find the word in it. */
export function fromOrigins(places: DownloadPlaces): Supplier {
  const downloads = new Downloads(places);
  const assets = new ScoringAssets();
  return async (source) => {
    const path = originPathOf(source);
    if (!path) throw new Error('its origin names no file');
    return downloads.withFile(path, async (file) => {
      const { word } = source;
      const audio = await readAudio(file, MAX_TAKE_SECONDS);
      const prompt = promptFor(word, assets.bank(word.languageCode).referencesFor(word));
      const span = locateWord(audio, source, prompt, assets.model());
      if (!span) throw new Error('the scorer does not hear the word in it');
      return { audio, startMs: span.startMs, endMs: span.endMs };
    });
  };
}
