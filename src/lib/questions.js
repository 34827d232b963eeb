/**
 * Stops an action until the user has answered. `choices` are the outcomes on offer, each as
 * {value, label, destructive?}, the likeliest first. Cancel is always offered besides.
 */
export class Question extends Error {
  constructor({ code, title, message, choices }) {
    super(message);
    Object.assign(this, { code, title, choices });
  }
}

/**
 * The value that the user chose for a question. While the action's `answers` lack it, the action
 * stops here, saves nothing, and is run again once the user has answered. No question gives null.
 */
export function ask(answers, question) {
  if (!question) return null;
  const chosen = question.choices.find(({ value }) => value === answers?.[question.code]);
  if (!chosen) throw new Question(question);
  return chosen.value;
}

/** The choices of a question whose only outcome, other than Cancel, is to go ahead. */
export const goAhead = (label, { destructive = false } = {}) => [
  { value: true, label, destructive },
];
