import { describeError } from '../describe-error';
import { mapWithProgress } from '../progress';
import { encodeWord } from './encode';
import { type PreparedClip, writePacks } from './packs';
import { originPathOf, type Source, suitsAStore } from './sources';
import type { Supplier } from './supplier';

const FAILURES_SHOWN = 20;

/** Writes the voices that can be had, and resolves to whether that was all of them. */
export async function prepareVoices(listed: Source[], supply: Supplier, folder: string): Promise<boolean> {
  const licensed = listed.filter(suitsAStore);
  const sources = licensed.filter(originPathOf);
  console.log(
    `Of ${listed.length} recordings, ${listed.length - licensed.length} are left out for their licence ` +
      `and ${licensed.length - sources.length} for having no file origin.`,
  );

  const clips: PreparedClip[] = [];
  const failures: string[] = [];
  await mapWithProgress('Voices', sources, async (source) => {
    try {
      clips.push({ source, mp3: await encodeWord(await supply(source)) });
    } catch (error) {
      failures.push(`${source.word.id} (${source.origin}): ${describeError(error)}`);
    }
  });

  for (const failure of failures.slice(0, FAILURES_SHOWN)) console.error(`Left out ${failure}`);
  if (failures.length > FAILURES_SHOWN) console.error(`… and ${failures.length - FAILURES_SHOWN} more.`);
  if (clips.length === 0) {
    console.error('No recording could be prepared, so nothing was changed.');
    return false;
  }

  writePacks(folder, clips);
  const words = new Set(clips.map(({ source }) => source.word.id)).size;
  const megabytes = clips.reduce((sum, { mp3 }) => sum + mp3.length, 0) / 1e6;
  console.log(
    `Prepared ${clips.length} recordings of ${words} words (${megabytes.toFixed(1)} MB) in ${folder}`,
  );
  return failures.length === 0;
}
