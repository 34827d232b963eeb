import { unlikeLastQuestion } from '../doses/unlike';
import { doseAsUnits, unitsQuestion } from '../draw/dose-entry';
import { toExactText } from '../numbers/exact';
import { ask } from '../questions';
import { drawSourceOf } from './draw-source';

const isAmong = (doses, { amount, unit, part }) =>
  doses.some((each) => each.amount === amount && each.unit === unit && each.part === part);

/**
 * Asks about each of a protocol's doses that looks like a slip, and gives back its input with the
 * doses as the user meant them. Those that are `known` were asked about when they were first saved.
 */
export function settleDoses(state, input, { answers, known }, now) {
  const { peptideId, part = null, laterSteps = [] } = input;
  const { mix, syringe } = drawSourceOf(state, peptideId, now);
  const doses = [];
  for (const [index, step] of [{ dose: input.dose, unit: input.unit }, ...laterSteps].entries()) {
    let dose = { peptideId, amount: toExactText(step.dose), unit: step.unit ?? 'mcg', part };
    const ofStep = (question) =>
      question && {
        ...question,
        code: `${question.code}:${index + 1}`,
        title: laterSteps.length ? `Step ${index + 1}: ${question.title}` : question.title,
      };
    if (!isAmong(known, dose)) {
      const asksUnits = part === null && unitsQuestion({ dose, mix, syringe });
      if (ask(answers, ofStep(asksUnits)) === 'units') {
        const { amount, unit } = doseAsUnits(dose, mix, syringe);
        dose = { ...dose, amount: toExactText(amount), unit };
      }
      const options = { at: now, planned: known, before: doses.at(-1), label: 'Save anyway' };
      ask(answers, ofStep(unlikeLastQuestion(state, dose, options)));
    }
    doses.push(dose);
  }
  const [first, ...later] = doses.map(({ amount, unit }) => ({ dose: amount, unit }));
  return {
    ...input,
    ...first,
    laterSteps: later.map((each, at) => ({ ...laterSteps[at], ...each })),
  };
}
