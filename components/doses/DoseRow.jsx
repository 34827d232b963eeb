import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CardRow } from '@/components/ui/CardRow';
import { OpenRow } from '@/components/ui/OpenRow';
import { useData } from '@/context/data';
import { describeLog } from '@/src/lib/doses/describe-log';
import { writeNamedDose } from '@/src/lib/draw/describe-dose';
import { shortenNote } from '@/src/lib/history/notes';
import { writeMoment, writeTimeAt } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';

/**
 * A logged dose, which opens for editing. In the list of its `vial`, it says what came off it.
 * Under a day's heading it is `inDay`. A long note is cut to the part that holds the `sought` word.
 */
export const DoseRow = memo(function DoseRow({ log, vial, inDay, sought, now }) {
  const navigation = useNavigation();
  const state = useData();
  const when = inDay ? writeTimeAt(log.takenAt) : capitalise(writeMoment(log.takenAt, now));
  const lines = [
    ...describeLog(state, log, { when, vial }, now),
    shortenNote(log.note, { word: sought }),
  ];
  const Row = inDay ? OpenRow : CardRow;
  return (
    <Row
      testID="dose-row"
      title={writeNamedDose(log, state.peptides.get(log.peptideId))}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Log', { doseId: log.id })}
    />
  );
});
