import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { Contrast } from '@/catalogue';
import { stopPlayback, useVoices, VOICE_GUIDANCE } from '@/device';
import { nextLabel, Prompt, quoted, RoundScreen, saveAnswer, Stage, useRound } from '@/features/round';
import { LANGUAGE_NAMES } from '@/scoring';
import { Button, EmptyState, LoadingState, Screen, Text } from '@/ui';

import { ContrastTitle } from './contrast-title';
import type { Side } from './difference';
import { DrillSummary } from './drill-summary';
import { PairChoices } from './pair-choices';
import { drawListeningTrials, type ListeningTrial, type Speaker, speakerFor } from './speakers';
import { type PairPlayer, usePairPlayer } from './use-pair-player';

const HEAD = 'Listening';
/** Parts a word from the one before it, and lets the screen behind fall silent first. */
const PAUSE_MS = 350;

const SOURCES: Record<Speaker['kind'], string> = {
  native: 'A native speaker',
  hum: 'The word’s melody, hummed',
  speech: 'This device’s voice',
};

const switchToSpeaking = (): void => router.setParams({ mode: 'speaking' });

/** "Which did you hear?", once it is known that something can be heard. */
export function ListeningDrill({ contrast }: { contrast: Contrast }): ReactElement {
  const { languageCode, kind, pairs } = contrast;
  const player = usePairPlayer(contrast);
  const checking = useVoices(languageCode).status === 'checking' && kind !== 'accent';
  if (!checking && pairs.some((pair) => speakerFor(pair, kind, player.sources))) {
    return <ListeningRound contrast={contrast} player={player} />;
  }
  return (
    <Screen back head={HEAD}>
      {checking ? (
        <LoadingState label="Looking for voices" />
      ) : (
        <EmptyState
          glyph="ʔ"
          title={`No ${LANGUAGE_NAMES[languageCode]} voice to listen to`}
          message={VOICE_GUIDANCE}
          action={{ label: 'Say the words instead', onPress: switchToSpeaking }}
        />
      )}
    </Screen>
  );
}

function ListeningRound({ contrast, player }: { contrast: Contrast; player: PairPlayer }): ReactElement {
  const { round, question, given, answer, next, restart } = useRound<ListeningTrial, { right: boolean }>(() =>
    drawListeningTrials(contrast, player.sources, Math.random),
  );
  const play = (): void => void (question && player.play(question.pair, question.side, question.speaker));
  const playOnArrival = useEffectEvent(play);
  useEffect(() => {
    if (given) return;
    stopPlayback();
    const timer = setTimeout(playOnArrival, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [question, given]);

  if (!question) {
    return (
      <DrillSummary
        contrast={contrast}
        head={HEAD}
        round={round}
        advice={{
          passed: 'You can hear the difference. The next step is to make it.',
          failed: contrast.hint,
        }}
        onward={{ label: 'Now say them', icon: 'microphone', onPress: switchToSpeaking }}
        onRestart={restart}
      />
    );
  }

  const { pair, side, speaker } = question;
  function choose(chosen: Side): void {
    const right = chosen === side;
    answer({ right });
    saveAnswer({
      kind: 'listening',
      itemId: contrast.id,
      word: pair[side],
      right,
      answer: pair[chosen].text,
    });
    void player.playBoth(pair, side, speaker);
  }
  const asking = `Which ${speaker.kind === 'hum' ? 'melody' : 'word'} did you hear?`;

  return (
    <RoundScreen
      head={HEAD}
      round={round}
      // One button throughout, so that the keyboard's focus has somewhere to stay.
      footer={
        <Button
          {...(given
            ? { label: nextLabel(round), onPress: next }
            : { kind: 'outline', icon: 'speaker', label: 'Play again', onPress: play })}
        />
      }
    >
      <Stage>
        <ContrastTitle contrast={contrast} />
        <Prompt
          text={given ? `${given.right ? 'Yes,' : 'No,'} it was ${quoted(pair[side])}` : asking}
          mark={given && (given.right ? 'right' : 'wrong')}
        />
        <Text variant="gloss" align="center">
          {given ? 'Tap either word to hear it again' : SOURCES[speaker.kind]}
        </Text>
      </Stage>
      <PairChoices
        pair={pair}
        kind={contrast.kind}
        plays={Boolean(given)}
        markOf={(each) => given && (each === side ? 'right' : given.right ? undefined : 'wrong')}
        onPress={given ? (each) => player.play(pair, each, speaker) : choose}
      />
    </RoundScreen>
  );
}
