import { at, dailyUser } from '../test/today-scenes';
import {
  addVial,
  button,
  correctAmount,
  expect,
  expectLeft,
  logDose,
  logRow,
  onboard,
  openAt,
  openTab,
  pickPeptide,
  radio,
  saveProtocol,
  shown,
  test,
  textbox,
  toast,
  words,
} from './support';
import { openTodayOf } from './support/today';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T09:00:00Z' }));

const dialog = (page) => page.getByRole('dialog');

test('a label and a prescription are typed as printed, on one screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await onboard(page, '/inventory');
  await button(page, 'Add vial').click();
  await radio(page, 'Liquid').click();
  await pickPeptide(page, 'Tirzepatide');
  await textbox(page, 'Strength').fill('10 mg/mL');
  await textbox(page, 'Liquid in the vial').fill('2 mL');
  await page.getByRole('switch', { name: /open/ }).check();
  await button(page, 'Save vial').click();

  await openTab(page, 'Today');
  await button(page, 'Log a dose').click();
  await textbox(page, 'Dose').fill('25 units');
  await expect(shown(page, 'draw-units')).toHaveText('25 units');
  await expect(shown(page, 'draw-dose')).toHaveText('2.5 mg');
  await expect(page.getByTestId(/^warning-/)).toHaveCount(0);
  await expect(logRow(page, 'Note')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved 2.5 mg · 17.5 mg left');
  await expectLeft(page, '17.5 mg');
});

test('a slipped unit is warned of beside Save, and a slipped digit is asked about', async ({
  page,
}) => {
  await onboard(page);
  await addVial(page);
  await logDose(page, '450');
  await openAt(page, '2027-01-07T09:00:00Z', '/log');
  await textbox(page, 'Dose').fill('450 mg');
  await expect(shown(page, 'warning-unit-slip')).toBeInViewport();
  await button(page, 'Did you mean 450 mcg?').click();
  await expect(shown(page, 'draw-units')).toHaveText('18 units');

  await textbox(page, 'Dose').fill('4500');
  await button(page, 'Save dose').click();
  await expect(dialog(page)).toContainText('was 450 mcg. This one is 4,500 mcg');
  await button(page, 'Cancel').click();
  await expect(textbox(page, 'Dose')).toHaveValue('4500');
});

test('a dose from two vials shows both marks before it is saved, and is one dose', async ({
  page,
}) => {
  await onboard(page);
  await addVial(page);
  await correctAmount(page, '0.5');
  await addVial(page, { diluent: '1' });
  await page.goto('/log');
  await textbox(page, 'Dose').fill('900');
  await expect(shown(page, 'draw-units')).toHaveText('18 units');
  await logRow(page, 'Vial').click();
  await page.getByRole('radio', { name: /^Finish one vial/ }).click();
  await expect(shown(page, 'draw-levels')).toHaveText('20, then 28 units');
  await expect(words(page, 'Then to 28 units: 400 mcg from the next vial')).toBeVisible();
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved 900 mcg · 4.6 mg left');

  await page.goto('/history');
  await expect(shown(page, 'dose-row')).toHaveText(/900 mcg.*28 units.*Vials: /s);
  await expectLeft(page, '4.6 mg');
});

test('Done finishes a vial and starts the next in three taps, with one Undo', async ({ page }) => {
  await onboard(page);
  await addVial(page, { useWithin: '28' });
  await correctAmount(page, '0.5');
  await addVial(page, { diluent: null });
  await page.goto('/edit-protocol');
  await saveProtocol(page, 'BPC-157', '900');
  await page.goto('/today');

  await page.getByRole('button', { name: /^Done/ }).click();
  await button(page, 'Finish this vial, then the next').click();
  await expect(dialog(page)).toContainText('2 mL of diluent, to use within 28 days');
  await expect(dialog(page)).toContainText('20 units from the first vial, then to 36 units');
  await button(page, 'Start it and log the dose').click();
  await expect(toast(page)).toContainText('Saved 900 mcg · 4.6 mg left');
  await button(page, 'Undo').click();
  await expect(page.getByRole('button', { name: /^Done/ })).toBeVisible();
  await expectLeft(page, '0.5 mg');
});

test('two peptides in one syringe are one form, saved once, and edited together', async ({
  page,
}) => {
  await openTodayOf(page, await dailyUser(), at('01-12 22:00'));
  await page.getByRole('button', { name: /^Log Modified GRF/ }).click();
  await textbox(page, 'Dose 2').fill('250');
  await expect(shown(page, 'draw-levels')).toHaveText('10, then 20 units');
  await expect(shown(page, 'warning-same-site')).toHaveCount(0);
  await button(page, 'Save dose').click({ clickCount: 2 });
  await expect(toast(page)).toContainText('Saved Modified GRF 1-29 and Ipamorelin');
  await expect(dialog(page)).toHaveCount(0);

  await page.goto('/history');
  const today = shown(page, 'history-day').first().getByTestId('dose-row');
  await expect(today).toHaveText([/Ipamorelin · 250 mcg/, /GRF 1-29 · 100 mcg/]);
  await today.first().click();
  await button(page, 'Leave out draw 2').click();
  await expect(textbox(page, 'Dose')).toHaveValue('100');
  await button(page, 'Save dose').click();
  await expect(today).toHaveText([/GRF 1-29 · 100 mcg/]);
  await button(page, 'Undo').click();
  await expect(today).toHaveCount(2);
});
