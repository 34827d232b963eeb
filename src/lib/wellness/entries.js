import { capitalise } from '../words';
import { SEVERITIES, SYMPTOM_TAGS } from './fields';

export const entryOn = (entries, date) => entries.between(date, date)[0] ?? null;

/** The usual tags as the entry spells them, then any others that a restore brought with it. */
export function tagChoices(symptoms) {
  const tags = [...SYMPTOM_TAGS, ...symptoms.map(({ tag }) => tag)];
  const spellings = new Map(tags.map((tag) => [tag.toLowerCase(), tag]));
  return [...spellings.values()].map((tag) => ({ value: tag, label: capitalise(tag) }));
}

/** The symptoms with exactly these tags. A new one starts as mild. */
export const withTags = (symptoms, tags) =>
  tags.map((tag) => symptoms.find((s) => s.tag === tag) ?? { tag, severity: SEVERITIES[0].value });

export const withSeverity = (symptoms, tag, severity) =>
  symptoms.map((symptom) => (symptom.tag === tag ? { tag, severity } : symptom));

/** The symptoms with `others` laid over them, one for each tag. */
export const withSymptoms = (symptoms, others) => [
  ...new Map([...symptoms, ...others].map((symptom) => [symptom.tag, symptom])).values(),
];
