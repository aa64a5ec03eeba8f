import type { Assessment, Feature, LanguageCode } from '@/scoring';
import { PASS_SCORE } from '@/scoring';

import type { LearnerClip, NativeClip } from '../corpus/corpus';
import { mapWithProgress } from '../progress';
import type { ScoringAssets } from '../score/assets';
import { RequestScorer } from '../score/request-scorer';

/** A request of the scoring command, with its answer. */
export interface Case {
  audio: string;
  language: LanguageCode;
  ipa?: string;
  text?: string;
  target?: number;
  feature?: Feature;
  references?: string[];
  expect: 'right' | 'wrong';
  /** What is really at `target` in a wrong case. */
  said?: string;
}

export interface Scored<Line = Case> {
  line: Line;
  /** Undefined for a refused take. */
  assessment?: Assessment;
  /** 0 for a refused take. */
  total: number;
}

/** What a measure has to work with. */
export interface Trial {
  corpus: string;
  assets: ScoringAssets;
  /** The voices being measured. */
  clips: NativeClip[];
  learners: LearnerClip[];
  /** Right and wrong sounds, by the name of their set. */
  soundCases: Record<string, Case[]>;
  /** Stress and accent cases that come ready-made. */
  prosodyCases: Record<string, Case[]>;
}

/** Scores lines exactly as the scoring command does. */
export function scoreLines<Line>(
  label: string,
  { corpus, assets }: Trial,
  lines: Line[],
): Promise<Scored<Line>[]> {
  const scorer = new RequestScorer(corpus, assets);
  return mapWithProgress(label, lines, async (line) => {
    const outcome = await scorer.examine(line);
    if ('error' in outcome) throw new Error(`${JSON.stringify(line)}: ${outcome.error}`);
    return 'refusal' in outcome
      ? { line, total: 0 }
      : { line, assessment: outcome.assessment, total: outcome.assessment.total };
  });
}

export const passed = ({ total }: { total: number }): boolean => total >= PASS_SCORE;

/** Each wrong case with its clip's right case: the one with the same target, where there are several. */
export function pairsOf<Result extends Scored>(results: Result[]): { right: Result; wrong: Result }[] {
  const rights = new Map<string, Result>();
  for (const result of results.filter(({ line }) => line.expect === 'right')) {
    rights.set(result.line.audio, result).set(`${result.line.audio} ${result.line.target}`, result);
  }
  return results.flatMap((wrong) => {
    const { audio, target, expect } = wrong.line;
    const right = rights.get(`${audio} ${target}`) ?? rights.get(audio);
    return expect === 'wrong' && right ? [{ right, wrong }] : [];
  });
}

export const ranked = ({ right, wrong }: { right: Scored; wrong: Scored }): boolean =>
  right.total > wrong.total;
