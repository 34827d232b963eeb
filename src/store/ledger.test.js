import fc from 'fast-check';
import { exact, toExactText, ZERO } from '@/src/lib/numbers/exact';
import { HOUR } from '@/src/lib/time/days';
import { vialHistory } from '@/src/lib/vials/events';
import { amountLeft, drawsFrom } from '@/src/lib/vials/ledger';
import { supplyOf } from '@/src/lib/vials/supply';
import { agreeing } from '@/test/agreeing';
import { questionIn, openTracker } from '@/test/tracker';
import { deleteDose, saveDose } from './actions/doses';
import { correctVial, loseLiquid, topUpVial } from './actions/vial-contents';

const DOSES = { '250 mcg': '1/4', '0.1 mg': '1/10', '2 IU': '2/3', '3.3 mg': '33/10' };
const DEAD_SPACE_MG = ['0', '0.28'];

const step = fc.record({
  kind: fc.constantFrom(
    'log',
    'log',
    'log',
    'edit',
    'delete',
    'undo',
    'correct',
    'lose',
    'wait',
    'reopen',
  ),
  vial: fc.nat(1),
  dose: fc.constantFrom(...Object.keys(DOSES)),
  pick: fc.nat(50),
  hoursAgo: fc.constantFrom(0, 0, 0, 1, 30, 24 * 45),
});

/** What a vial holds by its listed history alone, with each dose's size worked out afresh. */
function replay(state, vialId, deadSpace) {
  const history = vialHistory(state.vials.get(vialId), drawsFrom(state, vialId));
  const left = history.reverse().reduce(
    (amount, { kind, event, draw: { log } = {} }) => {
      if (kind === 'corrections') return exact(event.left);
      if (kind === 'losses') return amount.gt(event.amount) ? amount.sub(event.amount) : ZERO;
      const next = amount.sub(DOSES[`${log.amount} ${log.unit}`]).sub(deadSpace);
      return next.lt(0) ? ZERO : next;
    },
    exact(state.vials.get(vialId).total),
  );
  return `${toExactText(left)} mg ${left.equals(0) ? 'empty' : 'in_use'}`;
}

test('after any run of changes, each vial holds exactly what its history says', async () => {
  const holdsItsHistory = async (steps) => {
    let tracker = await openTracker();
    const vialIds = [
      await tracker.vial('5 mg', { iuPerMg: 3 }),
      await tracker.vial('10 mg', {
        iuPerMg: 3,
        diluentMl: '3',
        opening: { deadSpaceMl: '0.084' },
      }),
    ];
    const [{ id: peptideId }] = tracker.state.peptides.all();
    const answers = { 'iu-or-units': 'iu' };
    let undo;
    for (const { kind, vial, dose, pick, hoursAgo } of steps) {
      const logs = tracker.state.doseLogs.all();
      const log = logs[pick % logs.length];
      const [amount, unit] = dose.split(' ');
      const fields = { vialId: vialIds[vial], takenAt: tracker.clock.now - hoursAgo * HOUR };

      if (kind === 'log')
        await tracker.run(agreeing(saveDose), { ...fields, peptideId, amount, unit, answers });
      if (kind === 'edit' && log) await tracker.edit(log, { ...fields, amount, unit });
      if (kind === 'delete' && log) await tracker.run(deleteDose, log);
      if (kind === 'log' || (log && ['edit', 'delete'].includes(kind))) undo = tracker.lastUndo;
      if (kind === 'undo' && undo) await tracker.undo(undo);
      if (kind === 'correct') await tracker.run(correctVial, { ...fields, left: `${pick}/10` });
      const lost = amountLeft(tracker.state.vials.get(fields.vialId)).div(10);
      if (kind === 'lose' && lost.gt(0)) await tracker.run(loseLiquid, { ...fields, lost });
      if (kind === 'wait') tracker.clock.now += pick * 7000;
      if (kind === 'reopen') tracker = await tracker.reopen();

      vialIds.forEach((vialId, index) => {
        expect(tracker.stock(vialId)).toBe(replay(tracker.state, vialId, DEAD_SPACE_MG[index]));
      });
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), holdsItsHistory),
    {
      numRuns: 300,
    },
  );
});

test('a topped-up vial ends the same whether its doses were logged at once or later', async () => {
  const event = fc.record({
    kind: fc.constantFrom('dose', 'dose', 'top-up', 'correct', 'lose'),
    size: fc.integer({ min: 1, max: 9 }),
    isLate: fc.boolean(),
  });
  async function outcome(events, mayBeLate) {
    const tracker = await openTracker();
    const vialId = await tracker.vial('20 mg');
    const late = [];
    for (const { kind, size, isLate } of events) {
      const takenAt = (tracker.clock.now += HOUR);
      const log = () => tracker.log(`${size}00 mcg`, { vialId, takenAt });
      if (kind === 'dose') await (mayBeLate && isLate ? late.unshift(log) : log());
      if (kind === 'top-up')
        await tracker.run(agreeing(topUpVial), { vialId, addedMl: `${size}/10` });
      if (kind === 'lose') await tracker.run(loseLiquid, { vialId, lost: `${size}/100` });
      if (kind === 'correct') await tracker.run(correctVial, { vialId, left: 10 + size });
    }
    for (const log of late) await log();
    return [tracker.stock(vialId), tracker.state.vials.get(vialId).concentration];
  }
  await fc.assert(
    fc.asyncProperty(fc.array(event, { maxLength: 10, size: 'max' }), async (events) => {
      expect(await outcome(events, true)).toEqual(await outcome(events, false));
    }),
  );
});

test('a vial that promises N doses gives exactly N', async () => {
  const mixes = fc.record({
    totalMg: fc.integer({ min: 2, max: 30 }),
    diluentMl: fc.integer({ min: 5, max: 50 }).map((tenths) => `${tenths}/10`),
    deadSpaceMl: fc.constantFrom(null, '0.002', '0.084'),
    dose: fc.oneof(
      fc.integer({ min: 300, max: 1000 }).map((mcg) => `${mcg} mcg`),
      fc.integer({ min: 1, max: 3 }).map((iu) => `${iu} IU`),
    ),
  });
  await fc.assert(
    fc.asyncProperty(mixes, async ({ totalMg, diluentMl, deadSpaceMl, dose }) => {
      const tracker = await openTracker();
      const vialId = await tracker.vial(`${totalMg} mg`, {
        diluentMl,
        iuPerMg: 3,
        opening: { deadSpaceMl },
      });
      const vial = tracker.state.vials.get(vialId);
      await tracker.log(dose, { peptideId: vial.peptideId });
      const promised = supplyOf(tracker.state, vial.peptideId, tracker.clock.now).doses;
      let given = 0;
      while (!(await questionIn(tracker.log(dose, { vialId })))) given++;
      expect(given).toBe(promised);
    }),
  );
});
