import fc from 'fast-check';
import { exact, sum, toExactText } from '@/src/lib/numbers/exact';
import { drawsOf } from '@/src/lib/vials/ledger';
import { agreeing } from '@/test/agreeing';
import { openTracker } from '@/test/tracker';
import { saveInjection } from './doses';
import { correctVial } from './vial-contents';

let tracker;
beforeEach(async () => {
  setTimeZone('UTC');
  tracker = await openTracker();
});

/** A dose that finishes a 5 mg vial with `leftMcg` in it, and goes on to another. */
async function finishing({ amount, leftMcg, diluentsMl }, deadSpaceMl, name) {
  const peptideId = await tracker.peptide(name);
  const mixedIn = (diluentMl) =>
    tracker.vial('5 mg', { peptideId, diluentMl, opening: { deadSpaceMl } });
  const [vialId, secondVialId] = [await mixedIn(diluentsMl[0]), await mixedIn(diluentsMl[1])];
  await tracker.run(correctVial, { vialId, left: `${leftMcg}/1000` });
  return { peptideId, vialId, secondVialId, amount: String(amount), unit: 'mcg' };
}

const save = (doses) => tracker.run(agreeing(saveInjection), { doses });
const stocksOf = ({ vialId, secondVialId }) => [vialId, secondVialId].map(tracker.stock);

/** Each draw's volume, and the volume that its vial lost beyond that. */
const volumesOf = (logs) =>
  logs.flatMap(drawsOf).map(({ vialId, deducted, volumeMl }) => ({
    drawnMl: exact(volumeMl),
    lostMl: exact(deducted)
      .div(exact(tracker.state.vials.get(vialId).concentration))
      .sub(exact(volumeMl)),
  }));

test('0.2 mL of each of two strengths lose 0.05 mL each', async () => {
  const dose = await finishing({ amount: 1500, leftMcg: 625, diluentsMl: ['2', '1'] }, '0.1');
  const { log } = await save([dose]);
  expect(log).toMatchObject({ volumeMl: '0.2', secondVolumeMl: '0.2', secondAmount: '1000' });
  expect(stocksOf(dose)).toEqual(['0 mg empty', '3.75 mg in_use']);
});

test('a split that no fraction equals still loses exactly one dead space, also after an edit', async () => {
  const dose = await finishing({ amount: 900, leftMcg: 500, diluentsMl: ['2', '1'] }, '0.084');
  const { log } = await save([dose]);
  // The syringe holds 0.098 + √0.024724 mL.
  expect(log.secondAmount).toBe('523.80663956');
  const lostMl = (each) => toExactText(sum(volumesOf([each]).map((draw) => draw.lostMl)));
  expect(lostMl(log)).toBe('0.084');
  await tracker.edit(log, { amount: '1000', secondAmount: null, answers: {} });
  expect(lostMl(tracker.state.doseLogs.get(log.id))).toBe('0.084');
  expect(tracker.stock(dose.vialId)).toBe('0 mg empty');
});

test('however many doses finish a vial, every vial bears its share by volume', () => {
  const diluentMl = fc.constantFrom('0.5', '1', '1.5', '2', '3');
  const figures = fc.record({
    amount: fc.integer({ min: 100, max: 1000 }),
    leftMcg: fc.integer({ min: 10, max: 1200 }),
    diluentsMl: fc.tuple(diluentMl, diluentMl),
  });
  const inputs = [
    fc.array(figures, { minLength: 1, maxLength: 3 }),
    fc.constantFrom('0', '0.002', '0.084'),
  ];
  const isClose = (a, b) => a.sub(b).abs().lt(exact('1e-10'));
  return fc.assert(
    fc.asyncProperty(...inputs, async (all, deadSpaceMl) => {
      tracker = await openTracker();
      const doses = [];
      for (const each of all) doses.push(await finishing(each, deadSpaceMl, `P${doses.length}`));
      const { logs } = await save(doses);
      const draws = volumesOf(logs);
      const perMl = exact(deadSpaceMl).div(sum(draws.map(({ drawnMl }) => drawnMl)));
      expect(draws.filter(({ drawnMl, lostMl }) => !isClose(lostMl, drawnMl.mul(perMl)))).toEqual(
        [],
      );
      if (all.length === 1)
        expect(sum(draws.map(({ lostMl }) => lostMl))).toEqual(exact(deadSpaceMl));
      for (const { vialId, secondVialId } of logs) {
        const balance = exact(tracker.state.vials.get(vialId).balance);
        expect(secondVialId ? balance.equals(0) : balance.gte(0)).toBe(true);
      }
    }),
    { numRuns: 150 },
  );
});
