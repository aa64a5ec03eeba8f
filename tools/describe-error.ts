import { getSystemErrorMap } from 'node:util';

/** "no such file or directory" for a system error, with no code or path; otherwise the message. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { errno } = error as NodeJS.ErrnoException;
  return (errno && getSystemErrorMap().get(errno)?.[1]) || error.message;
}
