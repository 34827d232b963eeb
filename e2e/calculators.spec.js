import { expect, expectAccessible, onboard, test, textbox, unitChoice } from './support';
import {
  choose,
  chooseSyringe,
  expectFigures,
  openMore,
  openTopUp,
  press,
  type,
  typeBlend,
  warningCodes,
} from './support/calculators';

const COMMON_CASE = { 'Vial amount': '5', Diluent: '2', Dose: '250' };
const KEYBOARD_HEIGHT = 336;

test.describe('reconstitution', () => {
  test.beforeEach(({ page }) => onboard(page, '/calculators/reconstitution'));

  test('check 6: three numbers give the units and the syringe with no scrolling', async ({
    page,
  }) => {
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(textbox(page, 'Dose')).toHaveValue('');
    await type(page, { 'Vial amount': '5', Diluent: '2' });
    await expectFigures(page, { concentration: '2,500 mcg/mL', 'amount-per-unit': '25 mcg' });
    await type(page, { Dose: '250' });
    await expectFigures(page, {
      concentration: '2,500 mcg/mL',
      'draw-volume': '0.1 mL',
      'draw-units': '10 units',
      'doses-per-vial': '20 doses',
    });
    await expect(page.getByText('250 mcg = 0.25 mg')).toBeVisible();
    await expect(page.getByRole('img', { name: /drawn to 10 units of 100/ })).toBeInViewport({
      ratio: 1,
    });
    const units = await page.getByTestId('draw-units').boundingBox();
    expect(units.y + units.height).toBeLessThan(page.viewportSize().height - KEYBOARD_HEIGHT);
    await expectAccessible(page);
  });

  test('between marks it shows both, and a syringe that is exact', async ({ page }) => {
    await type(page, { 'Vial amount': '10', Diluent: '3', Dose: '250' });
    await expectFigures(page, { concentration: '≈ 3,333 mcg/mL', 'draw-units': '7.5 units' });
    await expect(page.getByTestId('nearest-marks')).toContainText(
      /6 units200 mcg \(−20%\).*8 units≈ 266.7 mcg \(\+6.7%\)/,
    );
    expect(await warningCodes(page)).toEqual(['off-mark']);
    await press(page, 'Switch to the U-100, 0.3 mL, half-unit syringe');
    await expect(page.getByTestId('nearest-marks')).toBeHidden();
    await page.reload();
    await expect(
      page.getByRole('button', { name: 'Syringe: U-100, 0.3 mL, half-unit' }),
    ).toBeVisible();
  });

  test('a slip of unit is questioned, and fixed only on request', async ({ page }) => {
    await type(page, { ...COMMON_CASE, Dose: '250 mg' });
    expect(await warningCodes(page)).toEqual([
      'over-1-ml',
      'over-syringe',
      'over-vial',
      'unit-slip',
    ]);
    await expectAccessible(page);
    await press(page, 'Did you mean 250 mcg?');
    await expectFigures(page, { 'draw-units': '10 units' });
    expect(await warningCodes(page)).toEqual([]);
  });

  test('bad input names its cause, and the result goes', async ({ page }) => {
    await type(page, COMMON_CASE);
    for (const [text, cause] of [
      ['', 'is needed'],
      ['0', 'more than 0'],
      ['2 mg', 'must be in mL'],
      ['2,500', 'Do you mean 2500 or 2.5?'],
    ]) {
      await type(page, { Diluent: text });
      await expect(page.getByRole('alert')).toContainText(cause);
      await expect(page.getByTestId(/^(draw-|concentration)/)).toHaveCount(0);
    }
    await press(page, '2.5');
    await expectFigures(page, { 'draw-units': '12.5 units' });
  });

  test('a switch of unit keeps the digits, and never cuts bad text down to a number', async ({
    page,
  }) => {
    await type(page, { ...COMMON_CASE, 'Vial amount': '5 mcg', Dose: '1/2' });
    await unitChoice(page, 'vial amount', 'mg').click();
    await expect(page.getByText('5 mg = 5,000 mcg')).toBeVisible();
    await unitChoice(page, 'dose', 'mg').click();
    await expect(page.getByRole('alert')).toContainText('not a fraction');
    await expect(page.getByTestId('draw-units')).toBeHidden();
    await type(page, { Dose: ',5' });
    await expectFigures(page, { 'draw-units': '20 units' });
  });

  test('IU from a vial in mg waits for IU per mg', async ({ page }) => {
    await type(page, { 'Vial amount': '10', Diluent: '3', Dose: '2 IU' });
    await expect(page.getByTestId('draw-units')).toBeHidden();
    await type(page, { 'IU per mg': '3' });
    await expectFigures(page, { 'draw-units': '20 units', 'doses-per-vial': '15 doses' });
    await expect(page.getByText(/They are different things/)).toBeVisible();
  });

  test('how much diluent, for several doses', async ({ page }) => {
    await type(page, { 'Vial amount': '30', Dose: '2.5 mg' });
    await press(page, 'How much?');
    await press(page, 'Add another dose');
    await press(page, 'Add another dose');
    await type(page, { 'Dose 2': '5', 'Dose 3': '7.5' });
    const options = page.getByTestId('diluent-option');
    await expect(options).toHaveText([/^1.2 mL.*10 units\s.*20 units\s.*30 units/, /^2.4 mL/]);
    await expectAccessible(page);
    await options.first().click();
    await expect(textbox(page, 'Diluent')).toHaveValue('1.2');
    await expectFigures(page, { 'draw-units': '10 units' });
  });

  test('how much diluent follows the syringe, and the unit of the first dose', async ({ page }) => {
    await type(page, { 'Vial amount': '30', Dose: '2.5' });
    await press(page, 'How much?');
    await press(page, 'Add another dose');
    await press(page, 'Add another dose');
    await type(page, { 'Dose 2': '5', 'Dose 3': '7.5' });
    await unitChoice(page, 'dose', 'mg').first().click();
    await expect(unitChoice(page, 'dose 3', 'mg')).toBeChecked();
    const first = page.getByTestId('diluent-option').first();
    await expect(first).toContainText(/^1.2 mL.*30 units/s);
    await chooseSyringe(page, 'U-40, 1 mL');
    await expect(first).toContainText(/^3 mL.*10 units.*20 units.*30 units/s);
  });

  test('how much diluent, to make a dose 20 units', async ({ page }) => {
    await type(page, { 'Vial amount': '10', Dose: '500' });
    await press(page, 'How much?');
    await choose(page, 'Choose the units');
    await type(page, { 'Wanted draw': '20' });
    await expect(page.getByText('4 mL is more than a 3 mL vial holds.')).toBeVisible();
    await page.getByTestId('diluent-option').click();
    await expectFigures(page, { 'draw-units': '20 units' });
  });

  test("the label's concentration wins, and says so", async ({ page }) => {
    await openMore(page);
    await type(page, {
      'Vial amount': '11.6',
      Diluent: '1.3',
      Dose: '1.28 mg',
      'Label concentration': '8',
    });
    await expectFigures(page, { 'draw-volume': '0.16 mL' });
    await expect(page.getByText(/Using the label’s 8 mg\/mL, not amount ÷ diluent/)).toBeVisible();
  });

  test('dead space and price', async ({ page }) => {
    await openMore(page);
    await choose(page, 'Detachable');
    await type(page, { ...COMMON_CASE, 'Vial price': '45' });
    await expectFigures(page, {
      'doses-per-vial': '10 doses',
      'left-over': '400 mcg',
      'cost-per-dose': '4.5',
    });
    await expectAccessible(page);
  });

  test('a blend lists what each part delivers', async ({ page }) => {
    await typeBlend(page);
    await expectFigures(page, { 'draw-units': '15 units', 'doses-per-vial': '20 doses' });
    await expect(page.getByTestId('blend-delivery')).toContainText(
      /2,500 mcg.*500 mcg.*500 mcg.*3.5 mg/,
    );
    await expectAccessible(page);
  });

  test('a top-up, by volume and to a concentration', async ({ page }) => {
    await openTopUp(page);
    await type(page, { 'Amount left': '3', Concentration: '2500', 'Diluent to add': '1' });
    await expectFigures(page, { concentration: '≈ 1,364 mcg/mL' });
    await choose(page, 'Reach a strength');
    await type(page, { 'New concentration': '3000' });
    await expect(page.getByRole('alert')).toContainText('can only lower');
    await type(page, { 'New concentration': '1000', Dose: '250' });
    await expectFigures(page, { 'top-up-volume': '1.8 mL', 'draw-units': '25 units' });
    await expectAccessible(page);
  });

  test('the working is shown and copied', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await type(page, COMMON_CASE);
    await press(page, 'Show working');
    const step = '250 mcg ÷ 2,500 mcg/mL = 0.1 mL';
    await expect(page.getByTestId('working')).toContainText(step);
    await press(page, 'Copy working');
    await expect(page.getByText('Working copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(step);
  });

  test('what was typed survives a switch of calculator', async ({ page }) => {
    await type(page, COMMON_CASE);
    await choose(page, 'Mixing and draw');
    await expect(page).toHaveURL(/calculators\/draw/);
    await type(page, { Dose: '300', Concentration: '5000' });
    await choose(page, 'Reconstitution');
    await expectFigures(page, { 'draw-units': '10 units' });
    await choose(page, 'Mixing and draw');
    await expectFigures(page, { 'draw-units': '6 units' });
  });
});

test.describe('mixing and draw', () => {
  test.beforeEach(({ page }) => onboard(page, '/calculators/draw'));

  test('dose to draw', async ({ page }) => {
    await type(page, { Dose: '12.5 mg', Concentration: '10 mg/mL' });
    await expectFigures(page, { 'draw-volume': '1.25 mL', 'draw-units': '125 units' });
    expect(await warningCodes(page)).toEqual(['over-1-ml', 'over-syringe']);
  });

  test('draw to dose, where units never turn into mL', async ({ page }) => {
    await choose(page, 'Draw to dose');
    await type(page, { Draw: '50', Concentration: '5 mg/mL' });
    await expectFigures(page, { 'draw-dose': '2.5 mg' });
    await chooseSyringe(page, '3 mL');
    await expect(page.getByRole('alert')).toContainText('You typed 50 units for a U-100 syringe');
    await expect(page.getByTestId('draw-dose')).toBeHidden();
    await press(page, 'The same volume: 0.5 mL');
    await expectFigures(page, { 'draw-dose': '2.5 mg' });
  });

  test('several vials in one syringe', async ({ page }) => {
    await choose(page, 'Several vials');
    await type(page, {
      'Dose 1': '250',
      'Concentration 1': '2500',
      'Dose 2': '300',
      'Concentration 2': '5000',
    });
    await expect(page.getByTestId('pull-to')).toHaveText(['Pull to 10 units', 'Then to 16 units']);
    await expect(page.getByText(/cannot tell whether these may be mixed/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Add a draw');
    await press(page, 'Remove draw 1');
    await expect(textbox(page, 'Dose 1')).toHaveValue('300');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('the plunger sits at the right mark on each syringe', async ({ page }) => {
    // Marks on the barrel, less the zero; and the one that 0.2 mL reaches.
    const marksByName = {
      'U-100, 1 mL': [50, 10],
      'U-100, 1 mL, fine': [100, 20],
      'U-100, 0.5 mL': [50, 20],
      'U-100, 0.3 mL': [30, 20],
      'U-100, 0.3 mL, half-unit': [60, 40],
      'U-40, 1 mL': [40, 8],
      '1 mL': [100, 20],
      '3 mL': [30, 2],
    };
    await type(page, { Dose: '200', Concentration: '1000' });
    for (const [name, [count, reached]] of Object.entries(marksByName)) {
      await chooseSyringe(page, name);
      const path = await page.getByTestId('syringe-marks').getAttribute('d');
      const marks = [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
      const plunger = Number(await page.getByTestId('syringe-plunger').getAttribute('x'));
      expect(marks, name).toHaveLength(count + 1);
      expect(plunger, name).toBeCloseTo(marks[reached], 1);
    }
  });
});

test('no digit is hidden in its box, at any width', async ({ page }) => {
  await onboard(page, '/calculators/reconstitution');
  const box = textbox(page, 'Vial amount');
  for (const width of [320, 360, 375, 390]) {
    await page.setViewportSize({ width, height: 844 });
    for (const text of ['10000', '250 mcg', '1,000,000.125']) {
      await box.fill(text);
      await expect.poll(() => box.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
    }
  }
});
