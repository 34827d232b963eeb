import { memo } from 'react';
import { LaneChart } from '@/components/charts/LaneChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describeSymptom, HOW_TO_READ_LANES, lanesOf } from '@/src/lib/insights/symptoms';

export const SymptomsCard = memo(function SymptomsCard({ period }) {
  const { symptoms, doseDays } = period;
  return (
    <Card title="Symptoms">
      {symptoms.length ? (
        <LaneChart
          name="Symptoms"
          lanes={lanesOf(symptoms)}
          markers={doseDays}
          period={period}
          summary={`${symptoms.map(describeSymptom).join(' ')}\n${HOW_TO_READ_LANES}`}
        />
      ) : (
        <Text tone="muted">None in this range. Add any in a check-in.</Text>
      )}
    </Card>
  );
});
