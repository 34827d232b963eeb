import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { writeBlendBreakdown } from '@/src/lib/draw/describe-dose';
import { writeNext, writeProtocolDose, writeScheduleAndDates } from '@/src/lib/schedule/describe';
import { doseOf, nameOf } from '@/src/lib/schedule/protocols';
import { capitalise, factLine } from '@/src/lib/words';
import { useProtocolActions } from '../useProtocolActions';

const TONES = { active: 'good', paused: 'caution', ended: 'muted' };

export function ProtocolCard({ protocol, state, now }) {
  const navigation = useNavigation();
  const { toggle, end, remove } = useProtocolActions(protocol);
  const peptide = state.peptides.get(protocol.peptideId);
  const name = nameOf(state, protocol);
  const next = writeNext(state, protocol, now);
  const about = peptide.libraryEntryId && {
    title: `About ${peptide.name}`,
    icon: 'book-outline',
    onPress: () => navigation.navigate('LibraryEntry', { entryId: peptide.libraryEntryId }),
  };

  return (
    <Card testID="protocol-card">
      <Column gap="xs">
        <Row spread>
          <Text variant="heading" level={2} grow>
            {name}
          </Text>
          <Pill text={capitalise(protocol.status)} tone={TONES[protocol.status]} />
        </Row>
        <Text>
          {factLine(
            writeProtocolDose(state, protocol),
            writeBlendBreakdown(doseOf(protocol), peptide),
          )}
        </Text>
        <Text variant="caption" tone="muted">
          {writeScheduleAndDates(protocol)}
        </Text>
        {next ? <Text variant="captionStrong">{next}</Text> : null}
      </Column>
      <Row nowrap>
        <Button
          title="Edit"
          grow
          onPress={() => navigation.navigate('ProtocolEditor', { protocolId: protocol.id })}
        />
        {toggle ? <Button title={toggle.title} grow onPress={toggle.onPress} /> : null}
        <MenuButton title={name} actions={[about, end, remove]} />
      </Row>
    </Card>
  );
}
