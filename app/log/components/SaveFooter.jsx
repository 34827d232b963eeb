import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { OptionSheet } from '@/components/ui/Select';
import { space } from '@/constants/tokens';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { completionChoices, describeCompletion } from '@/src/lib/schedule/completion';

const ALARMING = ['unit-slip', 'over-vial'];

/** Which reminder a dose completes, and the way to choose another. */
function Completion({ slot: { number, reviewed, change } }) {
  const [open, setOpen] = useState(false);
  const { state, now, peptide, reminder } = reviewed;
  const draft = { ...reviewed.draft, reminderId: reminder?.id ?? null };
  const text = describeCompletion(state, draft, now);
  if (!text) return null;
  const label = `Change which reminder ${number ? peptide.name : 'this dose'} completes`;
  return (
    <>
      <FooterNote
        testID="completion"
        text={number ? `${peptide.name}: ${text}` : text}
        action={{ title: 'Change', label, onPress: () => setOpen(true) }}
      />
      {open ? (
        <OptionSheet
          title="Completes"
          options={completionChoices(state, draft, now)}
          value={draft.reminderId}
          onChange={(id) => change((dose) => ({ ...dose, reminder: { id } }))}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

function Warning({ warning: { code, message, fix }, slot }) {
  const mend = (values) => ({
    ...values,
    dose: withUnit(values.dose, fix.unit, FIELDS.doseOrDraw),
  });
  return (
    <>
      <FooterNote
        testID={`warning-${code}`}
        aria-live="polite"
        tone={ALARMING.includes(code) ? 'alarm' : 'caution'}
        text={message}
      />
      {fix && !slot.number ? <Button title={fix.label} onPress={() => slot.change(mend)} /> : null}
    </>
  );
}

/** Save, under every warning and what the dose completes, so that none can be off screen. */
export function SaveFooter({ slots, review, onSave }) {
  return (
    <>
      {review.warnings.length ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.warnings}
          contentContainerStyle={styles.list}
        >
          {review.warnings.map((warning) => (
            <Warning key={warning.message} warning={warning} slot={slots[0]} />
          ))}
        </ScrollView>
      ) : null}
      {slots
        .filter(({ reviewed }) => reviewed)
        .map((slot) => (
          <Completion key={slot.values.key} slot={slot} />
        ))}
      <Button title="Save dose" kind="primary" onPress={onSave} />
    </>
  );
}

const styles = StyleSheet.create({
  // The likeliest cause comes first. A long list scrolls, to leave the field in view over a keyboard.
  warnings: { flexGrow: 0, maxHeight: 156 },
  list: { gap: space.sm },
});
