import {
  addVial,
  button,
  expect,
  expectAccessible,
  logDose,
  momentInput,
  onboard,
  openFromMenu,
  radio,
  test,
  textbox,
  toast,
  unitChoice,
  words,
} from './support';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T09:00:00Z' }));

async function checkIn(page, date, weight) {
  await page.goto('/check-in');
  await momentInput(page, 'Date').fill(date);
  await textbox(page, 'Weight').fill(weight);
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');
}

const score = (page, name, value) => radio(page.getByRole('radiogroup', { name }), value);

/** How far across each shape of a path starts. */
const startsOf = async (path) =>
  [...(await path.getAttribute('d')).matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));

test('check 9: the weight line shows dose markers on the matching dates', async ({ page }) => {
  await onboard(page, '/insights');
  await expect(words(page, 'Nothing to chart yet')).toBeVisible();
  await addVial(page, { peptide: 'Semaglutide' });
  await logDose(page, '0.25 mg', { date: '2026-12-10' });
  await logDose(page, '0.25 mg', { date: '2027-01-02' });
  await checkIn(page, '2026-12-10', '82');
  await checkIn(page, '2026-12-20', '81.2');
  await checkIn(page, '2027-01-02', '80.5');

  await page.goto('/insights');
  const chart = page.getByRole('img', { name: 'Weight chart' });
  const dots = await startsOf(chart.getByTestId('chart-dots'));
  const markers = await startsOf(chart.getByTestId('chart-markers'));
  const dotRadius = 3;
  expect(markers).toEqual([dots[0], dots[2]].map((x) => expect.closeTo(x + dotRadius, 0)));
  await expect(words(page, 'Latest 80.5 kg on 2 Jan 2027')).toBeVisible();
  await expect(words(page, 'Educational model — not medical advice')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Half-life chart' })).toBeVisible();
  await expectAccessible(page);
});

test('the quick-check and the check-in share one entry, in pounds as typed', async ({ page }) => {
  await onboard(page);
  await score(page, 'Mood', '4').click();
  await expect(score(page, 'Mood', '4')).toBeChecked();
  await openFromMenu(page, 'Check-in');
  await unitChoice(page, 'weight', 'lb').click();
  await textbox(page, 'Weight').fill('180.4');
  await page.getByRole('checkbox', { name: 'Nausea' }).click();
  await radio(page, 'Moderate').click();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');

  await page.goto('/check-in');
  await expect(textbox(page, 'Weight')).toHaveValue('180.4');
  await expect(score(page, 'Mood', '4')).toBeChecked();
  await expect(radio(page, 'Moderate')).toBeChecked();
  await expectAccessible(page);
});

test('changing the date keeps what was typed and that date’s other fields', async ({ page }) => {
  await onboard(page);
  await score(page, 'Mood', '4').click();
  await expect(score(page, 'Mood', '4')).toBeChecked();
  await checkIn(page, '2027-01-05', '80');

  await page.goto('/check-in');
  await textbox(page, 'Sleep').fill('7');
  await momentInput(page, 'Date').fill('2027-01-05');
  await expect(textbox(page, 'Sleep')).toHaveValue('7');
  await expect(textbox(page, 'Weight')).toHaveValue('80');
  await expect(score(page, 'Mood', '4')).not.toBeChecked();
  await unitChoice(page, 'weight', 'lb').click();
  await expect(textbox(page, 'Weight')).toHaveValue('176.4');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');

  await page.goto('/insights');
  await expect(words(page, 'Latest 176.37 lb on 5 Jan 2027')).toBeVisible();
  await expect(words(page, 'Latest 7 hours on 5 Jan 2027')).toBeVisible();
  await expect(words(page, 'Latest 4 of 5 on 6 Jan 2027')).toBeVisible();
});

test('changing the date moves only the symptoms that were just entered', async ({ page }) => {
  await onboard(page);
  const ticked = page.getByRole('checkbox', { checked: true });
  for (const [symptom, date] of [
    ['Headache', '2027-01-05'],
    ['Nausea', '2027-01-06'],
  ]) {
    await page.goto('/check-in');
    await momentInput(page, 'Date').fill(date);
    await page.getByRole('checkbox', { name: symptom }).click();
    await button(page, 'Save check-in').click();
    await expect(toast(page)).toContainText('Check-in saved');
  }
  await page.goto('/check-in');
  await page.getByRole('checkbox', { name: 'Fatigue' }).click();
  await expect(ticked).toHaveText(['Nausea', 'Fatigue']);
  await momentInput(page, 'Date').fill('2027-01-05');
  await expect(ticked).toHaveText(['Headache', 'Fatigue']);
});

const tick = (page, symptom) => page.getByRole('checkbox', { name: symptom });

test('a corrected weight stays with its day when another day is picked', async ({ page }) => {
  await onboard(page);
  await checkIn(page, '2027-01-04', '81');
  await checkIn(page, '2027-01-05', '82');
  await page.goto('/check-in');
  await momentInput(page, 'Date').fill('2027-01-04');
  await textbox(page, 'Weight').fill('80.5');
  await momentInput(page, 'Date').fill('2027-01-05');
  await expect(textbox(page, 'Weight')).toHaveValue('82');
  await expect(words(page, 'Also saves your changes to 4 Jan.')).toBeVisible();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');

  await page.goto('/check-ins');
  await expect(button(page, 'Yesterday 82 kg')).toBeVisible();
  await expect(button(page, 'Mon 4 Jan 80.5 kg')).toBeVisible();
});

test('a symptom that was unticked stays gone when the weight’s unit changes', async ({ page }) => {
  await onboard(page, '/check-in');
  await textbox(page, 'Weight').fill('80');
  await tick(page, 'Vomiting').click();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');

  await page.goto('/check-in');
  await tick(page, 'Vomiting').click();
  await unitChoice(page, 'weight', 'lb').click();
  await expect(tick(page, 'Vomiting')).not.toBeChecked();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');
  await page.goto('/check-ins');
  await expect(button(page, 'Today 176.4 lb')).toBeVisible();
});

test('a symptom of the user’s own is charted by its dose, moved and deleted', async ({ page }) => {
  await onboard(page);
  await addVial(page, { peptide: 'Semaglutide' });
  await logDose(page, '0.25 mg', { date: '2027-01-02' });
  await page.goto('/check-in');
  await button(page, 'Add your own').click();
  await textbox(page, 'Symptom').fill('hiccups');
  await button(page, 'Add symptom').click();
  await radio(page, 'Severe').click();
  await button(page, 'Save check-in').click();
  await expect(toast(page)).toContainText('Check-in saved');

  await page.goto('/check-ins');
  await expectAccessible(page);
  await button(page, 'More for Today').click();
  await button(page, 'Move to another date').click();
  await momentInput(page, 'New date').fill('2027-01-02');
  await button(page, 'Move check-in').click();
  await button(page, 'Sat 2 Jan Hiccups (severe)').click();
  await expect(tick(page, 'Hiccups')).toBeChecked();

  await page.goto('/insights');
  const chart = page.getByRole('img', { name: 'Symptoms chart' });
  const markers = await startsOf(chart.getByTestId('chart-markers'));
  expect(await startsOf(chart.getByTestId('chart-bars'))).toEqual(markers);
  await expect(words(page, 'Hiccups on 1 day, severe.')).toBeVisible();

  await button(page, 'All check-ins').click();
  await button(page, 'More for Sat 2 Jan').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'No check-ins yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Sat 2 Jan Hiccups (severe)')).toBeVisible();
});

test.describe('on a device in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a weight starts in pounds', async ({ page }) => {
    await onboard(page, '/check-in');
    await expect(unitChoice(page, 'weight', 'lb')).toBeChecked();
  });
});
