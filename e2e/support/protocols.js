import { expect } from '@playwright/test';
import { pickPeptide } from './peptides';
import { button, textbox, toast } from './controls';

/** Fills the open protocol editor and saves it. `fillRest` sets anything beyond the dose. */
export async function saveProtocol(page, peptide, dose, fillRest) {
  await pickPeptide(page, peptide);
  await textbox(page, 'Dose').fill(dose);
  await fillRest?.();
  await button(page, 'Save protocol').click();
  await expect(toast(page)).toContainText('Protocol saved');
}
