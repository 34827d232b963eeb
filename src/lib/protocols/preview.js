import { ValidationError } from 'yup';
import { writeDose } from '../draw/describe-dose';
import { lastDose } from '../history/last-dose';
import { writeDue, writeSpan } from '../schedule/describe';
import { activeProtocols, currentPhase, nameOf, stepOn } from '../schedule/protocols';
import { dayOf } from '../time/days';
import { writeNearDay } from '../time/write';
import { capitalise, factLine, listOf } from '../words';
import { firstDoses } from './first-doses';
import { protocolInput, protocolSchema } from './form';
import { planProtocol } from './phases';

const DOSES_SHOWN = 3;

export const NO_PREVIEW = { last: null, others: null, next: null, stepStarts: [] };

function planFrom(state, { id, values, source }, now) {
  try {
    const checked = protocolSchema.validateSync(values, { context: { source } });
    return planProtocol(state, { ...protocolInput(checked, source), id }, now);
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}

function writeStepStarts({ protocol }, now) {
  const phase = currentPhase(protocol);
  const current = stepOn(phase, dayOf(now));
  return phase.steps.map(({ from }, index) => {
    const day = writeNearDay(from, now);
    if (from > dayOf(now)) return `Starts ${day}.`;
    return index === current ? `The current step, since ${day}.` : 'This step is over.';
  });
}

function describeLastDose(state, peptide, now) {
  const last = peptide && lastDose(state, peptide.id);
  if (!last || last.takenAt > now) return null;
  return `Last dose: ${writeDose(last, peptide)}, ${writeSpan(now - last.takenAt)} ago.`;
}

function describeOthers(state, id, peptide) {
  const others = peptide ? activeProtocols(state, peptide.id).filter((p) => p.id !== id) : [];
  if (!others.length) return null;
  const names = listOf(others.map((other) => `“${nameOf(state, other)}”`));
  return `These come on top of the doses of ${names}, which you already have for ${peptide.name}.`;
}

/**
 * What the editor shows before it saves: the `last` dose, any `others` of its peptide, and once the
 * form is complete, the `next` doses and when each step starts.
 */
export function previewOf(state, form, now) {
  const peptide = state.peptides.get(form.values.peptideId);
  // The form still names a peptide for a moment after the user has removed it.
  const plan = peptide && planFrom(state, form, now);
  const line = (slot) => factLine(capitalise(writeDue(slot, now)), writeDose(slot.dose, peptide));
  return {
    last: describeLastDose(state, peptide, now),
    others: describeOthers(state, form.id, peptide),
    next: plan && firstDoses(state, plan, DOSES_SHOWN, now).map(line),
    stepStarts: plan?.protocol.status === 'active' ? writeStepStarts(plan, now) : [],
  };
}
