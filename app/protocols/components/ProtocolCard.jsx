import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { writeBlendBreakdown } from '@/src/lib/draw/describe-dose';
import { describeProtocol, hasEarlierDays, lacksEarlierDoses } from '@/src/lib/protocols/describe';
import { capitalise } from '@/src/lib/words';
import { useProtocolActions } from '../useProtocolActions';

const TONES = { active: 'good', paused: 'caution', ended: 'muted' };

export function ProtocolCard({ protocol, state, now }) {
  const navigation = useNavigation();
  const { toggle, end, remove } = useProtocolActions(protocol);
  const { id: protocolId, status } = protocol;
  const { name, dose, peptide, amount, next, stage, schedule, syringe } = describeProtocol(
    state,
    protocol,
    now,
  );
  const opening = (title, icon, route, params) => ({
    title,
    icon,
    onPress: () => navigation.navigate(route, params),
  });
  const copy = (title) => opening(title, 'copy-outline', 'ProtocolEditor', { copyOf: protocolId });
  const main = toggle ?? copy('Run again');
  const earlier = opening('Fill in earlier doses', 'calendar-outline', 'EarlierDoses', {
    protocolId,
  });
  const offersEarlier = lacksEarlierDoses(state, protocol);
  const more = [
    toggle && copy('Duplicate'),
    hasEarlierDays(protocol) && earlier,
    peptide.libraryEntryId &&
      opening(`About ${peptide.name}`, 'book-outline', 'LibraryEntry', {
        entryId: peptide.libraryEntryId,
      }),
    end,
    remove,
  ];
  const details = [writeBlendBreakdown(dose, peptide), schedule, syringe].filter(Boolean);

  return (
    <Card testID="protocol-card">
      <Column gap="xs">
        <Row spread>
          <Text variant="heading" level={2} grow>
            {name}
          </Text>
          <Pill text={capitalise(status)} tone={TONES[status]} />
        </Row>
        <Text variant="subtitle" tone={status === 'active' ? 'accent' : 'muted'}>
          {amount}
        </Text>
        {next ? <Text variant="strong">{next}</Text> : null}
        {stage ? <Text>{stage}</Text> : null}
        {details.map((line) => (
          <Text key={line} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
      </Column>
      {offersEarlier ? (
        <Button kind="quiet" {...earlier} title="Add the doses since its start" />
      ) : null}
      <Row nowrap>
        <Button
          title="Edit"
          grow
          onPress={() => navigation.navigate('ProtocolEditor', { protocolId })}
        />
        <Button title={main.title} grow onPress={main.onPress} />
        <MenuButton title={name} actions={more} />
      </Row>
    </Card>
  );
}
