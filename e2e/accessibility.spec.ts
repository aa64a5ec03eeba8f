import type { Locator, Page } from '@playwright/test';
import { clipOf, expect, type Microphone, test } from './support';
import { axeFindings } from './support/axe';
import type { App } from './support/app';
import { overflowing, setTextScale } from './support/layout';

const ROUTES = [
  '/',
  '/favourites',
  '/progress',
  '/settings',
  '/credits',
  '/guide',
  '/search?language=en',
  '/symbol/en.ih',
  '/symbol/ja.head-high',
  '/practice/de.ich.licht',
  '/pairs/fr',
  '/drill/en.ih-ee',
  '/drill/en.ih-ee?mode=listening',
  '/drill/en.ih-ee?mode=speaking',
  '/quiz/en',
  '/quiz/de?mode=read',
  '/quiz/de?mode=write',
  '/check/ja',
  '/today/en',
  '/no-such-page',
];

/** Shows every screen, empty and with practice in it, and calls `inspect` on each. */
async function tour(
  page: Page,
  app: App,
  microphone: Microphone,
  inspect: (screen: string) => Promise<void>,
) {
  const open = async (route: string) => {
    await page.goto(route);
    await page.getByRole('heading', { level: 1 }).waitFor();
    if (route !== '/no-such-page') await expect(page.getByText('There is no such page'), route).toBeHidden();
  };
  for (const route of ROUTES) {
    await open(route);
    await inspect(route);
  }

  await open('/language/ja');
  for (const view of ['Special', 'Vowels', 'Chart', 'Consonants', 'Kana']) {
    await app.tab(view).click();
    await inspect(`symbol list: ${view}`);
  }

  await open('/symbol/en.ih');
  await app.button('Favourite').click();
  await app.button('Practise').click();
  await microphone.say(clipOf('en.sheep'));
  await page.getByTestId('phone-1').click();
  await inspect('result');
  await app.button('Close').click();
  await app.button('Back').click();
  await app.button('Back').click();
  for (const name of ['Learn', 'Favourites', 'Progress']) {
    await app.tab(name).click();
    await inspect(`${name}, with practice`);
  }
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 80 && !(await isFocused()); presses++) await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    app,
    page,
    microphone,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(page, app, microphone, async (screen) =>
      expect.soft(await axeFindings(page), screen).toEqual([]),
    );
  });
}

for (const scale of [1, 2]) {
  test(`nothing leaves a 320 px screen with text at ${scale * 100} %`, async ({ app, page, microphone }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await setTextScale(page, scale);
    await page.goto('/');
    await expect(page.getByText('General American').first()).toHaveCSS('font-size', `${15 * scale}px`);
    await tour(page, app, microphone, async (screen) =>
      expect.soft(await overflowing(page), screen).toEqual([]),
    );
  });
}

test('a tablet keeps the page in a readable column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/symbol/en.ih');
  // Between the arrows to the symbols before and after, which fill the 680 px column with it.
  expect(await app.button('Practise').boundingBox()).toMatchObject({ x: 302, width: 576 });
});

test('the keyboard alone goes from Learn to a score and on to the next word', async ({
  app,
  page,
  microphone,
}) => {
  const press = async (target: Locator, key = 'Enter') => {
    await tabTo(page, target);
    await page.keyboard.press(key);
  };
  await page.goto('/');
  await press(app.button(/^English, /));
  await press(app.tab('Consonants'), 'Space');
  await expect(page.getByTestId('symbol-en.th')).toBeVisible();
  await press(app.tab('Vowels'));
  await press(page.getByTestId('symbol-en.ih'));
  await press(app.button('Practise'));

  const durationMs = await microphone.load(clipOf('en.ship'));
  await press(microphone.button);
  await microphone.cue.waitFor();
  await page.waitForTimeout(durationMs);
  await page.keyboard.press('Enter');
  await expect(app.result.getByTestId('total-score')).toBeInViewport();

  // Focus stays in the sheet, however far it is tabbed.
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press('Tab');
    await expect(app.result.locator(':focus')).toHaveCount(1);
  }
  await press(app.button('Next word'));
  await expect(page.getByRole('heading', { name: 'sit' })).toBeVisible();
  await expect(microphone.button).toBeFocused();
});

test('a slider follows the arrow keys and says its value', async ({ page }) => {
  await page.goto('/settings');
  const rate = page.getByRole('slider').first();
  await tabTo(page, rate);
  await page.keyboard.press('Home');
  await expect(rate).toHaveAttribute('aria-valuetext', /^0\.50?\D*$/);
  await page.keyboard.press('ArrowRight');
  await expect(rate).not.toHaveAttribute('aria-valuetext', /^0\.50?\D*$/);
  await page.keyboard.press('End');
  await expect(rate).toHaveAttribute('aria-valuetext', /^1\.5/);
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`the result opens whole, is announced and closes with Escape (motion: ${reducedMotion})`, async ({
    app,
    page,
    microphone,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/practice/en.ih.ship');
    await microphone.say(clipOf('en.ship'));
    await expect(page.getByRole('log')).toContainText(/Score \d+ out of 100\. \S/);
    await expect(app.button('Retry')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
    await expect(app.result.getByRole('progressbar')).toHaveCount(3);
    await expect(app.result.getByRole('slider')).toHaveCount(0);
    await page.keyboard.press('Escape');
    await expect(app.result).toHaveCount(0);
  });
}

test('every control is large enough for a thumb, and no label holds IPA', async ({ page }) => {
  for (const route of [
    '/',
    '/language/en',
    '/language/fr',
    '/symbol/en.ih',
    '/practice/en.ih.ship',
    '/settings',
  ]) {
    await page.goto(route);
    await page.getByRole('heading', { level: 1 }).waitFor();
    const controls = await page
      .locator('button, [role=tab], [role=switch], [role=slider]')
      .filter({ visible: true })
      .evaluateAll((all) =>
        all.map((control) => ({
          label: control.ariaLabel ?? '',
          ...control.getBoundingClientRect().toJSON(),
        })),
      );
    expect(controls.length).toBeGreaterThan(3);
    expect
      .soft(
        controls.filter(({ width, height }) => Math.min(width, height) < 44),
        route,
      )
      .toEqual([]);
    expect
      .soft(
        controls.filter(({ label }) => !label || /[\u0250-\u02ff]/.test(label)),
        route,
      )
      .toEqual([]);
  }
});
