import { haptic } from '@/device';
import { type DrillAnswer, storage } from '@/storage';

/** Lets the hand feel the verdict, and stores it. Storage reports its own failures. */
export function saveAnswer(answer: DrillAnswer): void {
  haptic(answer.right ? 'success' : 'warning');
  void storage.saveDrill(answer);
}
