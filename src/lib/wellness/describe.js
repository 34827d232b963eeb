import { writeTyped } from '../numbers/write';
import { capitalise, factLine } from '../words';
import { MEASURES, RATINGS, SEVERITIES } from './fields';
import { fromKg } from './weight';

export const writeWeight = (weightKg, unit) => writeTyped(fromKg(weightKg, unit), unit);

/** "82.5 kg", "7 hours of sleep" or "mood 4". */
export function writeMeasure(name, value, weightUnit) {
  if (name === 'weightKg') return writeWeight(value, weightUnit);
  if (name === 'sleepHours') return `${writeTyped(value, 'hours')} of sleep`;
  return `${RATINGS[name].toLowerCase()} ${value}`;
}

export const writeSeverity = (severity) => SEVERITIES[severity - 1].label.toLowerCase();

/** "Nausea (mild)". */
export const writeSymptom = ({ tag, severity }) =>
  `${capitalise(tag)} (${writeSeverity(severity)})`;

/** A check-in's measures on one line, and its symptoms on another. */
export function describeEntry(entry, weightUnit) {
  const given = MEASURES.filter((name) => entry[name] != null);
  const measures = factLine(...given.map((name) => writeMeasure(name, entry[name], weightUnit)));
  const symptoms = entry.symptoms.map(writeSymptom).join(', ');
  return [capitalise(measures), symptoms].filter(Boolean).join('\n');
}
