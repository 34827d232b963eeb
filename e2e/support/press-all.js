import { expect } from '@playwright/test';
import { textbox } from './controls';
import { installProbe } from './page-probe';

// What a blank field is given, so that results and the controls under them appear.
const SAMPLES = [
  [/^(Label concentration|Search notes)/, null],
  [/^Search/, 'BPC'],
  [/^Part 2 name/, 'Second'],
  [/name|source|lot|tag|comment|post/i, 'Sample'],
  [/new concentration/i, '1 mg/mL'],
  [/concentration/i, '2.5 mg/mL'],
  [/dose/i, '250 mcg'],
  [/draw|units/i, '10'],
  [/amount|left/i, '5 mg'],
  [/dead space/i, '0.002'],
  [/weight/i, '80'],
  [/./, '2'],
];

const CLOSES = /› (Close|Cancel|OK|Leave)$/;
const MOST_LAYERS = 3;

/** Works one screen as a user would, and fails at the first press that leaves a fault. */
function visitor(page, { open, problems }) {
  let view, home;
  let trail = [];

  async function look() {
    view = await page.evaluate(() => window.probe.look());
    const steps = `after pressing: ${trail.join(', then ')}`;
    expect(problems, steps).toEqual([]);
    expect(view.hasCrashed, `an error is shown ${steps}`).toBe(false);
    home ??= view.place;
  }

  async function fillBlanks() {
    const samples = view.blanks
      .map((name) => [name, SAMPLES.find(([pattern]) => pattern.test(name))?.[1]])
      .filter(([, text]) => text);
    if (view.place !== home || !samples.length) return;
    for (const [name, text] of samples) await textbox(page, name).last().fill(text);
    await look();
  }

  /** It waits for a control that is not ready, such as a Done held against a double tap. */
  async function press(key) {
    trail.push(key);
    const tryToPress = () => page.evaluate((wanted) => window.probe.press(wanted), key);
    if (!(await tryToPress()))
      await expect.poll(tryToPress, { message: trail.join(', then ') }).toBe(true);
    await look();
    await fillBlanks();
  }

  return {
    press,
    trail: () => [...trail],
    keys: () => (view.place === home ? view.keys : []),
    wayOut: () =>
      view.keys.find((key) => CLOSES.test(key) || (key === 'Back' && view.place !== home)),
    async restart() {
      trail = [];
      await open();
      await look();
      await fillBlanks();
    },
  };
}

/**
 * Presses every control of the screen that `open` leads to, and of each sheet, fold and dialog that
 * those reveal. It answers their names, as "Sheet › Group › Control".
 */
export async function pressAll(page, { open, problems }) {
  await page.addInitScript(installProbe);
  const user = visitor(page, { open, problems });
  const found = new Map();
  const waiting = [];
  const isHere = (key) => user.keys().includes(key);

  function noteNewControls(opener) {
    for (const key of user.keys().filter((each) => !found.has(each))) {
      found.set(key, { opener, trail: user.trail() });
      waiting.push(key);
    }
  }

  async function press(key) {
    const opener = isHere(key) ? key : null;
    await user.press(key);
    noteNewControls(opener);
  }

  /** Presses again whatever first revealed a control, and says whether that brought it back. */
  async function reveal(key) {
    const { opener } = found.get(key);
    if (!isHere(key) && opener && (await reveal(opener))) await press(opener);
    return isHere(key);
  }

  /** Tries the quick ways to a control first. The last one repeats all that led to it. */
  async function reach(key) {
    if (await reveal(key)) return;
    for (let layer = 0; layer < MOST_LAYERS && user.wayOut(); layer++) {
      await press(user.wayOut());
      if (await reveal(key)) return;
    }
    await user.restart();
    noteNewControls();
    if (await reveal(key)) return;
    await user.restart();
    for (const step of found.get(key).trail) await user.press(step);
  }

  await user.restart();
  noteNewControls();
  // The newest go first, so that a sheet is finished while it is open.
  while (waiting.length) {
    const key = waiting.pop();
    await reach(key);
    await press(key);
  }
  return [...found.keys()];
}
