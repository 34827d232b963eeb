import { expect } from '@playwright/test';

const exact = true;

// Screens under the current one stay in the page, hidden, so each of these looks only at what shows.
export const button = (scope, name) => scope.getByRole('button', { name, exact });
export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact });
export const shown = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });
export const words = (scope, text) => scope.getByText(text).filter({ visible: true });
export const momentInput = (scope, name) =>
  scope.getByLabel(name, { exact }).filter({ visible: true });
export const toast = (page) => page.getByRole('status');
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const unitChoice = (page, field, unit) =>
  radio(page.getByRole('radiogroup', { name: `Unit of ${field}` }), unit);

export async function pickPeptide(page, name) {
  await page.getByRole('button', { name: /^Peptide:/ }).click();
  await textbox(page, 'Search peptides').fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(button(page, `Peptide: ${name}`)).toBeVisible();
}

/** Adds and picks a blend from a form's peptide field. `parts` are amounts in mg, by name. */
export async function addBlend(page, name, parts) {
  await page.getByRole('button', { name: /^Peptide:/ }).click();
  await textbox(page, 'Search peptides').fill(name);
  await button(page, `Add “${name}” as a custom peptide`).click();
  await page.getByRole('switch', { name: 'It is a blend' }).click();
  for (const [index, [part, amount]] of Object.entries(parts).entries()) {
    await textbox(page, `Part ${index + 1} name`).fill(part);
    await textbox(page, `Part ${index + 1} amount in a vial`).fill(amount);
  }
  await button(page, 'Save peptide').click();
  await expect(button(page, `Peptide: ${name}`)).toBeVisible();
}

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

export async function logDose(page, dose, { siteId, date } = {}) {
  await page.goto('/log');
  await textbox(page, 'Dose').fill(dose);
  if (siteId) await page.getByTestId(`site-${siteId}`).click();
  if (date) await momentInput(page, 'Date').fill(date);
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved');
}

export async function expectLeft(page, left) {
  await page.goto('/inventory');
  await expect(shown(page, 'vial-left')).toHaveText(left);
}

/** Fills the open protocol editor and saves it. `fillRest` sets anything beyond the dose. */
export async function saveProtocol(page, peptide, dose, fillRest) {
  await pickPeptide(page, peptide);
  await textbox(page, 'Dose').fill(dose);
  await fillRest?.();
  await button(page, 'Save protocol').click();
  await expect(toast(page)).toHaveText('Protocol saved');
}

/** Opens the app afresh at another instant. The page's clock must be installed. */
export async function openAt(page, instant, path = '/today') {
  await page.clock.setSystemTime(instant);
  await page.goto(path);
}
