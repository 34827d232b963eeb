import { capitalise } from '../words';
import { MEASURES, SEVERITIES, SYMPTOM_TAGS } from './fields';

const ENTRIES_SEARCHED_FOR_TAGS = 365;

export const entryOn = (entries, date) => entries.between(date, date)[0] ?? null;

export const isBlankEntry = (entry) =>
  !entry.symptoms?.length && MEASURES.every((name) => entry[name] == null);

export const sameTag = (a, b) => a.toLowerCase() === b.toLowerCase();

/** The usual tags, then the user's own from recent check-ins, spelt as `symptoms` spell them. */
export function tagChoices(entries, symptoms) {
  const used = entries.newest(ENTRIES_SEARCHED_FOR_TAGS).flatMap((entry) => entry.symptoms);
  const tags = [...SYMPTOM_TAGS, ...[...used, ...symptoms].map(({ tag }) => tag)];
  const spellings = new Map(tags.map((tag) => [tag.toLowerCase(), tag]));
  return [...spellings.values()].map((tag) => ({ value: tag, label: capitalise(tag) }));
}

/** The symptoms with exactly these tags. A new one starts as mild. */
export const withTags = (symptoms, tags) =>
  tags.map((tag) => symptoms.find((s) => s.tag === tag) ?? { tag, severity: SEVERITIES[0].value });
