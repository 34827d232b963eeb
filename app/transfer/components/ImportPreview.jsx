import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAct, useData } from '@/context/data';
import { matchColumns } from '@/src/lib/transfer/columns';
import { describeOutcome, writeAdditions } from '@/src/lib/transfer/describe';
import { describeMissingColumn } from '@/src/lib/transfer/plan';
import { importRecords } from '@/src/store/actions/import';
import { useImportPlan } from '../useImportPlan';
import { Additions, UnreadRows } from './Additions';
import { ColumnMatch } from './ColumnMatch';
import { NewNames, Questions } from './Questions';

const LOST_LETTERS =
  'Some letters, shown as �, were not saved as UTF-8. To keep them, save the file as “CSV UTF-8” and choose it again.';

const describeImport = (added) => `Imported ${writeAdditions(added)}`;

function Progress({ label, share }) {
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <Meter label={label} share={share} />
    </Card>
  );
}

export function ImportPreview({ sheet, onChooseAnother, onImported }) {
  const state = useData();
  const act = useAct();
  const [match, setMatch] = useState(() => matchColumns(sheet));
  const [answers, setAnswers] = useState({});
  const [isSaving, setSaving] = useState(false);
  const reading = useImportPlan({ state, sheet, match, answers, isPaused: isSaving });
  const missing = describeMissingColumn(match);
  const plan = missing ? null : reading.plan;
  const isReady = Boolean(plan?.isAnswered && reading.isCurrent && !isSaving);
  const answering = {
    answers,
    onAnswer: (code, value) => setAnswers((given) => ({ ...given, [code]: value })),
  };

  function rematch(next) {
    setMatch(next);
    // An answer about one column says nothing of another.
    setAnswers({});
  }

  async function add() {
    setSaving(true);
    // Saving years of doses takes a moment, so the screen first gets its turn to say so.
    await new Promise((resolve) => setTimeout(resolve));
    const { ok } = await act(importRecords, { read: plan.read }, { done: describeImport });
    if (ok) onImported();
    else setSaving(false);
  }

  const isReading = !missing && !reading.isCurrent;
  return (
    <Screen
      title="Import"
      footer={
        <>
          {isReading ? <Progress label="Reading the file…" share={reading.share} /> : null}
          {isSaving ? <Progress label="Adding to your records…" share={1} /> : null}
          {plan && !isReading && !isSaving ? <FooterNote {...describeOutcome(plan)} /> : null}
          <Button
            title="Add to my records"
            kind="primary"
            disabled={!isReady || !writeAdditions(plan.additions)}
            onPress={add}
          />
        </>
      }
    >
      {missing ? <Notice text={missing} /> : null}
      {sheet.hasLostLetters ? <Notice text={LOST_LETTERS} /> : null}
      {plan ? <Questions questions={plan.questions} {...answering} /> : null}
      {plan?.isAnswered ? <Additions plan={plan} settings={state.settings} /> : null}
      {plan ? <NewNames names={plan.unknownNames} state={state} {...answering} /> : null}
      {plan?.isAnswered ? <UnreadRows unread={plan.unread} /> : null}
      <ColumnMatch sheet={sheet} match={match} forceOpen={Boolean(missing)} onChange={rematch} />
      <Button title="Choose another file" icon="folder-open-outline" onPress={onChooseAnother} />
    </Screen>
  );
}
