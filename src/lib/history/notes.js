const SHORT_LENGTH = 90;
const LEAD_IN = 20;

/** Text as a search compares it, whatever its case and accents. */
export const folded = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A note on one line, cut short if it is long. With a `word`, the part that holds it is kept. */
export function shortenNote(note, { word = '', length = SHORT_LENGTH } = {}) {
  const line = note.trim().replace(/\s+/g, ' ');
  // By character, since half of an emoji is not text.
  const characters = [...line];
  if (characters.length <= length) return line;
  const plain = folded(line);
  const found = [...plain.slice(0, Math.max(0, plain.indexOf(folded(word))))].length;
  const start = found + word.length > length ? found - LEAD_IN : 0;
  const end = start + length;
  const shown = characters.slice(start, end).join('').trim();
  return `${start ? '…' : ''}${shown}${end < characters.length ? '…' : ''}`;
}
