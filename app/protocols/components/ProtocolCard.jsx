import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAct, useData } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { writeBlendBreakdown, writeDose } from '@/src/lib/doses/describe';
import { doseOf } from '@/src/lib/schedule/agenda';
import { writeSchedule } from '@/src/lib/schedule/days';
import { writeFullDay } from '@/src/lib/time/write';
import { capitalise, factLine } from '@/src/lib/words';
import {
  deleteProtocol,
  endProtocol,
  pauseProtocol,
  resumeProtocol,
} from '@/src/store/actions/protocols';

const TONES = { active: 'good', paused: 'caution', ended: 'muted' };

export function ProtocolCard({ protocol }) {
  const navigation = useNavigation();
  const act = useAct();
  const { confirm } = useDialogs();
  const peptide = useData((state) => state.peptides.get(protocol.peptideId));
  const { id, name, status, startDate, endDate } = protocol;
  const dose = doseOf(protocol);

  const asking = (verb, message, action) => async () => {
    const question = {
      title: `${verb} this protocol?`,
      message,
      action: `${verb} protocol`,
      destructive: true,
    };
    if (await confirm(question)) await act(action, { id });
  };

  return (
    <Card testID="protocol-card">
      <Column gap="xs">
        <Row spread>
          <Text variant="heading" level={2} grow>
            {name}
          </Text>
          <Pill text={capitalise(status)} tone={TONES[status]} />
        </Row>
        <Text>
          {factLine(peptide.name, writeDose(dose, peptide), writeBlendBreakdown(dose, peptide))}
        </Text>
        <Text variant="caption" tone="muted">
          {factLine(
            writeSchedule(protocol),
            `from ${writeFullDay(startDate)}`,
            endDate && `to ${writeFullDay(endDate)}`,
          )}
        </Text>
      </Column>
      <Row nowrap>
        <Button
          title="Edit"
          grow
          onPress={() => navigation.navigate('ProtocolEditor', { protocolId: id })}
        />
        {status === 'active' ? (
          <Button title="Pause" grow onPress={() => act(pauseProtocol, { id })} />
        ) : null}
        {status === 'paused' ? (
          <Button title="Resume" grow onPress={() => act(resumeProtocol, { id })} />
        ) : null}
        <MenuButton
          title={name}
          actions={[
            status !== 'ended' && {
              title: 'End',
              icon: 'stop-circle-outline',
              onPress: asking(
                'End',
                'Its reminders stop for good. Its history stays.',
                endProtocol,
              ),
            },
            {
              title: 'Delete',
              icon: 'trash-outline',
              tone: 'alarm',
              onPress: asking('Delete', 'Its doses stay in your history.', deleteProtocol),
            },
          ]}
        />
      </Row>
    </Card>
  );
}
