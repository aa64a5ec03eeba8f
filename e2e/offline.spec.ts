import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeInstallable } from '../tools/web/offline';
import { serveWebApp, type WebServer } from '../tools/web/server';
import { clipOf, expect, test as base } from './support';

/** A copy of the build on a server of the test's own, which the test may update or switch off. */
const test = base.extend<{ site: WebServer & { folder: string } }>({
  site: async ({}, provide, { outputDir }) => {
    const folder = join(outputDir, 'site');
    cpSync(process.env.WEB_BUILD!, folder, { recursive: true });
    const server = await serveWebApp(folder, 0);
    await provide({ ...server, folder });
    await server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ serviceWorkers: 'allow' });

test('the browser finds the app installable', async ({ app, context, page }) => {
  await app.install();
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every test runs in a private window, which installs nothing.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
});

test('with the network off, a language never opened before is practised and kept', async ({
  app,
  context,
  page,
  site,
}) => {
  await app.install();
  await site.close();
  await context.setOffline(true);
  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(request.url()));

  expect(await app.practise('fr.y.jus')).toBeGreaterThanOrEqual(70);
  await page.reload();
  await app.openProgress('French');
  await expect(app.attempts).toHaveCount(1);
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error'))).toEqual(
    [],
  );
  expect(failed).toEqual([]);
});

test('an update waits for the app to close, interrupts no take and keeps all practice', async ({
  app,
  context,
  microphone,
  page,
  site,
}) => {
  const NEW_VERSION = '<meta name="updated">';
  await app.install();
  await page.goto('/practice/en.ee.sheep');
  const index = join(site.folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('</head>', `${NEW_VERSION}</head>`));
  await makeInstallable(site.folder);

  const durationMs = await microphone.load(clipOf('en.sheep'));
  await microphone.hold();
  await microphone.cue.waitFor();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.waitForTimeout(durationMs);
  await microphone.release();
  expect(await app.total()).toBeGreaterThanOrEqual(70);
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.locator('meta[name=updated]')).toHaveCount(0);

  await page.close();
  const reopened = await context.newPage();
  await expect(async () => {
    await reopened.goto('about:blank');
    await reopened.waitForTimeout(500);
    await reopened.goto('/progress');
    expect(await reopened.locator('meta[name=updated]').count()).toBe(1);
  }).toPass();
  await expect(reopened.getByTestId('attempt')).toHaveCount(1);
  await expect(reopened.getByRole('button', { name: 'Play my sheep' })).toBeVisible();
});

test('the page itself refuses to reach another origin', async ({ faults, page, server }) => {
  await page.goto('/');
  const reached = await page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => true,
        () => false,
      ),
    server.url,
  );
  expect(reached).toBe(false);
  await expect.poll(() => faults.length).toBeGreaterThan(0);
  await page.close();
  expect(faults.splice(0)[0]).toContain('foreign request');
});
