import { strengthOf, writeStrength } from '../draw/concentration';
import { writeTyped } from '../numbers/write';
import { goAhead } from '../questions';
import { writeLeft, writeVialStrength } from './describe';
import { sameStrength } from './mix';
import { describeNewUnits } from './opening';
import { withoutTopUp } from './top-ups';

/** What to ask before a vial in use gets the concentration of `next`; null if it stays the same. */
export function strengthQuestion(vial, next) {
  if (vial.state === 'on_hand' || !vial.concentration || sameStrength(vial, next)) return null;
  const strength = next.concentration ? writeStrength(strengthOf(next)) : 'unknown';
  return {
    code: 'concentration',
    title: 'Change this vial’s concentration?',
    message: `The vial is ${writeVialStrength(vial)} and would become ${strength}. That changes what you draw for each dose.`,
    choices: goAhead('Change it'),
  };
}

export const topUpQuestion = (vial, next) => ({
  ...strengthQuestion(vial, next),
  title: `Top up with ${writeTyped(next.topUps.at(-1).addedMl, 'mL')}?`,
  choices: goAhead('Top up'),
});

/** What to ask before a vial is opened as `next`; null if the user's mark stays where it was. */
export function unitsChangeQuestion(state, next) {
  const message = describeNewUnits(state, next);
  const choices = goAhead('Use this vial');
  return message && { code: 'units-change', title: 'This changes what you draw', message, choices };
}

const describeChange = (from, to, unit) =>
  `It is ${writeTyped(from, unit)} and would ${to ? `become ${writeTyped(to, unit)}` : 'be removed'}.`;

const iuPerMgQuestion = ({ iuPerMg: from }, { iuPerMg: to }) =>
  from &&
  from !== to && {
    code: 'iu-per-mg',
    title: 'Change this vial’s IU per mg?',
    message: `${describeChange(from, to)} That changes what you draw. Doses already logged keep what they took.`,
    choices: goAhead('Change it'),
  };

const deadSpaceQuestion = ({ deadSpaceMl: from }, { deadSpaceMl: to }) =>
  from &&
  from !== to && {
    code: 'dead-space',
    title: 'Change this vial’s dead space?',
    message: `${describeChange(from, to, 'mL')} Doses already logged keep what they took. If that was wrong, use Correct amount.`,
    choices: goAhead('Change it'),
  };

/** What to ask before a vial with these `draws` becomes `edited`. */
export const editQuestions = (vial, edited, draws) => [
  strengthQuestion(vial, edited),
  iuPerMgQuestion(vial, edited),
  draws.length > 0 && deadSpaceQuestion(vial, edited),
];

/** Asks whether `doses` that were not deducted now come off a vial, which makes it `deducted`. */
export const deductionQuestion = (vial, deducted, doses) =>
  vial.balance !== deducted.balance && {
    code: 'deduct-earlier',
    title: 'Take earlier doses off this vial?',
    message: `${writeTyped(doses.length, 'doses')} from this vial could not be deducted until now. The vial would go from ${writeLeft(vial)} to ${writeLeft(deducted)}.`,
    choices: [
      { value: true, label: 'Save and deduct' },
      { value: 'leave', label: 'Save without deducting' },
    ],
  };

/** Asks whether to `verb` one of a group of like sealed vials, or all. The answer is how many. */
export const groupQuestion = ({ length }, verb, { destructive = false } = {}) =>
  length > 1 && {
    code: 'how-many',
    title: `${verb} how many?`,
    message: `You have ${writeTyped(length)} sealed vials like this one.`,
    choices: [
      { value: 1, label: `${verb} one`, destructive },
      { value: length, label: `${verb} all ${writeTyped(length)}`, destructive },
    ],
  };

export const DELETE_QUESTION = {
  code: 'delete',
  title: 'Delete this vial?',
  message:
    'Its doses stay in your history, with no vial. To keep the vial too, discard it instead.',
  choices: goAhead('Delete vial', { destructive: true }),
};

export function removeTopUpQuestion(vial, draws, topUp) {
  const change = strengthQuestion(vial, withoutTopUp(vial, draws, topUp));
  return {
    code: 'remove-top-up',
    title: 'Remove this top-up?',
    message: `Do this only if you did not add that diluent. ${change?.message ?? 'The concentration stays as you last stated it.'}`,
    choices: goAhead('Remove top-up', { destructive: true }),
  };
}
