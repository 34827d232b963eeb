import { expect, test } from '@playwright/test';
import { expectAccessible } from './accessibility';

/** Checks a screen with axe, and that it fits. With SCREENSHOTS set to a folder, it leaves a picture there. */
export async function inspect(page, name) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expectAccessible(page);
  const overflow = await page.evaluate(() => document.body.scrollWidth - window.innerWidth);
  expect.soft(overflow, `${name} is wider than the window`).toBeLessThanOrEqual(0);
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: `${folder}/${test.info().titlePath[1]}/${name}.png` });
}
