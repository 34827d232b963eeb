import fc from 'fast-check';
import { withVial } from '@/src/lib/doses/form/changes';
import { vialChoices } from '@/src/lib/doses/form/choices';
import { whenOf } from '@/src/lib/doses/form/values';
import { splitByVial } from '@/src/lib/history/injections';
import { exact, sum, toExactText } from '@/src/lib/numbers/exact';
import { HOUR } from '@/src/lib/time/days';
import { openLog } from '@/test/log-form';
import { contentsOf, openTracker, questionIn } from '@/test/tracker';
import { deleteDose } from './doses';

const pickFrom = (list, number) => list[number % list.length];

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('log', 'log', 'log', 'pair', 'edit', 'move', 'backdate', 'delete'),
    dose: fc.constantFrom('250', '900', '1700', '0.6 mg', '25 units', '0.3 mL'),
    picks: fc.array(fc.nat(11), { minLength: 3, maxLength: 3 }),
  }),
  { minLength: 10, maxLength: 30 },
);

async function stockedUser(deadSpaceMl) {
  const tracker = await openTracker();
  for (const name of ['Sample A', 'Sample B']) {
    const peptideId = await tracker.peptide(name);
    await tracker.vial('2 mg', { peptideId, diluentMl: '1', opening: { deadSpaceMl } });
    await tracker.vial('5 mg', { peptideId, diluentMl: null, count: 3 });
  }
  return tracker;
}

/** The form that a step saves, or null where the step cannot be taken. */
function formFor(tracker, { kind, dose, picks: [pick, other] }) {
  const peptideIds = tracker.state.peptides.all().map(({ id }) => id);
  const edited = pickFrom(tracker.state.doseLogs.all(), pick);
  if (kind === 'pair') {
    const draws = peptideIds.map((peptideId) => ({ peptideId, amount: '400', unit: 'mcg' }));
    return openLog(tracker, { draws });
  }
  if (kind === 'log') {
    return openLog(tracker, { peptideId: pickFrom(peptideIds, pick) }).type(dose, { unit: 'mcg' });
  }
  if (!edited) return null;
  const form = openLog(tracker, { edited });
  if (kind === 'edit') return form.type(dose, { unit: 'mcg' });
  if (kind === 'backdate') return form.set({ when: whenOf(edited.takenAt - other * 5 * HOUR) });
  return form.change((entry) => withVial(entry, pickFrom(vialChoices(form.dose), other).fields));
}

/** Saves, answering each question with one of its choices. No question may come twice. */
async function saveAnswering(form, picks, answers = {}) {
  const question = await questionIn(form.save(answers));
  if (!question) return;
  expect(answers).not.toHaveProperty([question.code]);
  const { value } = pickFrom(question.choices, pickFrom(picks, Object.keys(answers).length));
  await saveAnswering(form, picks, { ...answers, [question.code]: value });
}

function expectVialsToAgreeWithDoses({ vials, doseLogs }) {
  const draws = doseLogs.all().flatMap(splitByVial);
  for (const draw of draws) expect(exact(draw.amount).gt(0)).toBe(true);
  for (const vial of vials.all()) {
    const taken = draws.filter(({ vialId }) => vialId === vial.id).map((draw) => draw.deducted);
    expect(exact(vial.balance).valueOf()).toBeCloseTo(
      exact(vial.total).sub(sum(taken)).valueOf(),
      9,
    );
    if (taken.length) expect(vial.state).not.toBe('on_hand');
  }
}

const balances = ({ vials }) => vials.all().map(({ balance }) => toExactText(balance));

test('whatever is logged and answered, vials agree with doses, and Undo and notes change nothing', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.constantFrom(null, '0.084'), async (story, deadSpaceMl) => {
      const tracker = await stockedUser(deadSpaceMl);
      for (const step of story) {
        tracker.clock.now += 9 * HOUR;
        const before = tracker.state;
        const doomed = step.kind === 'delete' && pickFrom(before.doseLogs.all(), step.picks[0]);
        const form = step.kind !== 'delete' && formFor(tracker, step);
        if (doomed) await tracker.run(deleteDose, doomed);
        else if (form && form.dose.draft.amount) await saveAnswering(form, step.picks);
        expectVialsToAgreeWithDoses(tracker.state);

        if (tracker.state.doseLogs !== before.doseLogs && step.picks[2] < 2) {
          await tracker.undo();
          expect(contentsOf(tracker.state)).toEqual({
            ...contentsOf(before),
            badges: expect.anything(),
          });
        }
      }
      const left = balances(tracker.state);
      for (const { id } of tracker.state.doseLogs.all()) {
        const edited = tracker.state.doseLogs.get(id);
        await openLog(tracker, { edited }).set({ note: 'Stung' }).save();
      }
      expect(balances(tracker.state)).toEqual(left);
    }),
    { numRuns: 25 },
  ));
