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
const vialCard = (page, name, state) =>
  shown(page, 'vial-card').filter({ hasText: name }).filter({ hasText: state });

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
  await expect(toast(page)).toHaveText('Vial in use');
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
    await button(vialCard(page, name, 'In use'), 'Restock').click();
    await button(page, 'Add sealed vials').click();
  }
  await expect(shown(page, 'stock-totals')).toHaveText(
    `${PLAIN}1.5 mg in 2 vials${BLEND}120 mg in 2 vials${IN_IU}20 IU in 2 vials`,
  );

  await createProtocol(page, PLAIN, '250');
  await createProtocol(page, BLEND, '2.5 mg', 'Second');
  await createProtocol(page, IN_IU, '3 IU');
  await page.goto('/inventory');
  await expect(vialCard(page, PLAIN, 'In use')).toContainText('runs out Fri 8 Jan');
  await expect(vialCard(page, BLEND, 'In use')).toContainText('runs out Sat 9 Jan');

  await openOn(page, 6);
  await take(page, { [PLAIN]: [20, '0.5 mg'], [BLEND]: [30, '45 mg'], [IN_IU]: [30, '7 IU'] });
  await openOn(page, 7);
  await take(page, { [PLAIN]: [20, '0.25 mg'], [BLEND]: [30, '30 mg'], [IN_IU]: [30, '4 IU'] });
  await openOn(page, 8);
  await take(page, { [PLAIN]: [20, '0 mg'], [BLEND]: [30, '15 mg'], [IN_IU]: [30, '1 IU'] });

  // One vial is empty, and the next is mixed twice as strong, from Log Dose.
  await openOn(page, 9);
  await expect(dueCard(page, PLAIN)).toContainText('No sealed vial has been started');
  await dueCard(page, PLAIN).getByRole('button', { name: /^Log/ }).click();
  await page.getByRole('button', { name: /^Start a sealed/ }).click();
  await start(page, '0.3');
  await expect(words(page, '250 mcg is now 10 units. It was 20.')).toBeVisible();
  await button(page, 'Save dose').click();
  await expect(toast(page)).toContainText('0.5 mg left');

  // Another has less than a dose left, and is discarded.
  await expect(dueCard(page, IN_IU)).toContainText('The vial has 1 IU left');
  await openTab(page, 'Inventory');
  await button(vialCard(page, IN_IU, 'In use'), `More for ${IN_IU} vial`).click();
  await button(page, 'Discard').click();
  await button(vialCard(page, IN_IU, 'On hand'), 'Start using').click();
  await start(page, '1');
  await openTab(page, 'Today');
  await take(page, { [BLEND]: [30, '0 mg'], [IN_IU]: [30, '7 IU'] });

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
  await expect(shown(page, 'stock-totals')).toHaveText(
    `${BLEND}30 mg in 1 vial${IN_IU}1 IU in 1 vial`,
  );
  await expect(radio(page, 'Empty or discarded (4)')).toBeVisible();
});
