import { existsSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { symbolById } from '@/catalogue';
import { clipOf, expect, type Microphone, silence, test } from './support';
import { axeFindings } from './support/axe';
import { overflowing, setTextScale } from './support/layout';
import { attemptOf, startWith, storedRows } from './support/stored-data';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_MORNING = new Date('2027-03-10T09:00:00');

/** What comes out when French y is said as u. */
const WITH_U: Record<string, string> = { tu: 'tout', rue: 'roue', jus: 'joue' };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true }).filter({ visible: true });
const progress = (page: Page) => page.getByRole('progressbar', { name: /^(Word|Step) \d+ of/ });
const offered = (page: Page) => page.getByTestId('today-panel').getByTestId(/-sound-/);

/** Does something that moves an exercise on, and waits until it has. */
async function advance(page: Page, action: () => Promise<unknown>) {
  const name = (await progress(page).getAttribute('aria-label'))!;
  await action();
  await expect(page.getByRole('progressbar', { name, exact: true })).toBeHidden();
}

const skip = (page: Page) => button(page, /^(Skip this word|Try it in words)$/).click();

async function skipToEnd(page: Page) {
  while (await progress(page).isVisible()) await advance(page, () => skip(page));
}

/** Says the French word on the screen, or skips one that there is no clip for. True if it was said. */
async function sayFrenchWord(page: Page, microphone: Microphone, mistakes: Record<string, string>) {
  const headword = page.getByRole('heading', { level: 2 }).filter({ visible: true }).first();
  const key = (await headword.innerText()).normalize('NFD').replace(/\p{M}/gu, '');
  const clip = clipOf(`fr.${mistakes[key] ?? key}`);
  const hasClip = existsSync(clip);
  await (hasClip ? microphone.say(clip) : button(page, 'Skip this word').click());
  return hasClip;
}

/** Goes through today's session, saying the words that teach y and skipping the rest. */
async function practiseY(page: Page, microphone: Microphone, mistakes: Record<string, string>) {
  const practisingY = page.getByRole('button', { name: `Practising ${symbolById('fr.y')!.name}` });
  await button(page, 'Begin today’s practice').click();
  await expect(page.getByText('Yours sounded closer to /u/.')).toBeVisible();
  while (await progress(page).isVisible()) {
    await advance(page, async () => {
      if (!(await practisingY.isVisible())) await skip(page);
      else if (await sayFrenchWord(page, microphone, mistakes))
        await button(page, /^Next (word|sound)$/).click();
    });
  }
  await expect(heading(page, 'Done for today')).toBeVisible();
}

async function openOnDay(page: Page, day: number) {
  await page.clock.setSystemTime(FIRST_MORNING.getTime() + day * DAY_MS);
  await page.goto('/');
  await expect(page.getByTestId('today-panel').getByRole('button')).toBeVisible();
}

test('a sound that is always wrong is found, offered the next day and, once right, offered less', async ({
  page,
  microphone,
}) => {
  test.slow();
  await openOnDay(page, 0);
  await button(page, 'Take the sound check').click();
  await page.getByRole('tab', { name: 'French' }).click();
  await button(page, 'Begin in French').click();
  await expect(progress(page)).toBeVisible();
  while (await progress(page).isVisible()) await advance(page, () => sayFrenchWord(page, microphone, WITH_U));
  await expect(page.getByTestId('found-fr.y')).toContainText('sounded closer to /u/');
  // The findings show a moment before they are written, and the next day starts with a page load.
  await expect.poll(async () => (await storedRows(page))['course/fr']).toContain('finishedAt');

  await test.step('the next day it comes first, and is still wrong', async () => {
    await openOnDay(page, 1);
    await expect(offered(page).first()).toHaveAttribute('data-testid', 'weak-sound-fr.y');
    await practiseY(page, microphone, WITH_U);
    await expect(page.getByTestId('result-fr.y')).toContainText('again tomorrow');
  });

  await test.step('Progress names the confusion, and leads to its drill', async () => {
    await button(page, 'Done').click();
    await page.getByRole('tab', { name: 'Progress' }).click();
    await page.getByTestId('confusion-y-u').click();
    await expect(page).toHaveURL(/\/drill\/fr\.y-u$/);
    await expect(page.getByText('roue', { exact: true }).filter({ visible: true })).toBeVisible();
  });

  await test.step('the day after, it is offered again, and is right', async () => {
    await openOnDay(page, 2);
    await expect(offered(page).first()).toHaveAttribute('data-testid', 'weak-sound-fr.y');
    await practiseY(page, microphone, {});
    await expect(page.getByTestId('result-fr.y')).toContainText(/up \d+ on last time, again in 2 days/);
  });

  await test.step('it then rests for a day, and returns as a short review', async () => {
    await openOnDay(page, 3);
    await expect(offered(page)).not.toHaveCount(0);
    await expect(page.getByTestId(/-sound-fr\.y$/)).toHaveCount(0);
    await openOnDay(page, 4);
    await expect(page.getByTestId('review-sound-fr.y')).toBeVisible();
  });
});

for (const [code, name] of Object.entries({ en: 'English', fr: 'French', ja: 'Japanese', de: 'German' })) {
  test(`${name}: today's practice teaches before it tests, resumes after a restart, and ends`, async ({
    page,
    speech,
  }) => {
    await openOnDay(page, 0);
    await page.getByTestId(`language-${code}`).click();
    await button(page, 'Sound check, 2 minutes').click();
    await button(page, 'Skip to today’s practice').click();
    await expect(heading(page, 'Today · New sound')).toBeVisible();
    await expect(heading(page, 'How to say it')).toBeVisible();
    await expect(page.getByTestId('record')).toBeHidden();

    await button(page, 'Try it in words').click();
    await expect.poll(async () => (await speech.last())?.lang).toContain(code);
    await advance(page, () => button(page, 'Skip this word').click());
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    const planned = await offered(page).allTextContents();
    expect(planned).toHaveLength(3);

    await page.reload();
    await expect(offered(page)).toHaveText(planned);
    await button(page, 'Continue today’s practice').click();
    await expect(progress(page)).toHaveAttribute('aria-label', 'Step 3 of 12');
    await skipToEnd(page);
    await button(page, 'Done').click();
    await expect(page.getByTestId('today-panel')).toContainText('Done for today');

    await openOnDay(page, 1);
    await expect(button(page, 'Begin today’s practice')).toBeVisible();
  });
}

test('the sound check keeps its place, and neither silence nor a skipped word counts against a sound', async ({
  page,
  microphone,
}) => {
  await page.goto('/');
  await button(page, 'Take the sound check').click();
  await button(page, 'Begin in English').click();
  await advance(page, () => button(page, 'Skip this word').click());
  await microphone.say(silence(500));
  await expect(page.getByText('Too quiet or too short')).toBeVisible();

  await page.goto('/');
  await button(page, 'Continue the sound check').click();
  await expect(progress(page)).toHaveAttribute('aria-label', /^Word 2 of/);
  await skipToEnd(page);
  await expect(page.getByRole('main').getByText('Every word was passed over')).toBeVisible();
  await expect(page.getByTestId(/^found-/)).toHaveCount(0);
  await button(page, 'Check again').click();
  await expect(progress(page)).toHaveAttribute('aria-label', /^Word 1 of/);
});

test('resetting a language starts its course again', async ({ page, microphone }) => {
  await page.goto('/today/fr');
  await button(page, 'Try it in words').click();
  await microphone.say(clipOf('fr.rue'));
  await expect(page.getByTestId('total-score')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Continue today’s practice')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of [/^Reset progress/, 'French', 'Reset']) await button(page, name).click();
  await expect(page.getByRole('status')).toHaveText('Cleared French progress');
  await page.getByRole('tab', { name: 'Learn' }).click();
  await expect(button(page, 'Take the sound check')).toBeVisible();
});

test('Progress shows drill results in their own language only', async ({ page }) => {
  await page.goto('/quiz/de?mode=read');
  await page
    .getByTestId(/^choice/)
    .first()
    .click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('tab', { name: 'German' }).click();
  await expect(page.getByTestId('drill-result-quiz')).toContainText(/[01] of 1 right/);
  await page.getByRole('tab', { name: 'English' }).click();
  await expect(page.getByTestId('drill-result-quiz')).toBeHidden();
});

/** Takes of an example word, oldest first and a week ago: x where its `asked` phone came out as `heard`. */
function takesOf(example: string, asked: string, heard: string, takes: string) {
  return [...takes].map((take, index) => ({
    ...attemptOf({
      example,
      total: take === 'x' ? 50 : 90,
      at: new Date(Date.now() - 7 * DAY_MS + index * 1000).toISOString(),
    }),
    phones: [take === 'x' ? { ipa: asked, score: 10, heard } : { ipa: asked, score: 95 }],
  }));
}

const FRENCH_HISTORY = [
  ...takesOf('fr.y.rue', 'y', 'u', 'xxxxxxxx' + 'x.x..x.........'),
  ...takesOf('fr.r.rat', 'ʁ', 'ɹ', 'x.......' + '.x.x.x.xx.xxxxx'),
];

test('Progress ranks confusions, says which are shrinking, and sends one with no drill to its symbol', async ({
  page,
  app,
}) => {
  await startWith(page, FRENCH_HISTORY);
  await app.openProgress('French');
  await expect(page.getByTestId(/^confusion-/)).toHaveText([
    /ʁ.*ɹ.*10 of the last 15.*growing/,
    /y.*u.*3 of the last 15.*shrinking/,
  ]);
  await page.getByTestId('confusion-ʁ-ɹ').click();
  await expect(page).toHaveURL(/\/symbol\/fr\.r$/);
});

for (const [colorScheme, textScale] of [
  ['light', 2],
  ['dark', 1],
] as const) {
  test(`the course's later screens are accessible on a small phone: ${colorScheme}, text × ${textScale}`, async ({
    page,
    app,
    microphone,
  }) => {
    const inspect = async (screen: string) =>
      expect([...(await axeFindings(page)), ...(await overflowing(page))], screen).toEqual([]);
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    await setTextScale(page, textScale);
    await startWith(page, FRENCH_HISTORY);
    await app.openProgress('French');
    await inspect('confusions');

    await button(page, /^Sound check, Not taken/).click();
    await button(page, 'Begin in French').click();
    await advance(page, () => microphone.say(clipOf('fr.joue')));
    await inspect('a word of the check');
    await skipToEnd(page);
    await expect(page.getByTestId('found-fr.y')).toBeVisible();
    await inspect('findings');

    await button(page, 'Begin today’s practice').click();
    await expect(heading(page, 'What to change')).toBeVisible();
    await inspect('the lesson of a weak sound');
    await app.open('Learn');
    await inspect('Learn, before practice');
    await button(page, 'Begin today’s practice').click();
    await expect(progress(page)).toBeVisible();
    await skipToEnd(page);
    await inspect('summary');
    await app.open('Learn');
    await inspect('Learn, after practice');
  });
}
