import type { ReactElement } from 'react';

import { LANGUAGES } from '@/catalogue';
import type { LanguageCode } from '@/scoring';

import { Segments } from './segments';

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

interface LanguageSegmentsProps {
  value: LanguageCode;
  onChange: (language: LanguageCode) => void;
}

export function LanguageSegments(props: LanguageSegmentsProps): ReactElement {
  return <Segments label="Language" options={OPTIONS} {...props} />;
}
