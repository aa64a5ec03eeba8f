import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Result } from 'neverthrow';

import {
  type LanguageCode,
  type PhoneModel,
  readPhoneModel,
  readReferenceBank,
  type ReferenceBank,
} from '@/scoring';

/** The installed command is bundled into dist/cli, which lies as deep as this file. */
export const SHIPPED_ASSETS = join(__dirname, '../../assets/scoring');

/** The phone model and the reference banks of a folder, each read on first use. Throws if one is bad. */
export class ScoringAssets {
  private phoneModel?: PhoneModel;
  private readonly banks: Partial<Record<LanguageCode, ReferenceBank>> = {};

  constructor(private readonly folder: string = SHIPPED_ASSETS) {}

  model(): PhoneModel {
    return (this.phoneModel ??= this.read('model.bin', readPhoneModel));
  }

  bank(language: LanguageCode): ReferenceBank {
    return (this.banks[language] ??= this.read(`references-${language}.bin`, readReferenceBank));
  }

  private read<Asset>(name: string, parse: (bytes: Uint8Array) => Result<Asset, string>): Asset {
    const path = join(this.folder, name);
    const asset = parse(new Uint8Array(readFileSync(path)));
    if (asset.isErr()) throw new Error(`cannot use ${path}: ${asset.error}`);
    return asset.value;
  }
}
