import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { RatingField } from '@/components/wellness/RatingField';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { isDay } from '@/src/lib/time/days';
import { entryOn } from '@/src/lib/wellness/entries';
import { RATINGS, SLEEP, WEIGHT } from '@/src/lib/wellness/fields';
import { SymptomsField } from './components/SymptomsField';
import { useCheckInForm } from './useCheckInForm';

export function CheckInScreen() {
  const entries = useData((state) => state.wellnessEntries);
  const { date, fieldProps, submit } = useCheckInForm(useNow());
  const exists = isDay(date) && entryOn(entries, date);

  return (
    <Screen
      title="Wellness check-in"
      footer={<Button title="Save check-in" kind="primary" onPress={submit} />}
    >
      <Card>
        <FormField
          as={MomentField}
          {...fieldProps('date')}
          label="Date"
          hint={exists ? 'You are editing this date’s check-in.' : 'Fill in as much as you like.'}
        />
        <FormField as={NumberField} {...fieldProps('weight')} field={WEIGHT} optional />
        <FormField as={NumberField} {...fieldProps('sleep')} field={SLEEP} optional />
      </Card>
      <Card title="From 1 (low) to 5 (high)">
        {Object.entries(RATINGS).map(([name, label]) => (
          <FormField key={name} as={RatingField} {...fieldProps(name)} label={label} />
        ))}
      </Card>
      <Card title="Symptoms">
        <FormField as={SymptomsField} {...fieldProps('symptoms')} />
      </Card>
    </Screen>
  );
}
