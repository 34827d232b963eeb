import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { warningTone } from '@/src/lib/draw/warnings';

/** `onFix({unit})` is called when the user takes an offered change of the dose's unit. */
export function DrawWarnings({ warnings, onFix }) {
  return warnings.map(({ code, message, fix }) => (
    <Notice
      key={code}
      testID={`warning-${code}`}
      aria-live="polite"
      tone={warningTone(code)}
      text={message}
    >
      {onFix && fix ? <Button title={fix.label} onPress={() => onFix(fix)} /> : null}
    </Notice>
  ));
}
