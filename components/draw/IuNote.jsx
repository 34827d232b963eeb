import { Text } from '@/components/ui/Text';
import { IU_IS_NOT_UNITS } from '@/src/lib/draw/wording';

/** Shown wherever one of these `units` of amount is IU and the syringe is marked in units. */
export function IuNote({ units, syringe }) {
  return syringe.scale && units.includes('IU') ? (
    <Text variant="caption" tone="muted">
      {IU_IS_NOT_UNITS}
    </Text>
  ) : null;
}
