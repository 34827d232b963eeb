import { StyleSheet } from 'react-native';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/constants/tokens';
import { writeNamedDose } from '@/src/lib/draw/describe-dose';
import { writeTimeAt } from '@/src/lib/time/write';
import { isSnoozed } from '@/src/lib/today/agenda';
import { writeLevelsOnScale, writeWhen } from '@/src/lib/today/describe';
import { capitalise, factLine } from '@/src/lib/words';

/** A dose that is not near yet. It still shows all that its Done would record. */
export function LaterRow({ due, reminder, now, answers, onOpen }) {
  const { doses, levelsMl, syringe, site, warnings } = due;
  const snoozed = isSnoozed(reminder, now);
  return (
    <Card testID="later-dose" style={styles.card}>
      <ListRow
        icon={snoozed ? 'alarm-outline' : 'time-outline'}
        iconTone="muted"
        title={doses.map(({ draft, peptide }) => writeNamedDose(draft, peptide)).join('\n')}
        detail={factLine(
          capitalise(writeWhen(reminder.dueAt, now)),
          snoozed && `reminder at ${writeTimeAt(reminder.snoozedUntil)}`,
          writeLevelsOnScale(levelsMl, syringe),
          site.label.toLowerCase(),
        )}
        aria-expanded={false}
        onPress={onOpen}
      >
        <Icon name="chevron-down" tone="muted" size={18} />
      </ListRow>
      <DrawWarnings warnings={warnings} />
      {answers}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm + 2, paddingBottom: 0 },
});
