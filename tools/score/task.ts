import { err, ok, type Result } from 'neverthrow';

import { findWord, symbolsForPhone, type Word } from '@/catalogue';
import { type Focus, LANGUAGE_NAMES, parseTranscription, type Phone, type Prompt } from '@/scoring';

import type { Request } from './request';

/** What a request asks the speaker to say. */
export interface Task {
  /** Its references are still to be added. */
  prompt: Prompt;
  /** Set when the request names an example word. */
  word?: Word;
  /** The symbol being practised, whose tips come first. */
  symbolId: string | null;
}

type Asked = Omit<Request, 'audio' | 'references'>;

function wordsOf({ language, text, ipa }: Asked): Result<{ phones: Phone[]; word?: Word }, string> {
  if (ipa) return parseTranscription(ipa, language).map((phones) => ({ phones }));
  if (!text) return err('a request needs "text" (an example word) or "ipa" (a transcription)');
  const word = findWord(text, language);
  return word
    ? ok({ phones: word.phones, word })
    : err(`no ${LANGUAGE_NAMES[language]} example word ${JSON.stringify(text)}`);
}

function focusOf({ language, target, feature }: Asked, phones: Phone[]): Result<Focus | undefined, string> {
  if ((target ?? 0) >= phones.length) {
    return err(`"target" is ${target}, but the phones are numbered 0 to ${phones.length - 1}`);
  }
  if (feature === 'accent') {
    if (language !== 'ja') return err('only Japanese has a pitch accent; use the feature "stress"');
    const accented = phones.findIndex(({ accent }) => accent);
    return ok({ feature, index: target ?? Math.max(0, accented), count: 1 });
  }
  if (feature === 'stress') {
    const stressed = phones.findIndex(({ stress }) => stress === 'primary');
    // Without a mark, stress is not judged.
    return ok(stressed < 0 ? undefined : { feature, index: target ?? stressed, count: 1 });
  }
  return ok(typeof target === 'number' ? { feature: 'sound', index: target, count: 1 } : undefined);
}

function symbolIdOf({ language, phones, focus }: Prompt): string | null {
  if (!focus) return null;
  const written = { sound: phones[focus.index].ipa, word: '', stress: 'ˈ', accent: 'ꜜ' }[focus.feature];
  return symbolsForPhone(written, language)[0]?.id ?? null;
}

export function taskFor(request: Asked): Result<Task, string> {
  return wordsOf(request).andThen(({ phones, word }) =>
    focusOf(request, phones).map((focus) => {
      const { language, feature } = request;
      const accentKnown =
        language === 'ja' && (Boolean(word) || feature === 'accent' || phones.some(({ accent }) => accent));
      const prompt: Prompt = { language, phones, focus, accentKnown, references: [] };
      return { prompt, word, symbolId: symbolIdOf(prompt) };
    }),
  );
}
