import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

const ALARMING = ['unit-slip', 'over-vial'];

/** `onFix({field, unit})` is called when the user takes an offered change of unit. */
export function DrawWarnings({ warnings, onFix }) {
  return warnings.map(({ code, message, fixes }) => (
    <Notice
      key={code}
      testID={`warning-${code}`}
      aria-live="polite"
      tone={ALARMING.includes(code) ? 'alarm' : 'caution'}
      text={message}
    >
      {onFix
        ? fixes?.map((fix) => (
            <Button key={fix.field} title={fix.label} onPress={() => onFix(fix)} />
          ))
        : null}
    </Notice>
  ));
}
