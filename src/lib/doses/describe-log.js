import { writeBlendBreakdown, writeDeduction } from '../draw/describe-dose';
import { syringeById, writeDrawInFull } from '../draw/syringes';
import { writeGivenDose } from '../draw/wording';
import { injectionOf, splitByVial, totalVolumeOf } from '../history/injections';
import { siteById } from '../sites/rotation';
import { writeVialName } from '../vials/names';
import { factLine, listOf } from '../words';

function writeVials(state, log, now) {
  const vials = splitByVial(log)
    .map(({ vialId }) => state.vials.get(vialId))
    .filter(Boolean);
  const names = vials.map((vial) => writeVialName(state, vial, now));
  if (!names.length) return null;
  return names.length > 1 ? `Vials: ${names.join('; then ')}` : `Vial: ${names[0]}`;
}

/** In a vial's own list: its share of a dose from two vials, and what came off it. */
function writeShare(log, vial, peptide) {
  const draw = splitByVial(log).find(({ vialId }) => vialId === vial.id) ?? log;
  return factLine(
    log.secondAmount && `${writeGivenDose({ ...draw, derived: true })} of it from this vial`,
    writeDeduction(draw, vial, peptide),
  );
}

function writeCompany(state, log) {
  const others = injectionOf(state, log).filter(({ id }) => id !== log.id);
  const names = others.map(({ peptideId }) => state.peptides.get(peptideId).name);
  return names.length ? `In one syringe with ${listOf(names)}` : null;
}

/** The lines under a saved dose's name, the first of which starts with `when`. */
export function describeLog(state, log, { when, vial }, now) {
  const peptide = state.peptides.get(log.peptideId);
  const volumeMl = totalVolumeOf(log);
  return [
    factLine(when, siteById(log.siteId)?.label),
    factLine(
      volumeMl && writeDrawInFull(volumeMl, syringeById(log.syringeId)),
      log.vialId && !log.deducted && 'not deducted',
    ),
    writeBlendBreakdown(log, peptide),
    writeCompany(state, log),
    vial ? writeShare(log, vial, peptide) : writeVials(state, log, now),
  ].filter(Boolean);
}
