import { lacksPart } from '@/src/lib/peptides/catalogue';

/**
 * Version 1.0.0 could save a protocol for a part that its blend had just lost. Its dose becomes
 * one of the whole, which is the smallest draw that it could have meant.
 */
export function migrate({ protocols, peptides }) {
  const stranded = protocols.all().filter((each) => lacksPart(peptides.get(each.peptideId), each));
  return { protocols: protocols.update(stranded, { part: null }) };
}
