const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(textOf).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template in which every value is text, unless this same tag made it. Null adds nothing. */
export const markup = (strings, ...values) =>
  new Markup(strings.map((piece, index) => piece + textOf(values[index])).join(''));

const cellsOf = (row) => row.map((cell) => markup`<td>${cell}</td>`);

const rowOf = (row, note) => markup`
  <tbody>
    <tr>${cellsOf(row)}</tr>
    ${note ? markup`<tr><td class="note" colspan="${row.length}">${note}</td></tr>` : null}
  </tbody>`;

/** The last column takes the width that the others leave. Each of the `notes` goes under its row. */
export const table = (headings, rows, notes = []) => markup`
  <table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    ${rows.map((row, index) => rowOf(row, notes[index]))}
  </table>`;
