import { useNavigation } from '@react-navigation/native';
import { useAct } from '@/context/data';
import { writeDone } from '@/src/lib/vials/describe';
import { canCorrect, isOpen } from '@/src/lib/vials/stock';
import { deleteVial, discardVial, keepVial } from '@/src/store/actions/vials';

/**
 * What can be done with a vial in its state: the `main` actions for buttons, and `more` for a menu.
 * On the vial's own page, `onDeleted` leaves that page.
 */
export function useVialActions(vial, { onDeleted } = {}) {
  const navigation = useNavigation();
  const act = useAct();
  const vialId = vial.id;
  const isSealed = vial.state === 'on_hand';
  const isInUse = vial.state === 'in_use';
  const isDrawable = isInUse && Boolean(vial.concentration);

  const opens = (title, icon, route, params) => ({
    title,
    icon,
    onPress: () => navigation.navigate(route, { vialId, ...params }),
  });
  const run = (action, outcome) =>
    act(action, { vialId }, { done: ({ count }) => writeDone(count, outcome) });

  const restock = opens('Restock', 'add-outline', 'Restock');
  const mixing = { kind: 'reconstitution' };
  const main = [
    isSealed && opens('Start using', null, 'StartVial'),
    isDrawable && opens('Draw', null, 'Calculators', { kind: 'draw' }),
    !isSealed && { ...restock, icon: null },
  ];
  const more = [
    isSealed && restock,
    isSealed &&
      vial.form === 'powder' &&
      opens('Work out the mix', 'calculator-outline', 'Calculators', mixing),
    isInUse && opens('Log a dose', 'add-circle-outline', 'Log'),
    !onDeleted && opens(isSealed ? 'Details' : 'History', 'time-outline', 'Vial'),
    isDrawable && opens('Top up', 'water-outline', 'Calculators', { ...mixing, mode: 'topUp' }),
    isInUse && opens('Lost liquid', 'remove-circle-outline', 'LostLiquid'),
    canCorrect(vial) && opens('Correct amount', 'options-outline', 'CorrectAmount'),
    opens('Edit', 'create-outline', 'VialForm'),
    isOpen(vial) && {
      title: 'Discard',
      icon: 'archive-outline',
      onPress: () => run(discardVial, 'discarded'),
    },
    vial.state === 'discarded' && {
      title: 'Put back in stock',
      icon: 'arrow-undo',
      onPress: () => run(keepVial, 'back in stock'),
    },
    {
      title: 'Delete',
      icon: 'trash-outline',
      tone: 'alarm',
      onPress: async () => (await run(deleteVial, 'deleted')).ok && onDeleted?.(),
    },
  ];
  return { main: main.filter(Boolean), more };
}
