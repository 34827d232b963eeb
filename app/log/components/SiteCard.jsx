import { useController } from 'react-hook-form';
import { SiteChooser } from '@/components/doses/SiteChooser';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { siteById } from '@/src/lib/sites/rotation';

export function SiteCard({ form, warnings = [] }) {
  const { field, fieldState } = useController({ control: form.control, name: 'siteId' });
  return (
    <Card title={`Site: ${siteById(field.value)?.label ?? 'choose one'}`}>
      <SiteChooser value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
      <DrawWarnings warnings={warnings.filter(({ code }) => code === 'same-site')} />
    </Card>
  );
}
