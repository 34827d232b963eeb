import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { space, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { writeStage } from '@/src/lib/schedule/stages';
import { describeLastDose, describeNextDose, describeOpenVial } from '@/src/lib/today/describe';
import { firstRunStep } from '@/src/lib/today/first-run';
import { daysBetweenDoses } from '@/src/lib/today/outlook';
import { supplyOf } from '@/src/lib/vials/supply';
import { DayStrip } from './DayStrip';
import { StockLine } from './StockLine';

const TWO_COLUMNS = 310;

function Side({ testID, label, headline, lines = [], tone, children }) {
  return (
    <View testID={testID} style={!useIsNarrow(TWO_COLUMNS) && styles.half}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <Text
        variant={useIsNarrow() ? 'heading' : 'figure'}
        tone={lines.length ? tone : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {headline}
      </Text>
      {lines.length ? (
        <Text variant="caption" tone="muted">
          {lines.join('\n')}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

function NoNextDose({ outlook: { peptide, isPaused }, state }) {
  const navigation = useNavigation();
  function open() {
    if (isPaused) navigation.navigate('Protocols');
    else if (firstRunStep(state)) navigation.navigate('FirstReminder', { peptideId: peptide.id });
    else navigation.navigate('ProtocolEditor', { peptideId: peptide.id });
  }
  return (
    <Side testID="next-dose" label="Next dose" headline={isPaused ? 'Paused' : 'None set'}>
      <Button
        title={isPaused ? 'See protocols' : 'Set a reminder'}
        kind="quiet"
        style={styles.link}
        onPress={open}
      />
    </Side>
  );
}

/** One peptide between doses: its last, its next and its stock. Only the `soonest` has a site yet. */
export function OutlookCard({ outlook, soonest, state, now }) {
  const { peptide, last, next } = outlook;
  const stage = next && writeStage(state, next);
  const isStacked = useIsNarrow(TWO_COLUMNS);
  const supply = supplyOf(state, peptide.id, now);
  return (
    <Card testID="outlook" title={peptide.name} action={stage ? <Pill text={stage} /> : null}>
      <View style={[styles.sides, !isStacked && styles.abreast]}>
        <Side
          testID="last-dose"
          label="Last dose"
          {...(last ? describeLastDose(outlook, now) : { headline: 'None yet' })}
        />
        <Divider upright={!isStacked} />
        {next ? (
          <Side
            testID="next-dose"
            label="Next dose"
            tone="accent"
            {...describeNextDose(state, outlook, { withSite: soonest }, now)}
          />
        ) : (
          <NoNextDose outlook={outlook} state={state} />
        )}
      </View>
      <DayStrip days={daysBetweenDoses(outlook, now)} />
      {supply ? (
        <>
          <Divider />
          <StockLine
            title={describeOpenVial(supply)}
            supply={supply}
            vial={supply.openVial}
            now={now}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { gap: space.md },
  abreast: { flexDirection: 'row' },
  half: { flex: 1 },
  link: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
