import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useStore } from '@/context/data';
import { allowAlerts } from '@/src/services/push/alerts';

export function PermissionScreen({ onDone }) {
  const store = useStore();

  // The system's prompt stays up over the app, so there is no need to wait for its answer.
  function allow() {
    allowAlerts(store.getState);
    onDone();
  }

  return (
    <Screen
      title="Reminders"
      footer={
        <>
          <Button title="Allow reminders" kind="primary" onPress={allow} />
          <Button title="Not now" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon="notifications-outline"
        title="Know when a dose is due"
        text="The app can alert you at the times you set, and when a vial is low or near its date. Alerts name no peptide or amount unless you turn that on."
      />
    </Screen>
  );
}
