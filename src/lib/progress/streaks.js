import { OUTCOME } from './outcomes';

/** The days kept since the last missed one. It reads no further back than that. */
export function currentStreak({ reminders }) {
  let days = 0;
  for (const month of [...reminders.names].reverse()) {
    const stretches = reminders.pages.get(month).summary.split(OUTCOME.missed);
    days += stretches.at(-1).split(OUTCOME.kept).length - 1;
    if (stretches.length > 1) break;
  }
  return days;
}

/** The `current` and `best` streak in days, and every run as {from, to, days}, newest first. */
export function streaks(state) {
  const { reminders } = state;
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
    current: currentStreak(state),
    best: Math.max(0, ...runs.map(({ days }) => days)),
    runs: runs.reverse(),
  };
}
