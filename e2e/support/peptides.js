import { expect } from '@playwright/test';
import { button, textbox } from './controls';

/** `field` matches the name of the picker, where a form has several. */
export async function pickPeptide(page, name, field = /^Peptide:/) {
  await page.getByRole('button', { name: field }).first().click();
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
