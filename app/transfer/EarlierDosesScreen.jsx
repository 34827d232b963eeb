import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useAct, useData } from '@/context/data';
import { writeNamedDose } from '@/src/lib/draw/describe-dose';
import { writeTyped } from '@/src/lib/numbers/write';
import { writeMoment } from '@/src/lib/time/write';
import { earlierDoses } from '@/src/lib/transfer/earlier-doses';
import { capitalise } from '@/src/lib/words';
import { fillInEarlierDoses } from '@/src/store/actions/backfill';

const TITLE = 'Earlier doses';

const describeSave = ({ count }) => `Added ${writeTyped(count, 'doses')}`;

function EarlierDoses({ protocol, navigation }) {
  const state = useData();
  const act = useAct();
  const [now] = useState(Date.now);
  const slots = useMemo(() => earlierDoses(state, protocol, now), [state, protocol, now]);
  const [ticked, setTicked] = useState(new Set());
  const keys = slots.map(({ key }) => key).filter((key) => ticked.has(key));
  const isAll = keys.length === slots.length;

  function toggle(key) {
    const next = new Set(ticked);
    if (!next.delete(key)) next.add(key);
    setTicked(next);
  }

  async function save() {
    const input = { protocolId: protocol.id, keys };
    if ((await act(fillInEarlierDoses, input, { done: describeSave })).ok) navigation.goBack();
  }

  if (!slots.length) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to fill in"
          text="This protocol has no date from before its reminders began that lacks a dose."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const renderItem = ({ item: { key, dueAt, dose } }) => (
    <Card style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={ticked.has(key)}
        icon={ticked.has(key) ? 'checkbox' : 'square-outline'}
        title={capitalise(writeMoment(dueAt, now))}
        detail={writeNamedDose(dose, state.peptides.get(dose.peptideId))}
        onPress={() => toggle(key)}
      />
    </Card>
  );

  return (
    <ListScreen
      title={TITLE}
      list={{ data: slots, extraData: ticked, renderItem }}
      footer={
        <Button
          title={keys.length ? `Add ${writeTyped(keys.length, 'doses')}` : 'Add doses'}
          kind="primary"
          disabled={!keys.length}
          onPress={save}
        />
      }
    >
      <Text tone="muted">
        Tick the doses that you took as they are shown. They are saved with no vial and no site, and
        each can be edited in History.
      </Text>
      <Row spread>
        <Text variant="strong">{`${writeTyped(keys.length)} of ${writeTyped(slots.length)} ticked`}</Text>
        <Button
          title={isAll ? 'Untick all' : 'Tick all'}
          onPress={() => setTicked(new Set(isAll ? [] : slots.map(({ key }) => key)))}
        />
      </Row>
    </ListScreen>
  );
}

export const EarlierDosesScreen = screenOfRecord('protocol', 'protocols', EarlierDoses);

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
