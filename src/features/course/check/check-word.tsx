import { type ReactElement, useState } from 'react';

import { catalogueOf } from '@/catalogue';
import { PracticePanel } from '@/features/practice';
import { isOtherWord, type Outcome } from '@/features/result';
import type { LanguageCode } from '@/scoring';
import { Button, Notice, StepMarks, Text } from '@/ui';

import type { Answer } from '../plan/record';
import { answerOf, checkWords, skipOf } from '../plan/sound-check';
import { useWordOnArrival } from '../use-word-on-arrival';

interface CheckWordProps {
  language: LanguageCode;
  answers: Answer[];
  onAnswer: (answer: Answer) => void;
}

/** The word that is next. A take moves straight on, with no score shown. */
export function CheckWord({ language, answers, onAnswer }: CheckWordProps): ReactElement {
  const words = checkWords(language, answers);
  // A later catalogue may have fewer words than were already answered.
  const index = Math.min(answers.length, words.length - 1);
  const word = words[index];
  const place = `${index + 1} of ${words.length}`;
  const [misheardId, setMisheardId] = useState<string | null>(null);
  useWordOnArrival(word);

  const skip = (): void => onAnswer(skipOf(word));
  const judge = ({ assessment }: Outcome): void => {
    // What sounds like another word earns one more try. Twice running, it is how the learner says this one.
    const misheard = isOtherWord(assessment);
    if (misheard && misheardId !== word.id) setMisheardId(word.id);
    else onAnswer(answerOf(word, assessment));
  };

  return (
    <PracticePanel
      target={word}
      head={`Sound check · ${place}`}
      above={<StepMarks label={`Word ${place}`} count={words.length} done={index} />}
      below={
        misheardId === word.id ? (
          <Notice urgent message="That was hard to make out. Listen, then say it once more." />
        ) : (
          index >= catalogueOf(language).soundCheck.length && (
            <Text variant="gloss" align="center">
              An extra word, to be sure of one sound.
            </Text>
          )
        )
      }
      beside={{ right: <Button kind="plain" label="Skip" spoken="Skip this word" onPress={skip} /> }}
      next={{ label: 'Next word', onPress: skip }}
      onScored={judge}
      showResult={false}
    />
  );
}
