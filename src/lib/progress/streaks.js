import { OUTCOME } from './outcomes';

/** The `current` and `best` streak in days, and every run as {from, to, days}, newest first. */
export function streaks({ reminders }) {
  const runs = [];
  let run = null;
  for (const month of reminders.names) {
    [...reminders.pages.get(month).summary].forEach((outcome, index) => {
      if (outcome === OUTCOME.missed) run = null;
      if (outcome !== OUTCOME.kept) return;
      const day = `${month}-${index < 9 ? '0' : ''}${index + 1}`;
      if (!run) runs.push((run = { from: day, days: 0 }));
      run.to = day;
      run.days++;
    });
  }
  return {
    current: run?.days ?? 0,
    best: Math.max(0, ...runs.map(({ days }) => days)),
    runs: runs.reverse(),
  };
}
