import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import {
  deleteProtocol,
  endProtocol,
  pauseProtocol,
  resumeProtocol,
} from '@/src/store/actions/protocols';

const TOGGLES = {
  active: {
    title: 'Pause',
    icon: 'pause-circle-outline',
    action: pauseProtocol,
    done: 'Protocol paused',
  },
  paused: {
    title: 'Resume',
    icon: 'play-circle-outline',
    action: resumeProtocol,
    done: 'Protocol resumed',
  },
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
    if (await agrees('End', 'Its reminders stop. Its history stays, and you can run it again.'))
      await act(endProtocol, { id }, { done: 'Protocol ended' });
  }

  async function remove() {
    if (!(await agrees('Delete', 'Its doses stay in your history.'))) return;
    beforeDelete?.();
    await act(deleteProtocol, { id }, { done: 'Protocol deleted' });
  }

  const { action, done, ...toggle } = TOGGLES[status] ?? {};
  return {
    toggle: action && { ...toggle, onPress: () => act(action, { id }, { done }) },
    end: action && { title: 'End', icon: 'stop-circle-outline', onPress: end },
    remove: { title: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: remove },
  };
}
