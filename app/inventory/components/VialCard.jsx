import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/MenuButton';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useData } from '@/context/data';
import { writeTyped } from '@/src/lib/numbers/write';
import { vialStatus, writeLeft, writeVialFacts } from '@/src/lib/vials/describe';
import { writeOutlook } from '@/src/lib/vials/outlook';
import { shareLeft } from '@/src/lib/vials/stock';
import { capitalise } from '@/src/lib/words';
import { useVialActions } from '../useVialActions';

const METER_TONES = { accent: 'good', muted: 'neutral', caution: 'caution', alarm: 'alarm' };

export function VialCard({ vial, now, onHistory, onDelete }) {
  const state = useData();
  const { main, more } = useVialActions(vial, { onHistory, onDelete });
  const { name } = state.peptides.get(vial.peptideId);
  const status = vialStatus(vial, now);
  const notes = [writeOutlook(state, vial, now), writeVialFacts(vial, now)].filter(Boolean);

  return (
    <Card testID="vial-card">
      <Column gap="sm">
        <Row spread>
          <Text variant="heading" level={2} grow>
            {name}
          </Text>
          <Pill {...status} />
        </Row>
        <Row baseline>
          <Text variant="figure" testID="vial-left">
            {writeLeft(vial)}
          </Text>
          <Text variant="strong" tone="muted">
            {`of ${writeTyped(vial.total, vial.unit)}`}
          </Text>
        </Row>
        <Meter label={`${name} left`} share={shareLeft(vial)} tone={METER_TONES[status.tone]} />
        {notes.length ? (
          <Text variant="caption" tone="muted">
            {notes.map(capitalise).join('\n')}
          </Text>
        ) : null}
      </Column>
      <Row>
        {main.map((action) => (
          <Button key={action.title} grow style={styles.action} {...action} />
        ))}
        <MenuButton title={`${name} vial`} actions={more} />
      </Row>
    </Card>
  );
}

// Narrow enough for three buttons in a row on a 320 pt screen.
const styles = StyleSheet.create({ action: { paddingHorizontal: space.sm } });
