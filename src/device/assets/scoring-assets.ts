import { ResultAsync, type Result } from 'neverthrow';
import {
  readPhoneModel,
  readReferenceBank,
  type LanguageCode,
  type PhoneModel,
  type ReferenceBank,
} from '@/scoring';
import { readAsset } from './read-asset';
import { MODEL_FILE, REFERENCE_FILES } from './scoring-files';
import type { AssetModule } from './types';

/** Keeps only the latest file that was read, and forgets a failure so that the next call tries again. */
function latestOf<T>(
  parse: (bytes: Uint8Array) => Result<T, string>,
): (file: AssetModule) => ResultAsync<T, string> {
  let latest: { file: AssetModule; result: ResultAsync<T, string> } | undefined;
  return (file) => {
    if (latest?.file !== file) {
      const result = ResultAsync.fromPromise(readAsset(file), String)
        .andThen(parse)
        .orTee(() => (latest = undefined));
      latest = { file, result };
    }
    return latest.result;
  };
}

const readModel = latestOf(readPhoneModel);
const readReferences = latestOf(readReferenceBank);

export function loadModel(): ResultAsync<PhoneModel, string> {
  return readModel(MODEL_FILE);
}

/** One language's references are in memory at a time. */
export function loadReferences(language: LanguageCode): ResultAsync<ReferenceBank, string> {
  return readReferences(REFERENCE_FILES[language]);
}
