import { useAct } from '@/context/data';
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
export function useProtocolActions({ id, status }, { onDeleted } = {}) {
  const act = useAct();
  const end = () => act(endProtocol, { id }, { done: 'Protocol ended' });

  async function remove() {
    const { ok } = await act(deleteProtocol, { id }, { done: 'Protocol deleted' });
    if (ok) onDeleted?.();
  }

  const { action, done, ...toggle } = TOGGLES[status] ?? {};
  return {
    toggle: action && { ...toggle, onPress: () => act(action, { id }, { done }) },
    end: action && { title: 'End', icon: 'stop-circle-outline', onPress: end },
    remove: { title: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: remove },
  };
}
