import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { OptionSheet } from '@/components/ui/Select';
import { space } from '@/constants/tokens';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { warningTone } from '@/src/lib/draw/warnings';
import { FIELDS } from '@/src/lib/numbers/fields';
import { withUnit } from '@/src/lib/numbers/read';
import { completionChoices, describeCompletion } from '@/src/lib/schedule/completion';
import { factLine } from '@/src/lib/words';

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
        text={number ? factLine(peptide.name, text) : text}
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
        tone={warningTone(code)}
        text={message}
      />
      {fix && !slot.number ? <Button title={fix.label} onPress={() => slot.change(mend)} /> : null}
    </>
  );
}

/** Save, under the warnings and what the dose completes, so that none is a screen away. */
export function SaveFooter({ slots, review: { warnings }, onSave }) {
  const isTyping = useKeyboardHeight() > 0;
  return (
    <>
      <ScrollView
        tabIndex={warnings.length ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        style={[styles.notes, isTyping && styles.overKeyboard]}
        contentContainerStyle={styles.list}
      >
        {warnings.map((warning) => (
          <Warning key={warning.message} warning={warning} slot={slots[0]} />
        ))}
        {slots
          .filter(({ reviewed }) => reviewed)
          .map((slot) => (
            <Completion key={slot.values.key} slot={slot} />
          ))}
      </ScrollView>
      <Button title="Save dose" kind="primary" onPress={onSave} />
    </>
  );
}

// The likeliest cause comes first. A long list scrolls, so that the dose's field stays in view.
const styles = StyleSheet.create({
  notes: { flexGrow: 0, maxHeight: 220 },
  overKeyboard: { maxHeight: 96 },
  list: { gap: space.xs },
});
