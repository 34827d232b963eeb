// Direction overrides would reverse the words around a name.
const UNFIT_FOR_A_LINE = /(?!\s)\p{Cc}|[\u202a-\u202e\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export const isVisible = (text) => VISIBLE.test(text ?? '');

// The app runs this too, and cannot count on toWellFormed on a phone.
const wellFormed = (character) => character.replace(/^[\ud800-\udfff]$/, '\ufffd');

/** Changes no more than this, since the app compares a post's answer with what it sent. */
export const tidyText = (text) => Array.from(text, wellFormed).join('').trim();

export function tidyLine(text) {
  const line = tidyText(text.replace(UNFIT_FOR_A_LINE, '')).replace(/\s+/g, ' ');
  return isVisible(line) ? line : '';
}

export const tidyEmail = (email) => tidyLine(email).normalize().toLowerCase();

/** Counts code points, so that an emoji is one character. */
export const lengthOf = (text) => [...text].length;
