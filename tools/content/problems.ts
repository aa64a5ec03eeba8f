import type { Result } from 'neverthrow';

import type { LanguageCode } from '@/scoring';

import type { LanguageSource } from './schema';

/** Where a problem lies: a file of the language's folder, and an entry in it. */
export type Entry = [file: keyof LanguageSource, name: string];

/** Gathers every problem in a language, so that one run of the build names them all. */
export class Problems {
  readonly messages: string[] = [];

  constructor(private readonly language: LanguageCode) {}

  add([file, name]: Entry, problem: string | undefined): void {
    if (problem) this.messages.push(`${this.language}/${file}.yaml: ${name}: ${problem}`);
  }

  /** The value as a list of one, or no value and a problem noted: made for flatMap. */
  keep<T>(entry: Entry, result: Result<T, string>): T[] {
    if (result.isOk()) return [result.value];
    this.add(entry, result.error);
    return [];
  }

  addRepeats(entry: Entry, names: string[]): void {
    for (const name of new Set(names.filter((each, index) => names.indexOf(each) !== index))) {
      this.add(entry, `"${name}" appears twice`);
    }
  }
}
