import {
  addVial,
  button,
  correctAmount,
  expect,
  expectAccessible,
  logDose,
  momentInput,
  onboard,
  openAt,
  openFromMenu,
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

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T07:30:00Z' });
  await onboard(page, '/protocols');
});

async function createProtocol(page, fillSchedule) {
  await page.goto('/protocols');
  await button(page, 'Create protocol').click();
  await saveProtocol(page, 'BPC-157', '250', fillSchedule);
}

const reopenAt = (page, time, path) => openAt(page, `2027-01-${time}:00Z`, path);

const expectDay = (page, day, status) =>
  expect(page.getByTestId(`day-2027-01-${String(day).padStart(2, '0')}`)).toHaveAccessibleName(
    [`${day} January`, status].filter(Boolean).join(', '),
  );

test('check 2: with no protocols there is one button to create one', async ({ page }) => {
  await expect(words(page, 'No protocols yet')).toBeVisible();
  await button(page, 'Create protocol').click();
  await expectAccessible(page);
});

test('check 3: five days on and two off from a Monday', async ({ page }) => {
  await createProtocol(page, async () => {
    await radio(page, 'Cycling').click();
    await textbox(page, 'Days on').fill('5');
    await textbox(page, 'Days off').fill('2');
    await momentInput(page, 'Start date').fill('2027-01-11');
  });
  await page.goto('/calendar');
  for (const day of [11, 12, 13, 14, 15, 18, 29]) await expectDay(page, day, 'Upcoming');
  for (const day of [8, 16, 17, 30]) await expectDay(page, day);
  await expectAccessible(page);
});

test('check 4: a reminder 13 hours old is missed, and can still be logged', async ({ page }) => {
  await createProtocol(page);
  await reopenAt(page, '06T21:00', '/calendar');
  await expectDay(page, 6, 'Missed');
  await shown(page, 'reminder-row').click();
  await button(page, 'Save dose').click();
  await expectDay(page, 6, 'Completed');
});

test('check 5: three paused days are never missed', async ({ page }) => {
  await createProtocol(page);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await reopenAt(page, '09T07:00', '/protocols');
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.goto('/calendar');
  for (const day of [9, 10]) await expectDay(page, day, 'Upcoming');
  for (const day of [6, 7, 8]) await expectDay(page, day);
});

test('check 7: a dose that reaches the threshold moves the bar and alerts once', async ({
  page,
}) => {
  const alerts = [];
  await page.exposeFunction('recordAlert', (title) => alerts.push(title));
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.recordAlert(title);
      }
    };
  });
  await addVial(page, { lowStock: '1' });
  await correctAmount(page, '1.1');
  await logDose(page, '250');
  await openTab(page, 'Inventory');
  await expect(shown(page, 'vial-left')).toHaveText('0.85 mg');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '17');
  await logDose(page, '250', { date: '2027-01-05' });
  expect(alerts).toEqual(['Low stock']);
});

test('check 12: seven days of one-tap doses earn the badge', async ({ page }) => {
  await addVial(page);
  await createProtocol(page);
  for (const day of ['06', '07', '08', '09', '10', '11', '12']) {
    await reopenAt(page, `${day}T08:05`, '/today');
    await expect(shown(page, 'due-card')).toContainText('10 units');
    await page.getByRole('button', { name: /^Done/ }).click();
    await expect(button(page, 'Undo')).toBeVisible();
  }
  await expect(button(page, '7-day streak')).toBeVisible();
  await openFromMenu(page, 'Achievements');
  await expect(shown(page, 'badge-streak-7')).toContainText('Earned');
  await expect(shown(page, 'badge-streak-30')).toContainText('7 of 30');
  await expectAccessible(page);
});

test('times are masked as they are typed, and an impossible one is an error', async ({ page }) => {
  await button(page, 'Create protocol').click();
  const time = textbox(page, 'Time 1');
  for (const [typed, tidy] of [
    ['9:30', '09:30'],
    ['930', '09:30'],
    ['1230', '12:30'],
    ['130', '01:30'],
    ['0800', '08:00'],
    ['9:30 pm', '21:30'],
    ['29:99', '29:99'],
  ]) {
    await time.clear();
    await time.pressSequentially(typed);
    await time.blur();
    await expect(time).toHaveValue(tidy);
  }
  await button(page, 'Save protocol').click();
  await expect(words(page, 'The time must be from 00:00 to 23:59.')).toBeVisible();
});

test('with the app open, midnight brings the new day and noon misses the old', async ({ page }) => {
  await createProtocol(page, () => textbox(page, 'Time 1').fill('23:00'));
  await reopenAt(page, '06T23:50', '/today');
  await expect(shown(page, 'due-card')).toHaveCount(1);
  await page.clock.fastForward('30:00');
  await expect(words(page, 'Thursday 7 January')).toBeVisible();
  await expect(shown(page, 'due-card')).toContainText('Yesterday');
  await expect(shown(page, 'later-dose')).toHaveCount(1);
  await page.clock.fastForward('11:00:00');
  await expect(shown(page, 'reminder-row')).toContainText('Missed yesterday at 23:00');
  await openFromMenu(page, 'Calendar');
  await expectDay(page, 6, 'Missed');
});

test('the Calendar calls an overdue dose due, and can skip a missed one', async ({ page }) => {
  await createProtocol(page);
  await reopenAt(page, '08T15:00', '/calendar');
  await expectDay(page, 8, 'Due');
  await page.getByTestId('day-2027-01-06').click();
  await page.getByRole('button', { name: /^Skip it/ }).click();
  await expectDay(page, 6, 'Skipped');
  await expectAccessible(page);
});

test('after a long absence, every day between is missed', async ({ page }) => {
  await createProtocol(page);
  await reopenAt(page, '30T07:00', '/calendar');
  for (const day of [6, 20, 21, 29]) await expectDay(page, day, 'Missed');
  await expectDay(page, 30, 'Upcoming');
});

test('after a flight, the dose is due once, at the same time on the clock', async ({
  page,
  browser,
  baseURL,
}) => {
  await createProtocol(page, () => textbox(page, 'Time 1').fill('15:00'));
  await reopenAt(page, '06T15:00', '/today');
  await page.getByRole('button', { name: /^Done/ }).click();
  await expect(button(page, 'Undo')).toBeVisible();

  const storageState = await page.context().storageState();
  const abroad = await browser.newPage({ baseURL, storageState, timezoneId: 'America/New_York' });
  // 22:30 in New York, when the reminder would be missed if it had kept its instant.
  await abroad.clock.install({ time: '2027-01-08T03:30:00Z' });
  await abroad.goto('/today');
  await expect(words(abroad, '1-day streak')).toBeVisible();
  await expect(shown(abroad, 'due-card')).toContainText(['15:00']);
  await abroad.close();
});

test('a chosen date counts without being added, and one before the start is an error', async ({
  page,
}) => {
  await createProtocol(page, async () => {
    await radio(page, 'Custom').click();
    await radio(page, 'On dates').click();
    await momentInput(page, 'Date to add').fill('2027-01-02');
    await button(page, 'Save protocol').click();
    await expect(words(page, '2 Jan 2027 is before the start date.')).toBeVisible();
    await momentInput(page, 'Date to add').fill('2027-01-09');
    await button(page, 'Add this date').click();
    await momentInput(page, 'Date to add').fill('2027-01-28');
  });
  await page.goto('/calendar');
  for (const day of [9, 28]) await expectDay(page, day, 'Upcoming');
});

test('an unnamed protocol follows its peptide, and the editor pauses and deletes', async ({
  page,
}) => {
  await createProtocol(page);
  await button(page, 'Edit').click();
  await pickPeptide(page, 'Semaglutide');
  await textbox(page, 'Dose').fill('250');
  await button(page, 'Save protocol').click();
  await button(page, 'Edit').click();
  await button(page, 'More for Semaglutide').click();
  await button(page, 'Pause').click();
  await expect(toast(page)).toContainText('Protocol paused');
  await button(page, 'More for Semaglutide').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete protocol').click();
  await expect(words(page, 'No protocols yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'protocol-card')).toContainText('Paused');
});

test('a day is a thumb wide on the narrowest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calendar');
  const box = (day) => page.getByTestId(`day-2027-01-${day}`).boundingBox();
  const [monday, sunday] = [await box('04'), await box('10')];
  expect((sunday.x - monday.x) / 6).toBeGreaterThanOrEqual(44);
  expect(sunday.x + sunday.width).toBeLessThanOrEqual(320);
});

test('a skip keeps the streak, also for a missed dose, and Undo takes it back', async ({
  page,
}) => {
  await createProtocol(page);
  await openTab(page, 'Today');
  await page.getByRole('button', { name: /^Skip/ }).click();
  await expect(words(page, '1-day streak')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'due-card')).toBeVisible();

  await reopenAt(page, '06T21:00', '/today');
  await shown(page, 'reminder-row').click();
  await page.getByRole('button', { name: /^I skipped it/ }).click();
  await expect(words(page, '1-day streak')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'reminder-row')).toContainText('Missed');
});

test('doses due together each have a site, which holds when the other is done', async ({
  page,
}) => {
  await createProtocol(page);
  await button(page, 'Create protocol').click();
  await saveProtocol(page, 'KPV', '500');
  await openTab(page, 'Today');
  const cards = shown(page, 'due-card');
  await expect(cards).toContainText([/Left upper abdomen/i, /Right upper abdomen/i]);
  await cards.first().getByRole('button', { name: /^Done/ }).click();
  await expect(cards).toContainText([/Right upper abdomen/i]);
  await expect(cards).toHaveCount(1);
});
