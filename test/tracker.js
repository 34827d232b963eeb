import { exact, toExactText } from '@/src/lib/numbers/exact';
import { Question } from '@/src/lib/questions';
import { amountLeft } from '@/src/lib/vials/ledger';
import { claimRevision } from '@/src/services/other-tabs';
import { saveDose } from '@/src/store/actions/doses';
import { savePeptide } from '@/src/store/actions/peptides';
import { undoChange } from '@/src/store/actions/undo';
import { addVials } from '@/src/store/actions/vials';
import { byTable } from '@/src/store/schema';
import { createStore } from '@/src/store/store';
import { agreeing } from './agreeing';
import { memoryStorage } from './memory-storage';

export const START = Date.parse('2027-01-06T09:00:00Z');

/** A state as plain data, for comparing two. When it was last exported is no part of its data. */
export const contentsOf = (state) => ({
  ...byTable((name) => state[name].all()),
  settings: { ...state.settings, lastExportedAt: null },
});

/** The question that stopped a save, or undefined if it went through. */
export const questionIn = (save) =>
  save.then(
    () => undefined,
    (error) => (error instanceof Question ? error : Promise.reject(error)),
  );

const agreedFor = ({ peptideId }) => ({
  [`too-soon:${peptideId}`]: true,
  'unlike-last': true,
  'iu-or-units': 'iu',
  'before-opening': true,
});

/** A real store on storage in memory, with a clock that the test moves and a user's shorthand. */
export async function openTracker({ storage = memoryStorage(), now = START, ...options } = {}) {
  const clock = { now };
  const store = createStore({ storage, claimRevision, clock: () => clock.now, ...options });
  await store.open();

  const doseOf = (text, fields) => {
    const [amount, unit] = text.split(' ');
    const peptideId = store.getState().vials.get(fields.vialId)?.peptideId;
    return { amount, unit, peptideId, vialId: null, part: null, siteId: 'thigh-L', ...fields };
  };

  async function run(action, input) {
    const { result, undo } = await store.commit(action, input);
    tracker.lastUndo = undo;
    return result;
  }
  const tracker = {
    store,
    storage,
    clock,
    run,
    /** Takes back the last action, or the one whose `lastUndo` was kept. */
    undo: (undo = tracker.lastUndo) => store.run(undoChange, undo),
    get state() {
      return store.getState();
    },
    reopen: () => openTracker({ storage, now: clock.now }),
    peptide: async (name = 'Sample A', parts = []) =>
      (await store.run(savePeptide, { name, parts })).peptideId,

    /** A vial such as "5 mg", in use in `diluentMl` unless that is null. */
    async vial(label, { diluentMl = '2', peptideId, opening, ...fields } = {}) {
      const [total, unit] = label.split(' ');
      const input = {
        peptideId: peptideId ?? tracker.state.peptides.all()[0]?.id ?? (await tracker.peptide()),
        total,
        unit,
        opening: diluentMl && {
          diluentMl,
          concentration: exact(total).div(diluentMl),
          ...opening,
        },
        ...fields,
      };
      return (await run(agreeing(addVials), input)).vialId;
    },

    /** Logs a dose such as "250 mcg". It agrees to an odd time or amount unless given `answers`. */
    log(text, fields) {
      const dose = doseOf(text, fields);
      return run(saveDose, { answers: agreedFor(dose), ...dose });
    },
    edit: (log, fields) =>
      run(saveDose, {
        ...log,
        isEdit: true,
        answers: { ...agreedFor({ ...log, ...fields }), 'over-vial': true, 'over-next': true },
        ...fields,
      }),

    /** Such as "4.75 mg in_use". */
    stock(vialId) {
      const vial = tracker.state.vials.get(vialId);
      return `${toExactText(amountLeft(vial))} ${vial.unit} ${vial.state}`;
    },
  };
  return tracker;
}
