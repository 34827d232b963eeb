import { SPANS, storedHistory } from '../bench/support/stored-history';
import { expect, test } from './support';
import { routeToDouble } from './support/community';
import { pressAll } from './support/press-all';
import { preload, SCREENS, SCREENS_OF_RECORDS, walk } from './support/screens';

// With no type checker, a missing prop shows only when its control is pressed.
test.describe.configure({ timeout: 600_000 });
test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const MODES = [
  'Calculator',
  'What to work out',
  'How to top up',
  'What to aim for',
  'What the vial holds',
];

for (const [name, controls] of Object.entries({ ...SCREENS, ...SCREENS_OF_RECORDS })) {
  test(`every control of ${name} can be pressed`, async ({ page, context, browserProblems }) => {
    await routeToDouble(context);
    const stored = await storedHistory(SPANS['One week']);
    async function open() {
      await preload(page, stored);
      await walk(page, controls);
    }
    const pressed = await pressAll(page, {
      open,
      problems: browserProblems,
      modes: MODES,
      optional: /label/i,
    });
    expect(pressed.length).toBeGreaterThan(0);
  });
}
