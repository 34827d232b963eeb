import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAct, useStore } from '@/context/data';
import { reminderAt } from '@/src/lib/schedule/agenda';
import { describeSnooze } from '@/src/lib/schedule/describe';
import { syringeGroupOf } from '@/src/lib/schedule/due';
import { pushService } from '@/src/services/push/service';
import { snoozeReminder } from '@/src/store/actions/reminders';
import { upkeep } from '@/src/store/actions/upkeep';

/** Opens the dose, vial, stock or post that a tapped notification is about. It logs nothing. */
export function useAlertTaps() {
  const navigation = useNavigation();
  const store = useStore();
  const act = useAct();

  useEffect(() => {
    const openTab = (screen) => navigation.popTo('Tabs', { screen });

    function answerDose(place, snooze) {
      const reminder = reminderAt(store.getState(), place);
      if (!reminder) return openTab('Today');
      const { id, doseLogId, status } = reminder;
      // A dose that can no longer be put off opens instead, which shows what became of it.
      if (snooze && status === 'pending')
        return act(snoozeReminder, { id }, { done: describeSnooze });
      if (doseLogId) return navigation.push('Log', { doseId: doseLogId });
      const reminderIds = syringeGroupOf(store.getState(), reminder).map((each) => each.id);
      return navigation.push('Log', { reminderIds });
    }

    return pushService.onOpen(async ({ postId, vialId, peptideId, ...place }, { snooze }) => {
      if (postId) return navigation.push('Post', { postId });
      // After days away, the alert's reminder may not have been planned yet.
      await act(upkeep);
      if (place.date) return answerDose(place, snooze);
      if (vialId && store.getState().vials.get(vialId)) return navigation.push('Vial', { vialId });
      return vialId || peptideId ? openTab('Inventory') : undefined;
    });
  }, [navigation, store, act]);
}
