import { BLANK_DRAW, solveCombined, solveDoseToDraw } from './forms/draw';
import { drawFromVial, onceSavedTo, reconstitutionFromVial, withoutVial } from './forms/from-vial';
import {
  BLANK_RECONSTITUTION,
  changedMix,
  solveReconstitution,
  toggleBlend,
} from './forms/reconstitution';
import { handOverToLog, handOverToVial, isUnsavedBlend } from './handover';
import { describeOtherMix } from '../draw/units-change';
import { syringeById } from '../draw/syringes';
import { stockedVial } from './testing/stocked';
import { blendOf, codesOf, drawToDose, reconstitute, typedInto } from './testing/typed';
import { canHold } from './vial-match';

const syringe = syringeById(null);
const PARTS = [
  { name: 'Part 1', amount: '8' },
  { name: 'Part 2', amount: '2' },
];

const reopen = (stocked) =>
  solveReconstitution(reconstitutionFromVial(stocked, BLANK_RECONSTITUTION), syringe, stocked.mix);

describe('a calculator filled from a vial', () => {
  test.each([
    ['a plain mix', stockedVial()],
    ['a concentration that never ends', stockedVial({ diluentMl: '3', concentration: '5/3' })],
    ['a label’s figure', stockedVial({ concentration: '2' })],
    ['a pre-mixed vial', stockedVial({ diluentMl: null })],
    ['a blend at half the recipe’s size', stockedVial({}, PARTS)],
  ])('gives back the vial’s concentration: %s', (_, stocked) => {
    const { plan } = reopen(stocked);
    expect(plan.mix.concentration).toEqual(stocked.mix.concentration);
    expect(handOverToLog(plan, { stocked }).vialId).toBe('v');
  });

  test('gives no answer rather than the one from before a top-up', () => {
    expect(reopen(stockedVial({ concentration: '15/11', topUps: [{}] })).mix).toBeUndefined();
  });

  test('warns by what is left', () => {
    expect(codesOf(reopen(stockedVial({ balance: '0.1' })).plan)).toEqual(['over-vial']);
  });

  test('counts what is left under a new mix too, and says that the mix differs', () => {
    const stocked = stockedVial({ balance: '0.1' });
    const { plan, mix } = reconstitute(
      { amount: '5', diluent: '1', dose: '200' },
      null,
      stocked.mix,
    );
    expect(codesOf(plan)).toEqual(['over-vial']);
    expect(describeOtherMix(stocked, mix)).toContain('which is 2,500 mcg/mL');
    expect(describeOtherMix(stocked, reopen(stocked).mix)).toBeNull();
  });

  test('leaves out a dose of one part where it cannot show the parts', () => {
    const stocked = {
      ...stockedVial({ unit: 'IU' }, PARTS),
      usual: { amount: '1', unit: 'IU', part: 1 },
    };
    expect(reconstitutionFromVial(stocked, BLANK_RECONSTITUTION).dose.text).toBe('');
  });

  test('keeps a typed dose, but never carries one peptide’s usual dose to another', () => {
    const other = { ...stockedVial(), usual: null };
    expect(drawFromVial(other, typedInto(BLANK_DRAW, { dose: '300' })).dose.text).toBe('300');
    expect(drawFromVial(other, drawFromVial(stockedVial(), BLANK_DRAW)).dose.text).toBe('');
  });

  test('keeps a dose that was typed for one peptide from every other', () => {
    const other = { ...stockedVial({ id: 'w', peptideId: 'q' }), usual: null };
    const form = { ...drawFromVial(stockedVial(), BLANK_DRAW), dose: { text: '2.5', unit: 'mg' } };
    expect(drawFromVial(stockedVial({ id: 'w' }), form).dose.text).toBe('2.5');
    expect(drawFromVial(other, form).dose.text).toBe('');
    expect(onceSavedTo(other, form).dose.text).toBe('');

    const loose = typedInto(withoutVial(BLANK_DRAW, form), { labelConcentration: '5000' });
    expect(drawFromVial(other, loose).dose.text).toBe('');
    expect(handOverToLog(solveDoseToDraw(loose, syringe).plan).peptideId).toBeUndefined();
  });

  test('lets go of the vial’s label once another mix is typed, but keeps a typed label', () => {
    const anotherMix = {
      amount: { text: '10', unit: 'mg' },
      diluent: { text: '1', unit: 'mL' },
    };
    const strengthAfter = (form) =>
      solveReconstitution(changedMix(form, anotherMix), syringe).mix.concentration.toString();
    const form = reconstitutionFromVial(stockedVial({ diluentMl: null }), BLANK_RECONSTITUTION);
    expect(strengthAfter(form)).toBe('10');
    expect(
      strengthAfter(changedMix(form, { labelConcentration: { text: '8', unit: 'mg/mL' } })),
    ).toBe('8');
  });
});

test('a mix goes only on a vial of its amount, and a blend only on its own parts', () => {
  const blend = (...amounts) => reconstitute({ parts: blendOf(...amounts), diluent: '2' }).mix;
  const { mix } = stockedVial({}, PARTS);
  expect(
    [blend('4', '1'), blend('1', '4'), blend('8', '2')].map((each) => canHold(mix, each)),
  ).toEqual([true, false, false]);
  const renamed = blendOf('4', '1').map((part, index) => ({ ...part, name: `Other ${index}` }));
  expect(canHold(mix, reconstitute({ parts: renamed, diluent: '2' }).mix)).toBe(false);
  expect(canHold(stockedVial().mix, blend('4', '1'))).toBe(false);
  expect(canHold(mix, reconstitute({ parts: blendOf('4', '') }).label)).toBe(true);
  expect(canHold(mix, reconstitute({ amount: '5 IU', diluent: '2' }).mix)).toBe(false);
});

test('two draws from one vial share what is left in it', () => {
  const stocked = stockedVial({ balance: '0.4' });
  const form = drawFromVial(stocked, BLANK_DRAW);
  const codesWith = (second) =>
    solveCombined([form, second], syringe, [stocked.mix, stocked.mix]).combined.pulls.map(codesOf);
  expect(codesWith(form)).toEqual([[], ['over-vial']]);
  expect(codesWith({ ...form, vialId: 'another' })).toEqual([[], []]);
});

test('a dose of one part does not outlive its blend', () => {
  const form = typedInto(BLANK_RECONSTITUTION, {
    parts: blendOf('4', '1'),
    dosePart: 1,
    dose: '9',
  });
  expect(toggleBlend(form)).toMatchObject({ parts: null, dosePart: null, dose: { text: '' } });
});

describe('handing over', () => {
  test('figures that left their vial behind go to the log as a concentration', () => {
    const { plan } = reconstitute({ amount: '5', diluent: '3', dose: '250' });
    expect(handOverToLog(plan, { stocked: stockedVial() })).toEqual({
      peptideId: 'p',
      amount: '250',
      unit: 'mcg',
      concentration: '5/3',
      mixUnit: 'mg',
      total: '5',
      diluentMl: '3',
      syringeId: 'u100-1ml',
    });
  });

  test('a typed blend has to be saved before it is logged', () => {
    const { plan } = reconstitute({
      parts: blendOf('4', '1'),
      dosePart: 1,
      diluent: '2',
      dose: '100',
    });
    expect(isUnsavedBlend(plan.mix, null)).toBe(true);
    const stocked = stockedVial({}, PARTS);
    expect(isUnsavedBlend(plan.mix, stocked)).toBe(false);
    expect(handOverToLog(plan, { stocked })).toMatchObject({ amount: '100', part: 1 });
  });

  test('figures of another labelled amount name neither the vial nor its peptide', () => {
    const tenInTwo = stockedVial({ total: '10', balance: '10', concentration: '5' });
    const { plan } = reconstitute({ amount: '5', diluent: '1', dose: '250' });
    const { vialId, peptideId, total } = handOverToLog(plan, { stocked: tenInTwo });
    expect([vialId, peptideId, total]).toEqual([undefined, undefined, '5']);
  });

  test('a sealed vial’s mix goes along, for starting it', () => {
    const stocked = stockedVial({ state: 'on_hand', diluentMl: null, concentration: null });
    const { plan } = reconstitute({ amount: '5', diluent: '2.5', dose: '250' });
    const draw = handOverToLog(plan, { stocked });
    expect(draw).toMatchObject({ peptideId: 'p', sealedVialId: 'v', diluentMl: '2.5' });
    expect(draw.vialId).toBeUndefined();
  });

  test('a dose of one part follows that part into a blend that lists it elsewhere', () => {
    const parts = [
      { name: ' part 2', amount: { text: '1', unit: 'mg' } },
      { name: 'PART 1', amount: { text: '4000', unit: 'mcg' } },
    ];
    const { plan } = reconstitute({ parts, dosePart: 0, diluent: '2', dose: '100' });
    expect(handOverToLog(plan, { stocked: stockedVial({}, PARTS) })).toMatchObject({
      vialId: 'v',
      part: 1,
    });
  });

  test('a dose that no decimal can hold goes exactly', () => {
    const blend = stockedVial({ total: '70', balance: '70', concentration: '70/3' });
    const { plan } = drawToDose({ draw: '10' }, null, blend.mix);
    expect(handOverToLog(plan)).toMatchObject({ amount: '7/3', unit: 'mg' });
  });

  test('a vial keeps its diluent only while its concentration stands', () => {
    const diluentAfter = (label) =>
      handOverToVial(
        reconstitute({ amount: '5', labelConcentration: label }),
        syringe,
        stockedVial(),
      ).diluentMl;
    expect([diluentAfter('2.5'), diluentAfter('2')]).toEqual([undefined, null]);
  });
});
