import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { MomentField } from '@/components/ui/MomentField';
import { Screen } from '@/components/ui/Screen';
import { Summary } from '@/components/ui/Summary';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useNow } from '@/hooks/useNow';
import { firstDay } from '@/src/lib/insights/period';
import { dayOf } from '@/src/lib/time/days';
import { writeSpan } from '@/src/lib/transfer/describe';
import { summaryOf } from '@/src/lib/transfer/summary';
import { problemsOf, SUMMARY_RANGES, writeContents } from '@/src/lib/transfer/summary-range';
import { printPage, sharePdf } from '@/src/services/print';
import { writeSummaryPage } from './summary/page';

export function SummaryScreen() {
  const state = useData();
  const { inform } = useDialogs();
  const now = useNow();
  const today = dayOf(now);
  const daysOf = (range) => ({ first: firstDay(state, range, today), last: today });
  const [days, setDays] = useState(() => daysOf(SUMMARY_RANGES[1]));
  const problems = problemsOf(days, today);
  const isValid = !problems.first && !problems.last;
  const contents = useMemo(() => isValid && writeContents(state, days), [state, days, isValid]);
  const chosen = SUMMARY_RANGES.find(
    (range) => days.last === today && days.first === daysOf(range).first,
  );

  const handTo = (send) => async () => {
    try {
      await send(writeSummaryPage(summaryOf(state, days), now), `summary-${days.last}.pdf`);
    } catch (error) {
      inform({ title: 'The summary was not made', message: error.message });
    }
  };

  const dayField = (name, label) => (
    <MomentField
      label={label}
      value={days[name]}
      error={problems[name]}
      onChange={(day) => setDays({ ...days, [name]: day })}
    />
  );

  return (
    <Screen
      title="Summary for a clinician"
      footer={
        <>
          {sharePdf ? (
            <Button
              title="Share as PDF"
              icon="share-outline"
              disabled={!isValid}
              onPress={handTo(sharePdf)}
            />
          ) : null}
          <Button
            title={sharePdf ? 'Print' : 'Print or save as PDF'}
            icon="print-outline"
            kind="primary"
            disabled={!isValid}
            onPress={handTo(printPage)}
          />
        </>
      }
    >
      <Card>
        <Chips
          fill
          label="Range"
          options={SUMMARY_RANGES}
          value={chosen?.value}
          onChange={(id) => setDays(daysOf(SUMMARY_RANGES.find(({ value }) => value === id)))}
        />
        {dayField('first', 'From')}
        {dayField('last', 'To')}
        {isValid ? <Summary title={contents} text={writeSpan(days.first, days.last)} /> : null}
      </Card>
      <Card title="What it shows">
        <Text tone="muted">
          Each peptide’s doses and when the amount changed, reminders kept and missed, weight and
          symptoms. A short range also lists every dose with its note.
        </Text>
        <Text tone="muted">It is made on this device, and says that you recorded it yourself.</Text>
      </Card>
    </Screen>
  );
}
