import { wholeDoses, withdrawal } from '../doses/amounts';
import { writeDose } from '../doses/describe';
import { usualDose } from '../doses/history';
import { writeTyped } from '../numbers/write';
import { mixOf } from './mix';

/** How many of the user's usual dose a vial still gives, as {count, dose}; null if unknown. */
export function dosesLeft(state, vial) {
  const dose = usualDose(state, vial.peptideId);
  const mix = mixOf(vial, state.peptides.get(vial.peptideId));
  const taken = dose && withdrawal(dose, mix);
  return taken ? { count: wholeDoses(mix.left, taken.cost).count, dose } : null;
}

/** "3 doses left at 250 mcg", for a vial in use. */
export function writeOutlook(state, vial) {
  const doses = vial.state === 'in_use' && dosesLeft(state, vial);
  if (!doses) return null;
  const dose = writeDose(doses.dose, state.peptides.get(vial.peptideId));
  return `${writeTyped(doses.count, 'doses')} left at ${dose}`;
}
