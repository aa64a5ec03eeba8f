import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spokenTranscription, spokenWord, type Word } from '@/catalogue';
import { useSpeech } from '@/features/playback';
import {
  Choice,
  Choices,
  nextLabel,
  Prompt,
  quoted,
  RoundScreen,
  saveAnswer,
  Stage,
  useRound,
} from '@/features/round';
import { glossOf } from '@/features/symbols';
import { formatTranscription, type LanguageCode } from '@/scoring';
import { Button, Text, Transcription, TYPE } from '@/ui';

import { drawReadingQuestions, type ReadingQuestion } from './questions';
import { HEADS, QuizSummary } from './quiz-summary';

/** Longer transcriptions would break in the middle at the display size. */
const SHORT_TRANSCRIPTION = 7;

/** Pick the word for a transcription. */
export function ReadingQuiz({ language }: { language: LanguageCode }): ReactElement {
  const speech = useSpeech(language);
  const { round, question, given, answer, next, restart } = useRound<
    ReadingQuestion,
    { right: boolean; chosen: Word }
  >(() => drawReadingQuestions(language, Math.random));
  if (!question) return <QuizSummary mode="read" round={round} speech={speech} onRestart={restart} />;

  const { word, options } = question;
  const play = (each: Word): void => void (speech.available && speech.playWord(each));
  function choose(chosen: Word): void {
    const right = chosen === word;
    answer({ right, chosen });
    saveAnswer({ kind: 'quiz', itemId: 'read', word, right, answer: chosen.text });
    play(word);
  }
  const verdict = `${given?.right ? 'Yes' : 'No'}, it is ${quoted(word)}`;

  return (
    <RoundScreen
      head={HEADS.read}
      round={round}
      footer={<Button label={nextLabel(round)} disabled={!given} onPress={next} />}
    >
      <Stage>
        <View testID="transcription">
          <Transcription
            phones={word.phones}
            spoken={spokenTranscription(word)}
            variant={formatTranscription(word.phones).length <= SHORT_TRANSCRIPTION ? 'headword' : 'tile'}
            align="center"
          />
        </View>
        <Prompt
          text={given ? verdict : 'Which word is this?'}
          announcement={given ? verdict : `Which word is this? ${spokenTranscription(word)}`}
          mark={given && (given.right ? 'right' : 'wrong')}
        />
      </Stage>
      <Choices>
        {options.map((option, place) => (
          <Choice
            key={place}
            word={option}
            label={
              given
                ? `${speech.available ? 'Play ' : ''}${spokenWord(option)}: ${spokenTranscription(option)}`
                : spokenWord(option)
            }
            mark={given && (option === word ? 'right' : option === given.chosen ? 'wrong' : undefined)}
            plays={given && speech.available}
            disabled={given && !speech.available}
            onPress={() => (given ? play(option) : choose(option))}
          >
            {glossOf(option) && (
              <Text variant="gloss" align="center">
                {glossOf(option)}
              </Text>
            )}
            {/* Its line is kept while the question is open, so that no answer moves under the thumb. */}
            <View style={!given && styles.blank}>
              {given && <Transcription phones={option.phones} align="center" />}
            </View>
          </Choice>
        ))}
      </Choices>
    </RoundScreen>
  );
}

const styles = StyleSheet.create({ blank: { height: TYPE.body.line } });
