import fc from 'fast-check';
import { exact, toExactText } from '../../numbers/exact';
import { syringeById } from '../../draw/syringes';
import { stockedVial } from '../testing/stocked';
import { typedInto } from '../testing/typed';
import { BLANK_DRAW, solveDoseToDraw } from './draw';
import { followDraw, followReconstitution, followTopUp } from './follow-vial';
import { drawFromVial, reconstitutionFromVial, topUpFromVial } from './from-vial';
import { BLANK_RECONSTITUTION, solveReconstitution } from './reconstitution';
import { BLANK_TOP_UP } from './top-up';

const syringe = syringeById(null);
const before = stockedVial();
const remixed = stockedVial({ diluentMl: '1', concentration: '5' });

const vials = fc
  .record({
    total: fc.constantFrom('5', '10'),
    diluentMl: fc.constantFrom('1', '2', '3'),
    stated: fc.constantFrom(null, '4', '15/11'),
    topUps: fc.constantFrom([], [{}]),
    deadSpaceMl: fc.constantFrom(null, '0.084'),
  })
  .map(({ stated, ...vial }) =>
    stockedVial({
      ...vial,
      concentration: stated ?? toExactText(exact(vial.total).div(vial.diluentMl)),
    }),
  );

test('however a vial changes, its forms give its new figures or none', () => {
  fc.assert(
    fc.property(vials, vials, (was, now) => {
      const mixing = followReconstitution(
        reconstitutionFromVial(was, BLANK_RECONSTITUTION),
        was,
        now,
      );
      const drawing = followDraw(drawFromVial(was, BLANK_DRAW), was, now);
      const mixes = [
        solveReconstitution(mixing, syringe, now.mix).mix ?? now.mix,
        solveDoseToDraw(drawing, syringe, now.mix).mix,
      ];
      const { concentration, total, deadSpaceMl } = now.mix;
      mixes.forEach((mix) => expect(mix).toMatchObject({ concentration, total, deadSpaceMl }));
    }),
  );
});

describe('reconstitution', () => {
  const typed = (texts) => typedInto({ ...BLANK_RECONSTITUTION, vialId: 'v' }, texts);

  test.each([
    ['a dose is logged', { amount: '5', diluent: '3' }, stockedVial({ balance: '4' })],
    ['its own mix is saved', { amount: '5000 mcg', diluent: '1,0' }, remixed],
    ['it states another vial', { amount: '10', diluent: '3' }, remixed],
  ])('keeps what was typed when %s', (_, texts, after) => {
    expect(followReconstitution(typed(texts), before, after)).toEqual(typed(texts));
  });
});

test('a concentration hidden behind a vial does not come back when the vial goes', () => {
  const form = typedInto(
    { ...BLANK_DRAW, vialId: 'v' },
    { dose: '300', labelConcentration: '2500' },
  );
  const followed = followDraw(form, before, null);
  expect(followed).toMatchObject({
    vialId: null,
    unstocked: { peptide: { name: 'Sample' } },
    dose: { text: '300' },
  });
  expect(solveDoseToDraw(followed, syringe).missing).toEqual(['Concentration']);
});

test('a typed dose stays when the vial’s strength comes to be stated in mg', () => {
  const form = typedInto({ ...BLANK_DRAW, vialId: 'v' }, { dose: '300' });
  const after = stockedVial({ concentration: '5', statedUnit: 'mg' });
  expect(followDraw(form, before, after).dose).toMatchObject({ text: '300', unit: 'mcg' });
});

test('a usual dose goes when the vial turns out to hold another peptide', () => {
  const after = { ...stockedVial({ peptideId: 'other' }), usual: null };
  expect(followDraw(drawFromVial(before, BLANK_DRAW), before, after).dose.text).toBe('');
});

test('a top-up that was made is not offered a second time', () => {
  const form = typedInto(topUpFromVial(before, BLANK_TOP_UP), { added: '1' });
  const after = stockedVial({ concentration: '5/3', topUps: [{}] });
  expect(followTopUp(form, before, after).added.text).toBe('');
});
