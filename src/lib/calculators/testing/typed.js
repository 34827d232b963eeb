import { BLANK_DRAW, solveDoseToDraw, solveDrawToDose } from '../forms/draw';
import { BLANK_RECONSTITUTION, solveReconstitution } from '../forms/reconstitution';
import { syringeById } from '../../draw/syringes';

/** A form with these texts typed into it, for this syringe. Anything but text is set as it is. */
export function typedInto(form, texts, { scale } = syringeById(null)) {
  const entries = Object.entries(texts).map(([name, text]) => [
    name,
    typeof text === 'string' && form[name]?.text === '' ? { ...form[name], text, scale } : text,
  ]);
  return { ...form, ...Object.fromEntries(entries) };
}

const solver = (solve, form) => (texts, syringeId, stockedMix) =>
  solve(typedInto(form, texts, syringeById(syringeId)), syringeById(syringeId), stockedMix);

export const reconstitute = solver(solveReconstitution, BLANK_RECONSTITUTION);
export const doseToDraw = solver(solveDoseToDraw, BLANK_DRAW);
export const drawToDose = solver(solveDrawToDose, BLANK_DRAW);

export const blendOf = (...amounts) =>
  amounts.map((text) => ({ name: '', amount: { text, unit: 'mg' } }));

export const codesOf = ({ warnings }) => warnings.map(({ code }) => code).sort();
