import { useNavigation } from '@react-navigation/native';
import { useAct } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useToast } from '@/context/toast';
import { canCorrect, isOpen } from '@/src/lib/vials/stock';
import { deleteVial, discardVial, keepVial } from '@/src/store/actions/vials';

/** What can be done with a vial in its state: up to two `main` actions, and `more`. */
export function useVialActions(vial, { onHistory, onDelete }) {
  const navigation = useNavigation();
  const act = useAct();
  const { confirm } = useDialogs();
  const toast = useToast();
  const vialId = vial.id;

  const opens = (title, icon, route, params) => ({
    title,
    icon,
    onPress: () => navigation.navigate(route, { vialId, ...params }),
  });
  const keep = {
    title: 'Undo discard',
    icon: 'arrow-undo',
    onPress: () => act(keepVial, { vialId }),
  };

  async function discard() {
    if (!(await act(discardVial, { vialId })).ok) return;
    toast({ text: 'Vial discarded', action: { ...keep, title: 'Undo' } });
  }

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this vial?',
      message: 'Its doses stay in your history, with no vial. This cannot be undone.',
      action: 'Delete vial',
      destructive: true,
    });
    if (!agreed) return;
    onDelete?.();
    await act(deleteVial, { vialId });
  }

  const first = {
    on_hand: opens('Start using', null, 'StartVial'),
    in_use:
      vial.concentration && opens('Draw', 'calculator-outline', 'Calculators', { kind: 'draw' }),
  }[vial.state];

  return {
    main: [first, opens('Restock', null, 'Restock')].filter(Boolean),
    more: [
      vial.state === 'on_hand' &&
        opens('Work out the mix', 'calculator-outline', 'Calculators', { kind: 'reconstitution' }),
      vial.state === 'in_use' && opens('Log a dose', 'add-circle-outline', 'Log'),
      onHistory && { title: 'History', icon: 'time-outline', onPress: onHistory },
      canCorrect(vial) && opens('Correct amount', 'options-outline', 'CorrectAmount'),
      opens('Edit', 'create-outline', 'VialForm'),
      isOpen(vial) && { title: 'Discard', icon: 'archive-outline', onPress: discard },
      vial.state === 'discarded' && keep,
      { title: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: remove },
    ],
  };
}
