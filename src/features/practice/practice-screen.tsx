import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { exampleById, symbolById } from '@/catalogue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { announce, IconButton } from '@/ui';

import { PracticePanel } from './practice-panel';
import { PractisedSymbol, PracticeHint } from './practised-symbol';

export function PracticeScreen(): ReactElement {
  const { exampleId } = useLocalSearchParams<{ exampleId: string }>();
  const example = exampleById(exampleId);
  const symbol = example && symbolById(example.symbolId);
  if (!example || !symbol) return <NotFoundScreen />;

  const { examples } = symbol;
  const index = examples.findIndex(({ id }) => id === example.id);
  const step = (by: number): void => {
    const { id, word } = examples[(index + by + examples.length) % examples.length];
    router.setParams({ exampleId: id });
    announce(word.text);
  };
  return (
    <PracticePanel
      target={example}
      head={`Word ${index + 1} of ${examples.length}`}
      above={<PractisedSymbol symbol={symbol} />}
      below={<PracticeHint example={example} />}
      beside={{
        left: <IconButton icon="previous" tone="faded" label="Previous example" onPress={() => step(-1)} />,
        right: <IconButton icon="forward" tone="faded" label="Next example" onPress={() => step(1)} />,
      }}
      next={{ label: 'Next word', onPress: () => step(1) }}
    />
  );
}
