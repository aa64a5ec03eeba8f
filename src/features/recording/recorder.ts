import type { Take } from '@/scoring';
import type { RecordingFailure } from './failures';
import { TakeSession, type TakeDevices, type TakePhase } from './take-session';

/** A shorter press is a tap, which records until the next one. */
const TAP_MS = 300;

export interface RecorderState {
  phase: 'idle' | TakePhase;
  mode: 'hold' | 'tap';
  failure: RecordingFailure | null;
}

export interface RecorderDevices extends Omit<TakeDevices, 'onPhase'> {
  onState(state: RecorderState): void;
  onTake(take: Take): void;
}

export const IDLE: RecorderState = { phase: 'idle', mode: 'hold', failure: null };

/** Turns what happens to the record button into takes, one at a time. */
export class Recorder {
  private state = IDLE;
  private session: TakeSession | null = null;
  private heldSinceMs: number | null = null;
  private wasTouched = false;

  constructor(private readonly devices: RecorderDevices) {}

  pressIn(timeMs: number): void {
    this.wasTouched = true;
    this.heldSinceMs = this.session ? null : timeMs;
    this.toggle('hold');
  }

  pressOut(timeMs: number): void {
    if (this.heldSinceMs === null) return;
    if (timeMs - this.heldSinceMs < TAP_MS) this.update({ mode: 'tap' });
    else this.session?.finish();
    this.heldSinceMs = null;
  }

  /** Follows every touch, and is all that a screen reader sends. */
  press(): void {
    // A held Enter key repeats it.
    if (!this.wasTouched && this.heldSinceMs === null) this.toggle('tap');
    this.wasTouched = false;
  }

  /** Begins a take, unless one is under way. */
  start(mode: RecorderState['mode']): void {
    if (this.session) return;
    this.update({ phase: 'starting', mode, failure: null });
    const session: TakeSession = new TakeSession({
      ...this.devices,
      onPhase: (phase) => this.session === session && this.update({ phase }),
    });
    this.session = session;
    void session.result.then((result) => {
      this.devices.onLevel(0);
      if (this.session !== session) return;
      this.rest(result.isErr() ? result.error : null);
      if (result.isOk()) this.devices.onTake(result.value);
    });
  }

  /** The app lost the foreground: the take is discarded, and the learner is told. */
  interrupt(): void {
    this.session?.discard();
  }

  /** Discards any take, and any message, without a word. */
  cancel(): void {
    this.session?.discard();
    this.rest(null);
  }

  private toggle(mode: RecorderState['mode']): void {
    if (this.session) this.session.finish();
    else this.start(mode);
  }

  private rest(failure: RecordingFailure | null): void {
    this.session = null;
    this.heldSinceMs = null;
    this.update({ ...IDLE, failure });
  }

  private update(change: Partial<RecorderState>): void {
    this.state = { ...this.state, ...change };
    this.devices.onState(this.state);
  }
}
