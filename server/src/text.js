// PostgreSQL cannot store NUL, and no control character but a tab or line break belongs in text.
const CONTROLS = /(?![\t\n])\p{Cc}/gu;
// In a name, these would reverse the words around it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function tidyText(text) {
  const tidy = text.toWellFormed().replace(/\r\n?/g, '\n').replace(CONTROLS, '').trim();
  return VISIBLE.test(tidy) ? tidy : '';
}

export const tidyName = (name) =>
  tidyText(name.replace(DIRECTION_OVERRIDES, '')).replace(/\s+/g, ' ');

export const tidyEmail = (email) => tidyText(email).normalize().toLowerCase();

/** Counts code points, so that the server never refuses what a form's `maxLength` let through. */
export const lengthOf = (text) => [...text].length;
