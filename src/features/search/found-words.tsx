import { type ReactElement, useState } from 'react';

import type { ExampleWord } from '@/catalogue';
import type { Speech } from '@/features/playback';
import { ExampleEntry } from '@/features/symbols/example-entry';
import { Button, Section, space, Text } from '@/ui';

/** Few, since they are drawn again at every letter. */
const FIRST_WORDS = 8;
const MORE_WORDS = 24;

export function FoundWords({ examples, speech }: { examples: ExampleWord[]; speech: Speech }): ReactElement {
  // Asking for more holds only for these results.
  const [asked, setAsked] = useState({ examples, count: FIRST_WORDS });
  const count = asked.examples === examples ? asked.count : FIRST_WORDS;
  const hasMore = examples.length > count;
  return (
    <Section
      title="Words"
      action={hasMore && <Text variant="gloss">{`${count} of ${examples.length}`}</Text>}
    >
      {examples.slice(0, count).map((example) => (
        <ExampleEntry key={example.id} example={example} speech={speech} />
      ))}
      {hasMore && (
        <Button
          kind="plain"
          label="Show more words"
          onPress={() => setAsked({ examples, count: count + MORE_WORDS })}
          style={{ marginTop: space(2) }}
        />
      )}
    </Section>
  );
}
