import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Language, LANGUAGES } from '@/catalogue';
import { type LanguageVoices, useVoices, VOICE_GUIDANCE } from '@/device';
import { useSpeech } from '@/features/playback';
import type { LanguageCode } from '@/scoring';
import { SPEECH_RANGES, storage, useSettings } from '@/storage';
import { Button, Entry, IconButton, Notice, Section, Slider, space, Text } from '@/ui';

const TEST_SENTENCES: Record<LanguageCode, string> = {
  en: 'Hello. This is how I will say your words.',
  fr: 'Bonjour. Voici comment je prononcerai vos mots.',
  ja: 'こんにちは。この声で読みます。',
  de: 'Guten Tag. So spreche ich Ihre Wörter aus.',
};
const STEP = 0.05;

const asMultiple = (value: number): string => `${value.toFixed(2).replace(/0$/, '')}×`;
const asPercentage = (value: number): string => `${Math.round(value * 100)} %`;

const useAllVoices = (): Record<LanguageCode, LanguageVoices> => ({
  en: useVoices('en'),
  fr: useVoices('fr'),
  ja: useVoices('ja'),
  de: useVoices('de'),
});

export function VoiceSection(): ReactElement {
  const { rate, pitch, volume, lastLanguage } = useSettings();
  const voices = useAllVoices();
  const candidates = [lastLanguage ?? 'en', ...LANGUAGES.map(({ code }) => code)];
  const language = candidates.find((code) => voices[code].status === 'ready') ?? candidates[0];
  const { available, playText } = useSpeech(language);

  return (
    <Section title="Speech">
      <Slider
        label="Speech rate"
        value={rate}
        {...SPEECH_RANGES.rate}
        step={STEP}
        format={asMultiple}
        onChange={(value) => storage.updateSettings({ rate: value })}
      />
      <Slider
        label="Pitch"
        value={pitch}
        {...SPEECH_RANGES.pitch}
        step={STEP}
        format={asMultiple}
        onChange={(value) => storage.updateSettings({ pitch: value })}
      />
      <Slider
        label="Volume"
        value={volume}
        {...SPEECH_RANGES.volume}
        step={STEP}
        format={asPercentage}
        onChange={(value) => storage.updateSettings({ volume: value })}
      />
      <Button
        label="Test voice"
        icon="speaker"
        disabled={!available}
        onPress={() => void playText(TEST_SENTENCES[language])}
        style={styles.test}
      />
    </Section>
  );
}

export function InstalledVoices(): ReactElement {
  const voices = useAllVoices();
  return (
    <Section title="Voices">
      {LANGUAGES.map((language) => (
        <VoiceEntry key={language.code} language={language} {...voices[language.code]} />
      ))}
      {Object.values(voices).some(({ status }) => status === 'missing') && (
        <Notice title="To install a voice" message={VOICE_GUIDANCE} />
      )}
    </Section>
  );
}

function VoiceEntry({ language, status, voices }: LanguageVoices & { language: Language }): ReactElement {
  const { playText } = useSpeech(language.code);
  const descriptions = {
    checking: 'Checking…',
    missing: 'No offline voice installed',
    ready: `Installed · ${voices[0]?.name}`,
  };
  return (
    <Entry
      testID={`voice-${language.code}`}
      label={`${language.name}: ${descriptions[status]}`}
      title={<Text variant="strong">{language.name}</Text>}
      detail={
        <Text variant="gloss" tone={status === 'missing' ? 'rubric' : 'faded'}>
          {descriptions[status]}
        </Text>
      }
      actions={
        status === 'ready' && (
          <IconButton
            icon="speaker"
            label={`Hear the ${language.name} voice`}
            onPress={() => void playText(TEST_SENTENCES[language.code])}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ test: { marginTop: space(3) } });
