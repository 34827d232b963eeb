import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RatingField } from '@/components/wellness/RatingField';
import { useAct, useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { dayOf } from '@/src/lib/time/days';
import { entryOn } from '@/src/lib/wellness/entries';
import { RATINGS } from '@/src/lib/wellness/fields';
import { rateToday } from '@/src/store/actions/wellness';

export function QuickCheck() {
  const act = useAct();
  const entries = useData((state) => state.wellnessEntries);
  const entry = entryOn(entries, dayOf(useNow()));
  return (
    <Card title="How are you today?">
      <Text variant="caption" tone="muted">
        1 is low and 5 is high. Each tap is saved.
      </Text>
      {Object.entries(RATINGS).map(([name, label]) => (
        <RatingField
          key={name}
          label={label}
          value={entry?.[name]}
          onChange={(score) => act(rateToday, { [name]: score })}
        />
      ))}
    </Card>
  );
}
