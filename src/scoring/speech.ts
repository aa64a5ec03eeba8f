import { err, ok, type Result } from 'neverthrow';

import type { Span } from './alignment/lattice';
import { EMBEDDING_SIZE, type PhoneModel } from './model/phone-model';
import { clamp, mean, sum } from './numbers';
import { isVowel, type LanguageCode } from './phonetics/inventory';
import type { FrontEnd } from './signal/front-end';
import type { Refusal } from './types';
import { isUnderWay, levelsOf } from './under-way';

/** The stretch of a take that holds speech, as the phone model saw it. Every array has one value a frame. */
export interface Speech {
  model: PhoneModel;
  language: LanguageCode;
  /** Where the stretch begins in the take. */
  firstFrame: number;
  frameCount: number;
  underWayAtStart: boolean;
  /** Logits by class: the blank, then the language's sounds. */
  sequence: Float32Array[];
  /** Logits by class: silence, then two halves of each quality. */
  frames: Float32Array[];
  /** A unit vector a frame, one after another. */
  embedding: Float32Array;
  stress: Float32Array;
  /** How much echo and noise hide the speech, from 0 to 1. */
  haze: number;
  /** How far, in logits, speech leads silence in the loud frames. */
  lead: number;
  /** The largest of `frames`. */
  bestLogits: number[];
  pitchHz: number[];
  periodicity: number[];
  /** Under the take's loudest frame. */
  levelDb: number[];
}

/** The trim, under the loudest frame. The margin keeps weak edge sounds such as f, θ and h. */
const TRIM_DB = -40;
const MARGIN_FRAMES = 10;
const MIN_SPEECH_FRAMES = 4;

/** Clean speech leads by 4 or more, and echo lowers that. */
const MIN_SPEECH_LEAD = { clean: 2.8, hazy: 1.5 };
/** The model's best guess at each frame: 0 for no speech, else a frame class. */
function bestClasses(outputs: Float32Array, width: number, start: number, count: number): number[] {
  const classes: number[] = [];
  for (let row = start; row < outputs.length; row += width) {
    let best = row;
    for (let at = row + 1, end = row + count; at < end; at++) if (outputs[at] > outputs[best]) best = at;
    classes.push(best - row);
  }
  return classes;
}

function unitVectors(columns: Float32Array[], frameCount: number): Float32Array {
  const vectors = new Float32Array(frameCount * EMBEDDING_SIZE);
  for (let frame = 0; frame < frameCount; frame++) {
    let squares = 1e-12;
    for (let i = 0; i < EMBEDDING_SIZE; i++) squares += columns[i][frame] * columns[i][frame];
    const length = Math.sqrt(squares);
    for (let i = 0; i < EMBEDDING_SIZE; i++) vectors[frame * EMBEDDING_SIZE + i] = columns[i][frame] / length;
  }
  return vectors;
}

export function findSpeech(
  model: PhoneModel,
  language: LanguageCode,
  outputs: Float32Array,
  { power, pitchHz, periodicity }: Pick<FrontEnd, 'power' | 'pitchHz' | 'periodicity'>,
): Result<Speech, Refusal> {
  const { sounds, qualities, output } = model.languages[language];
  const width = output.biases.length;
  const frameStart = 1 + sounds.length;
  const embeddingStart = frameStart + 1 + 2 * qualities.length;
  const levelDb = levelsOf(power);

  const classes = bestClasses(outputs, width, frameStart, embeddingStart - frameStart);
  const spoken = classes.flatMap((best, frame) => (best > 0 && levelDb[frame] > TRIM_DB ? [frame] : []));
  const hasVowel = spoken.some((frame) => isVowel(qualities[(classes[frame] - 1) >> 1]));
  const leadAt = (frame: number): number =>
    outputs[frame * width + frameStart + classes[frame]] - outputs[frame * width + frameStart];
  if (spoken.length < MIN_SPEECH_FRAMES || !hasVowel) return err('not-speech');

  const firstFrame = Math.max(0, spoken[0] - MARGIN_FRAMES);
  const end = Math.min(power.length, spoken[spoken.length - 1] + 1 + MARGIN_FRAMES);
  const lead = sum(spoken.map((frame) => power[frame] * leadAt(frame))) / sum(power.slice(firstFrame, end));
  const hazeAt = (frame: number): number => outputs[frame * width + embeddingStart + EMBEDDING_SIZE + 1];
  const haze = clamp(mean(spoken.map(hazeAt)), 0, 1);
  if (lead < (1 - haze) * MIN_SPEECH_LEAD.clean + haze * MIN_SPEECH_LEAD.hazy) return err('not-speech');

  const frameCount = end - firstFrame;
  const columns = Array.from({ length: embeddingStart + EMBEDDING_SIZE + 1 }, (_, index) => {
    const column = new Float32Array(frameCount);
    for (let frame = 0, at = firstFrame * width + index; frame < frameCount; frame++, at += width) {
      column[frame] = outputs[at];
    }
    return column;
  });
  return ok({
    model,
    language,
    firstFrame,
    frameCount,
    underWayAtStart: isUnderWay(levelDb, spoken[0]),
    sequence: columns.slice(0, frameStart),
    frames: columns.slice(frameStart, embeddingStart),
    embedding: unitVectors(columns.slice(embeddingStart), frameCount),
    stress: columns[embeddingStart + EMBEDDING_SIZE],
    haze,
    lead,
    bestLogits: classes.slice(firstFrame, end).map((best, frame) => columns[frameStart + best][frame]),
    pitchHz: pitchHz.slice(firstFrame, end),
    periodicity: periodicity.slice(firstFrame, end),
    levelDb: levelDb.slice(firstFrame, end),
  });
}

/** One word out of a longer stretch. */
export function sliceSpeech(speech: Speech, { start, end }: Span): Speech {
  const part = (column: Float32Array): Float32Array => column.subarray(start, end);
  return {
    ...speech,
    firstFrame: speech.firstFrame + start,
    frameCount: end - start,
    sequence: speech.sequence.map(part),
    frames: speech.frames.map(part),
    embedding: speech.embedding.subarray(start * EMBEDDING_SIZE, end * EMBEDDING_SIZE),
    stress: part(speech.stress),
    bestLogits: speech.bestLogits.slice(start, end),
    pitchHz: speech.pitchHz.slice(start, end),
    periodicity: speech.periodicity.slice(start, end),
    levelDb: speech.levelDb.slice(start, end),
  };
}
