import { PRAISE_SCORE } from '../assessment/scale';
import { isVowel } from '../phonetics/inventory';
import type { Assessment, Fault, PhoneScore, ScoreComponent, Tip, TipRule } from '../types';
import { GENERIC } from './generic-rules';

const MAX_TIPS = 3;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

/** Finds a catalogue's advice, preferring that of the symbol being practised. */
class RuleBook {
  constructor(
    private readonly rules: readonly TipRule[],
    private readonly symbolId: string | null,
  ) {}

  /** The practised symbol's own rule for a component. */
  own(component: ScoreComponent): TipRule | undefined {
    return this.rules.find((rule) => !rule.mistake && rule.component === component && this.isOwn(rule));
  }

  /** The general advice of a phone's symbol. */
  forPhone(ipa: string, component: ScoreComponent): TipRule | undefined {
    return this.best(
      this.rules.filter(
        (rule) => !rule.mistake && rule.component === component && rule.phones?.includes(ipa),
      ),
    );
  }

  forMistake(
    ipa: string,
    matches: (mistake: NonNullable<TipRule['mistake']>) => boolean,
  ): TipRule | undefined {
    const applies = (rule: TipRule): boolean =>
      rule.mistake?.asked === ipa ||
      (rule.mistake?.asked === '*' && (rule.symbolId === null || this.isOwn(rule)));
    return this.best(this.rules.filter((rule) => rule.mistake && applies(rule) && matches(rule.mistake)));
  }

  private isOwn(rule: TipRule): boolean {
    return this.symbolId !== null && rule.symbolId === this.symbolId;
  }

  /** After the practised symbol's, the rule of the symbol with the fewest phones: ɹ itself before ɑɹ. */
  private best(rules: TipRule[]): TipRule | undefined {
    const breadth = (rule: TipRule): number =>
      this.isOwn(rule) ? 0 : (rule.phones?.length ?? 1) + Number(!rule.symbolId);
    return rules.sort((a, b) => breadth(a) - breadth(b))[0];
  }
}

const tipOf = (rule: TipRule, opening?: string, phoneIndex?: number): Tip => ({
  id: rule.id,
  text: opening ? `${opening} ${rule.text}` : rule.text,
  ...(phoneIndex === undefined ? {} : { phoneIndex }),
});

function soundTip({ ipa, heard }: PhoneScore, index: number, book: RuleBook): Tip {
  const known = heard === undefined ? undefined : book.forMistake(ipa, (mistake) => mistake.heard === heard);
  if (heard === '') return tipOf(known ?? GENERIC.dropped, `The /${ipa}/ was not heard.`, index);
  const opening = heard ? `Your /${ipa}/ sounded closer to /${heard}/.` : `Your /${ipa}/ was not clear.`;
  return tipOf(known ?? book.forPhone(ipa, 'sound') ?? GENERIC.sound, opening, index);
}

function tipFor(fault: Fault, phones: readonly PhoneScore[], book: RuleBook): Tip {
  switch (fault.kind) {
    case 'sound':
      return soundTip(phones[fault.index], fault.index, book);
    case 'too-short':
    case 'too-long': {
      const { ipa, heard } = phones[fault.index];
      const rule = book.forMistake(ipa, (mistake) => mistake.heard === heard) ?? book.forPhone(ipa, 'length');
      return tipOf(
        rule ?? GENERIC[fault.kind],
        `Your /${ipa}/ was ${fault.kind.replace('-', ' ')}.`,
        fault.index,
      );
    }
    case 'added': {
      const { ipa, added } = phones[fault.index];
      const after = added === fault.sound;
      const isFinalVowel = isVowel(fault.sound) && !isVowel(ipa);
      const rule = book.forMistake(
        ipa,
        (mistake) => mistake.added === fault.sound || (mistake.added === 'vowel' && isFinalVowel),
      );
      const opening = `An extra sound like /${fault.sound}/ came ${after ? 'after' : 'before'} the /${ipa}/.`;
      return tipOf((after && rule) || GENERIC.added, opening, fault.index);
    }
    case 'stress': {
      const syllable =
        ORDINALS[phones.slice(0, fault.heardIndex).filter(({ ipa }) => isVowel(ipa)).length] ?? 'wrong';
      return tipOf(
        book.own('pitch') ?? GENERIC.stress,
        `The stress seemed to fall on the ${syllable} syllable.`,
      );
    }
    case 'accent': {
      const opening =
        fault.heardIndex === null
          ? 'Your pitch did not fall.'
          : `Your pitch seemed to fall at the /${phones[fault.heardIndex].ipa}/.`;
      return tipOf(book.own('pitch') ?? GENERIC.accent, opening);
    }
    case 'slow':
    case 'fast':
    case 'whispered':
    case 'other-word':
      return tipOf(GENERIC[fault.kind]);
  }
}

/** One to three tips, the most specific first; or praise. */
export function chooseTips(
  assessment: Assessment,
  rules: readonly TipRule[],
  symbolId: string | null,
): Tip[] {
  if (assessment.total >= PRAISE_SCORE) return [tipOf(GENERIC.praise)];
  const onRecording = assessment.hazy ? [tipOf(GENERIC.hazy)] : [];
  const onSpeech = tipsOnSpeech(assessment, new RuleBook(rules, symbolId));
  return [...onSpeech.slice(0, MAX_TIPS - onRecording.length), ...onRecording];
}

function tipsOnSpeech(assessment: Assessment, book: RuleBook): Tip[] {
  const tips = assessment.faults.map((fault) => tipFor(fault, assessment.phones, book));
  if (tips.length > 0) return tips.filter((tip, i) => tips.findIndex(({ id }) => id === tip.id) === i);

  // Nothing was wrong enough to name, so the advice is for whatever fell short, or else for the weakest phone.
  const short = (['sound', 'length', 'pitch'] as const).flatMap((component) => {
    const rule = book.own(component) ?? (component === 'sound' ? GENERIC.sound : undefined);
    return rule && (assessment[component] ?? 100) < rule.threshold ? [tipOf(rule)] : [];
  });
  if (short.length > 0) return short;
  const scores = assessment.phones.map(({ score }) => score);
  const weakest = Math.min(...scores);
  return [
    weakest < PRAISE_SCORE
      ? nearlyTip(assessment.phones, scores.indexOf(weakest), book)
      : tipOf(GENERIC.close),
  ];
}

function nearlyTip(phones: readonly PhoneScore[], index: number, book: RuleBook): Tip {
  const { ipa } = phones[index];
  return tipOf(book.forPhone(ipa, 'sound') ?? GENERIC.sound, `Your /${ipa}/ was close.`, index);
}

/** What to say of one phone when the learner asks. */
export function adviceForPhone(
  { faults, phones }: Assessment,
  index: number,
  rules: readonly TipRule[],
): Tip {
  const book = new RuleBook(rules, null);
  const fault = faults.find(
    (found) => found.kind === 'other-word' || ('index' in found && found.index === index),
  );
  if (fault) return tipFor(fault, phones, book);
  return phones[index].score < PRAISE_SCORE
    ? nearlyTip(phones, index, book)
    : tipOf(GENERIC.good, undefined, index);
}
