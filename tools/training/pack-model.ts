import { readFileSync } from 'node:fs';

import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import { writeAsset } from '@/scoring/model/binary-asset';
import type { Calibration } from '@/scoring/model/calibration';
import { type DenseLayer, OUTPUT_GROUP } from '@/scoring/model/dense';
import { MODEL_FORMAT } from '@/scoring/model/phone-model';

interface Layer {
  weights: number[];
  biases: number[];
}

/** What training/export.py writes. */
export interface TrainedModel {
  network: {
    stem: Layer;
    blocks: { depthwise: number[]; pointwise: Layer }[];
    languages: Record<LanguageCode, { sounds: string[]; qualities: string[]; output: Layer }>;
    universal: string[];
    prototypes: number[];
  };
  /** One generated clip's hops (mel decibels, periodicity, log₂ of pitch), and PyTorch's outputs at every eighth frame. */
  check: { language: LanguageCode; hops: number[][]; outputs: number[][] };
}

export const readTrainedModel = (path: string): TrainedModel =>
  JSON.parse(readFileSync(path, 'utf8')) as TrainedModel;

/** Rounds each output's weights to 8 bits, and pads the outputs to whole groups. */
function quantise({ weights, biases }: Layer): DenseLayer {
  const size = weights.length / biases.length;
  const count = OUTPUT_GROUP * Math.ceil(biases.length / OUTPUT_GROUP);
  const layer = {
    weights: new Int8Array(count * size),
    scales: new Float32Array(count),
    biases: new Float32Array(count),
  };
  layer.biases.set(biases);
  biases.forEach((_, output) => {
    const row = weights.slice(output * size, (output + 1) * size);
    const scale = Math.max(1e-12, ...row.map(Math.abs)) / 127;
    layer.scales[output] = scale;
    const place = output % OUTPUT_GROUP;
    row.forEach((weight, input) => {
      layer.weights[(output - place) * size + input * OUTPUT_GROUP + place] = Math.round(weight / scale);
    });
  });
  return layer;
}

export function packModel({ network }: TrainedModel, calibration: Calibration): Uint8Array {
  const { stem, blocks, languages, universal, prototypes } = network;
  return writeAsset({
    format: MODEL_FORMAT,
    stem: quantise(stem),
    blocks: blocks.map(({ depthwise, pointwise }) => ({
      depthwise: Float32Array.from(depthwise),
      pointwise: quantise(pointwise),
    })),
    languages: Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, { ...languages[code], output: quantise(languages[code].output) }]),
    ),
    universal,
    prototypes: Float32Array.from(prototypes),
    calibration,
  });
}
