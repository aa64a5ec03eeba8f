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
let hosts: string[] = [];
const listeners = new Set<() => void>();
const notify = (): void => listeners.forEach((listener) => listener());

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
  notify();
  if (acted) closing?.action?.onPress();
  closing?.onClose?.(acted);
}

/** Shows a short message in place of the one that is showing. */
export const showToast = (toast: Toast): void => replace(toast, false);
export const dismissToast = (): void => replace(null, false);
export const takeToastAction = (): void => replace(null, true);

/** Only the host that was added last, and so lies on top, shows the toast. */
export const toastFor = (host: string): Toast | null => (hosts.at(-1) === host ? current : null);

export function addToastHost(host: string): () => void {
  hosts = [...hosts, host];
  notify();
  return () => {
    hosts = hosts.filter((other) => other !== host);
    notify();
  };
}

export function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
