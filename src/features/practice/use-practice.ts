import { useState } from 'react';

import { catalogueOf, type ExampleWord, promptFor, type Word } from '@/catalogue';
import { haptic } from '@/device';
import { type RecorderControls, useRecorder } from '@/features/recording';
import type { Outcome } from '@/features/result';
import { assess, chooseTips, PASS_SCORE, type ReferenceBank, type Refusal, type Take } from '@/scoring';
import { storage } from '@/storage';

/** An example word practises its symbol. A bare word is judged on all its phones alike, and saved as a check. */
export type PracticeTarget = ExampleWord | Word;

export const wordOf = (target: PracticeTarget): Word => ('word' in target ? target.word : target);

export interface Practice {
  recorder: RecorderControls;
  /** The last take's result, until it is dismissed. */
  outcome: Outcome | null;
  /** Why the last take was not scored. */
  refusal: Refusal | null;
  dismiss: () => void;
}

/** Microphone to scoring to storage, for one word. */
export function usePractice(target: PracticeTarget, onScored?: (outcome: Outcome) => void): Practice {
  const word = wordOf(target);
  const example = 'word' in target ? target : undefined;
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [refused, setRefused] = useState<{ targetId: string; refusal: Refusal } | null>(null);

  async function score(take: Take, references: ReferenceBank): Promise<void> {
    const judged = assess(take, promptFor(target, references.referencesFor(word)));
    setRefused(judged.isErr() ? { targetId: target.id, refusal: judged.error } : null);
    if (judged.isErr()) return haptic('warning');

    const assessment = judged.value;
    const tips = chooseTips(assessment, catalogueOf(word.languageCode).tips, example?.symbolId ?? null);
    const scored = { assessment, tips, samples: take.samples };
    const shown: Outcome = { ...scored, word, focus: example?.focus };
    // The result does not wait for the disk, and storage reports its own failures.
    const saving = example ? storage.savePractice(example, scored) : storage.saveCheck(word, scored);
    setOutcome(shown);
    if (assessment.total >= PASS_SCORE) haptic('success');
    onScored?.(shown);

    const saved = await saving;
    if (saved.isErr()) return;
    const previousTotal = saved.value.previous?.total ?? null;
    setOutcome((current) => (current === shown ? { ...shown, previousTotal } : current));
  }

  const recorder = useRecorder({
    language: word.languageCode,
    onTake: (take, bank) => void score(take, bank),
  });
  return {
    recorder,
    outcome,
    refusal: refused?.targetId === target.id ? refused.refusal : null,
    dismiss: () => setOutcome(null),
  };
}
