import { wholeAmount } from '../draw/amounts';
import { MAX_DRAWS, MIN_DRAWS } from '../draw/combined';
import { writeDose } from '../draw/describe-dose';
import { injectionOf } from '../history/injections';
import { exact } from '../numbers/exact';
import { entryOf, filledEntry } from '../numbers/read';
import { defaultVial } from '../vials/default-vial';
import { listOf } from '../words';
import { BLANK_DRAW } from './forms/draw';
import { drawFromVial } from './forms/from-vial';
import { holdsLiquid } from './stocked-vials';

// Looking no further back keeps old pages unread for someone who never shares a syringe.
const RECENT_DOSES = 200;

/** A dose with no vial to draw from. Only one that had none before gets its concentration again. */
function unstockedDraw(log, peptide) {
  const amount = wholeAmount(log, peptide.parts);
  const wasTyped = !log.vialId && log.volumeMl;
  return {
    ...BLANK_DRAW,
    unstocked: { peptide, note: 'No open vial is chosen.' },
    dosePeptideId: peptide.id,
    dose: filledEntry(amount, log.unit),
    labelConcentration: entryOf(
      wasTyped ? amount.div(exact(log.volumeMl)) : null,
      `${log.unit}/mL`,
    ),
  };
}

function drawAgain(log, { state, vials, now }) {
  const { vial, choices } = defaultVial(state, { peptideId: log.peptideId, dose: log }, now);
  const stocked = vials.find((vial ?? choices.find(({ id }) => id === log.vialId))?.id);
  if (!holdsLiquid(stocked)) return unstockedDraw(log, state.peptides.get(log.peptideId));
  const form = drawFromVial({ ...stocked, usual: log }, BLANK_DRAW);
  // An IU per mg that was typed with the dose came from that vial's label, and fits no other.
  const isSameVial = stocked.vial.id === log.vialId;
  return isSameVial && !stocked.mix.iuPerMg ? { ...form, iuPerMg: entryOf(log.iuPerMg) } : form;
}

/**
 * The doses that were last logged in one syringe, or null: a `summary`, the `syringeId`, and the
 * `forms` that draw them again from the vials that are in use now.
 */
export function lastCombination(state, vials, now) {
  const last = state.doseLogs.newest(RECENT_DOSES).find(({ injectionId }) => injectionId);
  const logs = last ? injectionOf(state, last) : [];
  if (logs.length < MIN_DRAWS || logs.length > MAX_DRAWS) return null;
  const named = logs.map((log) => {
    const peptide = state.peptides.get(log.peptideId);
    return `${peptide.name} ${writeDose(log, peptide)}`;
  });
  return {
    summary: listOf(named),
    syringeId: last.syringeId,
    forms: logs.map((log) => drawAgain(log, { state, vials, now })),
  };
}
