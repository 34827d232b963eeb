import {
  addVial,
  button,
  expect,
  expectAccessible,
  logDose,
  onboard,
  test,
  words,
} from './support';

const SCREENS = [
  'today',
  'log',
  'history',
  'body-map',
  'protocols',
  'calendar',
  'inventory',
  'calculators/reconstitution',
  'calculators/draw',
  'check-in',
  'insights',
  'library',
  'achievements',
  'settings',
];

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test(`every tracking screen is accessible and stays off the network, ${colorScheme} at ${width}`, async ({
    page,
    baseURL,
  }) => {
    test.setTimeout(180_000);
    const elsewhere = [];
    page.on(
      'request',
      (request) => request.url().startsWith(baseURL) || elsewhere.push(request.url()),
    );
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await onboard(page);
    await addVial(page);
    await logDose(page, '250');
    for (const screen of SCREENS) {
      await page.goto(`/${screen}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expectAccessible(page);
    }
    expect(elsewhere.filter((url) => !url.startsWith('data:'))).toEqual([]);
  });
}

test('a library entry opens from Log Dose', async ({ page }) => {
  await onboard(page);
  await addVial(page);
  await page.goto('/log');
  await button(page, 'About BPC-157').click();
  await expect(words(page, /not available/i).first()).toBeVisible();
});
