import type { ReactElement } from 'react';

import { catalogueOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { Entry, Section } from '@/ui';

import { openPairs, openQuiz } from './routes';

/** The way from a language's symbols to its drills. */
export function DrillLinks({ language }: { language: LanguageCode }): ReactElement {
  const contrasts = `Hear and say ${catalogueOf(language).contrasts.length} easily confused contrasts`;
  const quiz = 'Read and write transcriptions';
  return (
    <Section title="Drills">
      <Entry
        chevron
        label={`Minimal pairs. ${contrasts}`}
        title="Minimal pairs"
        detail={contrasts}
        onPress={() => openPairs(language)}
      />
      <Entry
        chevron
        label={`IPA quiz. ${quiz}`}
        title="IPA quiz"
        detail={quiz}
        onPress={() => openQuiz(language)}
      />
    </Section>
  );
}
