import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAct } from '@/context/data';
import { stepNotice } from '@/src/lib/schedule/stages';
import { stayOnStep } from '@/src/store/actions/protocols';

/** Says what has changed on the first card of a new step, and is nothing on any other. */
export function StepNotice({ reminder, state }) {
  const act = useAct();
  const notice = stepNotice(state, reminder);
  if (!notice) return null;
  const { text, previousStep } = notice;
  const stay = () =>
    act(stayOnStep, { reminderId: reminder.id }, { done: `Staying on step ${previousStep}` });
  return (
    <Notice testID="step-notice" tone="accent" text={text}>
      <Button title={`Stay on step ${previousStep} longer`} onPress={stay} />
    </Notice>
  );
}
