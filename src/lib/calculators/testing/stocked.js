import { mixOf } from '../../vials/mix';

const MIXED = { unit: 'mg', total: '5', balance: '5', diluentMl: '2', concentration: '2.5' };

/** 5 mg in 2 mL unless `fields` say otherwise, of a peptide whose usual dose is 250 mcg. */
export function stockedVial(fields, parts = []) {
  const vial = { id: 'v', peptideId: 'p', state: 'in_use', topUps: [], ...MIXED, ...fields };
  const peptide = { name: 'Sample', parts };
  const usual = { amount: '250', unit: 'mcg', part: null };
  return { vial, peptide, mix: mixOf(vial, peptide), usual };
}
