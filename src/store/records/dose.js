import { convert, wholeAmount } from '@/src/lib/draw/amounts';
import { toExactText } from '@/src/lib/numbers/exact';
import { blendPart, demandPart, doseUnit, site, utcMonthOf } from './common';
import { table } from './declare';
import { amount, demand, idIn, instant, name, optional, positive, text } from './kinds';

/** A file may leave unsaid what a dose took from its vial. */
function withDeduction(dose, { find }) {
  const [peptide, vial] = [find('peptides', dose.peptideId), find('vials', dose.vialId)];
  if (dose.deducted !== undefined || !vial) return dose;
  demandPart(peptide, dose);
  const deducted = convert(wholeAmount(dose, peptide.parts), dose.unit, vial.unit, dose.iuPerMg);
  return { ...dose, deducted: toExactText(deducted) };
}

function checkLinks(dose, find) {
  demandPart(find('peptides', dose.peptideId), dose);
  for (const vialId of [dose.vialId, dose.secondVialId].filter(Boolean)) {
    const isSamePeptide = find('vials', vialId).peptideId === dose.peptideId;
    demand(isSamePeptide, 'is drawn from a vial of another peptide');
  }
}

export const doseLogs = table({
  orderBy: 'takenAt',
  pageOf: utcMonthOf,
  fields: {
    id: name,
    takenAt: instant,
    peptideId: idIn('peptides'),
    amount: positive,
    unit: doseUnit,
    siteId: optional(site),
    vialId: optional(idIn('vials')),
    deducted: optional(amount),
    volumeMl: optional(amount),
    protocolId: optional(idIn('protocols')),
    note: optional(text, ''),
    syringeId: optional(text),
    part: blendPart,
    iuPerMg: optional(positive),
    // Doses of different peptides in one syringe share this.
    injectionId: optional(name),
    // The rest of a dose that its first vial could not give. `amount` is still the whole dose.
    secondVialId: optional(idIn('vials')),
    secondAmount: optional(positive),
    secondDeducted: optional(amount),
    secondVolumeMl: optional(amount),
  },
  checkLinks,
  upgrade: withDeduction,
});
