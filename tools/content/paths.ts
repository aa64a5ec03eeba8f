import { join } from 'node:path';

import { PROJECT_ROOT } from '../project-root';

export const CONTENT_FOLDER = join(PROJECT_ROOT, 'content');
export const WORD_LIST_FILE = join(CONTENT_FOLDER, 'japanese-word-list.json');
export const GENERATED_FOLDER = join(PROJECT_ROOT, 'src/catalogue/generated');
