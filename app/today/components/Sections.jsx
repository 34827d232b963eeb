import { useDeferredValue, useMemo } from 'react';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useIsPastFirstFrame } from '@/components/ui/SecondFrame';
import { useData } from '@/context/data';
import { todaysAgenda } from '@/src/lib/today/agenda';
import { firstRunStep } from '@/src/lib/today/first-run';
import { dueCardHeight, HEIGHTS, sectionsThatFit } from '@/src/lib/today/fold';
import { newBadges } from '@/src/lib/today/new-badges';
import { peptideOutlooks } from '@/src/lib/today/outlook';
import { stockNotices } from '@/src/lib/vials/notices';
import { useRowsAboveShortcuts } from '../useRowsAboveShortcuts';
import { BadgeNews } from './BadgeNews';
import { ImportRow } from './ImportRow';
import { MissedDose } from './MissedDose';
import { OutlookCard } from './OutlookCard';
import { Shortcuts } from './Shortcuts';
import { StartCard } from './StartCard';
import { StockCard } from './StockCard';
import { MOST_NOTICES, StockNotices } from './StockNotices';
import { TakenRow } from './TakenRow';
import { WaitingDose } from './WaitingDose';

const section = (height, parts) => ({ height: height * parts.length, parts });

/** What Today lists, most pressing first. The shortcuts never split a section. */
function sectionsOf(state, now, agenda, withStock) {
  const shown = { state, now };
  const { due, later, missed, skipped, taken } = agenda;
  const notices = withStock ? stockNotices(state, now) : [];
  const badges = newBadges(state, now);
  const step = firstRunStep(state);
  const isStarting = step === 'vial' || step === 'dose';
  const outlooks = due.length ? [] : peptideOutlooks(state, now);
  const keyOf = ({ reminders }) => reminders[0].id;

  return [
    isStarting && section(HEIGHTS.start, [<StartCard key="start" step={step} />]),
    isStarting && section(HEIGHTS.row, [<ImportRow key="import" />]),
    ...due.map((entry) =>
      section(dueCardHeight(state, entry), [
        <WaitingDose key={keyOf(entry)} {...entry} {...shown} />,
      ]),
    ),
    section(
      HEIGHTS.row,
      missed.map((entry) => <MissedDose key={keyOf(entry)} {...entry} {...shown} />),
    ),
    section(Math.min(notices.length, MOST_NOTICES), [
      <StockNotices key="notices" notices={notices} />,
    ]),
    section(
      HEIGHTS.later,
      later.map((entry) => <WaitingDose key={keyOf(entry)} later {...entry} {...shown} />),
    ),
    section(HEIGHTS.row, [
      ...taken.map((logs) => <TakenRow key={logs[0].id} logs={logs} {...shown} />),
      ...skipped.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} {...shown} />
      )),
    ]),
    badges.length > 0 &&
      section(HEIGHTS.row, [
        <BadgeNews key="badges" badges={badges} seenCodes={state.settings.seenBadgeCodes} />,
      ]),
    ...outlooks.map((outlook, index) =>
      section(HEIGHTS.outlook, [
        <OutlookCard key={outlook.peptide.id} outlook={outlook} soonest={!index} {...shown} />,
      ]),
    ),
    withStock && !outlooks.length && section(HEIGHTS.stock, [<StockCard key="stock" {...shown} />]),
  ].filter(Boolean);
}

/** The day's sections, with the shortcuts after as many of them as leaves "Log a dose" in view. */
export function Sections({ now }) {
  // These follow a change a frame later, which leaves a Done only its own card to take away.
  const state = useDeferredValue(useData());
  const agenda = useMemo(() => todaysAgenda(state, now), [state, now]);
  // Stock takes a forecast, so at the start a dose that is due is drawn before it.
  const withStock = useIsPastFirstFrame() || !agenda.due.length;
  const sections = useMemo(
    () => sectionsOf(state, now, agenda, withStock),
    [state, now, agenda, withStock],
  );
  const heights = sections.map(({ height }) => height);
  const above = sectionsThatFit(heights, useRowsAboveShortcuts());
  const parts = sections.map((one) => one.parts);
  parts.splice(above, 0, [<Shortcuts key="shortcuts" />]);
  return parts.flat();
}
