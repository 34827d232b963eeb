import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { onceSavedTo } from '@/src/lib/calculators/forms/from-vial';
import { isUnsavedBlend } from '@/src/lib/calculators/handover';
import { isInVial } from '@/src/lib/calculators/vial-match';
import { useOpenLog } from '../useOpenLog';
import { LogButton } from './LogButton';
import { SaveSheet } from './SaveSheet';

export function ResultActions({ answer, stocked, vials, form, change }) {
  const [saving, setSaving] = useState(null);
  const openLog = useOpenLog();
  const { mix, plan } = answer;
  // Once the mix is on a vial, logging is the next step.
  const isOnVial = Boolean(stocked?.vial.state === 'in_use' && mix && isInVial(stocked.mix, mix));

  const log = () =>
    isUnsavedBlend(mix, stocked)
      ? setSaving({ toLog: true })
      : openLog({ plan, stocked, peptide: form.unstocked?.peptide });

  function afterSaving(target) {
    change((current) => onceSavedTo(target, current, { keepsDose: saving.toLog }));
    if (saving.toLog) openLog({ plan, stocked: target });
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
      {saving && mix ? (
        <SaveSheet
          answer={answer}
          vials={vials}
          linked={stocked}
          confirmed={form.confirmed}
          title={saving.toLog ? 'Save this blend to log it' : 'Save to vial'}
          onSaved={afterSaving}
          onClose={() => setSaving(null)}
        />
      ) : null}
    </>
  );
}
