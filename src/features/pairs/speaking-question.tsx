import type { ReactElement } from 'react';

import { type Contrast, spokenWord } from '@/catalogue';
import { MouthCorrection } from '@/features/mouth';
import { MissingVoiceNotice } from '@/features/playback';
import { type ChoiceMark, Prompt, quoted, Stage } from '@/features/round';
import { Text } from '@/ui';

import { otherSide, type Side } from './difference';
import { PairChoices } from './pair-choices';
import { speakerFor } from './speakers';
import type { Trial } from './trials';
import { usePairPlayer } from './use-pair-player';
import { adviceFor, substitutionIn } from './wording';

interface SpeakingQuestionProps {
  contrast: Contrast;
  trial: Trial;
  /** What the last take sounded like: null for neither word, undefined before there is one. */
  heard: Side | null | undefined;
  /** While recording, when the microphone would hear the model or a screen reader. */
  muted: boolean;
}

const UNSURE_ADVICE =
  'Say it again, and make the difference larger than feels natural. That try was not counted.';

export function SpeakingQuestion({ contrast, trial, heard, muted }: SpeakingQuestionProps): ReactElement {
  const { kind, languageCode } = contrast;
  const { pair, side } = trial;
  const player = usePairPlayer(contrast);
  const speaker = speakerFor(pair, kind, player.sources);
  const substitution = heard === otherSide(side) && substitutionIn(trial, kind);

  function markOf(each: Side): ChoiceMark | undefined {
    if (each === heard) return each === side ? 'right' : 'wrong';
    return each === side ? 'asked' : undefined;
  }

  return (
    <>
      <Stage>
        <Text
          variant={heard === undefined ? 'headword' : 'title'}
          align="center"
          language={languageCode}
          testID="asked"
        >
          {pair[side].text}
        </Text>
        <Verdict contrast={contrast} trial={trial} heard={heard} muted={muted} />
      </Stage>
      <PairChoices
        pair={pair}
        kind={kind}
        markOf={markOf}
        plays={Boolean(speaker)}
        disabled={muted || !speaker}
        onPress={(each) => speaker && player.play(pair, each, speaker)}
      />
      {substitution && <MouthCorrection language={languageCode} {...substitution} />}
      {!speaker && <MissingVoiceNotice language={languageCode} />}
    </>
  );
}

function Verdict({ contrast, trial, heard, muted }: SpeakingQuestionProps): ReactElement {
  const { pair, side } = trial;
  const other = pair[otherSide(side)];
  if (heard === undefined) {
    return (
      <Prompt
        text={`Say this word, not ${quoted(other)}`}
        announcement={muted ? null : `Say ${spokenWord(pair[side])}, and not ${spokenWord(other)}`}
      />
    );
  }
  if (heard === side) return <Prompt mark="right" text={`That was clearly ${quoted(pair[side])}`} />;

  const text = heard === null ? 'Not clearly either word' : `That sounded closer to ${quoted(other)}`;
  const advice = heard === null ? UNSURE_ADVICE : adviceFor(contrast, trial);
  return (
    <>
      <Prompt mark={heard === null ? 'unsure' : 'wrong'} text={text} announcement={`${text}. ${advice}`} />
      <Text variant="small" align="center" testID="tip">
        {advice}
      </Text>
    </>
  );
}
