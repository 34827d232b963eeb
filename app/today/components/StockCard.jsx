import { Card } from '@/components/ui/Card';
import { supplies } from '@/src/lib/vials/supply';
import { StockLine } from './StockLine';

/** The stock of each peptide that is scheduled or has a vial open. */
export function StockCard({ state, now }) {
  const inUse = supplies(state, now).filter(({ isScheduled, openVial }) => isScheduled || openVial);
  if (!inUse.length) return null;
  return (
    <Card title="Your stock">
      {inUse.map((supply) => (
        <StockLine key={supply.peptide.id} title={supply.peptide.name} supply={supply} now={now} />
      ))}
    </Card>
  );
}
