import { resolve } from 'node:path';

import { type Command, Option } from 'commander';

import { EXIT_FAILED, newCommand, wholeNumber } from '../cli/conventions';

interface Options {
  batch?: string;
  root?: string;
  language?: string;
  text?: string;
  ipa?: string;
  target?: number;
  feature?: string;
  reference?: string[];
  json?: boolean;
}

const ONE_TAKE = ['language', 'text', 'ipa', 'target', 'feature', 'reference'];

const HELP = `
Examples:
  score take.wav --language en --text ship
  score take.m4a --language de --ipa "/'bi:tən/" --target 1
  score --batch takes.jsonl

A batch has one JSON request a line, and each gets one line of JSON in answer:
  {"audio": "take.wav", "language": "en", "text": "ship"}

Exit status: 0 when the take was scored or the whole batch answered,
1 when it was not, 2 for wrong usage.`;

function problemWith(audio: string | undefined, { batch, language, text, ipa }: Options): string | null {
  if (batch) return audio ? 'give a recording or --batch, not both' : null;
  if (!audio) return 'give a recording to score, or --batch';
  if (!language) return 'say which language it is in, with --language';
  return text || ipa ? null : 'say what was to be said, with --text or --ipa';
}

/** Paths that are typed start at `cwd`. */
export function scoreCommand(cwd: string): Command {
  return newCommand('score')
    .summary('score recordings as the app would')
    .description('Score a recording of up to 30 s (WAV, MP3, FLAC, Ogg, Opus or M4A) as the app would.')
    .argument('[audio]', 'the recording')
    .option('-l, --language <code>', 'en, fr, ja or de')
    .addOption(new Option('-t, --text <word>', "one of the app's example words").conflicts('ipa'))
    .option('-i, --ipa <transcription>', 'any word or phrase, in IPA')
    .option('--target <index>', 'the phone being practised, counted from 0', wholeNumber)
    .option('--feature <name>', 'what is practised there: sound (the default), stress or accent')
    .option(
      '--reference <audio>',
      'a native recording to compare with; may be repeated',
      (path, paths?: string[]) => [...(paths ?? []), path],
    )
    .option('--json', 'answer as a batch does')
    .addOption(
      new Option('--batch <file>', 'score a file of requests; - for standard input').conflicts(ONE_TAKE),
    )
    .option('--root <folder>', "where relative paths start (default: the batch file's folder)")
    .addHelpText('after', HELP)
    .action(async (audio: string | undefined, options: Options, command: Command) => {
      const problem = problemWith(audio, options);
      if (problem) command.error(`error: ${problem}`);

      // Loaded late, so that help and serving start at once.
      const { runBatch, runOne } = await import('./run');
      const { batch, root, reference, json = false } = options;
      const succeeded = batch
        ? await runBatch(batch, root, cwd)
        : await runOne({ ...options, audio, references: reference }, resolve(cwd, root ?? '.'), json);
      if (!succeeded) process.exitCode = EXIT_FAILED;
    });
}
