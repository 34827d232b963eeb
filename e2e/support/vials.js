import { expect } from '@playwright/test';
import { pickPeptide } from './peptides';
import { button, shown, textbox, toast } from './controls';

/** Adds a vial from Inventory. With a `diluent` it starts in use. */
export async function addVial(page, vial = {}) {
  const { peptide = 'BPC-157', amount = '5', diluent = '2', useWithin, lowStock } = vial;
  await page.goto('/inventory');
  await button(page, 'Add vial').click();
  await pickPeptide(page, peptide);
  await textbox(page, 'Vial amount').fill(amount);
  if (diluent) {
    await page.getByRole('switch', { name: 'Already mixed or opened' }).click();
    await textbox(page, 'Diluent').fill(diluent);
  }
  if (useWithin) await textbox(page, 'Use within').fill(useWithin);
  if (lowStock) {
    await page.getByRole('button', { name: /^More/ }).click();
    await textbox(page, 'Low-stock alert at').fill(lowStock);
  }
  await button(page, 'Save vial').click();
  await expect(toast(page)).toHaveText('Vial saved');
}

export async function vialMenu(page, action) {
  await page
    .getByRole('button', { name: /^More for/ })
    .first()
    .click();
  await button(page, action).click();
}

export async function correctAmount(page, left) {
  await vialMenu(page, 'Correct amount');
  await textbox(page, 'Amount left').fill(left);
  await button(page, 'Save amount').click();
  await expect(toast(page)).toHaveText('Amount corrected');
}

export async function expectLeft(page, left) {
  await page.goto('/inventory');
  await expect(shown(page, 'vial-left')).toHaveText(left);
}
