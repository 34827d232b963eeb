import { expect } from '@playwright/test';
import { button, momentInput, textbox, toast } from './controls';

export async function logDose(page, dose, { siteId, date } = {}) {
  await page.goto('/log');
  await textbox(page, 'Dose').fill(dose);
  if (siteId) await page.getByTestId(`site-${siteId}`).click();
  if (date) await momentInput(page, 'Date').fill(date);
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved');
}
