import { Question } from '@/src/lib/questions';

/** The action as run by a user who goes ahead at every question. */
export const agreeing = (action) =>
  function run(state, input, now) {
    try {
      return action(state, input, now);
    } catch (error) {
      if (!(error instanceof Question) || input.answers?.[error.code]) throw error;
      return run(state, { ...input, answers: { ...input.answers, [error.code]: true } }, now);
    }
  };
