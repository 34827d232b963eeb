import { useState } from 'react';
import { useData } from '@/context/data';
import { dueInjection } from '@/src/lib/doses/due';
import { writeMoment } from '@/src/lib/time/write';
import { listOf } from '@/src/lib/words';
import { Answers } from './Answers';
import { DueCard } from './DueCard';
import { LaterRow } from './LaterRow';

/** A dose that waits for an answer, as a card or, while it is `later`, as a row that opens into one. */
export function WaitingDose(props) {
  const { reminders, offered, later, state, now } = props;
  const [chosenSiteId, setChosenSiteId] = useState(null);
  const [opened, setOpened] = useState(false);
  const [{ id, status }] = reminders;
  const isAnswered = useData((latest) => latest.reminders.get(id)?.status !== status);
  if (isAnswered) return null;

  const siteId = chosenSiteId ?? props.siteId;
  const due = (!chosenSiteId && offered) || dueInjection(state, reminders, { siteId }, now);
  const names = listOf(due.doses.map(({ peptide }) => peptide.name));
  const isRow = later && !opened;
  const answers = (
    <Answers
      reminders={reminders}
      injection={due.injection}
      subject={`${names} ${writeMoment(reminders[0].dueAt, now)}`}
      quiet={isRow}
    />
  );
  const shown = { due, reminder: reminders[0], now, answers };
  return isRow ? (
    <LaterRow {...shown} onOpen={() => setOpened(true)} />
  ) : (
    <DueCard {...shown} state={state} onSite={setChosenSiteId} />
  );
}
