import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A form's one button. A `warning` stays beside it, where it cannot be scrolled past. */
export function SaveFooter({ title, warning, onPress }) {
  useAnnouncement(warning);
  return (
    <>
      {warning ? <FooterNote testID="vial-warning" tone="caution" text={warning} /> : null}
      <Button title={title} kind="primary" onPress={onPress} />
    </>
  );
}
