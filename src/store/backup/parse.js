import { Refusal, refuseIf } from '@/src/lib/refusal';

export const NOT_OURS = 'This file is not a backup from this app.';

// Parsing costs memory by the number of values, not by the length of the file, and an object or a
// list costs several times a plain value. Ten years of use come to about a tenth of this.
const MOST_VALUES = 4_000_000;
const CONTAINER_COST = 4;

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = [...'"\\,{['].map((mark) => mark.charCodeAt(0));

function isTooDense(json) {
  let cost = 0;
  for (let index = 0; index < json.length && cost <= MOST_VALUES; index++) {
    let code = json.charCodeAt(index);
    if (code === COMMA) cost++;
    else if (code === BRACE || code === BRACKET) cost += CONTAINER_COST;
    else if (code === QUOTE) {
      while (++index < json.length && (code = json.charCodeAt(index)) !== QUOTE) {
        if (code === BACKSLASH) index++;
      }
    }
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
