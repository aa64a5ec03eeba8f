import { useMemo, useSyncExternalStore } from 'react';
import { languageOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { Latch } from '../audio/latch';
import { Listeners } from '../listeners';
import { chooseVoices, type InstalledVoice, type Voice } from './choose-voices';
import { listVoices, onVoicesMayHaveChanged } from './engine';

export interface LanguageVoices {
  status: 'checking' | 'ready' | 'missing';
  /** Best first. */
  voices: Voice[];
}

/** Android's and browsers' first list is often empty, so an empty one counts only after this long. */
const SECOND_LOOK_MS = 1500;

let installed: InstalledVoice[] | null = null;
let firstList: Latch<true> | undefined;
const listeners = new Listeners();

async function refresh(acceptsEmpty: boolean): Promise<void> {
  const voices = await listVoices();
  if (voices.length === 0 && !acceptsEmpty) return;
  installed = voices;
  firstList?.set(true);
  listeners.notify();
}

function watch(): Promise<true> {
  if (!firstList) {
    firstList = new Latch();
    onVoicesMayHaveChanged(() => void refresh(installed !== null));
    void refresh(false);
    setTimeout(() => void refresh(true), SECOND_LOOK_MS);
  }
  return firstList.promise;
}

function subscribe(listener: () => void): () => void {
  void watch();
  return listeners.subscribe(listener);
}

function voicesAmong(list: InstalledVoice[] | null, language: LanguageCode): LanguageVoices {
  if (!list) return { status: 'checking', voices: [] };
  const voices = chooseVoices(list, languageOf(language).ttsLocale);
  return { status: voices.length > 0 ? 'ready' : 'missing', voices };
}

export async function findVoices(language: LanguageCode): Promise<Voice[]> {
  await watch();
  return voicesAmong(installed, language).voices;
}

/** A language's offline voices, kept up to date as they arrive or are installed. */
export function useVoices(language: LanguageCode): LanguageVoices {
  const list = useSyncExternalStore(subscribe, () => installed);
  return useMemo(() => voicesAmong(list, language), [list, language]);
}
