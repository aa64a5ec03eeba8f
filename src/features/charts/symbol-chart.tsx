import type { ReactElement } from 'react';

import { catalogueOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';

import type { BestScores } from './chart-cell';
import { ConsonantTable } from './consonant-table';
import { VowelCharts } from './vowel-chart';

interface SymbolChartProps {
  language: LanguageCode;
  group: 'vowel' | 'consonant';
  bestScores: BestScores;
}

export function SymbolChart({ language, group, bestScores }: SymbolChartProps): ReactElement {
  const Chart = group === 'vowel' ? VowelCharts : ConsonantTable;
  return <Chart symbols={catalogueOf(language).symbols} bestScores={bestScores} />;
}
