import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { type PhoneticSymbol, spokenTip } from '@/catalogue';
import { describeConfusion } from '@/features/confusions';
import { MouthCorrection } from '@/features/mouth';
import { correctionFor } from '@/features/mouth/correction';
import { MissingVoiceNotice, useSpeech } from '@/features/playback';
import { HowToSay } from '@/features/symbols/how-to-say';
import { SymbolHeading } from '@/features/symbols/symbol-heading';
import type { LanguageStats } from '@/storage';
import { announce, Button, Screen, Section, space, Text } from '@/ui';

import { symbolJudgedBy } from '../plan/evidence';
import type { Mistake } from '../plan/record';
import { adviceFor } from '../wording';

export interface StepProps {
  symbol: PhoneticSymbol;
  head: string;
  /** How far the session has come. */
  marks: ReactNode;
  onNext: () => void;
}

interface LessonProps extends StepProps {
  weak: boolean;
  stats: LanguageStats;
}

function usualMistake(symbol: PhoneticSymbol, { confusions }: LanguageStats): Mistake | undefined {
  return confusions.find(
    ({ asked, recent }) => recent.count > 0 && symbolJudgedBy(asked, symbol.languageCode) === symbol,
  );
}

/** How a sound is made, before its words are practised. A weak one leads with what to change. */
export function Lesson({ symbol, head, marks, onNext, weak, stats }: LessonProps): ReactElement {
  const language = symbol.languageCode;
  const speech = useSpeech(language);
  useEffect(() => announce(`${head}: ${symbol.name}`), [head, symbol]);

  const mistake = weak ? usualMistake(symbol, stats) : undefined;
  const drawn = mistake && correctionFor(mistake.heard, mistake.asked, language) ? mistake : undefined;
  const advice = `${mistake ? `Yours ${describeConfusion(mistake.heard)}. ` : ''}${adviceFor(symbol, mistake)}`;
  return (
    <Screen
      back
      head={head}
      pageTitle={symbol.name}
      pageKey={symbol.id}
      footer={<Button label="Try it in words" icon="microphone" onPress={onNext} />}
    >
      {marks}
      <SymbolHeading symbol={symbol} speech={speech} />
      <MissingVoiceNotice language={language} />
      {weak && (
        <Section title="What to change">
          <Text spoken={spokenTip(advice, language)} style={styles.paragraph}>
            {advice}
          </Text>
          {drawn && <MouthCorrection language={language} asked={drawn.asked} heard={drawn.heard} />}
        </Section>
      )}
      <HowToSay symbol={symbol} withPlate={!drawn} />
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { marginTop: space(3) } });
