import { expect, type Locator, type Page } from '@playwright/test';
import { example } from '@/storage/testing/samples';
import { clipOf } from '../../tools/e2e/clips';
import type { Microphone, Recording } from './microphone';

type Tab = 'Learn' | 'Favourites' | 'Progress' | 'Settings';

/** What a learner does in the app, in a learner's words. */
export class App {
  readonly result: Locator;
  /** The rows of the history on Progress. */
  readonly attempts: Locator;

  constructor(
    private readonly page: Page,
    private readonly microphone: Microphone,
  ) {
    this.result = page.getByRole('dialog', { name: 'Result' });
    this.attempts = page.getByTestId('attempt');
  }

  button = (name: string | RegExp): Locator => this.page.getByRole('button', { name, exact: true });
  tab = (name: string): Locator => this.page.getByRole('tab', { name, exact: true });
  text = (text: string | RegExp): Locator => this.page.getByText(text).filter({ visible: true }).first();

  /** Goes back as far as the tabs, without loading the page again, and opens one. */
  async open(tab: Tab) {
    await expect(async () => {
      if (!(await this.tab(tab).isVisible())) await this.button('Back').click({ timeout: 1000 });
      await this.tab(tab).click({ timeout: 1000 });
    }).toPass({ intervals: [100] });
  }

  async openProgress(language: string) {
    await this.open('Progress');
    await this.tab(language).click();
  }

  /** Says an example word, by default rightly, and gives the total. Leaves the result open. */
  async practise(exampleId: string, recording?: Recording): Promise<number> {
    await this.page.goto(`/practice/${exampleId}`);
    await this.microphone.say(recording ?? clipOf(example(exampleId).word.id));
    return this.total();
  }

  /** The total of the open result, once its attempt has been saved. */
  async total(): Promise<number> {
    await expect(this.result.getByText(/First try|your last try/)).toBeVisible();
    return Number(
      await this.result
        .getByTestId('total-score')
        .innerText()
        .then((text) => text.match(/\d+/)![0]),
    );
  }

  async closeResult() {
    await this.result.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(this.result).toBeHidden();
  }

  async expectNoAttempts() {
    await expect(this.result).toBeHidden();
    await this.openProgress('English');
    await expect(this.text('No practice yet')).toBeVisible();
  }

  async swipeAway(row: Locator) {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 10, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Waits until the service worker has stored the whole app. Needs `serviceWorkers: 'allow'`. */
  async install() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
      timeout: 60_000,
    });
  }
}
