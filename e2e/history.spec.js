import {
  addVial,
  button,
  expect,
  logDose,
  logRow,
  onboard,
  openAt,
  pickPeptide,
  radio,
  shown,
  test,
  textbox,
  toast,
  words,
} from './support';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-05T09:00:00Z' });
  await onboard(page);
  await addVial(page);
});

test('History is by day, names the vial, filters, searches and shortens notes', async ({
  page,
}) => {
  await logDose(page, '250', { note: `${'All went well. '.repeat(20)}A small bruise` });
  await openAt(page, '2027-01-06T09:00:00Z', '/log');
  await pickPeptide(page, 'Semaglutide');
  await textbox(page, 'Dose').fill('0.5 mg');
  await button(page, 'Save dose').click();
  await button(page, 'History').click();

  const rows = shown(page, 'dose-row');
  await expect(shown(page, 'history-day')).toHaveText([/^TodaySemaglutide/, /^YesterdayBPC-157/]);
  await expect(rows.last()).toContainText('Vial: 5 mg, mixed 5 Jan');
  await expect(rows.last()).not.toContainText('bruise');

  await textbox(page, 'Search notes').fill('BRUISE');
  await expect(rows).toHaveText([/BPC-157.*A small bruise/s]);
  await radio(page, 'Semaglutide').click();
  await expect(words(page, 'No dose matches')).toBeVisible();
  await button(page, 'Show all doses').click();
  await expect(rows).toHaveCount(2);
});

test('a dose whose site is not known is edited without gaining one', async ({ page }) => {
  await logDose(page, '250');
  await page.goto('/history');
  await shown(page, 'dose-row').click();
  await logRow(page, 'Site').click();
  await button(page, 'Site not known').click();
  await button(page, 'Save dose').click();

  await shown(page, 'dose-row').click();
  await expect(logRow(page, 'Site')).toContainText('Not known');
  await textbox(page, 'Dose').fill('300');
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved 300 mcg');
  await expect(shown(page, 'dose-row')).not.toContainText('abdomen');
});
