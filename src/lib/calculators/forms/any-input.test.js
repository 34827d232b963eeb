import fc from 'fast-check';
import { describeWait, summarise } from '../describe';
import { describeDiluents } from '../diluent-advice';
import { factsOf } from '../facts';
import { handOverToLog } from '../handover';
import { SYRINGES } from '../../draw/syringes';
import { BLANK_FINDER, solveDiluent } from './diluent';
import { BLANK_DRAW, solveCombined, solveDoseToDraw, solveDrawToDose } from './draw';
import { BLANK_RECONSTITUTION, solveReconstitution } from './reconstitution';
import { BLANK_TOP_UP, solveTopUp } from './top-up';

const NUMBERS = ['0.002', '0.5', '1', '3', '0.000000000000000000000001'];
const texts = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...NUMBERS) },
  fc.constantFrom('', '0', '2,500', 'x', '250', '10000000'),
);

const entries = (...units) => fc.record({ text: texts, unit: fc.constantFrom(...units) });
const optional = (arbitrary) =>
  fc
    .tuple(arbitrary, fc.boolean())
    .map(([entry, isBlank]) => (isBlank ? { ...entry, text: '' } : entry));
const amounts = entries('mcg', 'mg', 'IU');
const strengths = entries('mcg/mL', 'mg/mL', 'IU/mL');
const part = fc.record({ name: fc.constant(''), amount: entries('mcg', 'mg') });

const typed = fc.record({
  vialAmount: amounts,
  dose: amounts,
  left: amounts,
  concentration: strengths,
  wanted: strengths,
  label: optional(strengths),
  diluent: entries('mL'),
  added: entries('mL'),
  deadSpace: optional(entries('mL')),
  draw: entries('units', 'mL'),
  wantedDraw: entries('units', 'mL'),
  iuPerMg: optional(entries(undefined)),
  price: optional(entries(undefined)),
  parts: fc.option(fc.tuple(part, part), { freq: 2 }),
  dosePart: fc.option(fc.nat(1)),
  by: fc.constantFrom('volume', 'concentration'),
  goal: fc.constantFrom('marks', 'draw'),
});

test('whatever is typed, every calculator gives a result or says why not', () => {
  const blanks = { ...BLANK_RECONSTITUTION, ...BLANK_DRAW, ...BLANK_TOP_UP, ...BLANK_FINDER };
  fc.assert(
    fc.property(typed, fc.constantFrom(...SYRINGES), (fields, syringe) => {
      const form = { ...blanks, ...fields };
      const solvers = [solveReconstitution, solveDoseToDraw, solveDrawToDose, solveTopUp];
      const answers = solvers.map((solve) => solve(form, syringe));
      for (const answer of [...answers, solveCombined([form, form], syringe, [])]) {
        expect(summarise(answer, syringe) ?? describeWait(answer)).toEqual(expect.any(String));
        if (answer.mix) expect(factsOf(answer, syringe)[0].id).toBe('concentration');
        if (answer.plan) expect(handOverToLog(answer.plan, null).params.amount).toMatch(/^[\d.]+$/);
      }
      const found = solveDiluent(form, { form, powder: answers[0].powder, syringe });
      const words = found.doses ? describeDiluents(found, syringe).summary : describeWait(found);
      expect(words).toEqual(expect.any(String));
    }),
    { numRuns: 1000 },
  );
});
