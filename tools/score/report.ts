import { styleText } from 'node:util';

import { markPhone } from '@/features/result/phone-marks';
import { type Assessment, formatTranscription, type PhoneScore, type Tip } from '@/scoring';
import { scoreTone } from '@/ui/score-tone';

import type { Task } from './task';

const BAR_WIDTH = 20;
const LABEL_WIDTH = 8;
const MARKS = { good: '✓', close: '~', off: '✗' };
const COLOURS = { good: 'green', close: 'yellow', rubric: 'red' } as const;

/** Combining marks take no column. */
const pad = (label: string): string => label + ' '.repeat(LABEL_WIDTH - label.replace(/\p{M}/gu, '').length);

function remarksOn({ heard, added, addedBefore }: PhoneScore): string[] {
  return [
    addedBefore && `${addedBefore} was added before it`,
    heard === '' ? 'not heard' : heard && `sounded closer to ${heard}`,
    added && `${added} was added after it`,
  ].filter((remark): remark is string => Boolean(remark));
}

/** A result for a person to read. */
export function formatReport(
  { task, assessment, tips }: { task: Task; assessment: Assessment; tips: Tip[] },
  inColour: boolean,
): string {
  const paint: typeof styleText = (style, text) => (inColour ? styleText(style, text) : text);
  const row = (label: string, score: number, remark = ''): string => {
    const filled = Math.round((score * BAR_WIDTH) / 100);
    const bar =
      paint(COLOURS[scoreTone(score)], '━'.repeat(filled)) + paint('dim', '·'.repeat(BAR_WIDTH - filled));
    return `  ${pad(label)}${String(score).padStart(3)}  ${bar}  ${remark}`.trimEnd();
  };

  const { word, prompt } = task;
  const { total, sound, length, pitch, phones } = assessment;
  const heading = [
    word && paint('bold', word.text),
    word?.reading !== word?.text && word?.reading,
    `/${formatTranscription(prompt.phones)}/`,
    word?.meaning && paint('dim', `‘${word.meaning}’`),
  ];
  return [
    [heading.filter(Boolean).join('  ')],
    [
      row('Total', total),
      row('Sound', sound),
      row('Length', length),
      pitch === null ? `  ${pad('Pitch')}  –  no voice to follow` : row('Pitch', pitch),
    ],
    phones.map((phone, index) =>
      row(
        `${MARKS[markPhone(assessment, index).verdict]} ${phone.ipa}`,
        phone.score,
        remarksOn(phone).join('; '),
      ),
    ),
    tips.map(({ text }) => `• ${text}`),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
