import Papa from 'papaparse';
import { symbolById } from '@/catalogue';
import { LANGUAGE_NAMES } from '@/scoring';
import type { StorageResult } from '../connection';
import { wallClockOf } from '../local-day';
import type { OnProgress } from '../progress';
import { type Attempt, type DrillAttempt, isScored, type ScoredAttempt } from '../schema';
import type { PracticeStorage } from '../storage';
import { walkAttempts } from './walk';

type Cell = string | number | null | undefined;

/** Without it, Excel reads the file in a legacy code page and garbles IPA and kana. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run, with the full-width forms that Japanese Excel accepts. */
const FORMULA = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

const scored =
  (cell: (attempt: ScoredAttempt) => Cell) =>
  (attempt: Attempt): Cell =>
    isScored(attempt) ? cell(attempt) : null;
const drilled =
  (cell: (attempt: DrillAttempt) => Cell) =>
  (attempt: Attempt): Cell =>
    isScored(attempt) ? null : cell(attempt);

const COLUMNS: Record<string, (attempt: Attempt) => Cell> = {
  'local time': (attempt) => wallClockOf(attempt).replace('T', ' '),
  language: (attempt) => LANGUAGE_NAMES[attempt.languageCode],
  kind: (attempt) => attempt.kind,
  word: (attempt) => attempt.wordText,
  phones: scored(({ phones }) => phones.map(({ ipa }) => ipa).join(' ')),
  symbol: scored((take) =>
    take.kind === 'practice' ? (symbolById(take.symbolId)?.glyph ?? take.symbolId) : null,
  ),
  total: scored((take) => take.total),
  sound: scored((take) => take.soundScore),
  length: scored((take) => take.lengthScore),
  pitch: scored((take) => take.pitchScore),
  'heard instead': scored(({ phones }) =>
    phones.flatMap(({ ipa, heard }) => (heard === undefined ? [] : `${ipa} → ${heard || '∅'}`)).join(' | '),
  ),
  'drill item': drilled((drill) => drill.itemId),
  'drill answer': drilled((drill) => drill.answer),
  'drill result': drilled((drill) => (drill.right ? 'right' : 'wrong')),
  'time (UTC)': (attempt) => attempt.createdAt,
};

const csvOf = (rows: Cell[][]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

export function exportCsv(
  { connection }: PracticeStorage,
  append: (text: string) => void,
  onProgress?: OnProgress,
): StorageResult<void> {
  const cells = Object.values(COLUMNS);
  const writePage = (page: Attempt[]): void =>
    append(csvOf(page.map((attempt) => cells.map((cell) => cell(attempt)))));
  return connection
    .run(async () => append(BYTE_ORDER_MARK + csvOf([Object.keys(COLUMNS)])))
    .andThen(() => walkAttempts(connection, writePage, onProgress));
}
