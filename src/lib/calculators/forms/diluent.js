import { withdrawal } from '../../draw/amounts';
import { USUAL_VIAL_CAPACITY_ML } from '../../draw/top-up';
import { FIELDS } from '../../numbers/fields';
import { entryOf } from '../../numbers/read';
import { diluentForDraw, suggestDiluents } from '../diluent';
import { readDraw } from './draw';
import { blank, formReader, givenDose } from './reader';
import { readContents } from './reconstitution';

export const MAX_DOSES = 5;

export const BLANK_FINDER = {
  goal: 'marks',
  otherDoses: [],
  capacity: entryOf(USUAL_VIAL_CAPACITY_ML, 'mL'),
  wantedDraw: blank('units'),
};

export const otherDoseField = (index) => ({ ...FIELDS.dose, label: `Dose ${index + 2}` });

/** Answers "How much diluent?" for the powder and dose on the reconstitution form. */
export function solveDiluent(finder, { form, powder, syringe }) {
  const reader = formReader();
  readContents(reader, form);
  const wantsMarks = finder.goal === 'marks';
  const readings = [
    reader.needed(form.dose, FIELDS.dose),
    ...(wantsMarks ? finder.otherDoses : []).map((entry, index) =>
      reader.optional(entry, otherDoseField(index)),
    ),
  ];
  const drawMl = wantsMarks
    ? null
    : readDraw(reader, finder.wantedDraw, FIELDS.wantedDraw, syringe);
  const capacityMl = reader.needed(finder.capacity, FIELDS.vialCapacity).value;
  const answer = { missing: reader.missing, wrong: reader.wrong };
  if (!reader.isComplete()) return answer;

  const doses = readings.filter(({ value }) => value).map((each) => givenDose(each, form, powder));
  const amounts = doses.map((dose) => withdrawal(dose, powder)?.amount);
  if (!amounts.every(Boolean)) {
    return { ...answer, missing: [FIELDS.iuPerMg.label], needsIuPerMg: true };
  }
  const { total } = powder;
  return {
    ...answer,
    doses,
    overVial: doses.filter((_, index) => amounts[index].gt(total)),
    capacityMl,
    drawMl,
    suggested: wantsMarks && suggestDiluents({ total, amounts, syringe, capacityMl }),
    solved: !wantsMarks && diluentForDraw({ total, amount: amounts[0], drawMl, capacityMl }),
  };
}
