import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MomentField } from '@/components/ui/MomentField';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { addDays, dayOf } from '@/src/lib/time/days';
import { needsDayProblem, needsUntil, writeNeeds } from '@/src/lib/vials/needs';
import { textSharing } from '@/src/services/share-text';
import { FactList } from './components/FactList';

const DAYS_AT_FIRST = 30;

function NeedsList({ needs }) {
  if (!needs.peptides.length) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No doses by then"
        text="This list follows your active protocols. Pick a later date, or create a protocol."
      />
    );
  }
  return (
    <>
      {needs.peptides.map(({ name, lines, shortage, isCovered }) => (
        <Card
          key={name}
          testID="need"
          title={name}
          action={isCovered ? <Pill text="In stock" tone="good" icon="checkmark" /> : null}
        >
          <FactList facts={lines} />
          {shortage ? <Notice text={shortage} /> : null}
        </Card>
      ))}
      <Card title="Syringes" testID="need">
        <FactList facts={needs.syringes} />
      </Card>
    </>
  );
}

export function NeedsScreen() {
  const state = useData();
  const now = useNow();
  const toast = useToast();
  const [day, setDay] = useState(() => addDays(dayOf(now), DAYS_AT_FIRST));
  const problem = needsDayProblem(day, now);
  const needs = useMemo(
    () => (problem ? null : needsUntil(state, day, now)),
    [problem, state, day, now],
  );
  const { send, ...button } = textSharing;

  async function share() {
    const text = await send(writeNeeds(needs));
    if (text) toast({ text });
  }

  return (
    <Screen
      title="What do I need?"
      footer={needs?.peptides.length ? <Button kind="primary" {...button} onPress={share} /> : null}
    >
      <Card>
        <MomentField
          label="Until"
          value={day}
          error={problem}
          hint="From now through this day, with new vials mixed like your last."
          onChange={setDay}
        />
      </Card>
      {needs ? <NeedsList needs={needs} /> : null}
    </Screen>
  );
}
