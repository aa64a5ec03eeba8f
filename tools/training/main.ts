import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { program } from 'commander';

import { calibrate } from '../calibration/calibrate';
import { readNativeClips } from '../corpus/corpus';
import { withCorpus } from '../corpus/corpus-argument';
import { isSetAside } from '../corpus/voices';
import { buildReferences } from '../references/build-references';
import { SHIPPED_ASSETS } from '../score/assets';
import { packModel, readTrainedModel, type TrainedModel } from './pack-model';
import { prepareTrainingData } from './prepare';
import { runTrainerScript, setUpPython } from './python';

const STEPS = { first: '9000', strangers: '9000', final: '16600' };
const CHECK_FIXTURE = join(__dirname, '../../src/scoring/model/pytorch-outputs.json');

const rounded = (_: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;

async function train(corpus: string, { work }: { work: string }): Promise<void> {
  setUpPython();
  await prepareTrainingData(corpus, work);

  const runStage = (name: keyof typeof STEPS, ...options: string[]): TrainedModel => {
    runTrainerScript('train.py', [work, name, '--steps', STEPS[name], ...options]);
    return readTrainedModel(join(work, `${name}.json`));
  };

  // Until the last stage the model never hears the voices set aside, so they show how far it can be trusted with strangers.
  runStage('first', '--set-aside');
  const strangers = runStage('strangers', '--set-aside', '--start-from', 'first');
  const calibration = await calibrate(corpus, strangers);
  const tuning = join(work, 'set-aside');
  mkdirSync(tuning, { recursive: true });
  writeFileSync(join(tuning, 'model.bin'), packModel(strangers, calibration));
  await buildReferences(
    corpus,
    tuning,
    readNativeClips(corpus).filter((clip) => !isSetAside(clip)),
  );

  const final = runStage('final', '--start-from', 'strangers');
  writeFileSync(join(SHIPPED_ASSETS, 'model.bin'), packModel(final, calibration));
  writeFileSync(CHECK_FIXTURE, `${JSON.stringify(final.check, rounded)}\n`);
  await buildReferences(corpus, SHIPPED_ASSETS);
}

void withCorpus(program)
  .name('train')
  .description('Trains and calibrates the phone model, and rebuilds the references. Run it again to resume.')
  .option('--work <folder>', 'where features and checkpoints are kept', 'build/training')
  .action(train)
  .parseAsync();
