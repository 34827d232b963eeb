import { memo, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { OptionSheet } from '@/components/ui/Select';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { describeSyringe, syringeById, SYRINGES } from '@/src/lib/draw/syringes';

const OPTIONS = SYRINGES.map((syringe) => ({
  value: syringe.id,
  label: syringe.name,
  detail: describeSyringe(syringe),
}));

export const SyringePicker = memo(function SyringePicker({ value, onChange }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { id, name } = syringeById(value);
  return (
    <>
      <Tappable aria-label={`Syringe: ${name}`} style={styles.target} onPress={() => setOpen(true)}>
        <Row nowrap style={styles.pill}>
          <Text variant="captionStrong" tone="accent" style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-down" tone="accent" size={14} />
        </Row>
      </Tappable>
      {open ? (
        <OptionSheet
          title="Syringe"
          options={OPTIONS}
          value={id}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  target: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: space.sm },
  name: { flexShrink: 1 },
  pill: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: palette.accentWash,
  },
}));
