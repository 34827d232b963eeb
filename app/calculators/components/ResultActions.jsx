import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { onceSavedTo } from '@/src/lib/calculators/forms/from-vial';
import { handOverToLog, isUnsavedBlend } from '@/src/lib/calculators/handover';
import { isInVial } from '@/src/lib/calculators/vial-match';
import { useOpenLog } from '../useOpenLog';
import { LogButton } from './LogButton';
import { SaveSheet } from './SaveSheet';

export function ResultActions({ answer, saved, vials, change }) {
  const [saving, setSaving] = useState(null);
  const openLog = useOpenLog();
  const { mix, plan } = answer;
  // Once the mix is on a vial, logging is the next step.
  const isOnVial = Boolean(saved && mix && isInVial(saved.mix, mix));
  const note = plan && handOverToLog(plan, saved).note;

  const log = () =>
    isUnsavedBlend(mix, saved) ? setSaving({ toLog: true }) : openLog({ plan, saved });

  function afterSaving(target) {
    change((form) => onceSavedTo(target, form));
    if (saving.toLog) openLog({ plan, saved: target });
  }

  return (
    <>
      <Row>
        <Button
          title="Save to vial"
          icon="flask-outline"
          kind={isOnVial ? 'secondary' : 'primary'}
          disabled={!mix}
          grow
          onPress={() => setSaving({ toLog: false })}
        />
        <LogButton plan={plan} onPress={log} kind={isOnVial ? 'primary' : 'secondary'} grow />
      </Row>
      {note ? (
        <Text variant="caption" tone="muted" centred>
          {note}
        </Text>
      ) : null}
      {saving && mix ? (
        <SaveSheet
          answer={answer}
          vials={vials}
          saved={saved}
          title={saving.toLog ? 'Save this blend to log it' : 'Save to vial'}
          onSaved={afterSaving}
          onClose={() => setSaving(null)}
        />
      ) : null}
    </>
  );
}
