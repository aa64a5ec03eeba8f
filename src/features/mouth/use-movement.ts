import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { clamp } from '@/scoring/numbers';

/** Long enough to see where the movement starts. */
const HOLD_MS = 600;
const MOVE_MS = 900;
const ease = Easing.inOut(Easing.quad);

interface Movement {
  /** From 0 to 1. */
  progress: number;
  /** Missing where nothing moves, as under Reduce Motion. */
  replay?: () => void;
}

/** Plays once on arrival and rests at the end. */
export function useMovement(hasMovement: boolean): Movement {
  const isAnimated = !useReducedMotion() && hasMovement;
  const [progress, setProgress] = useState(0);
  const [plays, setPlays] = useState(0);

  useEffect(() => {
    if (!isAnimated) return;
    let startMs: number | undefined;
    let frame = requestAnimationFrame(function step(nowMs) {
      startMs ??= nowMs;
      const elapsed = clamp((nowMs - startMs - HOLD_MS) / MOVE_MS, 0, 1);
      setProgress(ease(elapsed));
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isAnimated, plays]);

  return isAnimated ? { progress, replay: () => setPlays((count) => count + 1) } : { progress: 1 };
}
