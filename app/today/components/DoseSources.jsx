import { StyleSheet, View } from 'react-native';
import { BAND_COLOURS } from '@/components/syringe/colours';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { writeBlendBreakdown, writeNamedDose } from '@/src/lib/draw/describe-dose';
import { writeDrawInFull } from '@/src/lib/draw/syringes';
import { writeStage } from '@/src/lib/schedule/stages';
import { describeSource } from '@/src/lib/today/describe';
import { factLine } from '@/src/lib/words';

/** The vial that each dose comes from. In a shared syringe, each is also the key to its band. */
export function DoseSources({ due: { doses, levelsMl, syringe }, state, now }) {
  const isShared = doses.length > 1;
  return doses.map((dose, index) => {
    const { draft, peptide, reminder, plan } = dose;
    const stage = isShared && writeStage(state, reminder);
    const source = (
      <Text key={reminder.id} variant="caption" tone="muted">
        {[writeBlendBreakdown(draft, peptide), factLine(describeSource(state, dose, now), stage)]
          .filter(Boolean)
          .join('\n')}
      </Text>
    );
    if (!isShared) return source;
    // With one volume unknown there are no running marks, so each known draw is given on its own.
    const alone = !levelsMl.length && plan?.volumeMl;
    return (
      <Row key={reminder.id} nowrap>
        {levelsMl.length ? (
          <View style={[styles.swatch, { backgroundColor: BAND_COLOURS[index] }]} />
        ) : null}
        <View style={styles.words}>
          <Text>{`${index + 1}. ${writeNamedDose(draft, peptide)}`}</Text>
          {alone ? (
            <Text
              variant="strong"
              tone="accent"
            >{`This draw alone: ${writeDrawInFull(alone, syringe)}`}</Text>
          ) : null}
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
