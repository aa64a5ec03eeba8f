export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
  /** Called once, when the toast times out, is replaced, is dismissed or has its action taken. */
  onClose?: (acted: boolean) => void;
}

const PLAIN_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;

let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function replace(next: Toast | null, acted: boolean): void {
  const closing = current;
  clearTimeout(timer);
  current = next;
  if (next) {
    timer = setTimeout(
      dismissToast,
      next.durationMs ?? (next.action ? ACTION_DURATION_MS : PLAIN_DURATION_MS),
    );
  }
  listeners.forEach((listener) => listener());
  if (acted) closing?.action?.onPress();
  closing?.onClose?.(acted);
}

/** Shows a short message in place of the one that is showing. */
export const showToast = (toast: Toast): void => replace(toast, false);
export const dismissToast = (): void => replace(null, false);
export const takeToastAction = (): void => replace(null, true);
export const currentToast = (): Toast | null => current;

export function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
