import { expect } from '@playwright/test';
import { button, momentInput, textbox, toast } from './controls';

/** A row of Log Dose, such as "Vial", "When", "Site" or "Note". */
export const logRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function chooseSite(page, siteId) {
  await logRow(page, 'Site').click();
  await page.getByTestId(`site-${siteId}`).click();
}

export async function logDose(page, dose, { siteId, date, note } = {}) {
  await page.goto('/log');
  await textbox(page, 'Dose').fill(dose);
  if (siteId) await chooseSite(page, siteId);
  if (date) {
    await logRow(page, 'When').click();
    await momentInput(page, 'Date').fill(date);
  }
  if (note) {
    await logRow(page, 'Note').click();
    await textbox(page, 'Note').fill(note);
  }
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved');
}
