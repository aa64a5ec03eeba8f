import { useSyncExternalStore } from 'react';
import { Listeners } from '../listeners';
import { Latch } from './latch';

/** `stopped` is also how a playback ends when another one, or a take, begins. */
export type PlaybackEnd = 'finished' | 'stopped' | 'failed' | 'no-voice';

export interface Playable {
  /** What `usePlaying` returns while this plays. */
  key?: string;
}

interface Turn {
  key: string | null;
  displace(): void;
}

let current: Turn | null = null;
let lastReleased: Promise<unknown> = Promise.resolve();
const listeners = new Listeners();

function setCurrent(turn: Turn | null): void {
  current = turn;
  listeners.notify();
}

/**
 * Speech, playback and the microphone take turns, so that no two sounds overlap and the device's voice is never
 * scored as the learner's. `work` starts once the turn before has let go, and must return soon after `displace`.
 */
export async function takeTurn(turn: Turn, work: () => Promise<void>): Promise<void> {
  current?.displace();
  setCurrent(turn);
  const done = lastReleased.then(work);
  lastReleased = done.catch(() => undefined);
  try {
    await done;
  } finally {
    if (current === turn) setCurrent(null);
  }
}

/** Runs `play` in its turn. It must fall silent and return once `end` is set, by itself or by another. */
export async function playInTurn(
  key: string | undefined,
  play: (end: Latch<PlaybackEnd>) => Promise<void>,
): Promise<PlaybackEnd> {
  const end = new Latch<PlaybackEnd>();
  await takeTurn({ key: key ?? '', displace: () => end.set('stopped') }, async () => {
    if (!end.isSet) await play(end);
  }).catch(() => end.set('failed'));
  return end.promise;
}

const playingKey = (): string | null => current?.key ?? null;

/** Leaves a take alone. */
export function stopPlayback(): void {
  if (playingKey() !== null) current?.displace();
}

/** The key of what is playing ('' if it has none), or null in silence. */
export function usePlaying(): string | null {
  return useSyncExternalStore(listeners.subscribe, playingKey);
}
