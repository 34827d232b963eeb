import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a line between each two. */
export function RowGroup({ children, ...props }) {
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs, paddingVertical: space.sm },
});
