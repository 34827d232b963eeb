import { palettes } from '../constants/palettes';
import {
  addBlend,
  addVial,
  button,
  chooseSite,
  correctAmount,
  expect,
  expectLeft,
  logDose,
  logRow,
  momentInput,
  onboard,
  openAt,
  openTab,
  pickPeptide,
  radio,
  saveProtocol,
  shown,
  test,
  textbox,
  toast,
  unitChoice,
  vialMenu,
  words,
} from './support';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-06T09:00:00Z' }));

test('a new user mixes a vial, logs a dose and sees what is left, also after a restart', async ({
  page,
}) => {
  await onboard(page, '/');
  await button(page, 'Calculators').click();
  await textbox(page, 'Vial amount').fill('5');
  await textbox(page, 'Diluent').fill('2');
  await button(page, 'Save to vial').click();
  await pickPeptide(page, 'BPC-157');
  await button(page, 'Save vial').click();
  await button(page, 'Back').click();

  await button(page, 'Log a dose').click();
  await expect(textbox(page, 'Dose')).toHaveValue('');
  await textbox(page, 'Dose').fill('250');
  await expect(shown(page, 'draw-units')).toHaveText('10 units');
  await chooseSite(page, 'thigh-R');
  await button(page, 'Save dose').click();

  await openTab(page, 'Inventory');
  await expect(shown(page, 'vial-left')).toHaveText('4.75 mg');
  await page.reload();
  await expect(shown(page, 'vial-left')).toHaveText('4.75 mg');
  await page.goto('/history');
  await expect(shown(page, 'dose-row')).toContainText('Right thigh');
});

test.describe('with a vial in use', () => {
  test.beforeEach(async ({ page }) => {
    await onboard(page);
    await addVial(page);
  });

  test('check 8: a site used a day ago is red, and choosing it warns', async ({ page }) => {
    await logDose(page, '250', { siteId: 'abd-L-upper' });
    await openAt(page, '2027-01-07T09:00:00Z', '/log');
    await expect(logRow(page, 'Site')).toContainText('Right upper abdomen · suggested');
    await expect(logRow(page, 'Site')).toContainText('Last used: left upper abdomen');
    await expect(shown(page, 'warning-same-site')).toHaveCount(0);
    await logRow(page, 'Site').click();
    await expect(page.getByTestId('zone-abd-L-upper')).toHaveAttribute(
      'fill',
      palettes.light.alarmFill,
    );
    await page.getByTestId('site-abd-L-upper').click();
    await expect(shown(page, 'warning-same-site')).toContainText('yesterday');
    await button(page, 'Save dose').click();
    await expect(toast(page)).toContainText('4.5 mg left');

    await page.goto('/body-map');
    await page.getByTestId('site-abd-L-upper').click();
    await expect(shown(page, 'dose-row')).toHaveCount(2);
  });

  test('Save pressed three times fast logs once', async ({ page }) => {
    await page.goto('/log');
    await textbox(page, 'Dose').fill('250');
    await button(page, 'Save dose').click({ clickCount: 3 });
    await expect(toast(page)).toContainText('Saved');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectLeft(page, '4.75 mg');
  });

  test('a dose is edited, deleted and brought back, and the vial follows', async ({ page }) => {
    await logDose(page, '250');
    await page.goto('/history');
    await shown(page, 'dose-row').click();
    await textbox(page, 'Dose').fill('0,5 mg');
    await button(page, 'Save dose').click();
    await expect(toast(page)).toContainText('4.5 mg left');
    await shown(page, 'dose-row').click();
    await button(page, 'Delete dose').click();
    await expect(words(page, 'No doses yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(shown(page, 'dose-row')).toContainText('0.5 mg');
    await expectLeft(page, '4.5 mg');
  });

  test('more than is left asks first, and Undo gives back what was there', async ({ page }) => {
    await correctAmount(page, '0.1');
    await vialMenu(page, 'Log a dose');
    await textbox(page, 'Dose').fill('250');
    await button(page, 'Save dose').click();
    await expect(page.getByRole('dialog')).toContainText('the vial has 0.1 mg left');
    await button(page, 'Log anyway').click();
    await expect(words(page, 'No vials in stock')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(shown(page, 'vial-left')).toHaveText('0.1 mg');
  });

  test('an IU dose is not deducted until IU per mg is given', async ({ page }) => {
    await page.goto('/log');
    await textbox(page, 'Dose').fill('3');
    await unitChoice(page, 'dose', 'IU').click();
    await expect(shown(page, 'warning-not-deducted')).toContainText('not deducted');
    await textbox(page, 'IU per mg').fill('3');
    await expect(shown(page, 'draw-units')).toHaveText('40 units');
    await button(page, 'Save dose').click();
    await expect(toast(page)).toContainText('4 mg left');
    await openTab(page, 'Inventory');
    await vialMenu(page, 'History');
    await expect(shown(page, 'vial-card')).toContainText('3 IU per mg');
    await expect(shown(page, 'dose-row')).toContainText('1 mg off the vial');
  });

  test('bad input names its cause and keeps the form, and leaving asks', async ({ page }) => {
    await page.goto('/log');
    await textbox(page, 'Dose').fill('1,000');
    await logRow(page, 'When').click();
    await momentInput(page, 'Date').fill('2027-01-07');
    await button(page, 'Save dose').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Do you mean 1000 or 1?',
      'That time is in the future.',
    ]);
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, '1000').click();
    await momentInput(page, 'Date').fill('2027-01-06');
    await button(page, 'Save dose').click();
    await expect(toast(page)).toContainText('Saved 1,000 mcg');
  });

  test('changing the peptide clears the dose, and a link cannot fill one in', async ({ page }) => {
    await logDose(page, '250');
    await page.goto('/log?amount=9&unit=mg');
    await expect(textbox(page, 'Dose')).toHaveValue('250');
    await pickPeptide(page, 'Semaglutide');
    await expect(textbox(page, 'Dose')).toHaveValue('');
  });

  test('choosing a protocol fills in its peptide and dose', async ({ page }) => {
    await page.goto('/edit-protocol');
    await saveProtocol(page, 'Semaglutide', '0.5 mg');
    await page.goto('/log');
    await pickPeptide(page, 'BPC-157');
    await textbox(page, 'Dose').fill('');
    await button(page, 'Save dose').click();
    await expect(page.getByRole('alert')).toHaveText('Dose is needed.');
    await logRow(page, 'Protocol').click();
    await page.getByRole('radio', { name: /^Semaglutide/ }).click();
    await expect(button(page, 'Peptide: Semaglutide')).toBeVisible();
    await expect(textbox(page, 'Dose')).toHaveValue('0.5');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await button(page, 'Save dose').click();
    await expect(toast(page)).toContainText('Saved 0.5 mg');
  });

  test('typed text is not lost to a closed sheet, the browser’s Back or a reload', async ({
    page,
  }) => {
    await vialMenu(page, 'Log a dose');
    await textbox(page, 'Dose').fill('125');
    await page.evaluate(() => window.history.back());
    await button(page, 'Keep editing').click();
    await expect(page).toHaveURL(/\/log/);

    await button(page, 'Peptide: BPC-157').click();
    await button(page, 'Add a custom peptide or blend').click();
    await textbox(page, 'Name').fill('Mine');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(textbox(page, 'Name')).toHaveValue('Mine');

    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => window.location.reload()));
    await (await asked).dismiss();
    await expect(textbox(page, 'Name')).toHaveValue('Mine');
  });

  test('vials of different strength leave the choice to the user', async ({ page }) => {
    await addVial(page, { diluent: '1' });
    await page.goto('/log');
    await textbox(page, 'Dose').fill('500');
    await button(page, 'Save dose').click();
    await expect(page.getByRole('dialog')).toContainText('Which vial?');
    await button(page, 'Cancel').click();
    await logRow(page, 'Vial').click();
    await page.getByRole('radio', { name: /5,000 mcg\/mL/ }).click();
    await expect(shown(page, 'draw-units')).toHaveText('10 units');
  });
});

test('a blend is added as a custom peptide, and a dose of one part takes its share', async ({
  page,
}) => {
  await onboard(page, '/inventory');
  await button(page, 'Add vial').click();
  await addBlend(page, 'My mix', { First: '60', Second: '10' });
  await expect(textbox(page, 'Vial amount')).toHaveValue('70');
  await button(page, 'Save vial').click();
  await expect(toast(page)).toContainText('Vial saved');

  await page.goto('/log');
  await button(page, 'Start a sealed 70 mg vial').click();
  await textbox(page, 'Diluent').fill('3');
  await button(page, 'Start this vial').click();
  await textbox(page, 'Dose').fill('500');
  await radio(page, 'Second').click();
  await expect(
    words(page, '3,000 mcg of First and 500 mcg of Second: 3.5 mg in all'),
  ).toBeVisible();
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('Saved 500 mcg of Second · 66.5 mg left');
});

test('a blend keeps its parts while the form holds a dose of one of them', async ({ page }) => {
  await onboard(page, '/log');
  await addBlend(page, 'My mix', { First: '60', Second: '10' });
  await radio(page, 'Second').click();
  await button(page, 'Peptide: My mix').click();
  await button(page, 'Edit My mix').click();
  await expect(words(page, 'Its parts cannot change')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'It is a blend' })).toHaveCount(0);
});
