import { clipOf, expect, test } from '../support';

// The scores in the pictures are the real scorer's, on the project's synthetic clips.
test('takes the pictures in docs/screenshots', async ({ page, microphone }) => {
  const shoot = async (name: string, shows: string) => {
    await expect(page.getByTestId(shows)).toBeInViewport();
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await page.goto('/practice/en.ih.ship');
  await microphone.say(clipOf('en.sheep'));
  await expect(page.getByText('First try at this word')).toBeVisible();
  await shoot('result', 'total-score');

  for (const [example, clip] of [
    ['en.ih.ship', 'en.ship'],
    ['en.ee.sheep', 'en.sheep'],
  ]) {
    await page.goto(`/practice/${example}`);
    await microphone.say(clipOf(clip));
    await expect(page.getByText(/First try|your last try/)).toBeVisible();
  }
  await page.goto('/language/en');
  await shoot('symbols', 'symbol-en.ih');
  await page.goto('/');
  await shoot('learn', 'language-en');

  await page.goto('/symbol/fr.y');
  await page.getByRole('heading', { name: 'How to say it' }).waitFor();
  await page.screenshot({ path: 'docs/screenshots/symbol.png' });

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/practice/ja.head-high.kasa');
  await shoot('practice-dark', 'record');
});
