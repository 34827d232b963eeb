import catalogue from '@/src/data/syringes.json';
import { exact } from '../numbers/exact';
import { writeDerived } from '../numbers/write';

// The catalogue gives `holds`, `mark`, `longMark` and `numeral` as printed on the barrel.
export const SYRINGES = catalogue.map((syringe) => ({
  ...syringe,
  unit: syringe.scale ? 'units' : 'mL',
  capacityMl: exact(syringe.holds).div(syringe.perMl),
  markMl: exact(syringe.mark).div(syringe.perMl),
}));

export const syringeById = (id) => SYRINGES.find((syringe) => syringe.id === id) ?? SYRINGES[0];

/** The figure that a volume reads on this syringe. */
export const onScale = (volumeMl, syringe) => exact(volumeMl).mul(syringe.perMl);

/** The volume of a field's reading in mL, or in this syringe's units. */
export const volumeOf = ({ value, unit }, syringe) =>
  unit === 'mL' ? value : value.div(syringe.perMl);

/** One unit, or one mark on a syringe that has no units. */
export const smallestStepMl = (syringe) =>
  syringe.scale ? exact(1).div(syringe.perMl) : syringe.markMl;

export const fits = (volumeMl, syringe) => volumeMl.lte(syringe.capacityMl);

export const writeDraw = (volumeMl, syringe, write = writeDerived) =>
  write(onScale(volumeMl, syringe), syringe.unit);

/** "a U-100 syringe", "a 3 mL syringe". */
export const nameScale = (syringe) => `a ${syringe.scale ?? syringe.name} syringe`;

export const writeDrawInFull = (volumeMl, syringe) =>
  `${writeDraw(volumeMl, syringe)} on ${nameScale(syringe)}`;

export const describeSyringe = (syringe) =>
  `Holds ${writeDraw(syringe.capacityMl, syringe)}, a mark every ${writeDraw(syringe.markMl, syringe)}`;

/** The spoken description of a syringe drawn to each of these levels in turn. */
export function describeFill(levelsMl, syringe) {
  const subject = `Syringe, ${syringe.name}`;
  if (!levelsMl.length) return `${subject}, empty`;
  const levels = levelsMl.map((level) => writeDraw(level, syringe)).join(', then ');
  const capacity = writeDraw(syringe.capacityMl, syringe);
  return fits(levelsMl.at(-1), syringe)
    ? `${subject}, drawn to ${levels} of ${capacity}`
    : `${subject}, too small for ${levels}: it holds ${capacity}`;
}
