import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/MenuButton';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { writeTyped } from '@/src/lib/numbers/write';
import {
  vialStatus,
  writeExpiry,
  writeLeft,
  writePrice,
  writeSealed,
  writeVialFacts,
  writeVialSettings,
  writeVialStrength,
} from '@/src/lib/vials/describe';
import { writeOrigin, writeVialName } from '@/src/lib/vials/names';
import { isExpired, shareLeft } from '@/src/lib/vials/stock';
import { capitalise, factLine } from '@/src/lib/words';
import { useVialActions } from '../useVialActions';

const METER_TONES = { accent: 'good', muted: 'neutral', caution: 'caution', alarm: 'alarm' };

const inLines = (...lines) => lines.filter(Boolean).map(capitalise).join('\n');

const nameOf = (state, vial) => state.peptides.get(vial.peptideId).name;

const VialMenu = ({ state, vial, now, actions }) => (
  <MenuButton
    title={factLine(nameOf(state, vial), writeVialName(state, vial, now))}
    actions={actions}
  />
);

/** One vial, with what is left in it. Its bar warns too when its peptide `mustReorder`. */
export function VialBlock({ state, vial, now, mustReorder, onDeleted }) {
  const { main, more } = useVialActions(vial, { onDeleted });
  const status = vialStatus(vial, now);
  const tone = mustReorder && status.tone === 'accent' ? 'caution' : METER_TONES[status.tone];
  const facts = inLines(
    writeVialFacts(vial, now),
    writeVialSettings(vial),
    writeOrigin(state, vial),
  );
  return (
    <Column testID="vial-card">
      <Column gap="sm">
        <Row spread>
          <Row baseline>
            <Text variant="figure" testID="vial-left">
              {writeLeft(vial)}
            </Text>
            <Text tone="muted">{`of ${writeTyped(vial.total, vial.unit)}`}</Text>
          </Row>
          <Pill {...status} />
        </Row>
        <Meter label={`${nameOf(state, vial)} left`} share={shareLeft(vial)} tone={tone} />
        {facts ? (
          <Text variant="caption" tone="muted">
            {facts}
          </Text>
        ) : null}
      </Column>
      <Row>
        {main.map((action) => (
          <Button key={action.title} grow style={styles.action} {...action} />
        ))}
        <VialMenu state={state} vial={vial} now={now} actions={more} />
      </Row>
    </Column>
  );
}

/** Sealed vials that nothing tells apart, as one row. Its actions are on the first of them. */
export function SealedBlock({ state, group, now, onDeleted }) {
  const [vial] = group;
  const { main, more } = useVialActions(vial, { onDeleted });
  const facts = inLines(
    factLine(writeVialStrength(vial), writeOrigin(state, vial)),
    writeExpiry(vial, now, group.length),
    writePrice(vial),
  );
  return (
    <Row testID="vial-card">
      <Column gap="xs" style={styles.sealedWords}>
        <Text variant="strong">{writeSealed(group)}</Text>
        {facts ? (
          <Text variant="caption" tone={isExpired(vial, now) ? 'alarm' : 'muted'}>
            {facts}
          </Text>
        ) : null}
      </Column>
      <Row nowrap>
        <Button {...main[0]} />
        <VialMenu state={state} vial={vial} now={now} actions={more} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Narrow enough for three buttons in a row on a 320 pt screen.
  action: { paddingHorizontal: space.sm },
  sealedWords: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
