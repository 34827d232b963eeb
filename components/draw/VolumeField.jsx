import { NumberField } from '@/components/ui/NumberField';
import { typedFor } from '@/src/lib/draw/dose-entry';

/** A number field that takes syringe units, and notes which `syringe` they were typed for. */
export function VolumeField({ syringe, onChange, ...props }) {
  return <NumberField {...props} onChange={(entry) => onChange(typedFor(entry, syringe))} />;
}
