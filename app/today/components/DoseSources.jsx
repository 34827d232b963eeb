import { StyleSheet, View } from 'react-native';
import { BAND_COLOURS } from '@/components/syringe/colours';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { writeBlendBreakdown, writeNamedDose } from '@/src/lib/draw/describe-dose';
import { writeStage } from '@/src/lib/schedule/stages';
import { describeSource } from '@/src/lib/today/describe';
import { factLine } from '@/src/lib/words';

/** The vial that each dose comes from. In a shared syringe, each is also the key to its band. */
export function DoseSources({ doses, state, now }) {
  const isShared = doses.length > 1;
  return doses.map((dose, index) => {
    const { draft, peptide, reminder } = dose;
    const stage = isShared && writeStage(state, reminder);
    const source = (
      <Text key={reminder.id} variant="caption" tone="muted">
        {[writeBlendBreakdown(draft, peptide), factLine(describeSource(state, dose, now), stage)]
          .filter(Boolean)
          .join('\n')}
      </Text>
    );
    if (!isShared) return source;
    return (
      <Row key={reminder.id} nowrap>
        <View style={[styles.swatch, { backgroundColor: BAND_COLOURS[index] }]} />
        <View style={styles.words}>
          <Text>{`${index + 1}. ${writeNamedDose(draft, peptide)}`}</Text>
          {source}
        </View>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3, opacity: 0.5 },
  words: { flex: 1 },
});
