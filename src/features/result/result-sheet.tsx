import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { catalogueOf } from '@/catalogue';
import { playSamples, stopPlayback } from '@/device';

import type { Speech } from '@/features/playback';
import { SaveWarning } from '@/features/settings/storage-notice';
import { NativeSpeakerIcon } from '@/features/voices';
import { adviceForPhone, PASS_SCORE } from '@/scoring';
import { useSettings } from '@/storage';
import {
  announce,
  BelowTheFold,
  Button,
  LARGE_TEXT,
  Row,
  Sheet,
  space,
  Stack,
  Text,
  useFontScale,
} from '@/ui';

import type { Outcome } from './outcome';
import { PhoneAdvice } from './phone-advice';
import { firstSubstitution, isOtherWord } from './phone-marks';
import { PhoneRow } from './phone-row';
import { PitchPlot } from './pitch-plot';
import { Remedy } from './remedy';
import { announcementOf } from './wording';
import { ScoreSummary } from './score-summary';
import { TipList } from './tip-list';

/** A phone cut exactly at its edges is too short to recognise. */
const PHONE_MARGIN_MS = 40;

interface ResultSheetProps {
  outcome: Outcome;
  speech: Speech;
  nextLabel: string;
  onRetry: () => void;
  onNext: () => void;
  onClose: () => void;
}

export function ResultSheet({
  outcome,
  speech,
  nextLabel,
  onRetry,
  onNext,
  onClose,
}: ResultSheetProps): ReactElement {
  const { word, focus, assessment, tips, samples } = outcome;
  const { keepRecordings, volume } = useSettings();
  const [selected, setSelected] = useState<number | null>(null);
  const largeText = useFontScale() > LARGE_TEXT;
  useEffect(() => announce(announcementOf({ word, assessment, tips })), [word, assessment, tips]);

  const playPhone = (index: number): void => {
    const { startMs, endMs, heard } = assessment.phones[index];
    if (!keepRecordings || heard === '') return;
    void playSamples({
      samples,
      volume,
      startMs: Math.max(0, startMs - PHONE_MARGIN_MS),
      endMs: endMs + PHONE_MARGIN_MS,
    });
  };
  const select = (index: number): void => {
    setSelected(index);
    playPhone(index);
  };
  const leaving = (leave: () => void) => (): void => {
    stopPlayback();
    leave();
  };

  const advice =
    selected === null ? null : adviceForPhone(assessment, selected, catalogueOf(word.languageCode).tips);
  const passed = assessment.total >= PASS_SCORE;
  const corrected = assessment.phones[selected ?? firstSubstitution(assessment) ?? -1];
  const playback = (
    <Row wrap>
      <Button
        kind="plain"
        icon="play"
        label="Play mine"
        disabled={!keepRecordings}
        onPress={() => playSamples({ samples, volume })}
        style={styles.half}
      />
      <Button
        kind="plain"
        icon="speaker"
        label="Play standard"
        disabled={!speech.available}
        onPress={() => speech.playWord(word)}
        style={styles.half}
      />
      <NativeSpeakerIcon word={word} />
    </Row>
  );
  return (
    <Sheet
      title="Result"
      onClose={leaving(onClose)}
      footer={
        <Stack gap={1}>
          {!largeText && playback}
          <Row gap={2} wrap style={largeText && styles.alone}>
            <Button
              kind={passed ? 'outline' : 'primary'}
              icon={largeText ? undefined : 'retry'}
              label="Retry"
              onPress={onRetry}
              style={styles.half}
            />
            <Button
              kind={passed ? 'primary' : 'outline'}
              label={nextLabel}
              onPress={leaving(onNext)}
              style={styles.half}
            />
          </Row>
        </Stack>
      }
    >
      <SaveWarning />
      <ScoreSummary assessment={assessment} previousTotal={outcome.previousTotal} />
      {/* With large text, the footer keeps only what must be one touch away. */}
      {largeText && playback}
      <PhoneRow outcome={outcome} selected={selected} onSelect={select} />
      {selected === null || advice === null ? (
        <Text variant="gloss" align="center">
          {keepRecordings ? 'Tap a sound to hear yours, with advice.' : 'Tap a sound for its advice.'}
        </Text>
      ) : (
        <PhoneAdvice outcome={outcome} index={selected} text={advice.text} />
      )}
      <TipList
        tips={tips.filter(({ text }) => text !== advice?.text)}
        language={word.languageCode}
        ratedWhole={focus?.feature === 'word'}
      />
      <BelowTheFold>
        {corrected?.heard !== undefined && !isOtherWord(assessment) && (
          <Remedy
            language={word.languageCode}
            asked={corrected.ipa}
            heard={corrected.heard}
            onLeave={leaving(onClose)}
          />
        )}
        {assessment.curves && !isOtherWord(assessment) && (
          <PitchPlot word={word} curves={assessment.curves} />
        )}
      </BelowTheFold>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '40%' },
  alone: { marginTop: space(2) },
});
