import type { ReactElement } from 'react';

import { nameOfPhone } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { Ipa, Plate } from '@/ui';

import { correctionFor } from './correction';
import { Legend } from './legend';
import { MouthViews } from './mouth-views';

interface MouthCorrectionProps {
  language: LanguageCode;
  asked: string;
  /** A phone of any language. */
  heard: string;
}

/** The learner's sound moving to the target. Nothing is drawn for a dropped sound or a wrong length. */
export function MouthCorrection({ language, asked, heard }: MouthCorrectionProps): ReactElement | null {
  const correction = correctionFor(heard, asked, language);
  if (!correction) return null;
  const { from, to, target, advice } = correction;
  const named = (role: string, ipa: string): ReactElement => (
    <Ipa variant="small" spoken={`${role}: ${nameOfPhone(ipa, language)}`}>
      {`${role} ${ipa}`}
    </Ipa>
  );
  return (
    <Plate caption={advice}>
      <MouthViews
        key={`${heard} ${asked}`}
        segment={target}
        from={from}
        to={to}
        legend={<Legend dashed={named('yours', heard)} solid={named('target', asked)} />}
      />
    </Plate>
  );
}
