import {
  button,
  expect,
  expectAccessible,
  momentInput,
  onboard,
  openAt,
  openTab,
  pickPeptide,
  radio,
  shown,
  test,
  textbox,
  toast,
  unitChoice,
  words,
} from './support';

test.use({ timezoneId: 'Europe/Berlin' });

test('two months of a weekly dose from a pre-mixed vial, once a day late', async ({ page }) => {
  test.slow();
  const openOn = (day) => openAt(page, `2027-${day}T08:30:00Z`);
  async function takeDose() {
    await expect(shown(page, 'due-card')).toContainText('20 units');
    await page.getByRole('button', { name: /^Done/ }).click();
    await expect(button(page, 'Undo')).toBeVisible();
  }

  await page.clock.install({ time: '2027-02-08T08:30:00Z' });
  await onboard(page, '/inventory');
  await button(page, 'Add vial').click();
  await pickPeptide(page, 'Semaglutide');
  await textbox(page, 'Vial amount').fill('5');
  await page.getByRole('switch', { name: 'Already mixed or opened' }).click();
  await page.getByRole('textbox', { name: /concentration/i }).fill('2.5');
  await button(page, 'Save vial').click();
  await expect(toast(page)).toHaveText('Vial saved');

  await openTab(page, 'Today');
  await shown(page, 'next-up').click();
  await pickPeptide(page, 'Semaglutide');
  await unitChoice(page, 'Dose', 'mg').click();
  await textbox(page, 'Dose').fill('0.5');
  await radio(page, 'Weekly').click();
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await button(page, 'Save protocol').click();
  await expect(shown(page, 'next-up')).toContainText('Next: Semaglutide, Wed 10 Feb at 08:00');

  for (const day of ['02-10', '02-17']) {
    await openOn(day);
    await takeDose();
  }

  await openOn('02-25');
  await expect(shown(page, 'reminder-row')).toContainText('Was due yesterday at 08:00');
  await expect(words(page, '0-day streak')).toBeVisible();
  await shown(page, 'reminder-row').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^I am taking it now/ }).click();
  await page.getByRole('button', { name: /^Log [^a]/ }).click();
  await expect(momentInput(page, 'Date')).toHaveValue('2027-02-25');
  await button(page, 'Back').click();
  await takeDose();
  await expect(words(page, '3-day streak')).toBeVisible();
  await expect(shown(page, 'next-up')).toContainText('Wed 3 Mar at 08:00');
  await button(page, 'History').click();
  await expect(shown(page, 'dose-row').first()).toContainText('Today at 09:30');

  // The last of these is after the change to summer time.
  for (const day of ['03-03', '03-10', '03-17', '03-24', '03-31']) {
    await openOn(day);
    await expect(shown(page, 'due-card')).toContainText('08:00');
    await takeDose();
  }
  await expect(words(page, '8-day streak')).toBeVisible();
  await expect(shown(page, 'stock-notice')).toContainText('2 doses left');
});
