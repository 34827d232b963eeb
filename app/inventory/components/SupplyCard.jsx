import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { writeTyped } from '@/src/lib/numbers/write';
import { describeSupply } from '@/src/lib/vials/describe-supply';
import { firstRows, shelfRows } from '@/src/lib/vials/groups';
import { SealedBlock, VialBlock } from './VialBlock';

/** One peptide: how long its stock lasts, then each vial in use and each group of sealed ones. */
export function SupplyCard({ state, supply, now }) {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { peptide, held, lastVial, mustReorder } = supply;
  const rows = shelfRows(held);
  const shown = showsAll ? rows : firstRows(rows);
  const hidden = rows.length - shown.length;
  const restock = () => navigation.navigate('Restock', { vialId: (held[0] ?? lastVial).id });

  return (
    <Card testID="peptide-stock">
      <Column gap="xs">
        <Row spread nowrap>
          <Text variant="heading" level={2} grow>
            {peptide.name}
          </Text>
          {mustReorder ? <Pill text="Reorder" tone="caution" /> : null}
        </Row>
        <Text variant="caption" tone="muted" testID="stock-totals">
          {describeSupply(supply, now)}
        </Text>
      </Column>
      {shown.map((group, index) => (
        <Fragment key={group[0].id}>
          {index ? <Divider /> : null}
          {group[0].state === 'on_hand' ? (
            <SealedBlock state={state} group={group} now={now} />
          ) : (
            <VialBlock state={state} vial={group[0]} now={now} mustReorder={mustReorder} />
          )}
        </Fragment>
      ))}
      {hidden ? (
        <Button
          kind="quiet"
          title={`Show ${writeTyped(hidden)} more`}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
      {held[0]?.state === 'in_use' ? null : <Button title="Restock" onPress={restock} />}
    </Card>
  );
}
