import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';
import { capitalise } from '@/src/lib/words';

/**
 * Makes a screen that is given, as its `noun` prop, the record whose id is in its route: null if
 * there is no id. An old link or another tab can name one that is gone, which it then says.
 */
export const screenOfRecord = (noun, table, Content) =>
  function RecordScreen(props) {
    const id = props.route.params?.[`${noun}Id`];
    const record = useData((state) => state[table].get(id));
    if (!id || record) return <Content key={id} {...props} {...{ [noun]: record }} />;
    return (
      <Screen title={capitalise(noun)}>
        <EmptyState
          icon="help-circle-outline"
          title={`This ${noun} is not here`}
          text="It was deleted, or it belongs to another device."
          action={{ title: 'Go back', onPress: props.navigation.goBack }}
        />
      </Screen>
    );
  };
