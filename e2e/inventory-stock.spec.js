import { at, newUser } from '../test/today-scenes';
import { button, expect, momentInput, openTab, shown, test, textbox, toast } from './support';
import { openFromMenu, openTodayOf } from './support/today';

/** 2.5 mg a day from 5 mg vials, one of them spare. The first is used up on 11 and 12 January. */
async function withOneSpare(page) {
  const user = await newUser();
  const peptideId = await user.stock('BPC-157', '5 mg', { spares: 1 });
  await user.plan(peptideId, '2.5 mg', ['08:00']);
  for (const day of ['11', '12']) await user.takeDue(`01-${day} 08:00`);
  await openTodayOf(page, user, at('01-13 08:00'));
}

test('a changeover from the due card takes three taps and no typing', async ({ page }) => {
  await withOneSpare(page);
  const card = shown(page, 'due-card');
  await card.getByRole('button', { name: /^Start/ }).click();
  await button(page, 'Start this vial').click();
  await expect(card).toContainText('100 units');
  await card.getByRole('button', { name: /^Done/ }).click();
  await expect(shown(page, 'taken-dose')).toBeVisible();

  await openTab(page, 'Inventory');
  await expect(shown(page, 'vial-card')).toContainText('2.5 mgof 5 mg');
  await expect(shown(page, 'stock-totals')).toHaveText(
    'Stock to tomorrow · 1 dose · 2.5 mg in all',
  );
});

test('the reorder notice follows the lead time, and a list says what is short', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await withOneSpare(page);
  await expect(shown(page, 'stock-notice')).toContainText('Reorder BPC-157');
  await openTab(page, 'Inventory');
  await expect(shown(page, 'peptide-stock')).toContainText('Reorder');
  await openTab(page, 'Today');
  await openFromMenu(page, 'Settings');
  await textbox(page, 'Days to reorder').fill('1');
  await page.goBack();
  await openTab(page, 'Inventory');
  await expect(shown(page, 'stock-totals')).toContainText('2 doses');
  await expect(shown(page, 'peptide-stock')).not.toContainText('Reorder');

  await page.getByRole('button', { name: /^What do I need/ }).click();
  await momentInput(page, 'Until').fill('2027-01-12');
  await expect(page.getByRole('alert')).toContainText('That date has passed.');
  await momentInput(page, 'Until').fill('2027-01-19');
  await button(page, 'Copy as text').click();
  await expect(toast(page)).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Vials: 4 sealed × 5 mg\nDiluent: 8 mL\nShort by 3 sealed × 5 mg, from 15 Jan',
  );
});
