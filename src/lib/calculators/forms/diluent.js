import { withdrawal } from '../../draw/amounts';
import { doubtAboutLabel } from '../../draw/label';
import { USUAL_VIAL_CAPACITY_ML } from '../../draw/top-up';
import { FIELDS } from '../../numbers/fields';
import { blank, entryOf } from '../../numbers/read';
import { diluentForDraw, suggestDiluents } from '../diluent';
import { readDraw } from './draw';
import { formReader, givenDose } from './reader';
import { readPowder } from './reconstitution';

export const MAX_DOSES = 5;

export const BLANK_FINDER = {
  goal: 'marks',
  otherDoses: [],
  capacity: entryOf(USUAL_VIAL_CAPACITY_ML, 'mL'),
  wantedDraw: blank('units'),
};

export const otherDoseField = (index) => ({ ...FIELDS.dose, label: `Dose ${index + 2}` });

/** Another dose as its field shows it. It is in the first dose's unit until given one of its own. */
export const shownDose = (entry, firstUnit) => ({ ...entry, unit: entry.unit ?? firstUnit });

export const typedDose = (entry, firstUnit) =>
  entry.unit === firstUnit ? { text: entry.text } : entry;

/** Answers "How much diluent?" for the powder and dose on the reconstitution form. */
export function solveDiluent(finder, { form, powder, syringe }) {
  const reader = formReader();
  readPowder(reader, form);
  const doubt = doubtAboutLabel(form, { ...powder, concentration: null, diluentMl: null });
  const wantsMarks = finder.goal === 'marks';
  const readings = [
    reader.needed(form.dose, FIELDS.dose),
    ...(wantsMarks ? finder.otherDoses : []).map((entry, index) =>
      reader.optional(shownDose(entry, form.dose.unit), otherDoseField(index)),
    ),
  ];
  const drawMl = wantsMarks
    ? null
    : readDraw(reader, finder.wantedDraw, FIELDS.wantedDraw, syringe);
  const capacityMl = reader.needed(finder.capacity, FIELDS.vialCapacity).value;
  const answer = { missing: reader.missing, wrong: reader.wrong, doubt };
  if (!reader.isComplete() || doubt) return answer;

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
