import { randomUUID } from 'expo-crypto';
import { databaseHost } from '@/device/database';
import { recordingFiles } from '@/device/recordings';
import { SCORER_VERSION } from '@/scoring';
import { PracticeStorage } from './storage';

export const storage = new PracticeStorage({
  host: databaseHost,
  files: recordingFiles,
  now: () => new Date(),
  newId: randomUUID,
  scorerVersion: SCORER_VERSION,
});
