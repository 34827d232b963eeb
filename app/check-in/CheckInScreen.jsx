import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { RatingField } from '@/components/wellness/RatingField';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { dayOf } from '@/src/lib/time/days';
import { writeDay } from '@/src/lib/time/write';
import { otherDates } from '@/src/lib/wellness/edits';
import { entryOn } from '@/src/lib/wellness/entries';
import { RATINGS, SLEEP, WEIGHT } from '@/src/lib/wellness/fields';
import { listOf } from '@/src/lib/words';
import { SymptomsField } from './components/SymptomsField';
import { useCheckInForm } from './useCheckInForm';

function CheckInForm({ entry, navigation }) {
  const entries = useData((state) => state.wellnessEntries);
  const now = useNow();
  const today = dayOf(now);
  const firstDate = entry?.date ?? today;
  const { form, date, edits, fieldProps, submit } = useCheckInForm({ firstDate, today });
  const exists = entryOn(entries, date);
  const others = otherDates(edits, date).map((day) => writeDay(day, now));
  const openList = () => navigation.navigate('CheckIns');

  return (
    <FormScreen
      form={form}
      title="Wellness check-in"
      action={
        entries.size && !entry ? (
          <Button round icon="list" label="All check-ins" onPress={openList} />
        ) : null
      }
      footer={
        <>
          {others.length ? (
            <FooterNote text={`Also saves your changes to ${listOf(others)}.`} />
          ) : null}
          <Button title="Save check-in" kind="primary" onPress={submit} />
        </>
      }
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
    </FormScreen>
  );
}

export const CheckInScreen = screenOfRecord('entry', 'wellnessEntries', CheckInForm);
