import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { EXPORT_AS_IT_IS, useExportAsItIs } from '@/hooks/useExportAsItIs';
import { capitalise } from '@/src/lib/words';
import { writeLoss } from '@/src/store/rescue/describe';

const CONSEQUENCES = {
  doseLogs: 'Each vial keeps the amount that it has left.',
  vials: 'Their doses stay, with no vial.',
  protocols: 'Their doses stay. Their reminders stop until you set them up again.',
  peptides: 'Their records stay under “Unknown peptide”, which you can rename.',
  parts: 'A dose of one part cannot be drawn without it. Each is paused: edit its dose first.',
  settings: 'They go back to how they began.',
};

function Losses({ losses }) {
  if (!losses.length) {
    return (
      <Text role="alert">The damaged part can be rebuilt. No record was found to be lost.</Text>
    );
  }
  return (
    <>
      <Text role="alert">This cannot be read. Everything else is safe.</Text>
      {losses.map((loss) => (
        <ListRow
          key={`${loss.table} ${loss.page}`}
          icon="alert-circle-outline"
          title={capitalise(writeLoss(loss))}
          detail={CONSEQUENCES[loss.table]}
        />
      ))}
    </>
  );
}

/** Says what damage has cost, and carries on with the rest once the user agrees. */
export function DamageScreen({ onRepaired, onFailure }) {
  const store = useStore();
  const { inform } = useDialogs();
  const exportAsItIs = useExportAsItIs();
  const [losses, setLosses] = useState(null);

  useEffect(() => {
    store.findLosses().then(setLosses, onFailure);
  }, [store, onFailure]);

  const carryOn = () =>
    store.repair().then(onRepaired, ({ message }) => inform({ title: 'Not saved', message }));

  return (
    <Screen
      title="Some data is damaged"
      footer={<Button title="Continue" kind="primary" disabled={!losses} onPress={carryOn} />}
    >
      <Card>{losses ? <Losses losses={losses} /> : <Text>Checking your records…</Text>}</Card>
      <Card title="Nothing is deleted">
        <Text tone="muted">
          Continue sets the damaged part aside on this device. You can first export all that is
          stored, as a file that Settings can restore. An earlier export can be restored there too.
        </Text>
        <Button title={EXPORT_AS_IT_IS} icon="download-outline" onPress={exportAsItIs} />
      </Card>
    </Screen>
  );
}
