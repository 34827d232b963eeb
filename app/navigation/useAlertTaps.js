import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAct, useStore } from '@/context/data';
import { onOpen } from '@/src/services/push/local';
import { upkeep } from '@/src/store/actions/upkeep';

/** Opens the dose or the vial that a tapped notification is about. */
export function useAlertTaps() {
  const navigation = useNavigation();
  const store = useStore();
  const act = useAct();
  useEffect(
    () =>
      onOpen(async ({ vialId, protocolId, date, time }) => {
        await act(upkeep);
        if (vialId) return navigation.push('Vial', { vialId });
        const reminder = store
          .getState()
          .reminders.between(date, date)
          .find((each) => each.protocolId === protocolId && each.time === time);
        if (!reminder) return undefined;
        const { id, doseLogId } = reminder;
        return navigation.push('Log', doseLogId ? { doseId: doseLogId } : { reminderId: id });
      }),
    [navigation, store, act],
  );
}
