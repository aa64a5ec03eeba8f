import { type ReactElement, useState } from 'react';

import type { Contrast } from '@/catalogue';
import { haptic, playSamples, stopPlayback } from '@/device';
import { RecordControl } from '@/features/practice';
import { useRecorder } from '@/features/recording';
import { nextLabel, RoundScreen, saveAnswer, useRound } from '@/features/round';
import type { Refusal } from '@/scoring';
import { useSettings } from '@/storage';

import type { Side } from './difference';
import { DrillSummary } from './drill-summary';
import { sideSpoken } from './judge';
import { SideButton } from './side-button';
import { SpeakingQuestion } from './speaking-question';
import { drawSpeakingTrials, type Trial } from './trials';

const HEAD = 'Speaking';
const PAIRS_IN_A_ROUND = 3;

type LastTake = { heard: Side | null; samples: Float32Array } | { refusal: Refusal };

/** The learner says one word of a pair, and is told which of the two it sounded like. */
export function SpeakingDrill({ contrast }: { contrast: Contrast }): ReactElement {
  const { round, question, given, answer, next, restart } = useRound<Trial, { right: boolean }>(() =>
    drawSpeakingTrials(contrast.pairs, PAIRS_IN_A_ROUND, Math.random),
  );
  const { keepRecordings, volume } = useSettings();
  const [last, setLast] = useState<LastTake>();
  const recorder = useRecorder({
    language: contrast.languageCode,
    onTake(take, bank) {
      if (!question) return;
      const { pair, side } = question;
      const judged = sideSpoken(take, pair, contrast.kind, bank);
      setLast(judged.isOk() ? { heard: judged.value, samples: take.samples } : { refusal: judged.error });
      // A doubt is no mistake, so only a clear verdict counts.
      if (judged.isErr() || judged.value === null) return haptic('warning');
      const right = judged.value === side;
      answer({ right });
      saveAnswer({
        kind: 'speaking',
        itemId: contrast.id,
        word: pair[side],
        right,
        answer: pair[judged.value].text,
      });
    },
  });

  if (!question) {
    return (
      <DrillSummary
        contrast={contrast}
        head={HEAD}
        round={round}
        advice={{
          passed: 'Your two words are clearly different. Only the first try at each was counted.',
          failed: `${contrast.hint} Only the first try at each word was counted.`,
        }}
        onRestart={restart}
      />
    );
  }

  function moveOn(): void {
    recorder.cancel();
    stopPlayback();
    setLast(undefined);
    next();
  }
  const recording = recorder.phase !== 'idle';
  const verdict = last && 'heard' in last && !recording && !recorder.failure ? last : undefined;

  return (
    <RoundScreen
      head={HEAD}
      round={round}
      part={verdict && 'verdict'}
      footer={
        <RecordControl
          recorder={recorder}
          refusal={last && 'refusal' in last ? last.refusal : null}
          left={
            verdict &&
            keepRecordings && (
              <SideButton
                icon="play"
                label="Play mine"
                onPress={() => playSamples({ samples: verdict.samples, volume })}
              />
            )
          }
          right={
            <SideButton
              icon="forward"
              primary={verdict?.heard === question.side}
              label={given ? nextLabel(round) : 'Skip'}
              onPress={moveOn}
            />
          }
        />
      }
    >
      <SpeakingQuestion contrast={contrast} trial={question} heard={verdict?.heard} muted={recording} />
    </RoundScreen>
  );
}
