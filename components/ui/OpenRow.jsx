import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { useUnfolded } from './useUnfolded';

/**
 * A row of a RowGroup that shows a value and opens to change it: elsewhere with `onPress`, or else
 * in place, by unfolding its `children`. A `note` stays under the row either way.
 */
export function OpenRow({ onPress, forceOpen, note, children, ...row }) {
  const [unfolded, toggle] = useUnfolded(forceOpen);
  const chevron = onPress ? 'chevron-forward' : `chevron-${unfolded ? 'up' : 'down'}`;
  return (
    <View>
      <ListRow
        aria-expanded={onPress ? undefined : unfolded}
        style={styles.row}
        onPress={onPress ?? toggle}
        {...row}
      >
        <Icon name={chevron} size={18} />
      </ListRow>
      {unfolded && children ? <Column style={styles.below}>{children}</Column> : null}
      {note ? <Column style={styles.below}>{note}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs + 2 },
  below: { paddingBottom: space.sm },
});
