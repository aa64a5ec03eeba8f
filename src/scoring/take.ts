import type { Result } from 'neverthrow';

import { checkLevel } from './gate';
import { Cepstra } from './model/cepstra';
import { Network } from './model/network';
import type { PhoneModel } from './model/phone-model';
import type { LanguageCode } from './phonetics/inventory';
import { FrontEnd } from './signal/front-end';
import { SAMPLE_RATE_HZ } from './signal/mel-spectrum';
import { findSpeech, type Speech } from './speech';
import type { Refusal } from './types';
import { isUnderWay, levelsOf } from './under-way';

/** One recording, analysed and ready to be compared with any word of its language. */
export interface Take {
  /** 16 kHz mono. */
  samples: Float32Array;
  durationMs: number;
  /** The speaker had begun before the microphone opened. */
  startsMidSpeech: boolean;
  /** The part that holds the word, or why there is none to score. */
  speech: Result<Speech, Refusal>;
}

/** Analyses a take while it is being spoken, so that little is left to do when it ends. */
export class TakeAnalyser {
  private readonly frontEnd: FrontEnd;
  private readonly network: Network;

  constructor(
    private readonly model: PhoneModel,
    private readonly language: LanguageCode,
  ) {
    const cepstra = new Cepstra();
    this.network = new Network(model.stem, model.blocks, model.languages[language].output);
    this.frontEnd = new FrontEnd((melPower, pitch) => this.network.pushHop(cepstra.next(melPower, pitch)));
  }

  /** Mono samples, in buffers of any size. The rate may change between calls. */
  push(samples: Float32Array, sampleRateHz: number): void {
    this.frontEnd.push(samples, sampleRateHz);
  }

  finish(): Take {
    const samples = this.frontEnd.finish();
    const outputs = this.network.finish();
    const durationMs = (1000 * samples.length) / SAMPLE_RATE_HZ;
    const speech = checkLevel(samples, durationMs, this.frontEnd.power).andThen(() =>
      findSpeech(this.model, this.language, outputs, this.frontEnd),
    );
    const startsMidSpeech = speech.match(
      ({ underWayAtStart }) => underWayAtStart,
      (refusal) => refusal === 'not-speech' && isUnderWay(levelsOf(this.frontEnd.power)),
    );
    return { samples, durationMs, speech, startsMidSpeech };
  }
}

export function analyseTake(
  model: PhoneModel,
  language: LanguageCode,
  samples: Float32Array,
  sampleRateHz: number,
): Take {
  const analyser = new TakeAnalyser(model, language);
  analyser.push(samples, sampleRateHz);
  return analyser.finish();
}
