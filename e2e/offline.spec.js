import { appendFileSync, cpSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { writeOfflineWorker } from '../scripts/support/offline-worker';
import { BUILD_DIR } from '../scripts/support/paths';
import { serveBuild } from '../scripts/support/web-server';
import { addVial, button, expect, expectLeft, logDose, onboard, test, toast } from './support';

const untilStored = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 20_000 })
    .toBe('activated');

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => decodeURIComponent(new URL(url).pathname));
  });

test('after one visit the app starts and logs a dose with no network', async ({
  page,
  context,
}) => {
  await onboard(page);
  await untilStored(page);
  const built = readdirSync(BUILD_DIR, { recursive: true })
    .filter((name) => statSync(path.join(BUILD_DIR, name)).isFile())
    .filter((name) => !['offline-worker.js', 'metadata.json'].includes(name));
  expect((await cachedPaths(page)).sort()).toEqual(built.map((name) => `/${name}`).sort());

  await context.setOffline(true);
  await addVial(page, { amount: '10' });
  await logDose(page, '250');
  await expectLeft(page, '9.75 mg');
});

test('it can be added to the home screen, and asks to keep its data', async ({ page, context }) => {
  await page.addInitScript(() => {
    StorageManager.prototype.persist = async () => sessionStorage.setItem('persist', 'asked');
  });
  await onboard(page);
  await untilStored(page);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'standalone', start_url: '/today' });
  const icons = JSON.parse(data).icons.map(({ src }) => src);
  expect(await cachedPaths(page)).toEqual(expect.arrayContaining(icons));
  expect(await page.evaluate(() => sessionStorage.getItem('persist'))).toBe('asked');
});

test.describe('a new version', () => {
  const NEW_MARK = '<meta name="new-version" />';
  const newMark = (page) => page.locator('meta[name=new-version]');

  /** Visits a copy of the build, changes that copy, and waits until the change is offered. */
  async function withUpdateOffered(page, task) {
    const folder = test.info().outputPath('site');
    cpSync(BUILD_DIR, folder, { recursive: true });
    let server = await serveBuild(0, folder);
    try {
      await onboard(page, `${server.url}/today`);
      await untilStored(page);
      server.close();
      appendFileSync(path.join(folder, 'index.html'), NEW_MARK);
      await writeOfflineWorker(folder);
      server = await serveBuild(Number(new URL(server.url).port), folder);
      // The browser makes this check some time after a visit, at a moment of its own choosing.
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      await expect(toast(page)).toContainText('A new version is ready', { timeout: 20_000 });
      await expect(newMark(page)).toHaveCount(0);
      await task();
      await expect(newMark(page)).toHaveCount(1);
      await expect(button(page, 'Log a dose')).toBeVisible();
      expect((await cachedPaths(page)).filter((name) => name === '/index.html')).toHaveLength(1);
    } finally {
      server.close();
    }
  }

  test.slow();
  test('waits for Update', ({ page }) =>
    withUpdateOffered(page, () => button(page, 'Update').click()));
  test('is taken at the next start', ({ page }) => withUpdateOffered(page, () => page.reload()));
});
