import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAct, useStore } from '@/context/data';
import { reminderAt } from '@/src/lib/schedule/agenda';
import { pushService } from '@/src/services/push/service';
import { upkeep } from '@/src/store/actions/upkeep';

/** Opens the dose, vial or post that a tapped notification is about. */
export function useAlertTaps() {
  const navigation = useNavigation();
  const store = useStore();
  const act = useAct();
  useEffect(
    () =>
      pushService.onOpen(async (data) => {
        const { postId, vialId, protocolId, date, time } = data ?? {};
        if (postId) return navigation.push('Post', { postId });
        await act(upkeep);
        if (vialId) return navigation.push('Vial', { vialId });
        if (!date) return undefined;
        const reminder = reminderAt(store.getState(), { protocolId, date, time });
        if (!reminder) return undefined;
        const { id, doseLogId } = reminder;
        return navigation.push('Log', doseLogId ? { doseId: doseLogId } : { reminderId: id });
      }),
    [navigation, store, act],
  );
}
