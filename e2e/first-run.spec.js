import { button, expect, expectAccessible, onboard, shown, test, textbox, words } from './support';

const MOST_TAPS = 8;
const MOST_FIELDS = 4;

const startingWith = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

/** The page itself counts every tap on a control, and every field that was typed in. */
function countEffort() {
  window.effort = { taps: 0, fields: new Set() };
  const listen = (type, count) => document.addEventListener(type, count, true);
  listen('pointerdown', ({ target }) => (window.effort.taps += Number(!target.matches('input'))));
  listen('input', ({ target }) => window.effort.fields.add(target));
}

async function expectLittleEffort(page) {
  const [taps, fields] = await page.evaluate(() => [window.effort.taps, window.effort.fields.size]);
  test.info().annotations.push({ type: 'effort', description: `${taps} taps, ${fields} fields` });
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
  expect(fields).toBeLessThanOrEqual(MOST_FIELDS);
}

async function saveVial(page, form, peptide, label) {
  await startingWith(page, form).click();
  await textbox(page, 'Search peptides').fill(peptide);
  await startingWith(page.getByRole('dialog'), peptide).first().click();
  // The sheet holds the focus until the peptide is saved.
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const [name, text] of Object.entries(label)) await textbox(page, name).fill(text);
  await button(page, 'Save vial').click();
}

const savePowder = (page) =>
  saveVial(page, 'It is a powder', 'BPC-157', { 'Vial amount': '5', Diluent: '2' });

async function logDose(page, dose) {
  await expect(textbox(page, 'Dose')).toHaveValue('');
  await textbox(page, 'Dose').fill(dose);
  await button(page, 'Save dose').click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-11T09:07:00Z' });
  await page.addInitScript(countEffort);
});

test('a powder, a dose and a daily reminder take few taps', async ({ page }) => {
  await onboard(page, '/');
  await savePowder(page);
  await logDose(page, '250');
  await button(page, 'Every day').waitFor();
  await expectAccessible(page);
  await button(page, 'Every day').click();

  await expect(shown(page, 'taken-dose')).toContainText('BPC-157 · 250 mcg');
  await expect(shown(page, 'last-dose')).toContainText('250 mcg · 10 units');
  await expect(shown(page, 'next-dose')).toContainText(/Tomorrow.*At 09:00/s);
  await expect(shown(page, 'stock-line')).toContainText('4.75 mg in the open vial');
  await expect(shown(page, 'due-card')).toHaveCount(0);
  await expectLittleEffort(page);
});

test('so does a liquid, with its dose in syringe units', async ({ page }) => {
  await onboard(page, '/');
  const label = { Strength: '10', 'Liquid in the vial': '2' };
  await saveVial(page, 'It is already liquid', 'Tirzepatide', label);
  await page.getByRole('radio', { name: 'units', exact: true }).click();
  await logDose(page, '25');
  await button(page, 'Every day').click();

  await expect(shown(page, 'last-dose')).toContainText('2.5 mg · 25 units');
  await expect(shown(page, 'next-dose')).toContainText('Tomorrow');
  await expect(shown(page, 'stock-line')).toContainText('17.5 mg in the open vial');
  await expectLittleEffort(page);
});

for (const [schedule, next] of [
  ['Every day', /Tomorrow.*At 22:00/s],
  ['Every Monday', /In 7 days.*Mon 18 Jan, 22:00/s],
]) {
  test(`${schedule} at a later time does not ask for a second dose today`, async ({ page }) => {
    await onboard(page);
    await savePowder(page);
    await logDose(page, '250');
    await page.getByLabel('Remind me at').fill('22:00');
    await button(page, schedule).click();
    await expect(shown(page, 'next-dose')).toContainText(next);
    await expect(startingWith(page, 'Done')).toHaveCount(0);

    await page.goto('/first-reminder');
    await expect(words(page, 'Your reminder is set')).toBeVisible();
  });
}

test('it can be left at each step, and Today leads back in', async ({ page }) => {
  await onboard(page);
  await savePowder(page);
  await textbox(page, 'Dose').waitFor();
  await page.goto('/today');
  await startingWith(page, 'Enter your dose').click();
  await logDose(page, '250');
  await button(page, 'No reminder').click();

  await expect(shown(page, 'start-card')).toHaveCount(0);
  await expect(shown(page, 'next-dose')).toContainText('None set');
  await button(page, 'Set a reminder').click();
  await button(page, 'Every day').click();
  await expect(shown(page, 'next-dose')).toContainText('Tomorrow');
});

test('a dose that is not taken yet gets a reminder, and nothing is logged', async ({ page }) => {
  await onboard(page);
  await savePowder(page);
  await textbox(page, 'Dose').fill('250');
  await startingWith(page, 'Not taken yet').click();
  await button(page, 'Save protocol').click();
  await expect(shown(page, 'due-card')).toContainText('10 units');
  await expect(shown(page, 'last-dose')).toHaveText('Last: none yet');
});

test('another schedule opens the editor on the dose that was logged', async ({ page }) => {
  await onboard(page);
  await savePowder(page);
  await logDose(page, '250');
  await startingWith(page, 'Another schedule').click();
  await button(page, 'Save protocol').waitFor();
  await expect(textbox(page, 'Dose')).toHaveValue('250');
  await button(page, 'Save protocol').click();
  await expect(shown(page, 'next-dose')).toContainText('Tomorrow');
});

test('it keeps the checks of the ordinary forms', async ({ page }) => {
  await onboard(page);
  await savePowder(page);
  await logDose(page, '250 mg');
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(shown(page, 'warning-unit-slip').first()).toBeVisible();
});

test('undoing the dose on the last step leaves nothing to repeat', async ({ page }) => {
  await onboard(page);
  await savePowder(page);
  await logDose(page, '250');
  await button(page, 'Every day').waitFor();
  await button(page, 'Undo').click();
  await expect(words(page, 'No dose is logged')).toBeVisible();
});

test('someone with a history elsewhere is led to the import', async ({ page }) => {
  await onboard(page);
  await startingWith(page, 'Coming from another app').click();
  await expect(page).toHaveURL(/\/import$/);
});
