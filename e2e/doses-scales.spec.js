import { addVial, expect, onboard, shown, test, vialMenu } from './support';
import { choose, chooseSyringe, expectFigures, press, type } from './support/calculators';

const question = (page) => page.getByRole('alert');

async function changeSyringeInAnotherTab(context, name) {
  const other = await context.newPage();
  await other.goto('/log');
  await type(other, { Dose: '1 mg' });
  await chooseSyringe(other, name);
}

/** With 20 units typed for no scale, `figure` waits for one to be confirmed, and then keeps it. */
async function expectToBeAsked(page, figure) {
  await expect(question(page)).toContainText('has no units');
  await chooseSyringe(page, 'U-40, 1 mL');
  await expect(question(page)).toContainText('Do you mean units on a U-40 syringe?');
  await expect(shown(page, figure)).toHaveCount(0);
  await press(page, '20 units on a U-40 syringe');
  await expectFigures(page, { [figure]: '2.5 mg' });
  await chooseSyringe(page, 'U-100, 1 mL');
  await expect(question(page)).toContainText('You typed 20 units for a U-40 syringe');
}

test.describe('units typed with a syringe marked in mL ask for their scale', () => {
  test('in Reconstitution', async ({ page }) => {
    await onboard(page, '/calculators/reconstitution');
    await chooseSyringe(page, '3 mL');
    await type(page, { 'Vial amount': '10', Diluent: '2', Dose: '20 units' });
    await expectToBeAsked(page, 'draw-dose');
  });

  test('in Mixing and draw', async ({ page }) => {
    await onboard(page, '/calculators/draw');
    await chooseSyringe(page, '3 mL');
    await choose(page, 'Draw to dose');
    await type(page, { Draw: '20 units', Concentration: '5 mg/mL' });
    await expectToBeAsked(page, 'draw-dose');
  });

  test('in Log Dose', async ({ page }) => {
    await onboard(page);
    await addVial(page, { amount: '10' });
    await page.goto('/log');
    await type(page, { Dose: '1 mg' });
    await chooseSyringe(page, '3 mL');
    await type(page, { Dose: '20 units' });
    await expectToBeAsked(page, 'draw-dose');
  });

  test('in the protocol editor', async ({ page, context }) => {
    await onboard(page);
    await addVial(page, { amount: '10' });
    await changeSyringeInAnotherTab(context, '3 mL');
    await page.goto('/edit-protocol');
    await type(page, { Dose: '20 units' });
    await expect(question(page)).toContainText('has no units');
    await changeSyringeInAnotherTab(context, 'U-40, 1 mL');
    await expect(question(page)).toContainText('Do you mean units on a U-40 syringe?');
    await press(page, '20 units on a U-40 syringe');
    await expectFigures(page, { 'draw-dose': '2.5 mg' });
  });
});

test('a correction in units asks when another tab changes the vial’s syringe', async ({
  page,
  context,
}) => {
  await onboard(page);
  await addVial(page, { amount: '10' });
  await vialMenu(page, 'Correct amount');
  await type(page, { 'Amount left': '20 units' });
  await expect(page.getByText('1 mg left', { exact: true })).toBeVisible();

  await changeSyringeInAnotherTab(context, 'U-40, 1 mL');
  await expect(question(page)).toContainText('You typed 20 units for a U-100 syringe');
  await press(page, 'The same volume: 8 units');
  await expect(page.getByText('1 mg left', { exact: true })).toBeVisible();
});
