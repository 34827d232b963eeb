import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { handOverToLog } from '@/src/lib/calculators/handover';
import { isInVial } from '@/src/lib/calculators/vial-match';
import { LogButton } from './LogButton';
import { SaveSheet } from './SaveSheet';

export function ResultActions({ answer, saved, vials, change }) {
  const [isSaving, setSaving] = useState(false);
  const { mix, plan } = answer;
  // Once the mix is on a vial, logging is the next step.
  const isOnVial = Boolean(saved && mix && isInVial(saved.mix, mix));
  const note = plan && handOverToLog(plan, saved).note;
  return (
    <>
      <Row>
        <Button
          title="Save to vial"
          icon="flask-outline"
          kind={isOnVial ? 'secondary' : 'primary'}
          disabled={!mix}
          grow
          onPress={() => setSaving(true)}
        />
        <LogButton plan={plan} saved={saved} kind={isOnVial ? 'primary' : 'secondary'} grow />
      </Row>
      {note ? (
        <Text variant="caption" tone="muted" centred>
          {note}
        </Text>
      ) : null}
      {isSaving && mix ? (
        <SaveSheet
          answer={answer}
          vials={vials}
          saved={saved}
          onSaved={(vialId) => change({ vialId, goneVial: null })}
          onClose={() => setSaving(false)}
        />
      ) : null}
    </>
  );
}
