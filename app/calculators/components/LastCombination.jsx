import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { lastCombination } from '@/src/lib/calculators/last-combination';
import { useSyringe } from '../syringe-context';

/** Offers the draws that the user last logged in one syringe. `onTake` is given their forms. */
export function LastCombination({ vials, onTake }) {
  const { showSyringe } = useSyringe();
  const last = lastCombination(useData(), vials, useNow());
  if (!last) return null;

  function take() {
    onTake(last.forms);
    if (last.syringeId) showSyringe(last.syringeId);
  }

  return (
    <ListRow
      icon="repeat"
      tone="accent"
      title="Same as last time"
      detail={last.summary}
      onPress={take}
    >
      <Icon name="chevron-forward" tone="muted" />
    </ListRow>
  );
}
