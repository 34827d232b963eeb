import { useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useData } from '@/context/data';
import { describeChangeSince } from '@/src/lib/draw/units-change';
import { lastDraw } from '@/src/lib/history/last-dose';
import { useSyringe } from '../syringe-context';

/** Says so if this mix moves the mark for the user's last dose of the peptide. */
export function UnitsChange({ peptide, mix }) {
  const { syringe } = useSyringe();
  const doseLogs = useData((state) => state.doseLogs);
  const last = useMemo(() => peptide && lastDraw({ doseLogs }, peptide.id), [doseLogs, peptide]);
  const text = mix && describeChangeSince(last, { mix, parts: peptide?.parts, syringe });
  return text ? <Notice testID="units-change" text={text} /> : null;
}
