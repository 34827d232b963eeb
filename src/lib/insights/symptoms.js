import { writeTyped } from '../numbers/write';
import { writeSeverity } from '../wellness/describe';
import { capitalise } from '../words';
import { highest, middleOf } from './series';

const LONGEST_LANE_NAME = 32;

export const HOW_TO_READ_LANES = 'A taller bar is a worse day. ▲ is a day with a dose.';

/** Each symptom as {name, points} with severities for values, the most frequent first. */
export function symptomsOf(entries) {
  const byTag = new Map();
  for (const { date, symptoms } of entries) {
    for (const { tag, severity } of symptoms) {
      const key = tag.toLowerCase();
      if (!byTag.has(key)) byTag.set(key, { name: capitalise(tag), points: [] });
      byTag.get(key).points.push({ at: middleOf(date), value: severity });
    }
  }
  return [...byTag.values()].sort((a, b) => b.points.length - a.points.length);
}

/** A drawing cannot wrap its words, so long names are cut there. The text beside it has them whole. */
export const lanesOf = (symptoms) =>
  symptoms.map(({ name, points }) => ({
    name: name.length > LONGEST_LANE_NAME ? `${name.slice(0, LONGEST_LANE_NAME)}…` : name,
    points,
  }));

/** "Nausea on 3 days, at worst moderate." */
export function describeSymptom({ name, points }) {
  const worst = `${points.length > 1 ? 'at worst ' : ''}${writeSeverity(highest(points).value)}`;
  return `${name} on ${writeTyped(points.length, 'days')}, ${worst}.`;
}
