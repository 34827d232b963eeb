import {
  addVial,
  button,
  expect,
  expectLeft,
  momentInput,
  onboard,
  openAt,
  radio,
  saveProtocol,
  shown,
  test,
  textbox,
  toast,
} from './support';

const weekday = (page, name) => page.getByRole('checkbox', { name });
const day = (page, date) => page.getByTestId(`day-2027-02-${date}`);

async function createProtocol(page, fillSchedule) {
  await page.goto('/edit-protocol');
  await saveProtocol(page, 'BPC-157', '250', fillSchedule);
}

const weeklyOn = (page, name) => async () => {
  await radio(page, 'Weekly').click();
  await weekday(page, name).click();
};

async function logADose(page, instant, completion) {
  await openAt(page, instant);
  await button(page, 'Log a dose').click();
  await expect(shown(page, 'completion')).toContainText(completion);
  await button(page, 'Save dose').click();
}

/** Wednesday's dose is taken on Friday at 09:00, and it is now 10:30 on the Protocols tab. */
async function takeItLate(page, fillSchedule = weeklyOn(page, 'Wed')) {
  await createProtocol(page, fillSchedule);
  await logADose(page, '2027-02-12T09:00:00Z', 'Completes Wednesday’s dose, 2 days late');
  await page.getByRole('button', { name: /^Keep .*next Wed 17 Feb/ }).click();
  await openAt(page, '2027-02-12T10:30:00Z', '/protocols');
}

async function expectNothingUntilNextFriday(page) {
  await page.goto('/today');
  await expect(shown(page, 'next-dose')).toContainText('19 Feb');
  await expect(page.getByRole('button', { name: /^Done/ })).toHaveCount(0);
  await expectLeft(page, '4.75 mg');
}

async function saveEdit(page) {
  await expect(shown(page, 'next-doses')).toContainText(/Fri 19 Feb.*Fri 26 Feb.*Fri 5 Mar/);
  await expect(shown(page, 'next-doses')).toContainText(/Last dose: 250 mcg, (89|90) minutes ago/);
  await button(page, 'Save protocol').click();
  await expect(toast(page)).toContainText('Protocol saved');
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-02-10T07:00:00Z' });
  await onboard(page);
  await addVial(page);
});

test('after a late dose, moving the weekday to today offers no second dose', async ({ page }) => {
  await takeItLate(page);
  await button(page, 'Edit').click();
  for (const name of ['Wed', 'Fri']) await weekday(page, name).click();
  await saveEdit(page);
  await expectNothingUntilNextFriday(page);
});

test('nor does moving the start date', async ({ page }) => {
  await takeItLate(page, async () => {
    await radio(page, 'Custom').click();
    await textbox(page, 'Days between doses').fill('7');
  });
  await button(page, 'Edit').click();
  await momentInput(page, 'Start date').fill('2027-02-12');
  await saveEdit(page);
  await expectNothingUntilNextFriday(page);
});

test('nor does replacing the protocol', async ({ page }) => {
  await takeItLate(page);
  await button(page, 'More for BPC-157').click();
  await button(page, 'End').click();
  await button(page, 'End protocol').click();
  await button(page, 'Run again').click();
  for (const name of ['Wed', 'Fri']) await weekday(page, name).click();
  await saveEdit(page);
  await expectNothingUntilNextFriday(page);
});

test('a late dose completes its reminder once, and the schedule can count on', async ({ page }) => {
  await createProtocol(page, weeklyOn(page, 'Wed'));
  await logADose(page, '2027-02-12T09:00:00Z', '2 days late');
  await button(page, 'Move to Fridays: next Fri 19 Feb').click();
  await expect(toast(page)).toContainText('Schedule moved');
  await expectNothingUntilNextFriday(page);

  await openAt(page, '2027-02-15T09:00:00Z', '/calendar');
  await expect(day(page, 12)).toHaveAccessibleName('12 February');
  await day(page, 10).click();
  await expect(shown(page, 'reminder-row')).toContainText('taken Friday, 2 days late');
});

test('a daily dose logged at 20:30 completes today’s, not tomorrow’s', async ({ page }) => {
  await createProtocol(page);
  await logADose(page, '2027-02-10T20:30:00Z', 'Completes today’s dose');
  await expect(toast(page)).toContainText('Saved');
  await page.goto('/calendar');
  await expect(day(page, 10)).toHaveAccessibleName('10 February, Completed');
  await expect(day(page, 11)).toHaveAccessibleName('11 February, Upcoming');
});
