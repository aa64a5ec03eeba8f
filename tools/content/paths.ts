import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

export const CONTENT_FOLDER = join(ROOT, 'content');
export const WORD_LIST_FILE = join(CONTENT_FOLDER, 'japanese-word-list.json');
export const GENERATED_FOLDER = join(ROOT, 'src/catalogue/generated');
