import { useState } from 'react';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import {
  describeCurve,
  describeLeftOut,
  halfLifeCurve,
  MODEL_LABEL,
} from '@/src/lib/insights/half-life';
import { untilNow } from '@/src/lib/insights/period';

function Curve({ doseLogs, peptide, period }) {
  const curve = halfLifeCurve(doseLogs, peptide, untilNow(period, useNow()));
  if (!curve) return <Text tone="muted">{`Half-life not available for ${peptide.name}.`}</Text>;
  return (
    <>
      {curve.points.length ? (
        <TimeChart
          name="Half-life"
          points={curve.points}
          unit={curve.unit}
          summary={describeCurve(curve, peptide)}
          period={period}
          height={180}
          fromZero
        />
      ) : (
        <Text tone="muted">No doses of it to draw in this range.</Text>
      )}
      {curve.leftOut ? <Notice text={describeLeftOut(curve)} /> : null}
    </>
  );
}

export function HalfLifeCard({ state: { peptides, doseLogs }, period }) {
  const [chosenId, setChosenId] = useState(null);
  const peptide = peptides.get(chosenId) ?? peptides.get(doseLogs.newest(1)[0]?.peptideId);
  return (
    <Card title="Half-life curve">
      <Text variant="captionStrong" tone="caution">
        {MODEL_LABEL}
      </Text>
      {peptide ? (
        <>
          <Select
            label="Peptide"
            options={peptides.all().map(({ id, name }) => ({ value: id, label: name }))}
            value={peptide.id}
            onChange={setChosenId}
          />
          <Curve doseLogs={doseLogs} peptide={peptide} period={period} />
        </>
      ) : (
        <Text tone="muted">Log a dose to see its curve.</Text>
      )}
    </Card>
  );
}
