import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CardRow } from '@/components/ui/CardRow';
import { useData } from '@/context/data';
import {
  writeBlendBreakdown,
  writeDeduction,
  writeLoggedDraw,
  writeNamedDose,
} from '@/src/lib/draw/describe-dose';
import { siteById } from '@/src/lib/sites/rotation';
import { writeMoment } from '@/src/lib/time/write';
import { capitalise, factLine } from '@/src/lib/words';

/** A logged dose, which opens for editing. In the list of its `vial`, it says what came off it. */
export const DoseRow = memo(function DoseRow({ log, vial, now }) {
  const navigation = useNavigation();
  const peptide = useData((state) => state.peptides.get(log.peptideId));
  const lines = [
    factLine(capitalise(writeMoment(log.takenAt, now)), siteById(log.siteId)?.label),
    factLine(writeLoggedDraw(log), log.vialId && !log.deducted && 'not deducted'),
    writeBlendBreakdown(log, peptide),
    vial && writeDeduction(log, vial, peptide),
    log.note,
  ];
  return (
    <CardRow
      testID="dose-row"
      title={writeNamedDose(log, peptide)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Log', { doseId: log.id })}
    />
  );
});
