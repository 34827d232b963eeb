import { memo } from 'react';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { inWeightUnit, trendOf } from '@/src/lib/insights/series';
import { writeTyped } from '@/src/lib/numbers/write';
import { RATINGS } from '@/src/lib/wellness/fields';

const SCORE_DOMAIN = [1, 5];

function TrendCard({ name, points, unit, children, ...chart }) {
  if (!points.length) {
    return (
      <Card title={name}>
        <Text tone="muted">Nothing in this range. Add it in a check-in.</Text>
      </Card>
    );
  }
  return (
    <Card title={name}>
      <TimeChart name={name} unit={unit} {...trendOf(points, chart.period, unit)} {...chart} />
      {children}
    </Card>
  );
}

export const WeightCard = memo(function WeightCard({ period, weightUnit }) {
  const { readings, doseDays } = period;
  return (
    <TrendCard
      name="Weight"
      points={inWeightUnit(readings.weightKg, weightUnit)}
      markers={doseDays}
      unit={weightUnit}
      period={period}
      height={200}
    >
      {doseDays.length ? (
        <Text variant="caption" tone="good">
          {`▲ ${writeTyped(doseDays.length, 'days')} with a dose`}
        </Text>
      ) : null}
    </TrendCard>
  );
});

export const TrendCards = memo(function TrendCards({ period }) {
  const { readings } = period;
  return (
    <>
      {Object.entries(RATINGS).map(([field, name]) => (
        <TrendCard
          key={field}
          name={name}
          points={readings[field]}
          unit="of 5"
          domain={SCORE_DOMAIN}
          period={period}
        />
      ))}
      <TrendCard name="Sleep" points={readings.sleepHours} unit="hours" fromZero period={period} />
    </>
  );
});
