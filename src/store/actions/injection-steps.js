import { sealedVialFor } from '@/src/lib/doses/due';
import { reviewInjection } from '@/src/lib/doses/review';
import { unlikeLastQuestion } from '@/src/lib/doses/unlike';
import {
  beforeOpeningQuestion,
  describePull,
  isToday,
  NO_VIAL,
  otherVialQuestion,
  overNextQuestion,
  overVialQuestion,
  SEALED_VIAL,
  vialAfter,
  whichVialQuestion,
} from '@/src/lib/doses/vial-questions';
import { startParams } from '@/src/lib/doses/source';
import { doseAsUnits, unitsQuestion } from '@/src/lib/draw/dose-entry';
import { ask } from '@/src/lib/questions';
import { activeProtocols, doseFor, plannedDoses } from '@/src/lib/schedule/protocols';
import { tooSoonQuestion } from '@/src/lib/schedule/too-soon';
import { describeOpening, nextVial } from '@/src/lib/vials/next-vial';
import { discardVial, startVial } from './vials';

/*
 * A step puts one kind of question about one dose. It is given the reviewed dose and a `turn`:
 * `ask(question)`, and `revise(fields, state?)`, which reviews the injection again with the dose
 * changed. It answers with that new review, or with nothing if the dose stands as it is.
 */

const vialNamed = (answer) => ({ vialId: answer === NO_VIAL ? null : answer, secondVialId: null });

function tooSoon({ state, draft, edited, now }, turn) {
  turn.ask(tooSoonQuestion(state, { ...draft, injectionId: edited?.injectionId }, now));
}

function whichVial(dose, turn) {
  const answer = turn.ask(whichVialQuestion(dose));
  if (answer === SEALED_VIAL) return { startVial: startParams(dose, sealedVialFor(dose)) };
  return answer && turn.revise(vialNamed(answer));
}

function iuOrUnits({ draft, mix, syringe, vial, isSameDraw }, turn) {
  const answer = vial && !isSameDraw && turn.ask(unitsQuestion({ dose: draft, mix, syringe }));
  return answer === 'units' && turn.revise(doseAsUnits(draft, mix, syringe));
}

function unlikeLast({ state, draft, mix, reminder, isSameDraw }, turn) {
  if (isSameDraw) return;
  const planned = [
    ...activeProtocols(state, draft.peptideId).flatMap((protocol) => plannedDoses(protocol)),
    reminder && doseFor(state, reminder),
  ].filter((dose) => dose?.peptideId === draft.peptideId);
  const dose = { ...draft, iuPerMg: mix.iuPerMg };
  turn.ask(unlikeLastQuestion(state, dose, { at: draft.takenAt, planned }));
}

function beforeOpening(dose, turn) {
  const answer = turn.ask(beforeOpeningQuestion(dose));
  return answer && answer !== true && turn.revise(vialNamed(answer));
}

/**
 * Starts the next sealed vial as the last one was, once the user has seen that mix and its marks.
 * `fieldsFor(vialId)` puts the dose on it. Any other mix is for the start form to ask.
 */
function startNext(dose, turn, fieldsFor, { state = dose.state, allowsNone } = {}) {
  const { draft, peptide, now } = dose;
  const next = nextVial(state, draft.peptideId, now);
  // The question below says how the mark moves, so starting the vial need not ask it too.
  const answers = { ...turn.answers, 'units-change': true };
  const input = { vialId: next.vial.id, opening: next.opening, answers };
  const isReady = next.isReady && !draft.figures;
  const started =
    isReady &&
    turn.revise(fieldsFor(next.vial.id), { ...state, vials: startVial(state, input, now).vials });
  const answer = turn.ask({
    code: 'next-vial',
    title: `Start the next vial of ${peptide.name}?`,
    message: started
      ? [describeOpening(state, next, now), describePull(started.doses[turn.index])]
          .filter(Boolean)
          .join(' ')
      : 'You have a sealed vial. Start it, and this dose can come off it.',
    choices: [
      started && { value: 'start', label: 'Start it and log the dose' },
      { value: 'form', label: started ? 'Change its details first' : 'Start the vial' },
      allowsNone && { value: NO_VIAL, label: 'Log with no vial' },
    ].filter(Boolean),
  });
  if (answer === 'form') return { startVial: startParams(dose, next.vial) };
  return answer === 'start' ? started : turn.revise({ vialId: null });
}

function sealedOnly(dose, turn) {
  const { state, draft, vial, now } = dose;
  if (vial || draft.vialId !== undefined || !isToday(dose)) return null;
  if (!nextVial(state, draft.peptideId, now)) return null;
  return startNext(dose, turn, (vialId) => ({ vialId }), { allowsNone: !turn.isDone });
}

function lessThanADose(dose, turn) {
  const answer = turn.ask(overVialQuestion(dose));
  if (!answer || answer === true) return null;
  const { vial, now } = dose;
  const next = vialAfter(dose).vial;
  const fieldsFor = (vialId) =>
    answer === 'finish' ? { vialId: vial.id, secondVialId: vialId } : { vialId, iuPerMg: null };
  const state =
    answer === 'discard'
      ? { ...dose.state, vials: discardVial(dose.state, { vialId: vial.id }, now).vials }
      : dose.state;
  if (next.state === 'on_hand') return startNext(dose, turn, fieldsFor, { state });
  const moved = turn.revise(fieldsFor(next.id), state);
  turn.ask(otherVialQuestion(dose, moved.doses[turn.index]));
  return moved;
}

/** The vial that a dose has moved on to can fall short as well. */
function overNext(dose, turn) {
  if (dose.secondVial || turn.answerTo('over-vial') !== true) turn.ask(overNextQuestion(dose));
}

// IU is asked about twice, since a vial that has just been started may be the first in mg.
const STEPS = [
  tooSoon,
  whichVial,
  beforeOpening,
  iuOrUnits,
  unlikeLast,
  sealedOnly,
  lessThanADose,
  iuOrUnits,
  overNext,
];

/**
 * The review of an injection once the user's `answers` have settled every question about it, with
 * any vial that they started or discarded in its `state`. Or {startVial}, the params of the start
 * form, if they chose to go there first.
 */
export function settleInjection(state, injection, answers, now) {
  let review = reviewInjection(state, injection, now);
  for (const step of STEPS) {
    for (const index of injection.doses.keys()) {
      const { injection: current, state: currentState } = review;
      // Each dose in a syringe is asked about for itself.
      const codeFor = (code) => (index ? `${code}:${index + 1}` : code);
      const revised = step(review.doses[index], {
        index,
        answers,
        isDone: injection.isDone,
        ask: (question) => ask(answers, question && { ...question, code: codeFor(question.code) }),
        answerTo: (code) => answers?.[codeFor(code)],
        revise(fields, next = currentState) {
          const doses = current.doses.map((dose, at) =>
            at === index ? { ...dose, ...fields } : dose,
          );
          return reviewInjection(next, { ...current, doses }, now);
        },
      });
      if (revised?.startVial) return revised;
      review = revised || review;
    }
  }
  return review;
}
