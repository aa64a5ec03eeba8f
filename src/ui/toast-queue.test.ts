import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { addToastHost, dismissToast, showToast, takeToastAction, toastFor } from './toast-queue';

let removeHost: () => void;
beforeEach(() => {
  vi.useFakeTimers();
  removeHost = addToastHost('page');
});
afterEach(() => {
  dismissToast();
  removeHost();
  vi.useRealTimers();
});

it('closes once, unacted, when its time is up', () => {
  const onClose = vi.fn();
  showToast({ message: 'Deleted', durationMs: 1000, onClose });
  vi.advanceTimersByTime(999);
  expect(toastFor('page')?.message).toBe('Deleted');
  vi.advanceTimersByTime(60_000);
  expect(toastFor('page')).toBeNull();
  expect(onClose.mock.calls).toEqual([[false]]);
});

it('undoes once, however often Undo is pressed', () => {
  const [onPress, onClose] = [vi.fn(), vi.fn()];
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onClose });
  takeToastAction();
  takeToastAction();
  vi.runAllTimers();
  expect(onPress).toHaveBeenCalledOnce();
  expect(onClose.mock.calls).toEqual([[true]]);
});

it('closes the toast that it replaces, and gives the new one its full time', () => {
  const onClose = vi.fn();
  showToast({ message: 'First', durationMs: 1000, onClose });
  vi.advanceTimersByTime(900);
  showToast({ message: 'Second', durationMs: 1000 });
  vi.advanceTimersByTime(900);
  expect(onClose.mock.calls).toEqual([[false]]);
  expect(toastFor('page')?.message).toBe('Second');
});

it('moves into a sheet while one covers the page', () => {
  showToast({ message: 'Saved without audio' });
  const closeSheet = addToastHost('sheet');
  expect([toastFor('page'), toastFor('sheet')?.message]).toEqual([null, 'Saved without audio']);
  closeSheet();
  expect(toastFor('page')?.message).toBe('Saved without audio');
});
