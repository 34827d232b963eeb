import {
  addBlend,
  addVial,
  button,
  expect,
  onboard,
  openAt,
  openTab,
  radio,
  saveProtocol,
  shown,
  test,
  textbox,
  toast,
  words,
} from './support';

const [PLAIN, BLEND, IN_IU] = ['BPC-157', 'My mix', 'Somatropin'];

const dueCard = (page, name) => shown(page, 'due-card').filter({ hasText: name });
const stockOf = (page, name) => shown(page, 'peptide-stock').filter({ hasText: name });

async function createProtocol(page, name, dose, part) {
  await page.goto('/edit-protocol');
  await saveProtocol(page, name, dose, () => part && radio(page, part).click());
}

const openOn = (page, day) => openAt(page, `2027-01-${String(day).padStart(2, '0')}T08:05:00Z`);

/** Taps Done on each named card, given as [units drawn, what is then left]. */
async function take(page, doses) {
  for (const [name, [draw, left]] of Object.entries(doses)) {
    await expect(dueCard(page, name)).toContainText(`${draw} units`);
    await dueCard(page, name).getByRole('button', { name: /^Done/ }).click();
    await expect(toast(page)).toContainText(`· ${left} left`);
  }
}

async function start(page, diluent) {
  await textbox(page, 'Diluent').fill(diluent);
  await button(page, 'Start this vial').click();
  await expect(toast(page)).toContainText('Vial in use');
}

test('three daily peptides, one a blend and one in IU, go through two vials each', async ({
  page,
}) => {
  test.setTimeout(180_000);
  await page.clock.install({ time: '2027-01-06T08:05:00Z' });
  await onboard(page);
  await addVial(page, { peptide: PLAIN, amount: '0.75', diluent: '0.6' });
  await addVial(page, { peptide: IN_IU, amount: '10 IU', diluent: '1' });
  await button(page, 'Add vial').click();
  await addBlend(page, BLEND, { First: '50', Second: '10' });
  await button(page, 'Save vial').click();
  await button(page, 'Start using').click();
  await start(page, '1.2');
  for (const name of [PLAIN, BLEND, IN_IU]) {
    await button(stockOf(page, name), 'Restock').click();
    await button(page, 'Add sealed vials').click();
  }
  await expect(shown(page, 'stock-totals')).toContainText(['1.5 mg', '120 mg', '20 IU']);

  await createProtocol(page, PLAIN, '250');
  await createProtocol(page, BLEND, '2.5 mg', 'Second');
  await createProtocol(page, IN_IU, '3 IU');

  await openOn(page, 6);
  await expect(shown(page, 'stock-line')).toContainText(['to 11 Jan', 'to 13 Jan', 'to 11 Jan']);
  await take(page, { [PLAIN]: [20, '0.5 mg'], [BLEND]: [30, '45 mg'], [IN_IU]: [30, '7 IU'] });
  await openOn(page, 7);
  await take(page, { [PLAIN]: [20, '0.25 mg'], [BLEND]: [30, '30 mg'], [IN_IU]: [30, '4 IU'] });
  await openOn(page, 8);
  await take(page, { [PLAIN]: [20, '0 mg'], [BLEND]: [30, '15 mg'], [IN_IU]: [30, '1 IU'] });

  // One vial is empty, and the next is mixed twice as strong.
  await openOn(page, 9);
  await button(dueCard(page, PLAIN), 'Start the next vial').click();
  await start(page, '0.3');
  await expect(dueCard(page, PLAIN)).toContainText('250 mcg is now 10 units. It was 20.');
  await take(page, { [PLAIN]: [10, '0.5 mg'], [BLEND]: [30, '0 mg'] });

  // Another has less than a dose left, which is discarded as the next one starts.
  await expect(dueCard(page, IN_IU)).toContainText('The vial has 1 IU left');
  await dueCard(page, IN_IU).getByRole('button', { name: /^Done/ }).click();
  await button(page, 'Discard the 1 IU and use the next').click();
  await button(page, 'Start it and log the dose').click();
  await expect(toast(page)).toContainText('7 IU left');

  await openOn(page, 10);
  await openTab(page, 'Inventory');
  await button(page, 'Start using').click();
  await start(page, '2.4');
  await openTab(page, 'Today');
  await take(page, { [PLAIN]: [10, '0.25 mg'], [BLEND]: [60, '45 mg'], [IN_IU]: [30, '4 IU'] });
  await openOn(page, 11);
  await take(page, { [PLAIN]: [10, '0 mg'], [BLEND]: [60, '30 mg'], [IN_IU]: [30, '1 IU'] });

  await expect(shown(page, 'stock-notice').first()).toContainText(`${PLAIN} has run out`);
  await openTab(page, 'Inventory');
  await expect(stockOf(page, BLEND)).toContainText('30 mg in all');
  await expect(stockOf(page, IN_IU)).toContainText('1 IU in all');
  await expect(words(page, 'Empty or discarded (4)')).toBeVisible();
});
