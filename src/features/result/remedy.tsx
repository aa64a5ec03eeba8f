import type { ReactElement } from 'react';

import { contrastForPhones } from '@/catalogue';
import { MouthCorrection } from '@/features/mouth';
import { openDrill } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import { Button } from '@/ui';

interface RemedyProps {
  language: LanguageCode;
  asked: string;
  heard: string;
  /** Closes the sheet, which would otherwise cover the drill. */
  onLeave: () => void;
}

/** For a known mistake: the mouth moving from the sound heard to the target, and the drill that tells them apart. */
export function Remedy({ language, asked, heard, onLeave }: RemedyProps): ReactElement {
  const contrast = contrastForPhones(asked, heard, language);
  return (
    <>
      <MouthCorrection language={language} asked={asked} heard={heard} />
      {contrast && (
        <Button
          kind="outline"
          label="Drill these two sounds"
          onPress={() => {
            onLeave();
            openDrill(contrast.id);
          }}
        />
      )}
    </>
  );
}
