import { expect } from '@playwright/test';

// What a blank text field is given, so that results and the controls under them appear.
const SAMPLES = [
  [/search|note|comment|post|email/i, null],
  [/name|source|lot|tag/i, (place) => `Sample ${place}`],
  [/^time/i, () => '21:00'],
  [/new concentration/i, () => '1 mg/mL'],
  [/concentration|strength$/i, () => '2.5 mg/mL'],
  [/dose/i, () => '250 mcg'],
  [/draw/i, () => '10'],
  [/amount/i, () => '5 mg'],
  [/dead space/i, () => '0.002'],
  [/weight/i, () => '80'],
  [/./, () => '2'],
];

/**
 * Runs in the page. It lists the controls that a user can reach now, under keys that are the same
 * for controls that differ only in their figures, such as the days of a month.
 */
function installFinder(modeGroups) {
  const isShown = (node) =>
    node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true]');
  const shown = (scope, selector) => [...scope.querySelectorAll(selector)].filter(isShown);
  const nameOf = (node) => (node?.ariaLabel ?? node?.textContent ?? '').trim();
  const layer = () => shown(document, '[aria-modal=true]').at(-1) ?? document.body;
  const ROLES = ['button', 'radio', 'checkbox', 'switch', 'link'];
  const MOST_IN_A_LIST = 12;

  window.findControls = () => {
    const modes = shown(document, '[role=radiogroup]')
      .filter((group) => modeGroups.includes(group.ariaLabel))
      .map((group) => nameOf(group.querySelector('[aria-checked=true]')));
    const sheet = layer() === document.body ? '' : nameOf(layer()).slice(0, 40);
    const found = new Map();
    const siblings = new Map();
    for (const node of shown(layer(), ROLES.map((role) => `[role=${role}]`).join())) {
      const list = node.parentElement.parentElement.parentElement;
      const kind = `${node.className}|${node.parentElement.className}`;
      const counts = siblings.get(list) ?? siblings.set(list, {}).get(list);
      counts[kind] = (counts[kind] ?? 0) + 1;
      if (node.disabled || node.ariaDisabled === 'true') continue;
      if (sheet && counts[kind] > MOST_IN_A_LIST) continue;
      const group = node.closest('[role=radiogroup]')?.ariaLabel ?? '';
      const place = modeGroups.includes(group) ? [] : modes;
      const key = [...place, sheet, group, nameOf(node).slice(0, 40)].filter(Boolean).join(' › ');
      const general = key.replace(/\d[\d.,]*/g, '#');
      if (!found.has(general)) found.set(general, { node, isMode: modeGroups.includes(group) });
    }
    return found;
  };
  window.findBlanks = () =>
    shown(layer(), 'input[type=text], input:not([type]), textarea').filter(({ value }) => !value);
}

const settle = (page) =>
  page.evaluate(async () => {
    // A save takes a lock and a write before anything shows.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

async function fillBlanks(page, optional) {
  const blanks = await (await page.evaluateHandle(() => window.findBlanks())).getProperties();
  for (const [place, field] of blanks) {
    const label = await field.evaluate((node) => node.isConnected && (node.ariaLabel ?? ''));
    const sample = label && !optional.test(label) && SAMPLES.find(([name]) => name.test(label))[1];
    if (sample) await field.asElement().fill(sample(place), { force: true });
  }
}

// Leaving a mode or a sheet comes last, since the way back is a fresh start.
const LEAVES = /(^|› )(Back|Close|Cancel|Save|Delete|Log )[^›]*$/;

const listControls = (page) =>
  page.evaluate(() => [...window.findControls()].map(([key, { isMode }]) => ({ key, isMode })));

async function press(page, key) {
  const isThere = await page.evaluate((wanted) => {
    const control = window.findControls().get(wanted);
    control?.node.click();
    return Boolean(control);
  }, key);
  await settle(page);
  return isThere;
}

/**
 * Presses every control of the screen that `open` leads to, and of each sheet, fold and dialog that
 * those reveal. Under each choice of the `modes` radio groups, all are pressed again. Fields whose
 * names are `optional` stay blank. It answers the keys of what was pressed.
 */
export async function pressAll(page, { open, problems, modes = [], optional = /^$/ }) {
  await page.addInitScript(installFinder, modes);
  page.on('dialog', (dialog) => dialog.accept());
  page.on('filechooser', () => {});
  page.on('popup', (popup) => popup.close());

  const pressed = new Set();
  const waysTo = new Map();
  const screenNow = () => new URL(page.url()).pathname.replace(/^(\/calculators).*/, '$1');
  let home;
  let trail = [];

  async function step(key) {
    const isThere = await press(page, key);
    trail.push(key);
    expect(problems, `after pressing ${trail.join(', then ')}`).toEqual([]);
    await expect(page.getByText(/something went wrong/i), trail.join(', then ')).toHaveCount(0);
    if (screenNow() === home) await fillBlanks(page, optional);
    return isThere;
  }

  async function restart(way) {
    await open();
    await settle(page);
    home = screenNow();
    trail = [];
    await fillBlanks(page, optional);
    for (const key of way) await step(key);
  }

  await restart([]);
  for (;;) {
    const here = screenNow() === home ? await listControls(page) : [];
    const fresh = here.filter(({ key }) => !pressed.has(key));
    for (const { key } of fresh) if (!waysTo.has(key)) waysTo.set(key, [...trail]);
    const next =
      fresh.find(({ key, isMode }) => !isMode && !LEAVES.test(key)) ??
      fresh.find(({ key, isMode }) => !isMode && /› (Close|Cancel)$/.test(key));
    const key = next?.key ?? [...waysTo.keys()].find((each) => !pressed.has(each));
    if (!key) return [...pressed];
    if (!next) await restart(waysTo.get(key));
    pressed.add(key);
    await step(key);
  }
}
