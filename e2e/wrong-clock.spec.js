import { addVial, button, expect, onboard, openAt, saveProtocol, shown, test } from './support';

test('a vial and a protocol from a fast clock serve today once it is put right', async ({
  page,
}) => {
  await page.clock.install({ time: '2028-03-06T07:00:00Z' });
  await onboard(page);
  await addVial(page, { useWithin: '28' });
  await page.goto('/protocols');
  await button(page, 'Create protocol').click();
  await saveProtocol(page, 'BPC-157', '250');

  await openAt(page, '2027-01-06T09:00:00Z');
  await page.getByRole('button', { name: /^Done: BPC-157 today/ }).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/inventory');
  await expect(shown(page, 'vial-left')).toHaveText('4.75 mg');
  await expect(shown(page, 'vial-card')).toContainText('3 Feb');
});
