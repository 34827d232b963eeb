import { expect } from '@playwright/test';
import { button, radio, shown, textbox } from './controls';
import { pickPeptide } from './peptides';

export const press = (page, name) => button(page, name).click();
export const choose = (page, name) => radio(page, name).click();

export async function type(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await textbox(page, label).fill(text);
}

export async function expectFigures(page, textById) {
  for (const [id, text] of Object.entries(textById)) await expect(shown(page, id)).toHaveText(text);
}

export const warningCodes = (page) =>
  shown(page, /^warning-/).evaluateAll((nodes) =>
    nodes.map((node) => node.dataset.testid.replace('warning-', '')).sort(),
  );

export async function chooseSyringe(page, name) {
  await press(page, /^Syringe:/);
  await page.getByRole('radio').getByText(name, { exact: true }).click();
  await expect(button(page, `Syringe: ${name}`)).toBeVisible();
}

export const openMore = (page) => press(page, /^More\s+(blend|doses)/);

export async function openTopUp(page) {
  await openMore(page);
  await press(page, /^Top up a vial/);
}

/** 50 + 10 + 10 mg in 3 mL, and 500 mcg of the second part. */
export async function typeBlend(page) {
  await openMore(page);
  await page.getByRole('switch', { name: 'Blend' }).click();
  await press(page, 'Add a part');
  await type(page, { 'Part 1 amount': '50', 'Part 2 amount': '10', 'Part 3 amount': '10' });
  await type(page, { 'Part 1 name': 'Alpha', 'Part 2 name': 'Beta', 'Part 3 name': 'Gamma' });
  await choose(page, 'Beta');
  await type(page, { Diluent: '3', Dose: '500' });
}

/** Saves the calculator's mix as a new vial, with these texts typed into the sheet. */
export async function saveAsNewVial(page, peptide, texts = {}) {
  await press(page, 'Save to vial');
  await pickPeptide(page, peptide);
  await type(page, texts);
  await press(page, 'Save vial');
  await expect(shown(page, 'linked-vial')).toContainText(peptide);
}
