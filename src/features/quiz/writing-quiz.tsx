import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { nameOfPhone, type PhoneticSymbol, type Word } from '@/catalogue';
import { haptic } from '@/device';
import { type Speech, useSpeech } from '@/features/playback';
import { nextLabel, RoundScreen, saveAnswer, Stage, useRound } from '@/features/round';
import { glossOf } from '@/features/symbols';
import type { LanguageCode } from '@/scoring';
import { announce, Button, IconButton, Row, Stack, Text, TOUCH_TARGET } from '@/ui';

import { Corrections } from './corrections';
import { IpaKeypad } from './ipa-keypad';
import { keypadOf, press } from './keys';
import { type Marking, markTranscription } from './mark';
import { drawWritingQuestions } from './questions';
import { HEADS, QuizSummary } from './quiz-summary';
import { WritingVerdict } from './writing-verdict';
import { WrittenLine } from './written-line';

/** Build a word's transcription on the keypad. */
export function WritingQuiz({ language }: { language: LanguageCode }): ReactElement {
  const speech = useSpeech(language);
  const { round, question, given, answer, next, restart } = useRound<{ word: Word }, Marking>(() =>
    drawWritingQuestions(language, Math.random),
  );
  const [written, setWritten] = useState<string[]>([]);
  if (!question) return <QuizSummary mode="write" round={round} speech={speech} onRestart={restart} />;

  const { word } = question;
  function write({ glyph, name }: PhoneticSymbol): void {
    setWritten((keys) => press(keys, glyph, language) ?? keys);
    haptic('select');
    announce(name);
  }
  function erase(): void {
    setWritten((keys) => keys.slice(0, -1));
    announce(`Deleted ${nameOfPhone(written[written.length - 1], language)}`);
  }
  function check(): void {
    const marking = markTranscription(word, written);
    answer(marking);
    saveAnswer({ kind: 'quiz', itemId: 'write', word, right: marking.right, answer: written.join('') });
  }
  function moveOn(): void {
    setWritten([]);
    next();
  }
  const blank = written.length === 0;

  return (
    <RoundScreen
      head={HEADS.write}
      round={round}
      part={given && 'verdict'}
      // Away from Next, so that a double tap never gives up on a word.
      actions={
        !given && blank && <Button kind="plain" label="Reveal" spoken="Reveal the answer" onPress={check} />
      }
      footer={
        <Row gap={2}>
          <Button
            style={styles.main}
            {...(given
              ? { label: nextLabel(round), onPress: moveOn }
              : {
                  label: 'Check',
                  disabled: blank,
                  onPress: check,
                })}
          />
          {!given && <IconButton icon="backspace" label="Delete" disabled={blank} onPress={erase} />}
        </Row>
      }
    >
      <Stage>
        <Headword word={word} speech={speech} />
        {!(given && blank) && (
          <WrittenLine
            written={written}
            language={language}
            tone={given && (given.right ? 'good' : 'faded')}
          />
        )}
        {given && <WritingVerdict word={word} marking={given} written={written} />}
      </Stage>
      {given && !blank && <Corrections word={word} marking={given} />}
      {!given && (
        <IpaKeypad
          keypad={keypadOf(language)}
          canPress={(glyph) => press(written, glyph, language) !== undefined}
          onKey={write}
        />
      )}
    </RoundScreen>
  );
}

function Headword({ word, speech }: { word: Word; speech: Speech }): ReactElement {
  const gloss = glossOf(word);
  useEffect(() => announce(`Transcribe ${word.text}`), [word]);
  return (
    <Stack align="center">
      <Row gap={1} justify="center" style={speech.available && styles.centred}>
        <Text variant="title" heading={2} align="center" language={word.languageCode} testID="asked">
          {word.text}
        </Text>
        {speech.available && (
          <IconButton icon="speaker" label={`Play ${word.text}`} onPress={() => speech.playWord(word)} />
        )}
      </Row>
      {gloss && (
        <Text variant="gloss" align="center">
          {gloss}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  // Balances the button beside the word, so that the word itself is centred.
  centred: { paddingLeft: TOUCH_TARGET },
});
