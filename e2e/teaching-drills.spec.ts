import type { Page } from '@playwright/test';
import { contrastById, findWord, type Word } from '@/catalogue';
import { keypadOf, keysFor } from '@/features/quiz/keys';
import { quizWords } from '@/features/quiz/questions';
import { formatTranscription, LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import { clipOf, expect, silence, test } from './support';
import { axeFindings } from './support/axe';
import { overflowing, setTextScale } from './support/layout';
import type { App } from './support/app';
import { played, watchPlayback } from './support/playback';
import type { Speech } from './support/speech';

const prompt = (page: Page) => page.getByTestId('prompt');
const choices = (page: Page) => page.getByTestId(/^choice-/).filter({ visible: true });
const choice = (page: Page, word: Word) => page.getByTestId(`choice-${word.id}`).filter({ visible: true });
const score = (page: Page) => page.getByTestId('round-score');
const asked = (page: Page) => page.getByTestId('asked').innerText();

// The same questions at every run.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    let seed = 7;
    Math.random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  }),
);

/** Answers the open listening question, and waits for both words to be replayed. Gives what was played. */
async function listen(page: Page, speech: Speech, contrastId: string, question: number, rightly: boolean) {
  await expect(prompt(page)).toHaveText('Which word did you hear?');
  const shown = await choices(page).evaluateAll((cells) => cells.map((cell) => cell.dataset.testid));
  const pair = contrastById(contrastId)!.pairs.find((words) =>
    words.every(({ id }) => shown.includes(`choice-${id}`)),
  )!;
  // Each question is the word once, then both words.
  await expect.poll(async () => (await speech.spoken())[3 * question]?.finished).toBe(true);
  const before = await speech.spoken();
  const utterance = before.at(-1)!;
  const [heard, other] = pair[0].speechText === utterance.text ? pair : [pair[1], pair[0]];

  await choice(page, rightly ? heard : other).click();
  await expect(prompt(page)).toHaveText(new RegExp(`^${rightly ? 'Yes' : 'No'}, it was .?${heard.text}`));
  const { voice, rate, pitch } = utterance;
  await expect
    .poll(async () => (await speech.spoken()).slice(before.length))
    .toMatchObject([heard, other].map(({ speechText }) => ({ text: speechText, voice, rate, pitch })));
  return utterance;
}

/** Skips words until the speaking drill asks for this one. */
async function skipTo(page: Page, app: App, word: Word) {
  await expect(async () => {
    if (await app.button('Another round').isVisible()) await app.button('Another round').click();
    else if ((await asked(page)) !== word.text) await app.button('Skip').click();
    await expect(page.getByTestId('asked')).toHaveText(word.text, { timeout: 100 });
  }).toPass({ intervals: [0] });
}

async function write(page: Page, keys: string[]) {
  for (const key of keys) {
    // Japanese long sounds take two keys.
    const parts = (await page.getByTestId(`key-${key}`).count()) > 0 ? [key] : key.split(/(?=ː)/);
    for (const part of parts) await page.getByTestId(`key-${part}`).click();
  }
}

async function wordToWrite(page: Page, language: LanguageCode) {
  const text = await asked(page);
  const word = quizWords(language).find((each) => each.text === text)!;
  return { word, keys: keysFor(word, keypadOf(language))! };
}

async function expectAccessible(page: Page) {
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(page)).toEqual([]);
}

test.describe('minimal pairs', () => {
  test('each language lists at least 15 contrasts, reached from its symbols', async ({ page, app }) => {
    for (const language of LANGUAGE_CODES) {
      await page.goto(`/language/${language}`);
      await app.button(/^Minimal pairs/).click();
      await expect(page.getByTestId(/^contrast-/).nth(14)).toBeVisible();
    }
    await page.goto('/symbol/de.ich');
    await page.getByTestId('contrast-de.ich-sh').click();
    await expect(app.text(contrastById('de.ich-sh')!.hint)).toBeVisible();
  });

  test('listening varies the voice, marks at once, replays both, and is remembered', async ({
    page,
    app,
    speech,
  }) => {
    await page.goto('/drill/fr.y-u');
    await app.button(/^Listen/).click();
    const utterances = [];
    for (let question = 0; question < 10; question++) {
      utterances.push(await listen(page, speech, 'fr.y-u', question, question >= 2));
      await app.button(question < 9 ? 'Next' : 'Finish').click();
    }
    expect(new Set(utterances.map(({ voice }) => voice)).size).toBe(2);
    expect(new Set(utterances.map(({ rate }) => rate)).size).toBe(10);
    expect(new Set(utterances.map(({ pitch }) => pitch)).size).toBe(10);
    await expect(score(page)).toHaveText('8/10');
    await expect(choices(page), 'the two missed pairs').toHaveCount(4);
    await expectAccessible(page);

    await app.button('Done').click();
    await expect(app.text('Lately you heard 8 of 10 right.')).toBeVisible();
    await page.goto('/pairs/fr');
    await expect(page.getByTestId('contrast-fr.y-u')).toContainText('8 of 10');
    await app.openProgress('French');
    await expect(page.getByTestId('drill-result-listening')).toContainText('8 of 10 right');
    await expect(app.text('No practice yet'), 'drills are not scored attempts').toBeVisible();
  });

  test('an accent pair is hummed, and never given to the speech engine', async ({ page, app, speech }) => {
    await watchPlayback({ page });
    const expectClips = (count: number) => expect.poll(() => played(page)).toHaveLength(count);
    await page.goto('/drill/ja.head-tail');
    await choices(page).first().click();
    await expectClips(1);
    await app.button(/^Listen/).click();
    await expect(prompt(page)).toHaveText('Which melody did you hear?');
    await expectClips(2);
    await choices(page).first().click();
    await expectClips(4);
    expect(await speech.spoken()).toEqual([]);
  });

  test('a listening question can be answered by keyboard, and leaving it silences the voice', async ({
    page,
    app,
    speech,
  }) => {
    await page.goto('/drill/en.th-s');
    await speech.speakSlowly();
    await app.button(/^Listen/).click();
    await choices(page).last().focus();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('log')).toContainText(/it was/);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(app.button('Play again')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect.poll(async () => (await speech.last())?.cancelled).toBe(false);
    await app.button('Back').click();
    await expect.poll(async () => (await speech.spoken()).every(({ cancelled }) => cancelled)).toBe(true);
  });

  for (const [contrastId, language, target, other] of [
    ['en.r-l', 'en', 'red', 'led'],
    ['fr.y-u', 'fr', 'jus', 'joue'],
    ['de.ueue-ii', 'de', 'Tür', 'Tier'],
    ['ja.e-i', 'ja', '駅', '息'],
  ] as const) {
    test(`speaking says which of ${target} and ${other} it heard`, async ({ page, app, microphone }) => {
      const [word, wrongWord] = [target, other].map((text) => findWord(text, language)!);
      await page.goto(`/drill/${contrastId}?mode=speaking`);
      await skipTo(page, app, word);
      await microphone.say(clipOf(wrongWord.id));
      await expect(prompt(page)).toHaveText(new RegExp(`closer to .?${other}`));
      await expect(page.getByTestId('tip')).not.toBeEmpty();
      await expectAccessible(page);
      await expect(page.getByRole('log')).toBeEmpty();
      await microphone.say(clipOf(word.id));
      await expect(page.getByRole('log'), 'nothing is announced over a take').not.toContainText('Say');
      await expect(prompt(page)).toHaveText(new RegExp(`clearly .?${target}`));

      await app.button(/^(Next|Finish)$/).click();
      while (await app.button('Skip').isVisible()) await app.button('Skip').click();
      await expect(score(page), 'the first try counts').toHaveText('0/1');
      await page.goto(`/drill/${contrastId}`);
      await expect(app.text('Lately you said 1 of 2 right.')).toBeVisible();
    });
  }

  test('silence and another word altogether are not counted', async ({ page, app, microphone }) => {
    await page.goto('/drill/en.er-or?mode=speaking');
    await microphone.say(silence(800));
    await expect(app.text('Too quiet or too short')).toBeVisible();
    await microphone.say(clipOf('en.dinner'));
    await expect(prompt(page)).toHaveText('Not clearly either word');
    for (let word = 0; word < 6; word++) await app.button('Skip').click();
    await expect(app.text('Nothing to mark')).toBeVisible();
    await page.goto('/drill/en.er-or');
    await expect(app.button(/^Listen/)).toBeVisible();
    await expect(app.text('Lately')).toBeHidden();
  });

  test('a denied microphone is explained', async ({ page, app, microphone }) => {
    await page.goto('/drill/en.ih-ee?mode=speaking');
    await microphone.setPermission('denied');
    await microphone.button.click();
    await expect(app.button('Open settings')).toBeVisible();
  });
});

test.describe('with no voice', () => {
  test.use({ voices: { installed: [] } });

  test('listening says why and offers speaking, while accents are still hummed', async ({
    page,
    app,
    microphone,
  }) => {
    await page.goto('/drill/de.ich-sh');
    await expect(app.text('No offline voice installed')).toBeVisible();
    await expect(app.button(/^Listen/)).toBeDisabled();
    await page.goto('/drill/de.ich-sh?mode=listening');
    await app.button('Say the words instead').click();
    await expect(microphone.button).toBeVisible();
    await page.goto('/drill/ja.head-flat?mode=listening');
    await expect(prompt(page)).toHaveText('Which melody did you hear?');
  });

  test('the quiz works in silence', async ({ page, app }) => {
    await page.goto('/quiz/fr?mode=write');
    await expect(app.button(/^Play/)).toBeHidden();
    await write(page, (await wordToWrite(page, 'fr')).keys);
    await app.button('Check').click();
    await expect(prompt(page)).toHaveText(/^Right/);
  });
});

test.describe('the IPA quiz', () => {
  for (const language of LANGUAGE_CODES) {
    test(`reads and writes ${language}`, async ({ page, app, speech }) => {
      await page.goto(`/language/${language}`);
      await app.button(/^IPA quiz/).click();
      await app.button(/^Read\./).click();
      for (let question = 0; question < 10; question++) {
        await expect(choices(page)).toHaveCount(4);
        const shown = await page.getByTestId('transcription').innerText();
        const ids = await choices(page).evaluateAll((cells) => cells.map((cell) => cell.dataset.testid));
        const options = quizWords(language).filter(({ id }) => ids.includes(`choice-${id}`));
        const word = options.find(({ phones }) => `/${formatTranscription(phones)}/` === shown)!;
        await choice(page, question === 0 ? options.find((option) => option !== word)! : word).click();
        await expect(prompt(page)).toHaveText(question === 0 ? /^No, it is/ : /^Yes, it is/);
        await expect.poll(async () => (await speech.last())?.text).toBe(word.speechText);
        await app.button(question < 9 ? 'Next' : 'Finish').click();
      }
      await expect(score(page)).toHaveText('9/10');

      await app.button('Now write them').click();
      for (let question = 0; question < 6; question++) {
        const { keys } = await wordToWrite(page, language);
        await write(page, [...keys, 'm']);
        if (question > 0) await app.button('Delete').click();
        await app.button('Check').click();
        await expect(prompt(page)).toHaveText(question === 0 ? 'Not quite' : /^Right/);
        await expect(page.getByTestId('correction')).toHaveCount(question === 0 ? 1 : 0);
        await app.button(question < 5 ? 'Next' : 'Finish').click();
      }
      await expect(score(page)).toHaveText('5/6');
      await app.button('Done').click();
      await expect(app.text('Lately you have answered 9 of 10 right.')).toBeVisible();
    });
  }

  test('a variant is accepted, and the dictionary form shown beside it', async ({ page, app }) => {
    await page.goto('/quiz/ja?mode=write');
    let { word, keys } = await wordToWrite(page, 'ja');
    while (!keys.includes('oː')) {
      await app.button('Reveal the answer').click();
      await app.button(/^(Next|Finish)$/).click();
      if (await app.button('Another round').isVisible()) await app.button('Another round').click();
      ({ word, keys } = await wordToWrite(page, 'ja'));
    }
    await write(
      page,
      keys.flatMap((key) => (key === 'oː' ? ['o', 'o'] : key)),
    );
    await app.button('Check').click();
    await expect(prompt(page)).toHaveText('Right: an accepted variant');
    await expect(app.text(`/${formatTranscription(word.phones)}/`)).toBeVisible();
  });

  test('every key is large enough for a thumb on a small phone, and answers fit at 200 % text', async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/quiz/de?mode=write');
    await page.getByTestId('key-a').waitFor();
    const sides = await page
      .getByTestId(/^key-/)
      .evaluateAll((keys) => keys.flatMap((key) => [key.clientWidth, key.clientHeight]));
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);

    await setTextScale(page, 2);
    await page.reload();
    await write(page, ['ʒ', 'øː', 'pf']);
    await app.button('Check').click();
    await expectAccessible(page);
    await page.goto('/quiz/de?mode=read');
    await choices(page).first().click();
    await expectAccessible(page);
  });
});
