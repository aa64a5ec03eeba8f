import { Result } from 'neverthrow';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { Answer } from './answer';
import type { RequestScorer } from './request-scorer';

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

/** One answer for each line that is not blank, in order. Throws only if the input cannot be read as text. */
export async function* scoreBatch(input: Readable, scorer: RequestScorer): AsyncGenerator<Answer> {
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (lineNumber === 1 && line.includes('\0')) throw new Error('it is not text in UTF-8');
    // This also drops a byte order mark.
    const text = line.trim();
    if (!text) continue;
    const request = parseJson(text);
    yield request.isOk()
      ? await scorer.score(request.value)
      : { error: `line ${lineNumber} is not valid JSON` };
  }
}
