import { join } from 'node:path';

import { PROJECT_ROOT } from '../project-root';

export const CLIPS_FOLDER = join(PROJECT_ROOT, 'e2e/clips');

/** The committed recording of eSpeak NG saying a catalogue word, such as "en.ship". */
export const clipOf = (wordId: string): string => join(CLIPS_FOLDER, `${wordId}.wav`);
