import { Refusal, refuseIf } from '@/src/lib/refusal';

export const NOT_OURS = 'This file is not a backup from this app.';

// Parsing costs memory by the number of values, not by the length of the file, and an object or a
// list costs several times a plain value. Ten years of use come to about a tenth of this.
const MOST_VALUES = 4_000_000;
const CONTAINER_COST = 4;

function isTooDense(json) {
  let [cost, isInText] = [0, false];
  for (let index = 0; index < json.length && cost <= MOST_VALUES; index++) {
    const character = json[index];
    if (character === '"') isInText = !isInText;
    else if (isInText) index += character === '\\' ? 1 : 0;
    else if (character === ',') cost++;
    else if (character === '{' || character === '[') cost += CONTAINER_COST;
  }
  return cost > MOST_VALUES;
}

/** The object in a file's text, or a refusal that names the cause. */
export function parseFile(text) {
  // Trimming also drops the byte-order mark that some editors add.
  const json = text.trim();
  refuseIf(!json, 'This file is empty.');
  refuseIf(!json.startsWith('{'), NOT_OURS);
  refuseIf(isTooDense(json), 'This file holds far more entries than any backup does.');
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal('This file is cut short or damaged.');
  }
}
