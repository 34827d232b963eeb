import { BLEND_PARTS } from '@/src/lib/limits';
import { lacksPart } from '@/src/lib/peptides/blends';
import { SITES } from '@/src/lib/sites/rotation';
import { monthOf } from '@/src/lib/time/days';
import { record } from './declare';
import { demand, instant, oneOf, optional, usually, whole } from './kinds';

export const doseUnit = usually(oneOf('mcg', 'mg', 'IU'), 'mcg');
export const site = oneOf(...SITES.map(({ id }) => id));
export const blendPart = optional(whole(0, BLEND_PARTS.most - 1));

export const demandPart = (peptide, dose) =>
  demand(!lacksPart(peptide, dose), 'names a part that its peptide does not have');

/** The clock has been in doubt `since` it read earlier than a record made at `until`. */
export const doubtWith = (fields) =>
  optional(record({ since: instant, until: instant, ...fields }));

export const onePage = () => 'all';

// In UTC, so that a record's page is the same in every time zone.
export const utcMonthOf = (instant) => monthOf(new Date(instant).toISOString());
