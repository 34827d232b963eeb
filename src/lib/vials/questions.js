import { writeConcentration } from '../draw/concentration';
import { exact, exactOrNull } from '../numbers/exact';
import { writeTyped } from '../numbers/write';
import { goAhead } from '../questions';
import { withoutTopUp } from './top-ups';

/** What to ask before a mixed vial gets another concentration; null if it stays the same. */
export function strengthQuestion(vial, concentration, unit = vial.unit) {
  if (!vial.concentration || concentration === undefined) return null;
  if (unit === vial.unit && concentration?.equals(exact(vial.concentration))) return null;
  const next = concentration ? writeConcentration(concentration, unit) : 'unknown';
  return {
    code: 'concentration',
    title: 'Change this vial’s concentration?',
    message: `The vial is ${writeConcentration(vial.concentration, vial.unit)} and would become ${next}. That changes what you draw for each dose.`,
    choices: goAhead('Change it'),
  };
}

const writeChange = (from, to, unit) =>
  `It is ${writeTyped(from, unit)} and would ${to ? `become ${writeTyped(to, unit)}` : 'be removed'}.`;

const iuPerMgQuestion = ({ iuPerMg: from }, { iuPerMg: to }) =>
  from &&
  from !== to && {
    code: 'iu-per-mg',
    title: 'Change this vial’s IU per mg?',
    message: `${writeChange(from, to)} That changes what you draw. Doses already logged keep what they took.`,
    choices: goAhead('Change it'),
  };

const deadSpaceQuestion = ({ deadSpaceMl: from }, { deadSpaceMl: to }) =>
  from &&
  from !== to && {
    code: 'dead-space',
    title: 'Change this vial’s dead space?',
    message: `${writeChange(from, to, 'mL')} Doses already logged keep what they took. If that was wrong, use Correct amount.`,
    choices: goAhead('Change it'),
  };

/** What to ask before a vial with these `logs` becomes `edited`. */
export const editQuestions = (vial, edited, logs) => [
  strengthQuestion(vial, exactOrNull(edited.concentration), edited.unit),
  iuPerMgQuestion(vial, edited),
  logs.length > 0 && deadSpaceQuestion(vial, edited),
];

export function removeTopUpQuestion(vial, logs, topUp) {
  const { concentration } = withoutTopUp(vial, logs, topUp);
  const change = strengthQuestion(vial, exactOrNull(concentration));
  return {
    code: 'remove-top-up',
    title: 'Remove this top-up?',
    message: `Do this only if you did not add that diluent. ${change?.message ?? 'The concentration stays as you last stated it.'}`,
    choices: goAhead('Remove top-up', { destructive: true }),
  };
}
