import { Listeners } from '@/device/listeners';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const PLAIN_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;

let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let hosts: string[] = [];
const listeners = new Listeners();

function replace(next: Toast | null): void {
  clearTimeout(timer);
  current = next;
  if (next) timer = setTimeout(dismissToast, next.action ? ACTION_DURATION_MS : PLAIN_DURATION_MS);
  listeners.notify();
}

/** Shows a short message in place of the one that is showing. */
export const showToast = (toast: Toast): void => replace(toast);
export const dismissToast = (): void => replace(null);

export function takeToastAction(): void {
  const action = current?.action;
  dismissToast();
  action?.onPress();
}

/** Only the host that was added last, and so lies on top, shows the toast. */
export const toastFor = (host: string): Toast | null => (hosts.at(-1) === host ? current : null);

export function addToastHost(host: string): () => void {
  hosts = [...hosts, host];
  listeners.notify();
  return () => {
    hosts = hosts.filter((other) => other !== host);
    listeners.notify();
  };
}

export const subscribeToToasts = listeners.subscribe;
