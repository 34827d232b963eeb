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
import { savedVial } from './testing/saved';
import { blendOf, codesOf, drawToDose, reconstitute, typedInto } from './testing/typed';
import { canHold } from './vial-match';

const syringe = syringeById(null);
const PARTS = [
  { name: 'A', amount: '8' },
  { name: 'B', amount: '2' },
];

const reopen = (saved) =>
  solveReconstitution(reconstitutionFromVial(saved, BLANK_RECONSTITUTION), syringe, saved.mix);

describe('a calculator filled from a vial', () => {
  test.each([
    ['a plain mix', savedVial()],
    ['a concentration that never ends', savedVial({ diluentMl: '3', concentration: '5/3' })],
    ['a label’s figure', savedVial({ concentration: '2' })],
    ['a pre-mixed vial', savedVial({ diluentMl: null })],
    ['a blend at half the recipe’s size', savedVial({}, PARTS)],
  ])('gives back the vial’s concentration: %s', (_, saved) => {
    const { plan } = reopen(saved);
    expect(plan.mix.concentration).toEqual(saved.mix.concentration);
    expect(handOverToLog(plan, saved).params.vialId).toBe('v');
  });

  test('gives no answer rather than the one from before a top-up', () => {
    expect(reopen(savedVial({ concentration: '15/11', topUps: [{}] })).mix).toBeUndefined();
  });

  test('warns by what is left', () => {
    expect(codesOf(reopen(savedVial({ balance: '0.1' })).plan)).toEqual(['over-vial']);
  });

  test('counts what is left under a new mix too, and says that the mix differs', () => {
    const saved = savedVial({ balance: '0.1' });
    const { plan, mix } = reconstitute(
      { vialAmount: '5', diluent: '1', dose: '200' },
      null,
      saved.mix,
    );
    expect(codesOf(plan)).toEqual(['over-vial']);
    expect(describeOtherMix(saved, mix)).toContain('which is 2,500 mcg/mL');
    expect(describeOtherMix(saved, reopen(saved).mix)).toBeNull();
  });

  test('leaves out a dose of one part where it cannot show the parts', () => {
    const saved = {
      ...savedVial({ unit: 'IU' }, PARTS),
      usual: { amount: '1', unit: 'IU', part: 1 },
    };
    expect(reconstitutionFromVial(saved, BLANK_RECONSTITUTION).dose.text).toBe('');
  });

  test('keeps a typed dose, but never carries one peptide’s usual dose to another', () => {
    const other = { ...savedVial(), usual: null };
    expect(drawFromVial(other, typedInto(BLANK_DRAW, { dose: '300' })).dose.text).toBe('300');
    expect(drawFromVial(other, drawFromVial(savedVial(), BLANK_DRAW)).dose.text).toBe('');
  });

  test('keeps a dose that was typed for one peptide from every other', () => {
    const other = { ...savedVial({ id: 'w', peptideId: 'q' }), usual: null };
    const form = { ...drawFromVial(savedVial(), BLANK_DRAW), dose: { text: '2.5', unit: 'mg' } };
    expect(drawFromVial(savedVial({ id: 'w' }), form).dose.text).toBe('2.5');
    expect(drawFromVial(other, form).dose.text).toBe('');
    expect(onceSavedTo(other, form).dose.text).toBe('');

    const loose = typedInto(withoutVial(BLANK_DRAW, form), { concentration: '5000' });
    expect(drawFromVial(other, loose).dose.text).toBe('');
    expect(handOverToLog(solveDoseToDraw(loose, syringe).plan).params.peptideId).toBe('p');
  });

  test('lets go of the vial’s label once another mix is typed, but keeps a typed label', () => {
    const anotherMix = {
      vialAmount: { text: '10', unit: 'mg' },
      diluent: { text: '1', unit: 'mL' },
    };
    const strengthAfter = (form) =>
      solveReconstitution(changedMix(form, anotherMix), syringe).mix.concentration.toString();
    const form = reconstitutionFromVial(savedVial({ diluentMl: null }), BLANK_RECONSTITUTION);
    expect(strengthAfter(form)).toBe('10');
    expect(strengthAfter(changedMix(form, { label: { text: '8', unit: 'mg/mL' } }))).toBe('8');
  });
});

test('a mix goes only on a vial of its amount, and a blend only on its proportions', () => {
  const blend = (...amounts) => reconstitute({ parts: blendOf(...amounts), diluent: '2' }).mix;
  const { mix } = savedVial({}, PARTS);
  expect(
    [blend('4', '1'), blend('1', '4'), blend('8', '2')].map((each) => canHold(mix, each)),
  ).toEqual([true, false, false]);
  expect(canHold(savedVial().mix, blend('4', '1'))).toBe(false);
  expect(canHold(mix, reconstitute({ parts: blendOf('4', '') }).powder)).toBe(true);
  expect(canHold(mix, reconstitute({ vialAmount: '5 IU', diluent: '2' }).mix)).toBe(false);
});

test('two draws from one vial share what is left in it', () => {
  const saved = savedVial({ balance: '0.4' });
  const form = drawFromVial(saved, BLANK_DRAW);
  const codesWith = (second) =>
    solveCombined([form, second], syringe, [saved.mix, saved.mix]).combined.pulls.map(codesOf);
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
    const { plan } = reconstitute({ vialAmount: '5', diluent: '3', dose: '250' });
    expect(handOverToLog(plan, savedVial()).params).toEqual({
      peptideId: 'p',
      amount: '250',
      unit: 'mcg',
      concentration: '5/3',
      mixUnit: 'mg',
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
    const saved = savedVial({}, PARTS);
    expect(isUnsavedBlend(plan.mix, saved)).toBe(false);
    expect(handOverToLog(plan, saved).params).toMatchObject({ amount: '100', part: 1 });
  });

  test('a dose that has to be rounded says so', () => {
    const { plan } = drawToDose({ draw: '8' }, null, savedVial({ concentration: '10/3' }).mix);
    expect(handOverToLog(plan, null)).toMatchObject({
      params: { amount: '266.7' },
      note: 'The log will round this dose to 266.7 mcg.',
    });
  });

  test('a vial keeps its diluent only while its concentration stands', () => {
    const diluentAfter = (label) =>
      handOverToVial(reconstitute({ vialAmount: '5', label }), syringe, savedVial()).diluentMl;
    expect([diluentAfter('2.5'), diluentAfter('2')]).toEqual([undefined, null]);
  });
});
