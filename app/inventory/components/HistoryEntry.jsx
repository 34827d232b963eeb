import { DoseRow } from '@/components/doses/DoseRow';
import { CardRow } from '@/components/ui/CardRow';
import { useAct } from '@/context/data';
import { writeDerived, writeTyped } from '@/src/lib/numbers/write';
import { writeMoment } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';
import { removeTopUp } from '@/src/store/actions/vials';

function TopUpRow({ topUp, vial, detail }) {
  const act = useAct();

  const remove = () => act(removeTopUp, { vialId: vial.id, order: topUp.order });

  const title = `Topped up with ${writeDerived(topUp.addedMl, 'mL')}`;
  return <CardRow icon="water-outline" title={title} detail={detail} onPress={remove} />;
}

/** A dose, top-up or correction in the history of a vial. */
export function HistoryEntry({ entry, vial, now }) {
  if (entry.kind === 'draws') return <DoseRow log={entry.draw.log} vial={vial} now={now} />;
  const detail = capitalise(writeMoment(entry.at, now));
  if (entry.kind === 'topUps') {
    return <TopUpRow topUp={entry.event} vial={vial} detail={detail} />;
  }
  const title = `Corrected to ${writeTyped(entry.event.left, vial.unit)}`;
  return <CardRow icon="options-outline" title={title} detail={detail} />;
}
