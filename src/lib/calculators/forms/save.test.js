import { addBlendVial } from '@/src/store/actions/blends';
import { addVials } from '@/src/store/actions/vials';
import { openTracker, questionIn } from '@/test/tracker';
import { writeStrength } from '../../draw/concentration';
import { syringeById } from '../../draw/syringes';
import { dayOf } from '../../time/days';
import { inputOfUseBy } from '../../vials/use-by';
import { stockedVials } from '../stocked-vials';
import { doseToDraw, drawToDose, reconstitute, typedInto } from '../testing/typed';
import { saveValues, vialInput } from './save';

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

const stock = () => stockedVials(tracker.state, tracker.clock.now);

function openSheet(answer, linkedId) {
  const vials = stock();
  const linked = vials.find(linkedId);
  return saveValues(answer, { linked, vials: vials.all, peptides: tracker.state.peptides.all() });
}

async function saveAsNew(answer, texts, confirmed) {
  const today = dayOf(tracker.clock.now);
  const values = typedInto(openSheet(answer), texts);
  const useBy = inputOfUseBy(() => today).cast(values.useBy);
  const input = vialInput(
    { ...values, useBy },
    { answer, confirmed, syringe: syringeById(null), today },
  );
  const { vialId } = await tracker.run(input.blend ? addBlendVial : addVials, input);
  return stock().find(vialId);
}

test('20 units at 2.5 mg/mL, saved with 2 mL in the vial, make a 5 mg vial of 10 doses', async () => {
  const answer = drawToDose({ draw: '20', labelConcentration: '2.5 mg/mL' });
  const { vial, mix } = await saveAsNew(answer, {
    peptideId: await tracker.peptide(),
    liquid: '2',
  });
  expect(vial).toMatchObject({ form: 'liquid', total: '5', state: 'in_use', diluentMl: null });
  expect(writeStrength(mix)).toBe('2.5 mg/mL');
  expect(drawToDose({ draw: '20' }, null, mix).supply.full.count.valueOf()).toBe(10);
});

test('a figure confirmed in the calculator is not asked about again, but one typed in the sheet is', async () => {
  const peptideId = await tracker.peptide();
  const { doubt } = reconstitute({ amount: '5000', diluent: '10' });
  const { confirmed } = doubt.choices.at(-1).changes;
  const answer = reconstitute({ amount: '5000', diluent: '10', confirmed });
  expect((await saveAsNew(answer, { peptideId }, confirmed)).vial.total).toBe('5000');

  const typed = doseToDraw({ dose: '250', labelConcentration: '2500' });
  const question = await questionIn(saveAsNew(typed, { peptideId, amount: '6000' }));
  expect(question.title).toBe('Which unit?');
});

describe('the vial that a mix goes to at first', () => {
  const fiveInTwo = () => reconstitute({ amount: '5', diluent: '2' });

  test('is a new one of the same peptide, or a sealed one, where the open vial has this mix', async () => {
    const open = await tracker.vial('5 mg');
    const { peptideId } = tracker.state.vials.get(open);
    expect(openSheet(fiveInTwo(), open)).toMatchObject({ vialId: null, peptideId });
    await tracker.vial('10 mg', { diluentMl: null });
    const sealed = await tracker.vial('5 mg', { diluentMl: null });
    expect(openSheet(fiveInTwo(), open).vialId).toBe(sealed);
  });

  test.each([{ diluent: '1' }, { deadSpace: '0.084' }])('is the open one for %j', async (texts) => {
    const open = await tracker.vial('5 mg');
    expect(openSheet(reconstitute({ amount: '5', diluent: '2', ...texts }), open).vialId).toBe(
      open,
    );
  });

  test('is never a sealed liquid, which takes no diluent', async () => {
    const open = await tracker.vial('5 mg');
    const liquid = { form: 'liquid', concentration: '2.5', statedUnit: 'mg' };
    await tracker.vial('5 mg', { diluentMl: null, ...liquid });
    expect(openSheet(fiveInTwo(), open).vialId).toBeNull();
  });
});

describe('a typed blend', () => {
  const blend = (amounts) => {
    const parts = Object.entries(amounts).map(([name, text]) => ({
      name,
      amount: { text, unit: 'mg' },
    }));
    return reconstitute({ parts, diluent: '2' });
  };

  test.each([
    [{ B: '10', A: '10' }, 'A + B'],
    [{ C: '5', D: '5' }, 'C + D'],
    [{ A: '10', B: '5' }, 'A 10 mg + B 5 mg'],
  ])('of %j, after one of 5 mg of A and 5 mg of B, is saved as %s', async (amounts, name) => {
    await saveAsNew(blend({ A: '5', B: '5' }), {});
    expect((await saveAsNew(blend(amounts), {})).peptide.name).toBe(name);
  });
});
