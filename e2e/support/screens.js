/**
 * Every tracking screen, by the controls that lead to it from Today. The tour and the benchmark
 * both walk this list.
 */
export const SCREENS = {
  Today: ['Protocols', 'Today'],
  Protocols: ['Protocols'],
  'New protocol': ['Protocols', /^(Create|New) protocol/],
  Inventory: ['Inventory'],
  'Add vial': ['Inventory', 'Add vial'],
  Insights: ['Insights'],
  Reconstitution: ['Calculators'],
  'Mixing and draw': ['Calculators', /^Mixing/],
  'Log Dose': ['Log a dose'],
  'Body Map': ['Body map'],
  Calendar: ['Menu', 'Calendar'],
  Achievements: ['Menu', 'Achievements'],
  History: ['History'],
  'Check-in': ['Menu', 'Check-in'],
  Library: ['Menu', 'Library'],
  'Library entry': ['Menu', 'Library', /^BPC-157/],
  Settings: ['Menu', 'Settings'],
  Summary: ['Menu', 'Settings', /^Summary for a clinician/],
};

/** Today leads to these only until there is a first vial. */
export const SCREENS_OF_FIRST_RUN = {
  Import: [/^Coming from another app/],
};

const vialMenu = (action) => ['Inventory', /^More for/, action];

/** These exist once there is a protocol, a dose, a vial in use and a sealed one. */
export const SCREENS_OF_RECORDS = {
  'Edit protocol': ['Protocols', 'Edit'],
  'Duplicate protocol': ['Protocols', /^More for/, 'Duplicate'],
  'Finished vials': ['Inventory', /^Empty or discarded/],
  Vial: vialMenu('History'),
  'Edit vial': vialMenu('Edit'),
  'Correct amount': vialMenu('Correct amount'),
  'Lost liquid': vialMenu('Lost liquid'),
  'Top up': vialMenu('Top up'),
  'What I need': ['Inventory', /^What do I need/],
  Restock: ['Inventory', 'Restock'],
  'Start using': ['Inventory', 'Start using'],
  'Check-ins': ['Insights', /^All check-ins/],
  'Edit dose': ['History', /250 mcg/],
};

const OTHER_HEADINGS = {
  Reconstitution: 'Calculators',
  'Mixing and draw': 'Calculators',
  'Top up': 'Calculators',
  'Check-in': 'Wellness check-in',
  'Library entry': 'BPC-157',
  Summary: 'Summary for a clinician',
  'Duplicate protocol': 'New protocol',
  'Finished vials': 'Empty or discarded',
  'What I need': 'What do I need?',
};

export const headingOf = (screenName) => OTHER_HEADINGS[screenName] ?? screenName;

export const control = (page, name) =>
  ['tab', 'button', 'radio']
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((any, next) => any.or(next))
    .first();

/** Opens the app afresh and takes each step: the name of a control to press, or a function. */
export async function walk(page, steps) {
  await page.goto('/today');
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : control(page, step).click());
  }
}

/** Puts [key, value] pairs in the browser's storage, as if the app had saved them. */
export async function preload(page, stored) {
  await page.goto('/metadata.json');
  await page.evaluate((pairs) => {
    localStorage.clear();
    pairs.forEach((pair) => localStorage.setItem(...pair));
  }, stored);
}
