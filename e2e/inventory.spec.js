import {
  addVial,
  button,
  correctAmount,
  expect,
  logDose,
  momentInput,
  onboard,
  openTab,
  shown,
  test,
  textbox,
  vialMenu,
  words,
} from './support';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T09:00:00Z' });
  await onboard(page);
});

test('a sealed vial is started, restocked, edited, discarded and deleted', async ({ page }) => {
  await addVial(page, { diluent: null });
  await button(page, 'Start using').click();
  await button(page, 'Start this vial').click();
  await expect(page.getByRole('alert')).toContainText('Enter the diluent');
  await textbox(page, 'Label concentration').fill('2');
  await textbox(page, 'Use within').fill('5');
  await button(page, 'Start this vial').click();
  await expect(shown(page, 'vial-card')).toContainText(
    '2,000 mcg/mL · opened 6 Jan · expires 11 Jan',
  );

  await button(page, 'Restock').click();
  await textbox(page, 'Number of vials').fill('2');
  await momentInput(page, 'Printed expiry').fill('2028-03-01');
  await button(page, 'Add sealed vials').click();
  await expect(shown(page, 'stock-totals')).toContainText('15 mg in 3 vials');

  await openTab(page, 'Today');
  await expect(shown(page, 'stock-notice')).toContainText('A vial of BPC-157 expires 11 Jan');
  await openTab(page, 'Inventory');

  await vialMenu(page, 'Edit');
  await textbox(page, 'Label concentration').fill('4');
  await button(page, 'Save vial').click();
  await expect(page.getByRole('dialog')).toContainText(
    '2,000 mcg/mL and would become 4,000 mcg/mL',
  );
  await button(page, 'Change it').click();

  await vialMenu(page, 'Discard');
  await expect(shown(page, 'stock-totals')).toContainText('10 mg in 2 vials');
  await vialMenu(page, 'Delete');
  await button(page, 'Delete vial').click();
  await expect(shown(page, 'stock-totals')).toContainText('5 mg in 1 vial');
});

test('a vial lists its own doses and corrections, and its logs outlive it', async ({ page }) => {
  await addVial(page);
  await logDose(page, '250');
  await openTab(page, 'Inventory');
  await correctAmount(page, '3');
  await vialMenu(page, 'History');
  await expect(words(page, 'Corrected to 3 mg')).toBeVisible();
  await expect(shown(page, 'dose-row')).toHaveCount(1);

  const address = page.url();
  await vialMenu(page, 'Delete');
  await button(page, 'Delete vial').click();
  await expect(words(page, 'No vials in stock')).toBeVisible();
  await page.goto('/history');
  await expect(shown(page, 'dose-row')).toContainText('10 units on a U-100 syringe');
  await page.goto(address);
  await expect(words(page, 'This vial is not here')).toBeVisible();
});

test('a decimal-comma typist mends a wrong label, diluent and dose', async ({ page }) => {
  await addVial(page, { amount: '75', diluent: '15' });
  await logDose(page, '2,5 mg');
  await openTab(page, 'Inventory');
  await vialMenu(page, 'Edit');
  await textbox(page, 'Vial amount').fill('7,5');
  await textbox(page, 'Diluent').fill('1,500');
  await button(page, '1.5').click();
  await button(page, 'Save vial').click();
  await expect(shown(page, 'vial-card')).toContainText('5 mgof 7.5 mg');

  await vialMenu(page, 'History');
  await shown(page, 'dose-row').click();
  await textbox(page, 'Dose').fill(',25');
  await button(page, 'Save dose').click();
  await expect(shown(page, 'dose-row')).toContainText('5 units');
  await expect(shown(page, 'vial-left')).toHaveText('7.25 mg');
  await correctAmount(page, '7,1');
  await expect(shown(page, 'vial-left')).toHaveText('7.1 mg');
});

test('an address that no longer fits says so, and changes nothing', async ({ page }) => {
  await addVial(page);
  await vialMenu(page, 'History');
  await expect(page).toHaveURL(/vials/);
  await page.goto(`${page.url()}/start`);
  await expect(words(page, 'This vial is not sealed')).toBeVisible();
  await button(page, 'Show the vial').click();
  await expect(shown(page, 'vial-card')).toContainText('2,500 mcg/mL');

  for (const path of [
    'vials/x',
    'vials/x/start',
    'vials/x/correct',
    'edit-vial/x',
    'log?doseId=x',
  ]) {
    await page.goto(`/${path}`);
    await expect(words(page, /^This (vial|dose) is not here$/)).toBeVisible();
    await button(page, 'Go back').click();
    await expect(page).toHaveURL(/today/);
  }
});
