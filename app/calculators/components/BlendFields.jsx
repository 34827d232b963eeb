import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { BLANK_PART, partField, withoutLastPart } from '@/src/lib/calculators/forms/reconstitution';
import { BLEND_PARTS, MAX_NAME_LENGTH } from '@/src/lib/limits';
import { Divider } from '@/components/ui/Divider';

export const BlendFields = memo(function BlendFields({ parts, change }) {
  const isLarge = useWindowDimensions().fontScale > 1;
  const changePart = (index, changes) =>
    change({ parts: parts.map((part, at) => (at === index ? { ...part, ...changes } : part)) });

  return (
    <>
      {parts.map((part, index) => (
        <Row key={index} style={styles.part}>
          <Column style={[styles.name, isLarge && styles.whole]}>
            <TextField
              label={`Part ${index + 1} name`}
              placeholder="Optional"
              maxLength={MAX_NAME_LENGTH}
              value={part.name}
              onChange={(name) => changePart(index, { name })}
            />
          </Column>
          <Column style={[styles.amount, isLarge && styles.whole]}>
            <AmountField
              field={partField(index)}
              usualUnit="mg"
              value={part.amount}
              onChange={(amount) => changePart(index, { amount })}
            />
          </Column>
        </Row>
      ))}
      <Row spread>
        {parts.length < BLEND_PARTS.most ? (
          <Button
            title="Add a part"
            icon="add"
            kind="quiet"
            onPress={() => change({ parts: [...parts, BLANK_PART] })}
          />
        ) : null}
        {parts.length > BLEND_PARTS.least ? (
          <Button
            title={`Remove part ${parts.length}`}
            icon="remove"
            kind="quiet"
            onPress={() => change(withoutLastPart)}
          />
        ) : null}
      </Row>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  part: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 84 },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 196 },
  // Large text leaves no room for a name beside an amount.
  whole: { flexBasis: '100%' },
});
