import { createReadStream } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { REFUSAL_ADVICE } from '@/scoring';

import { describeError } from '../describe-error';
import { answerOf } from './answer';
import { scoreBatch } from './batch';
import { formatReport } from './report';
import { RequestScorer } from './request-scorer';

/** Prints the result for one take, and resolves to whether it was scored. */
export async function runOne(request: unknown, root: string, asJson: boolean): Promise<boolean> {
  const outcome = await new RequestScorer(root).examine(request);
  if (asJson) console.log(JSON.stringify(answerOf(outcome)));
  else if ('error' in outcome) console.error(`error: ${outcome.error}`);
  else if ('refusal' in outcome) console.error(`Not scored. ${REFUSAL_ADVICE[outcome.refusal]}`);
  else console.log(formatReport(outcome, process.stdout.isTTY && process.stdout.hasColors()));
  return 'assessment' in outcome;
}

/** Prints a JSON line for each request, and resolves to whether the whole batch was read. */
export async function runBatch(batch: string, root: string | undefined, cwd: string): Promise<boolean> {
  const path = resolve(cwd, batch);
  const scorer = new RequestScorer(resolve(cwd, root ?? dirname(path)));
  async function* lines(): AsyncGenerator<string> {
    const input = batch === '-' ? process.stdin : createReadStream(path);
    for await (const answer of scoreBatch(input, scorer)) yield `${JSON.stringify(answer)}\n`;
  }
  try {
    await pipeline(lines, process.stdout, { end: false });
    return true;
  } catch (error) {
    // A reader such as `head` has seen enough.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return true;
    console.error(`error: cannot read the batch ${batch}: ${describeError(error)}`);
    return false;
  }
}
