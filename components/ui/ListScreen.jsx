import { FlatList } from 'react-native';
import { Column } from './layout';
import { Screen } from './Screen';

/** A screen whose `children` head a virtualised list, of which `list` gives the FlatList props. */
export function ListScreen({ list, children, ...props }) {
  const renderBody = (scrolling) => (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
      ListHeaderComponent={children ? <Column>{children}</Column> : null}
      {...scrolling}
      {...list}
    />
  );
  return <Screen {...props} renderBody={renderBody} />;
}
