import {
  addVial,
  button,
  correctAmount,
  expect,
  expectAccessible,
  logDose,
  momentInput,
  onboard,
  openTab,
  pickPeptide,
  radio,
  shown,
  test,
  textbox,
  toast,
  words,
} from './support';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T08:00:00Z' });
  await onboard(page, '/protocols');
});

async function createProtocol(page, fillSchedule) {
  await page.goto('/protocols');
  await button(page, 'Create protocol').click();
  await pickPeptide(page, 'BPC-157');
  await textbox(page, 'Dose').fill('250');
  await fillSchedule?.();
  await button(page, 'Save protocol').click();
  await expect(toast(page)).toHaveText('Protocol saved');
}

async function reopenAt(page, time, path) {
  await page.clock.setSystemTime(`2027-01-${time}:00Z`);
  await page.goto(path);
}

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
  await expect(words(page, '7-day streak')).toBeVisible();
  await button(page, 'Achievements').click();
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
