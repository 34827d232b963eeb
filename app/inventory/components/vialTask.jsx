import { useState } from 'react';
import { screenOfRecord } from '@/components/screenOfRecord';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/data';

/** Says which vial a form is about. */
export function VialHeading({ vial, detail }) {
  const { name } = useData((state) => state.peptides.get(vial.peptideId));
  return <ListRow icon="flask-outline" title={name} detail={detail} />;
}

/**
 * Makes the screen of a `Form` about the vial in its route. An old link can lead to a vial that the
 * task no longer `appliesTo`, and then the screen says so with the `obstacle`'s title and text.
 */
export const vialTask = ({ title, appliesTo, obstacle }, Form) =>
  screenOfRecord('vial', 'vials', function VialTask({ vial, navigation, route }) {
    // Judged once, since doing the task changes the vial.
    const [applies] = useState(() => appliesTo(vial));
    if (applies) return <Form title={title} vial={vial} params={route.params} />;
    const showVial = () => navigation.replace('Vial', { vialId: vial.id });
    return (
      <Screen title={title}>
        <EmptyState
          icon="flask-outline"
          {...obstacle}
          action={{ title: 'Show the vial', onPress: showVial }}
        />
      </Screen>
    );
  });
