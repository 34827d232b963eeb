import { DoseRow } from '@/components/doses/DoseRow';
import { CardRow } from '@/components/ui/CardRow';
import { useAct } from '@/context/data';
import { writeDerived } from '@/src/lib/numbers/write';
import { writeMoment } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';
import { removeLoss, removeTopUp } from '@/src/store/actions/vial-contents';

const EVENTS = {
  corrections: {
    icon: 'options-outline',
    write: ({ left }, { unit }) => `Corrected to ${writeDerived(left, unit)}`,
  },
  topUps: {
    icon: 'water-outline',
    write: ({ addedMl }) => `Topped up with ${writeDerived(addedMl, 'mL')}`,
    remove: removeTopUp,
    done: 'Top-up removed',
  },
  losses: {
    icon: 'remove-circle-outline',
    write: ({ amount }, { unit }) => `Lost ${writeDerived(amount, unit)}`,
    remove: removeLoss,
    done: 'Loss removed',
  },
};

/** A dose, correction, top-up or loss in the history of a vial. The last two can be taken back. */
export function HistoryEntry({ entry: { kind, at, draw, event }, vial, now }) {
  const act = useAct();
  if (draw) return <DoseRow log={draw.log} vial={vial} now={now} />;
  const { icon, write, remove, done } = EVENTS[kind];
  return (
    <CardRow
      icon={icon}
      title={write(event, vial)}
      detail={capitalise(writeMoment(at, now))}
      onPress={remove && (() => act(remove, { vialId: vial.id, order: event.order }, { done }))}
    />
  );
}
