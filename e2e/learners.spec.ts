import { catalogueOf } from '@/catalogue';
import { clipOf, expect, test } from './support';
import { attemptOf, startWith } from './support/stored-data';

test.describe('a beginner in French', () => {
  test('finds what slashes and scores mean from the first screen', async ({ page, app }) => {
    await page.goto('/');
    await app.button(/^Guide/).click();
    await expect(app.text(/a word’s sounds, not its letters/)).toBeVisible();
    await expect(app.text(/70 is clear, and 85 excellent/)).toBeVisible();
  });

  test('turns from one symbol to the next, and goes back to the list in one touch', async ({ page, app }) => {
    const [first, second] = catalogueOf('fr').symbols;
    await page.goto('/language/fr');
    await page.getByTestId(`symbol-${first.id}`).click();
    await expect(app.button('Previous symbol')).toBeDisabled();
    await app.button('Next symbol').click();
    await expect(page.getByRole('heading', { name: second.name })).toBeVisible();
    await app.button('Back').click();
    await expect(app.tab('Vowels')).toBeVisible();
  });

  test('looks up how a sound is made without losing the word', async ({ page, app }) => {
    await page.goto('/practice/fr.y.rue');
    await app.button(/^Practising French u/).click();
    await expect(page.getByRole('heading', { name: 'How to say it' })).toBeVisible();
    await app.button('Back').click();
    await expect(page.getByRole('heading', { name: 'rue', exact: true })).toBeVisible();
  });

  test('sees their own line dashed in the pitch curve, as in the mouth', async ({ page, app }) => {
    await app.practise('fr.y.rue', clipOf('fr.rue'));
    await expect(page.getByTestId('take-pitch')).toHaveAttribute('stroke-dasharray');
    await expect(page.getByTestId('native-pitch')).not.toHaveAttribute('stroke-dasharray');
  });
});

test('an exam candidate goes from a word to its drill', async ({ page, app }) => {
  await page.goto('/search?language=en');
  await page.getByLabel('Symbol, word, spelling or kana').fill('seat');
  await page.getByTestId('contrast-en.ih-ee').getByText('sit · seat').click();
  await app.button('Listening drill').click();
  await expect(app.text('Which word did you hear?')).toBeVisible();
});

test('an exam candidate can reach every word that a search finds', async ({ page, app }) => {
  const field = page.getByLabel('Symbol, word, spelling or kana');
  const rows = page.getByTestId(/^example-/);
  await page.goto('/search?language=en');
  await field.fill('th');
  await expect(rows).toHaveCount(8);
  await app.button('Show more words').click();
  await expect(rows.nth(8)).toBeVisible();
  await field.fill('s');
  await expect(rows).toHaveCount(8);
});

test('someone who has long practised without a sound check is not told to start', async ({ page, app }) => {
  await startWith(
    page,
    Array.from({ length: 20 }, () => attemptOf({ total: 60 })),
  );
  await page.goto('/language/en');
  await expect(app.button(/^Today’s practice/)).toBeVisible();
  await app.open('Learn');
  await expect(app.button('Begin today’s practice')).toBeVisible();
});

test.describe('a student of Japanese accent', () => {
  test('can read the word on a tile, then sees its pattern and a way to hear it', async ({ page, app }) => {
    await page.goto('/language/ja');
    await app.tab('Special').click();
    await page.getByTestId('symbol-ja.head-high').getByText('うみ').click();
    await expect(page.getByRole('img', { name: 'Pitch accent: う high, then a fall, み low' })).toBeVisible();
    await expect(app.button('Hear the melody as a hum')).toBeEnabled();
    await expect(app.text('also called')).toBeVisible();
  });

  test('is not told that the accent is "spelt not shown"', async ({ page, app }) => {
    await page.goto('/symbol/ja.accent');
    await expect(app.text('not shown in kana or kanji')).toBeVisible();
    await expect(page.getByText('spelt', { exact: true })).toBeHidden();
  });
});
