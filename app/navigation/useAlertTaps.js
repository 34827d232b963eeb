import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAct, useStore } from '@/context/data';
import { reminderAt } from '@/src/lib/schedule/agenda';
import { pushService } from '@/src/services/push/service';
import { upkeep } from '@/src/store/actions/upkeep';

/** Opens the dose, vial, stock or post that a tapped notification is about. */
export function useAlertTaps() {
  const navigation = useNavigation();
  const store = useStore();
  const act = useAct();

  useEffect(() => {
    const openTab = (screen) => navigation.popTo('Tabs', { screen });

    function openDose(place) {
      const reminder = reminderAt(store.getState(), place);
      if (!reminder) return openTab('Today');
      const { id, doseLogId } = reminder;
      return navigation.push('Log', doseLogId ? { doseId: doseLogId } : { reminderId: id });
    }

    return pushService.onOpen(async ({ postId, vialId, peptideId, ...place }) => {
      if (postId) return navigation.push('Post', { postId });
      // After days away, the alert's reminder may not have been planned yet.
      await act(upkeep);
      if (place.date) return openDose(place);
      if (vialId && store.getState().vials.get(vialId)) return navigation.push('Vial', { vialId });
      return vialId || peptideId ? openTab('Inventory') : undefined;
    });
  }, [navigation, store, act]);
}
