import { STACKED, TABS } from '../app/navigation/routes';
import { expect, test } from './support';
import { pressAll } from './support/press-all';
import { aWeekOfUse, ONBOARDING, SCENES } from './support/scenes';
import { preload, walk } from './support/screens';

// With no type checker, a missing prop shows only when its control is pressed.
test.describe.configure({ timeout: 240_000 });
test.use({ permissions: ['clipboard-read', 'clipboard-write'], actionTimeout: 20_000 });

const ROUTES = { ...TABS, ...STACKED };

const addressOf = (path) =>
  new RegExp(`/${path.replace(/\/:\w+\?/, '(/[^/]*)?').replace(/:\w+/, '[^/]+')}(\\?|$)`);

function pressesEveryControl(name, { records = aWeekOfUse, way, reaches = [] }, { path }) {
  test(`every control can be pressed: ${name}`, async ({ page, browserProblems: problems }) => {
    const { stored, now } = await records();
    await page.clock.install({ time: now });

    async function open() {
      await preload(page, stored);
      await walk(page, way);
      await expect(page).toHaveURL(addressOf(path));
      await page.getByRole('heading', { level: 1 }).first().waitFor();
    }

    const pressed = await pressAll(page, { open, problems });
    for (const control of [/./, ...reaches]) {
      expect(pressed).toContainEqual(expect.stringMatching(control));
    }
  });
}

test('no route is left out', () => {
  const covered = Object.keys(SCENES).filter((route) => Object.keys(SCENES[route]).length);
  expect(covered.sort()).toEqual(Object.keys(ROUTES).sort());
});

for (const [name, scene] of Object.entries(ONBOARDING)) {
  pressesEveryControl(name, scene, ROUTES.Today);
}

for (const [route, scenes] of Object.entries(SCENES)) {
  for (const [name, scene] of Object.entries(scenes)) {
    pressesEveryControl(name, scene, ROUTES[route]);
  }
}
