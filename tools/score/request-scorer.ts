import { resolve } from 'node:path';

import { catalogueOf } from '@/catalogue';
import { assess, chooseTips, type Reference, referenceFrom } from '@/scoring';

import { type Answer, answerOf, type Outcome } from './answer';
import { ScoringAssets } from './assets';
import { parseRequest, type Request } from './request';
import { TakeCache } from './takes';
import { type Task, taskFor } from './task';

/** Gives the app's own verdict on recordings in files. Relative paths start at `root`. */
export class RequestScorer {
  private readonly takes = new TakeCache(() => this.assets.model());

  constructor(
    private readonly root: string,
    private readonly assets: ScoringAssets = new ScoringAssets(),
  ) {}

  /** Takes a parsed line of a batch. Never rejects: a bad line is answered with its error. */
  async score(line: unknown): Promise<Answer> {
    return answerOf(await this.examine(line));
  }

  async examine(line: unknown): Promise<Outcome> {
    const asked = parseRequest(line).andThen((request) =>
      taskFor(request).map((task) => ({ request, task })),
    );
    if (asked.isErr()) return { error: asked.error };
    return this.judge(asked.value.request, asked.value.task).catch((error: Error) => ({
      error: error.message,
    }));
  }

  private async judge(request: Request, task: Task): Promise<Outcome> {
    const take = await this.takes.read(resolve(this.root, request.audio), request.language);
    const references = await this.referencesFor(request, task);
    return assess(take, { ...task.prompt, references }).match<Outcome>(
      (assessment) => ({
        task,
        assessment,
        tips: chooseTips(assessment, catalogueOf(request.language).tips, task.symbolId),
      }),
      (refusal) => ({ refusal }),
    );
  }

  private async referencesFor(
    { references, language }: Request,
    { word, prompt }: Task,
  ): Promise<Reference[]> {
    if (!references) return word ? this.assets.bank(language).referencesFor(word) : [];
    const usable: Reference[] = [];
    for (const path of references) {
      const reference = referenceFrom(
        await this.takes.read(resolve(this.root, path), language),
        prompt.phones,
      );
      if (reference) usable.push(reference);
    }
    return usable;
  }
}
