import { VolumeField } from '@/components/draw/VolumeField';
import { shownDraw } from '@/src/lib/calculators/forms/draw';
import { readVolume } from '@/src/lib/draw/dose-entry';
import { useSyringe } from '../syringe-context';

/** A volume, in mL or in the units of the chosen syringe. */
export function DrawField({ field, value, onChange }) {
  const { syringe } = useSyringe();
  const entry = shownDraw(value, syringe);
  return (
    <VolumeField
      field={field}
      syringe={syringe}
      value={entry}
      reading={readVolume(entry, field, syringe)}
      hint={entry.unit === 'units' && syringe.scale ? `Units on a ${syringe.scale} syringe` : null}
      onChange={onChange}
    />
  );
}
