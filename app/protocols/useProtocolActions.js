import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import {
  deleteProtocol,
  endProtocol,
  pauseProtocol,
  resumeProtocol,
} from '@/src/store/actions/protocols';

const TOGGLES = {
  active: { title: 'Pause', icon: 'pause-circle-outline', action: pauseProtocol },
  paused: { title: 'Resume', icon: 'play-circle-outline', action: resumeProtocol },
};

/** A protocol's `toggle` (Pause or Resume), `end` and `remove`, as menu actions where they apply. */
export function useProtocolActions({ id, status }, { beforeDelete } = {}) {
  const act = useAct();
  const { confirm } = useDialogs();
  const agrees = (verb, message) =>
    confirm({
      title: `${verb} this protocol?`,
      message,
      action: `${verb} protocol`,
      destructive: true,
    });

  async function end() {
    if (await agrees('End', 'Its reminders stop for good. Its history stays.'))
      await act(endProtocol, { id });
  }

  async function remove() {
    if (!(await agrees('Delete', 'Its doses stay in your history.'))) return;
    beforeDelete?.();
    await act(deleteProtocol, { id });
  }

  const { action, ...toggle } = TOGGLES[status] ?? {};
  return {
    toggle: action && { ...toggle, onPress: () => act(action, { id }) },
    end: action && { title: 'End', icon: 'stop-circle-outline', onPress: end },
    remove: { title: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: remove },
  };
}
