import { writeConcentration } from '../calculators/concentration';
import { exact } from '../numbers/exact';

/** What to ask before a mixed vial gets another concentration; null if it stays the same. */
export function strengthQuestion(vial, concentration, unit = vial.unit) {
  if (!vial.concentration || concentration === undefined) return null;
  if (unit === vial.unit && concentration?.equals(exact(vial.concentration))) return null;
  const next = concentration ? writeConcentration(concentration, unit) : 'unknown';
  return {
    title: 'Change this vial’s concentration?',
    message: `It is ${writeConcentration(vial.concentration, vial.unit)} and would become ${next}. That changes what you draw for each dose.`,
    action: 'Change it',
  };
}
