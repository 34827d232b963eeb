import { test as base, expect } from '@playwright/test';

const PROBLEM_LEVELS = ['error', 'warning'];

export const test = base.extend({
  /** What any tab logged or threw. A test that provokes a problem checks this list and empties it. */
  browserProblems: [
    async ({ context }, runTest) => {
      const problems = [];
      context.on('console', (message) => {
        if (PROBLEM_LEVELS.includes(message.type())) problems.push(message.text());
      });
      context.on('weberror', (event) => problems.push(String(event.error())));
      await runTest(problems);
      expect(problems, 'errors and warnings in the browser').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
