import {
  addVial,
  button,
  expect,
  expectAccessible,
  onboard,
  openAt,
  openTab,
  radio,
  shown,
  test,
  textbox,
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
  await addVial(page, { peptide: 'Semaglutide', strength: '2.5' });

  await openTab(page, 'Protocols');
  await button(page, 'Create protocol').click();
  await expect(button(page, 'Peptide: Semaglutide')).toBeVisible();
  await unitChoice(page, 'Dose', 'mg').click();
  await textbox(page, 'Dose').fill('0.5');
  await radio(page, 'Weekly').click();
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await button(page, 'Save protocol').click();
  await expect(shown(page, 'protocol-card')).toContainText('Next: Wed 10 Feb at 08:00');

  for (const day of ['02-10', '02-17']) {
    await openOn(day);
    await takeDose();
  }

  await openOn('02-25');
  await expect(shown(page, 'reminder-row')).toContainText('Missed yesterday at 08:00');
  await shown(page, 'reminder-row').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^I am taking it now/ }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await button(page, 'Keep Wednesdays: next Wed 3 Mar').click();
  await expect(words(page, '3-day streak')).toBeVisible();
  await expect(shown(page, 'next-dose')).toContainText('3 Mar');

  // The last of these is after the change to summer time.
  for (const day of ['03-03', '03-10', '03-17', '03-24', '03-31']) {
    await openOn(day);
    await expect(shown(page, 'due-card')).toContainText('08:00');
    await takeDose();
  }
  await expect(words(page, '8-day streak')).toBeVisible();
  await expect(shown(page, 'stock-line')).toContainText('14 Apr');
});
