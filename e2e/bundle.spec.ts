import { expect, test } from './support';

test('the first screen fetches no scorer, and the bundle has no foreign error messages', async ({ page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  const script = page.waitForResponse(/entry-\w+\.js$/);
  await page.goto('/');
  await expect(page.getByTestId('language-en')).toBeVisible();
  expect(fetched.filter((url) => url.includes('/scoring/'))).toEqual([]);

  // One of zod's English messages, and its Dutch form.
  const bundle = await (await script).text();
  expect(['Invalid input', 'Ongeldige invoer'].filter((text) => bundle.includes(text))).toEqual([
    'Invalid input',
  ]);
});
