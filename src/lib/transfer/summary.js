import { writeDose } from '../draw/describe-dose';
import { periodBetween } from '../insights/period';
import { daysOff } from '../schedule/completion';
import { doseFor } from '../schedule/protocols';
import { dayOf } from '../time/days';
import { sizeOf } from './additions';

const MAX_SPELLS = 24;

/** Gives `sizeOf`, worked out once for each amount, since years of doses repeat a few. */
function sizeFinder() {
  const sizes = new Map();
  return (log) => {
    const written = `${log.amount} ${log.unit} ${log.part}`;
    if (!sizes.has(written)) sizes.set(written, sizeOf(log));
    return sizes.get(written);
  };
}

/** Which sizes were ever taken on one day, as "a+b". Such doses run side by side. */
function companionsIn(doses) {
  const companions = new Set();
  let sameDay = [];
  for (const dose of doses) {
    sameDay = [...sameDay.filter(({ day }) => day === dose.day), dose];
    for (const { size } of sameDay)
      companions.add(`${size}+${dose.size}`).add(`${dose.size}+${size}`);
  }
  return companions;
}

/** A peptide's doses as spells of one amount, each {log, first, last, count}. `goOn` keeps a spell open. */
function spellsOf(doses, goOn) {
  const spells = [];
  let open = [];
  for (const { log, day, size } of doses) {
    open = open.filter((spell) => goOn(spell.size, size));
    let spell = open.find((each) => each.size === size);
    if (!spell) {
      spell = { log, size, first: day, count: 0 };
      open.push(spell);
      spells.push(spell);
    }
    Object.assign(spell, { last: day, count: spell.count + 1 });
  }
  return spells;
}

/** When the amount changed, or where it changed too often to list, the use of each amount. */
function amountsOf(logs, peptide) {
  const findSize = sizeFinder();
  const doses = logs.map((log) => ({ log, day: dayOf(log.takenAt), size: findSize(log) }));
  const companions = companionsIn(doses);
  const changes = spellsOf(doses, (a, b) => companions.has(`${a}+${b}`));
  const isMerged = changes.length > MAX_SPELLS;
  const spells = isMerged ? spellsOf(doses, () => true) : changes;
  return {
    isMerged,
    spells: spells.map(({ log, first, last, count }) => ({
      amount: writeDose(log, peptide),
      first,
      last,
      count,
    })),
  };
}

/** Each settled reminder of the days, as {reminder, peptideId, log?, outcome}. */
function outcomesOf(state, { first, last }, logs) {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  return state.reminders
    .between(first, last)
    .filter(({ status }) => status !== 'pending')
    .map((reminder) => {
      const { status, doseLogId } = reminder;
      const log = logsById.get(doseLogId) ?? state.doseLogs.get(doseLogId);
      const taken = log && daysOff(reminder, log.takenAt) > 0 ? 'late' : 'onTime';
      return {
        reminder,
        log,
        peptideId: log?.peptideId ?? doseFor(state, reminder)?.peptideId ?? null,
        outcome: status === 'completed' ? taken : status,
      };
    });
}

function tally(outcomes) {
  const counts = { onTime: 0, late: 0, skipped: 0, missed: 0 };
  for (const { outcome } of outcomes) counts[outcome]++;
  return outcomes.length ? counts : null;
}

/** Every dose, and every reminder that went without one, in order: {at, peptide, log?, outcome?}. */
function eventsOf(state, logs, outcomes) {
  const outcomeOf = new Map(outcomes.map(({ log, outcome }) => [log?.id, outcome]));
  const peptides = new Map(state.peptides.all().map((peptide) => [peptide.id, peptide]));
  return [
    ...logs.map((log) => ({ ...log, at: log.takenAt, log, outcome: outcomeOf.get(log.id) })),
    ...outcomes
      .filter(({ reminder }) => reminder.status !== 'completed')
      .map((untaken) => ({ ...untaken, at: untaken.reminder.dueAt })),
  ]
    .map(({ at, peptideId, log, outcome }) => ({
      at,
      peptide: peptides.get(peptideId),
      log,
      outcome,
    }))
    .sort((a, b) => a.at - b.at);
}

/**
 * What a clinician is shown of the days from `first` to `last`. A peptide's `counts` are of its
 * reminders, and null where it had none. `unnamed` counts those whose protocol left no trace.
 */
export function summaryOf(state, days) {
  const period = periodBetween(state, days.first, days.last);
  const outcomes = outcomesOf(state, days, period.doses);
  const countsOf = (id) => tally(outcomes.filter(({ peptideId }) => peptideId === id));
  const peptides = state.peptides.all().map((peptide) => {
    const logs = period.doses.filter(({ peptideId }) => peptideId === peptide.id);
    return {
      peptide,
      doses: logs.length,
      counts: countsOf(peptide.id),
      ...amountsOf(logs, peptide),
    };
  });
  return {
    ...days,
    period,
    weightUnit: state.settings.weightUnit,
    weights: state.wellnessEntries
      .between(days.first, days.last)
      .filter(({ weightKg }) => weightKg),
    peptides: peptides.filter(({ doses, counts }) => doses || counts),
    unnamed: countsOf(null),
    events: eventsOf(state, period.doses, outcomes),
  };
}
