import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SiteChooser } from './SiteChooser';

/** The body map in a sheet, which closes on a choice. With `optional`, no site is a choice too. */
export function SiteSheet({ value, onChange, onClose, optional }) {
  function choose(siteId) {
    onClose();
    onChange(siteId);
  }

  return (
    <Sheet title="Injection site" onClose={onClose}>
      <SiteChooser value={value} onChange={choose} />
      {optional ? <Button title="Site not known" onPress={() => choose(null)} /> : null}
    </Sheet>
  );
}
