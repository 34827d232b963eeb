import { expect } from '@playwright/test';
import { button } from './controls';
import { preload } from './screens';

/** From Today, opens one of the screens that have no shortcut. */
export async function openFromMenu(page, name) {
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), name).click();
}

/** Opens Today at an instant, on the records of a user from test/today-scenes.js. */
export async function openTodayOf(page, { tracker }, instant) {
  await page.clock.install({ time: instant });
  await preload(page, [...tracker.storage.values]);
  await page.goto('/today');
  await button(page, 'Log a dose').waitFor();
}

/** Expects each of these to be whole on the first screen, above the tab bar. */
export async function expectInView(page, ...locators) {
  const tabs = await page.getByRole('tablist').boundingBox();
  for (const locator of locators) {
    const { y, height } = await locator.boundingBox();
    expect(y, `the top of ${locator}`).toBeGreaterThanOrEqual(0);
    expect(y + height, `the foot of ${locator}`).toBeLessThanOrEqual(tabs.y);
  }
}
