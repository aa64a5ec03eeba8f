import { type ReactElement, useEffect, useState } from 'react';

import { useVoices, VOICE_GUIDANCE } from '@/device';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { Button, Dialog, Row, Text } from '@/ui';

import { showMissingVoiceToast } from './use-speech';

// The notice stays on the page, so the toast need not interrupt every symbol.
const toasted = new Set<LanguageCode>();

/** Says why the play buttons are disabled, where they are. */
export function MissingVoiceNotice({ language }: { language: LanguageCode }): ReactElement | null {
  const missing = useVoices(language).status === 'missing';
  const [explaining, setExplaining] = useState(false);
  useEffect(() => {
    if (!missing || toasted.has(language)) return;
    toasted.add(language);
    showMissingVoiceToast(language);
  }, [missing, language]);
  if (!missing) return null;
  return (
    <Row gap={1} wrap>
      <Text variant="gloss" tone="rubric">
        No offline voice installed
      </Text>
      <Button
        kind="plain"
        label="Add one"
        spoken="Add one: how to install a voice"
        onPress={() => setExplaining(true)}
      />
      <Dialog
        visible={explaining}
        title={`Adding a voice for ${LANGUAGE_NAMES[language]}`}
        message={VOICE_GUIDANCE}
        actions={[]}
        cancelLabel="Close"
        onCancel={() => setExplaining(false)}
      />
    </Row>
  );
}
