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
  amount: amounts,
  dose: entries('mcg', 'mg', 'IU', 'units', 'mL'),
  form: fc.constantFrom('powder', 'liquid'),
  strength: amounts,
  strengthPer: entries('mL'),
  liquid: optional(entries('mL')),
  left: amounts,
  concentration: strengths,
  wanted: strengths,
  labelConcentration: optional(strengths),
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

/** Answers each question that a solver raises, as `picks` say, and gives the form and its answer. */
function answered(solve, form, picks) {
  const answer = solve(form);
  if (!answer.doubt) return { form, answer };
  // Confirming always ends a question, so it is taken once the picks run out.
  const { choices } = answer.doubt;
  const { changes } = picks.length ? choices[picks[0] % choices.length] : choices.at(-1);
  return answered(solve, { ...form, ...changes }, picks.slice(1));
}

test('whatever is typed and answered, every calculator gives a result or says why not', () => {
  const blanks = { ...BLANK_RECONSTITUTION, ...BLANK_DRAW, ...BLANK_TOP_UP, ...BLANK_FINDER };
  const picking = fc.array(fc.nat(2), { maxLength: 3 });
  fc.assert(
    fc.property(typed, fc.constantFrom(...SYRINGES), picking, (fields, syringe, picks) => {
      const start = { ...blanks, ...fields };
      const solvers = [solveReconstitution, solveDoseToDraw, solveDrawToDose, solveTopUp];
      const ends = solvers.map((solve) => answered((form) => solve(form, syringe), start, picks));
      const combined = solveCombined([ends[1].form, ends[1].form], syringe, []);
      for (const answer of [...ends.map((end) => end.answer), combined]) {
        expect(summarise(answer, syringe) ?? describeWait(answer)).toEqual(expect.any(String));
        if (answer.mix) expect(factsOf(answer, syringe)[0].id).toBe('concentration');
        if (answer.plan) expect(handOverToLog(answer.plan).amount).toMatch(/^[\d./]+$/);
      }
      const find = (form) =>
        solveDiluent(form, { form, powder: solveReconstitution(form, syringe).label, syringe });
      const { answer: found } = answered(find, { ...start, form: 'powder' }, picks);
      const words = found.doses ? describeDiluents(found, syringe).summary : describeWait(found);
      expect(words).toEqual(expect.any(String));
    }),
    { numRuns: 1000 },
  );
});
