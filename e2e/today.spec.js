import { at, dailyUser, newUser, weeklyUser } from '../test/today-scenes';
import {
  button,
  expect,
  expectInView,
  inspect,
  onboard,
  openFromMenu,
  openTodayOf,
  radio,
  shown,
  test,
  toast,
  words,
} from './support';

// The records are made in this process, so the page has to share its zone.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

const answer = (scope, name) => scope.getByRole('button', { name: new RegExp(`^${name}`) });

test('between weekly doses, the last, the next and the stock are in view', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('01-28 09:00'));
  const [last, next, stock] = ['last-dose', 'next-dose', 'stock-line'].map((id) => shown(page, id));
  await expect(last).toContainText(/3 days ago.*2.5 mg · 25 units.*Mon 25 Jan, 20:05/s);
  await expect(next).toContainText(/In 4 days.*2.5 mg · 25 units.*Mon 1 Feb, 20:00/s);
  await expect(stock).toContainText(/12.5 mg in the open vial.*stock to 1 Mar/);
  await expectInView(page, last, next, stock, button(page, 'Log a dose'));
});

test('a prescribed 25 units has no boxes of marks, and takes one tap', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-01 20:10'));
  const card = shown(page, 'due-card');
  await expect(card).toContainText('25 units');
  await expect(card.getByTestId('last-dose')).toHaveText('Last: 7 days ago, 20:05');
  await expect(card.getByTestId(/^(nearest-marks|warning-)/)).toHaveCount(0);
  await answer(card, 'Done').click();
  await expect(shown(page, 'taken-dose')).toContainText('Taken 20:10');
  await expect(shown(page, 'next-dose')).toContainText('In 7 days');
});

test('a draw far from any mark shows the two nearest', async ({ page }) => {
  const user = await newUser();
  await user.plan(await user.stock('Sample', '10 mg'), '125 mcg', ['08:00']);
  await openTodayOf(page, user, at('01-11 08:00'));
  await expect(shown(page, 'nearest-marks')).toContainText(/2 units.*4 units/);
});

test('with five doses in a day, the due card and "Log a dose" stay in view', async ({ page }) => {
  await openTodayOf(page, await dailyUser(), at('01-12 05:00'));
  for (const [time, due, later] of [
    ['05:00', 0, 4],
    ['08:00', 2, 2],
    ['22:00', 2, 0],
  ]) {
    await page.clock.setSystemTime(at(`01-12 ${time}`));
    await page.reload();
    await expect(shown(page, 'later-dose')).toHaveCount(later);
    await expect(shown(page, 'due-card')).toHaveCount(due);
    const first = shown(page, due ? 'due-card' : 'later-dose').first();
    await expectInView(page, first, button(page, 'Log a dose'));
  }
});

test('a new step on a short vial says both, and leaves "Log a dose" in view', async ({ page }) => {
  const user = await newUser();
  await user.plan(await user.stock('Sample', '10 mg', { spares: 1 }), '2.5 mg', ['20:00'], {
    scheduleType: 'weekly',
    weekdays: [1],
    laterSteps: [{ afterDays: 21, dose: '5', unit: 'mg' }],
    course: { weeksOn: 8, weeksOff: 4 },
  });
  for (const day of ['11', '18', '25']) await user.takeDue(`01-${day} 20:05`);
  await openTodayOf(page, user, at('02-01 20:00'));
  const card = shown(page, 'due-card');
  await expect(card).toContainText(/Step 2 of 2 · week 4 of 8.*It was 2.5 mg.*has 2.5 mg left/s);
  await expect(shown(page, 'stock-notice')).toContainText('Reorder Sample');
  await expectInView(page, answer(card, 'Done'), button(page, 'Log a dose'));
  await button(page, 'Stay on step 1 longer').click();
  await answer(page, '1 week more').click();
  await expect(card).toContainText('50 units');
});

test('two peptides in one syringe have one card, one Done and one Undo', async ({ page }) => {
  const user = await dailyUser();
  for (const time of ['08:00', '14:00']) await user.takeDue(`01-12 ${time}`);
  await openTodayOf(page, user, at('01-12 22:00'));
  const card = shown(page, 'due-card');
  await expect(card).toContainText('10, then 18 units');
  await expect(card.getByTestId('last-dose')).toHaveText('Last: yesterday, 22:04');
  await answer(card, 'Done').click();
  await expect(shown(page, 'taken-dose').first()).toContainText(/Modified GRF.*Ipamorelin/s);
  await button(page, 'Undo').click();
  await expect(card).toContainText('10, then 18 units');
});

test('in a shared syringe, a peptide with no vial does not hide the other’s draw', async ({
  page,
}) => {
  const user = await newUser();
  const first = await user.plan(await user.stock('Stocked', '5 mg'), '250 mcg', ['08:00']);
  await user.plan(await user.tracker.peptide('Other'), '1 mg', ['08:00'], { sharesWith: [first] });
  await openTodayOf(page, user, at('01-11 08:00'));
  await expect(shown(page, 'due-card')).toContainText(/alone: 10 units.*Other · 1 mg.*No vial/s);
});

test('a double tap on Done does not answer the card that slides under it', async ({ page }) => {
  await openTodayOf(page, await dailyUser(), at('01-12 08:00'));
  await answer(page, 'Done').first().dblclick({ delay: 80 });
  await expect(shown(page, 'taken-dose')).toHaveCount(1);
  await expect(shown(page, 'due-card')).toHaveCount(1);
});

test('a double tap on Done does not open what slides under it', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-01 20:00'));
  await answer(page, 'Done').waitFor();
  await page.clock.pauseAt(at('02-01 20:05'));
  await answer(page, 'Done').click();
  await expect(shown(page, 'last-dose')).toContainText('At 20:05');
  await button(page, 'Log a dose').click({ force: true });
  await expect(page).toHaveURL(/today$/);

  await page.clock.resume();
  await button(page, 'Log a dose').click();
  await expect(page).toHaveURL(/log$/);
});

test('the site changes on the card, and Done records that one', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-01 20:00'));
  await answer(page, 'Site:').click();
  await page.getByTestId('site-thigh-R').click();
  await expect(button(page, 'Site: Right thigh')).toBeVisible();
  await answer(page, 'Done').click();
  await expect(shown(page, 'taken-dose')).toContainText('right thigh');
});

test('a later dose is a row that opens into its card', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-01 08:00'));
  await expect(shown(page, 'later-dose')).toContainText('20:00 · 25 units, U-100');
  await answer(shown(page, 'later-dose'), 'Tirzepatide').click();
  await expect(shown(page, 'due-card').getByRole('img')).toHaveAccessibleName(/25 units/);
  await expect(button(page, 'Remind me later')).toHaveCount(0);
});

test('"Remind me later" quiets the card, which comes back', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-01 20:00'));
  await button(page, 'Remind me later').click();
  await expect(toast(page)).toContainText('20:30');
  await expect(shown(page, 'later-dose')).toContainText('reminder at 20:30');
  await page.clock.fastForward('31:00');
  await expect(shown(page, 'due-card')).toBeVisible();
});

test('a missed dose that is taken late shows when it really was', async ({ page }) => {
  await openTodayOf(page, await weeklyUser(), at('02-03 09:15'));
  await expectInView(page, shown(page, 'reminder-row'), shown(page, 'stock-line'));
  await shown(page, 'reminder-row').click();
  await answer(page, 'I am taking it now').click();
  await expect(shown(page, 'last-dose').first()).toHaveText('Last: 9 days ago, 20:05');
  await answer(page, 'Done').click();
  await page.getByRole('dialog').waitFor();
  await page.reload();
  await expect(shown(page, 'taken-dose')).toContainText('Taken 09:15');
});

test('the next vial starts from the card in three taps', async ({ page }) => {
  const user = await newUser();
  await user.plan(await user.stock('Sample', '5 mg', { spares: 1 }), '2.5 mg', ['08:00']);
  for (const day of ['11', '12']) await user.takeDue(`01-${day} 08:00`);
  await openTodayOf(page, user, at('01-13 08:00'));
  await button(page, 'Start the next vial').click();
  await button(page, 'Start this vial').click();
  await expect(shown(page, 'due-card')).toContainText('100 units');
  await answer(page, 'Done').click();
  await expect(shown(page, 'stock-line')).toContainText('2.5 mg in the open vial');
});

test('an earned badge is announced until it is looked at', async ({ page }) => {
  await openTodayOf(page, await dailyUser(), at('01-11 23:00'));
  await expect(shown(page, 'badge-news')).toContainText('First Log');
  await shown(page, 'badge-news').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Log a dose')).toBeVisible();
  await expect(shown(page, 'badge-news')).toHaveCount(0);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('times have AM and PM, and the week starts on Sunday', async ({ page }) => {
    await openTodayOf(page, await weeklyUser(), at('02-01 20:00'));
    await expect(shown(page, 'due-card')).toContainText(/8:00 PM.*7 days ago, 8:05 PM/s);
    for (const path of ['/today', '/protocols', '/history', '/calendar', '/log', '/settings']) {
      await page.goto(path);
      await expect(page.getByRole('main').last()).not.toContainText(/\d:\d\d(?! [AP]M)/);
    }
    await page.goto('/calendar');
    await expect(words(page, /^(Sun|Mon)$/).first()).toHaveText('Sun');
  });

  test('weight starts in lb', async ({ page }) => {
    await onboard(page);
    await openFromMenu(page, 'Settings');
    await expect(radio(page, 'lb')).toBeChecked();
  });
});

const SCENES = {
  'First run': [newUser, '01-11 09:00'],
  'Between weekly doses': [weeklyUser, '01-28 09:00'],
  'A weekly dose is due': [weeklyUser, '02-01 20:00'],
  'A missed dose': [weeklyUser, '02-03 09:00'],
  'Five daily peptides': [dailyUser, '01-12 08:00'],
  'After five daily doses': [dailyUser, '01-11 23:00'],
};

// A browser's zoom is its large text: 390 wide at 150% lays out as 260.
for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 390],
  ['light', 320],
  ['dark', 320],
  ['light', 260],
]) {
  test.describe(`${colorScheme} at ${width}`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    for (const [name, [makeUser, moment]] of Object.entries(SCENES)) {
      test(`${name} is accessible and fits`, async ({ page }) => {
        await openTodayOf(page, await makeUser(), at(moment));
        await inspect(page, name);
      });
    }
  });
}
