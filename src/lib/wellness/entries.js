import { SEVERITIES, SYMPTOM_TAGS } from './fields';

export const entryOn = (entries, date) => entries.between(date, date)[0] ?? null;

/** The usual tags, and any others that a restored entry brought with it. */
export const tagChoices = (symptoms) => [
  ...new Set([...SYMPTOM_TAGS, ...symptoms.map(({ tag }) => tag)]),
];

/** The symptoms with exactly these tags. A new one starts as mild. */
export const withTags = (symptoms, tags) =>
  tags.map((tag) => symptoms.find((s) => s.tag === tag) ?? { tag, severity: SEVERITIES[0].value });

export const withSeverity = (symptoms, tag, severity) =>
  symptoms.map((symptom) => (symptom.tag === tag ? { tag, severity } : symptom));
