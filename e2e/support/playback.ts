import type { Page } from '@playwright/test';

declare global {
  interface Window {
    playedSeconds: number[];
  }
}

/** Only watches: the real audio path still plays. Call it before the page loads. */
export async function watchPlayback({ page }: { page: Page }) {
  await page.addInitScript(() => {
    window.playedSeconds = [];
    const start = AudioBufferSourceNode.prototype.start;
    AudioBufferSourceNode.prototype.start = function (when, offset, duration) {
      window.playedSeconds.push(duration ?? this.buffer!.duration);
      start.call(this, when, offset, duration);
    };
  });
}

/** The length in seconds of each clip played since the page loaded. */
export const played = (page: Page): Promise<number[]> => page.evaluate(() => window.playedSeconds);
