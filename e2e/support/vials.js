import { expect } from '@playwright/test';
import { pickPeptide } from './peptides';
import { button, radio, shown, textbox, toast } from './controls';

export const openSwitch = (page) => page.getByRole('switch', { name: 'One is open now' });

/**
 * Adds vials from Inventory: a powder, or with a `strength` in mg/mL a liquid. One starts in use
 * unless `diluent` is null. `more` holds the fields under More, by name.
 */
export async function addVial(page, vial = {}) {
  const { peptide = 'BPC-157', amount = '5', diluent = '2', strength, liquid = '2' } = vial;
  const {
    count,
    useWithin,
    lowStock,
    more = lowStock && { 'Low-stock alert at': lowStock },
  } = vial;
  await page.goto('/inventory');
  await button(page, 'Add vial').click();
  await pickPeptide(page, peptide);
  if (strength) {
    await radio(page, 'Liquid').click();
    await textbox(page, 'Strength').fill(strength);
    await textbox(page, 'Liquid in the vial').fill(liquid);
  } else await textbox(page, 'Vial amount').fill(amount);
  if (count) await textbox(page, 'How many').fill(String(count));
  if (diluent) await openSwitch(page).click();
  if (diluent && !strength) await textbox(page, 'Diluent').fill(diluent);
  if (useWithin) await textbox(page, 'Use within').fill(useWithin);
  if (more) await page.getByRole('button', { name: /^More\s+expiry/ }).click();
  for (const [name, text] of Object.entries(more ?? {})) await textbox(page, name).fill(text);
  await button(page, 'Save vial').click();
  await expect(toast(page)).toContainText(/[Vv]ials? saved/);
}

/** Picks from the menu of the first vial within `scope`. */
export async function vialMenu(page, action, scope = page) {
  await scope
    .getByRole('button', { name: /^More for/ })
    .first()
    .click();
  await button(page.getByRole('dialog'), action).click();
}

export async function correctAmount(page, left) {
  await vialMenu(page, 'Correct amount');
  await textbox(page, 'Amount left').fill(left);
  await button(page, 'Save amount').click();
  await expect(toast(page)).toContainText('Amount corrected');
}

export async function expectLeft(page, left) {
  await page.goto('/inventory');
  await expect(shown(page, 'vial-left')).toHaveText(left);
}
