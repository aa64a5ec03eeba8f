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

it('closes, with its action not taken, when its time is up', () => {
  const onPress = vi.fn();
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });
  vi.advanceTimersByTime(7999);
  expect(toastFor('page')?.message).toBe('Deleted');
  vi.advanceTimersByTime(1);
  expect(toastFor('page')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

it('undoes once, however often Undo is pressed', () => {
  const onPress = vi.fn();
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });
  takeToastAction();
  takeToastAction();
  expect(toastFor('page')).toBeNull();
  vi.runAllTimers();
  expect(onPress).toHaveBeenCalledOnce();
});

it('gives a toast that replaces another its full time', () => {
  showToast({ message: 'First' });
  vi.advanceTimersByTime(4900);
  showToast({ message: 'Second' });
  vi.advanceTimersByTime(4900);
  expect(toastFor('page')?.message).toBe('Second');
});

it('moves into a sheet while one covers the page', () => {
  showToast({ message: 'Saved without audio' });
  const closeSheet = addToastHost('sheet');
  expect([toastFor('page'), toastFor('sheet')?.message]).toEqual([null, 'Saved without audio']);
  closeSheet();
  expect(toastFor('page')?.message).toBe('Saved without audio');
});
