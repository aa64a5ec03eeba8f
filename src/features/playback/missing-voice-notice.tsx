import { type ReactElement, useEffect } from 'react';

import { useVoices, VOICE_GUIDANCE } from '@/device';
import type { LanguageCode } from '@/scoring';
import { Notice } from '@/ui';

import { showMissingVoiceToast } from './use-speech';

// The notice stays on the page, so the toast need not interrupt every symbol.
const toasted = new Set<LanguageCode>();

/** Says why the play buttons are disabled, where they are. */
export function MissingVoiceNotice({ language }: { language: LanguageCode }): ReactElement | null {
  const missing = useVoices(language).status === 'missing';
  useEffect(() => {
    if (!missing || toasted.has(language)) return;
    toasted.add(language);
    showMissingVoiceToast(language);
  }, [missing, language]);
  return missing ? <Notice title="No offline voice installed" message={VOICE_GUIDANCE} /> : null;
}
