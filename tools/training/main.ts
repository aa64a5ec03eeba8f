import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { program } from 'commander';

import { calibrate } from '../calibration/calibrate';
import { readNativeClips } from '../corpus/corpus';
import { withCorpus } from '../corpus/corpus-argument';
import { isSetAside } from '../corpus/voices';
import { buildReferences } from '../references/build-references';
import { SHIPPED_ASSETS } from '../score/assets';
import { packModel, readTrainedModel } from './pack-model';
import { prepareTrainingData } from './prepare';
import { runTrainerScript, setUpPython } from './python';

const FIRST_STEPS = 28_000;
const FINAL_STEPS = 12_000;
const CHECK_FIXTURE = join(__dirname, '../../src/scoring/model/pytorch-outputs.json');

const rounded = (_: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;

async function train(corpus: string, { work }: { work: string }): Promise<void> {
  setUpPython();
  await prepareTrainingData(corpus, work);

  // The first model never hears the voices set aside, so they show how far it can be trusted with strangers.
  runTrainerScript('train.py', [work, 'strangers', '--steps', String(FIRST_STEPS), '--set-aside']);
  const first = readTrainedModel(join(work, 'strangers.json'));
  const calibration = await calibrate(corpus, first);
  const tuning = join(work, 'set-aside');
  mkdirSync(tuning, { recursive: true });
  writeFileSync(join(tuning, 'model.bin'), packModel(first, calibration));
  await buildReferences(
    corpus,
    tuning,
    readNativeClips(corpus).filter((clip) => !isSetAside(clip)),
  );

  runTrainerScript('train.py', [work, 'final', '--steps', String(FINAL_STEPS), '--start-from', 'strangers']);
  const final = readTrainedModel(join(work, 'final.json'));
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
