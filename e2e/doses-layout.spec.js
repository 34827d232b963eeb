import { at, dailyUser } from '../test/today-scenes';
import { addVial, button, expect, onboard, openTab, shown, test, textbox, toast } from './support';
import { walk } from './support/screens';
import { openTodayOf } from './support/today';

test.use({ viewport: { width: 320, height: 640 } });

test('a toast stays above the warnings beside Save dose, and drops back after', async ({
  page,
}) => {
  await page.clock.install();
  await onboard(page);
  await addVial(page);
  const resting = await toast(page).boundingBox();
  await openTab(page, 'Today');
  await button(page, 'Log a dose').click();
  await textbox(page, 'Dose').fill('250 mg');
  const warning = await shown(page, 'warning-unit-slip').boundingBox();
  await expect(toast(page)).toContainText('Vial saved');
  const foot = async () => {
    const { y, height } = await toast(page).boundingBox();
    return y + height;
  };
  await expect.poll(foot).toBeLessThanOrEqual(warning.y);
  await textbox(page, 'Dose').fill('');
  await button(page, 'Back').click();
  await expect.poll(foot).toBe(resting.y + resting.height);
});

/** The amounts in the page whose figure and unit are on different lines. */
function brokenAmounts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const letters = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    letters.push(...node.data.split('').map((letter, offset) => ({ letter, node, offset })));
  }
  function topOf({ node, offset }) {
    const range = document.createRange();
    range.setStart(node, offset);
    range.setEnd(node, offset + 1);
    return range.getBoundingClientRect().top;
  }
  const text = letters.map(({ letter }) => letter).join('');
  return [...text.matchAll(/\d (mcg|mg|mL|units)/g)]
    .filter(({ index }) => topOf(letters[index]) !== topOf(letters[index + 2]))
    .map(({ index }) => text.slice(index - 20, index + 10));
}

test('no line breaks between a figure and its unit, and the space stays plain', async ({
  page,
}) => {
  await openTodayOf(page, await dailyUser(), at('01-12 13:00'));
  for (const steps of [[], ['History'], ['Protocols'], ['Inventory'], ['Log a dose']]) {
    await walk(page, steps);
    await expect(page.getByRole('main')).toContainText(/\d (mcg|mg)/);
    for (let width = 320; width <= 400; width += 10) {
      await page.setViewportSize({ width, height: 640 });
      expect(await page.evaluate(brokenAmounts), `${steps} at ${width}`).toEqual([]);
    }
  }
});
